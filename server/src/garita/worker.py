"""The worker process."""

import asyncio
import signal
from functools import partial

from garita.accounts import jobs as accounts_jobs
from garita.alerts import jobs as alerts_jobs
from garita.articles import jobs as articles_jobs
from garita.assistant import jobs as assistant_jobs
from garita.calendar import jobs as calendar_jobs
from garita.core.jobs import CLEANUP_INTERVAL_SECONDS, Worker
from garita.core.mail import MAIL_KIND, delete_pending_mail, deliver_mail
from garita.core.outbox import delete_completed_messages
from garita.core.rate_limits import delete_expired_counters
from garita.core.settings import Settings
from garita.course import jobs as course_jobs
from garita.markets import jobs as markets_jobs
from garita.services import Services


def create_worker(settings: Settings, services: Services) -> Worker:
    worker = Worker(settings)
    worker.add_interval_job(delete_completed_messages, seconds=CLEANUP_INTERVAL_SECONDS)
    worker.add_interval_job(delete_expired_counters, seconds=CLEANUP_INTERVAL_SECONDS)
    worker.add_outbox_consumer(
        MAIL_KIND,
        partial(deliver_mail, services.mailer),
        concurrency=2,
        on_abandoned=delete_pending_mail,
    )
    accounts_jobs.register_jobs(worker)
    alerts_jobs.register_jobs(worker, services.push_gateway)
    articles_jobs.register_jobs(worker)
    calendar_jobs.register_jobs(worker)
    markets_jobs.register_jobs(worker)
    assistant_jobs.register_jobs(worker)
    course_jobs.register_jobs(worker)
    return worker


async def run_worker(settings: Settings, services: Services) -> None:
    """Work until SIGINT or SIGTERM. A message in progress rolls back and is handled again."""
    # An event, so that a second signal does not cancel the worker's clean-up.
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    async with asyncio.TaskGroup() as tasks:
        worker_task = tasks.create_task(create_worker(settings, services).run())
        await stop_requested.wait()
        worker_task.cancel()
    await services.close()
