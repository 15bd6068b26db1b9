"""The background process: periodic jobs and outbox consumers."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from datetime import UTC
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.broadcast import BroadcastListener
from garita.core.clock import get_current_time
from garita.core.database import Database, DatabaseUnavailableError
from garita.core.outbox import OUTBOX_CHANNEL, OutboxHandler, process_next_message
from garita.core.settings import Settings

POLL_INTERVAL_SECONDS = 1
CLEANUP_INTERVAL_SECONDS = 3600

Job = Callable[[AsyncSession], Awaitable[object]]

logger = structlog.get_logger()


@dataclass
class _Consumer:
    kind: str
    handler: OutboxHandler
    concurrency: int
    on_abandoned: OutboxHandler | None
    message_arrived: asyncio.Event = field(default_factory=asyncio.Event)


class Worker:
    """Several workers may run at once, so a job must claim its rows or be idempotent."""

    channel = OUTBOX_CHANNEL

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.database = Database(settings.database_url, settings.database_pool_size)
        self._scheduler = AsyncIOScheduler(timezone=UTC)
        self._consumers: dict[str, _Consumer] = {}

    def add_interval_job(self, job: Job, *, seconds: float) -> None:
        """Run job in its own transaction, at start and then every `seconds`."""
        self._scheduler.add_job(
            self._run_job,
            "interval",
            args=[job],
            seconds=seconds,
            next_run_time=get_current_time(),
            misfire_grace_time=None,
            coalesce=True,
        )

    def add_outbox_consumer(
        self,
        kind: str,
        handler: OutboxHandler,
        concurrency: int = 1,
        *,
        on_abandoned: OutboxHandler | None = None,
    ) -> None:
        """Handle messages of kind. A slow kind never delays another.

        Each running handler holds one database connection. on_abandoned gets the payload of a
        message whose last attempt failed.
        """
        self._consumers[kind] = _Consumer(kind, handler, concurrency, on_abandoned)

    async def run(self) -> None:
        """Work until cancelled."""
        self._scheduler.start()
        try:
            listener = BroadcastListener(self.settings.database_url, [self])
            async with listener.listen(), asyncio.TaskGroup() as tasks:
                for consumer in self._consumers.values():
                    for _ in range(consumer.concurrency):
                        tasks.create_task(self._consume(consumer))
                await asyncio.Future()
        finally:
            self._scheduler.shutdown(wait=False)
            await self.database.close()

    async def drain_outbox(self) -> None:
        """Handle every due message, those that handlers enqueue included, then return."""
        while any([await self._process_next(consumer) for consumer in self._consumers.values()]):
            pass

    def receive_broadcast(self, payload: str) -> None:
        if consumer := self._consumers.get(payload):
            consumer.message_arrived.set()

    def set_connected(self, is_connected: bool) -> None:
        """Polling finds the messages whose broadcast was lost."""

    async def _run_job(self, job: Job) -> None:
        with _log_failure("job_failed", job=_get_job_name(job)):
            async with self.database.begin() as session:
                await job(session)

    async def _process_next(self, consumer: _Consumer) -> bool:
        async with self.database.begin() as session:
            return await process_next_message(
                session, consumer.kind, consumer.handler, consumer.on_abandoned
            )

    async def _consume(self, consumer: _Consumer) -> None:
        while True:
            consumer.message_arrived.clear()
            with _log_failure("outbox_consumer_failed", kind=consumer.kind):
                if await self._process_next(consumer):
                    continue
            with suppress(TimeoutError):
                async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                    await consumer.message_arrived.wait()


def _get_job_name(job: Job) -> str:
    return job.func.__name__ if isinstance(job, partial) else job.__name__


@contextmanager
def _log_failure(event: str, **context: str) -> Iterator[None]:
    try:
        yield
    except DatabaseUnavailableError:
        pass  # The listener logs an outage once, instead of every consumer each second.
    except Exception:
        logger.exception(event, **context)
