# PENDING(assistant)
from garita.core.jobs import Worker


def register_jobs(worker: Worker) -> None: ...
