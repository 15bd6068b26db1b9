from functools import partial

from garita.core.jobs import CLEANUP_INTERVAL_SECONDS, Worker
from garita.course.videos import delete_unused_videos


def register_jobs(worker: Worker) -> None:
    worker.add_interval_job(
        partial(delete_unused_videos, worker.settings), seconds=CLEANUP_INTERVAL_SECONDS
    )
