# PENDING(billing)
from garita.core.jobs import Worker


def register_jobs(worker: Worker, service: object) -> None: ...
