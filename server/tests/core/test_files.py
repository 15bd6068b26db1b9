from datetime import timedelta

from garita.core.clock import get_current_time
from garita.core.files import delete_old_files


def test_file_that_another_worker_deleted_does_not_stop_the_cleanup(tmp_path):
    path = tmp_path / "old.mp4"
    path.touch()

    delete_old_files(
        [tmp_path / "missing.mp4", path], modified_before=get_current_time() + timedelta(days=1)
    )

    assert not path.exists()
