"""Clean-up of the upload directory."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path


def delete_old_files(paths: Iterable[Path], *, modified_before: datetime) -> None:
    """It blocks on the disk, so async code calls it in a thread."""
    for path in paths:
        # Another worker may be deleting the same file.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < modified_before.timestamp():
                path.unlink()
