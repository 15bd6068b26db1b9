from garita.assistant.answers import fail_orphaned_answers
from garita.core.jobs import Worker

ORPHAN_CHECK_INTERVAL_SECONDS = 15


def register_jobs(worker: Worker) -> None:
    worker.add_interval_job(fail_orphaned_answers, seconds=ORPHAN_CHECK_INTERVAL_SECONDS)
