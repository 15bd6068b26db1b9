from functools import partial

from garita.accounts.auth_sessions import delete_expired_sessions
from garita.accounts.password_reset import (
    RESET_REQUEST_KIND,
    delete_expired_codes,
    issue_reset_code,
)
from garita.core.jobs import CLEANUP_INTERVAL_SECONDS, Worker


def register_jobs(worker: Worker) -> None:
    worker.add_outbox_consumer(RESET_REQUEST_KIND, partial(issue_reset_code, worker.settings))
    worker.add_interval_job(delete_expired_sessions, seconds=CLEANUP_INTERVAL_SECONDS)
    worker.add_interval_job(delete_expired_codes, seconds=CLEANUP_INTERVAL_SECONDS)
