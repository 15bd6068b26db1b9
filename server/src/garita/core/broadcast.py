"""Messages to every process, over PostgreSQL's LISTEN/NOTIFY."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from typing import Protocol

import asyncpg
import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.database import DatabaseUnavailableError, open_connection

MAX_PAYLOAD_BYTES = 7999
RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


async def send_broadcast(session: AsyncSession, channel: str, payload: str) -> None:
    """Deliver payload to every listener of channel when the session commits."""
    byte_count = len(payload.encode())
    if byte_count > MAX_PAYLOAD_BYTES:
        raise ValueError(f"payload must be at most {MAX_PAYLOAD_BYTES} bytes, got {byte_count}")
    await session.execute(select(func.pg_notify(channel, payload)))


class BroadcastSubscriber(Protocol):
    channel: str

    def receive_broadcast(self, payload: str) -> None: ...

    def set_connected(self, is_connected: bool) -> None:
        """Report the listener's state. Broadcasts sent while it is disconnected are lost."""


class BroadcastListener:
    """Holds one connection for the process, and reopens it when it drops."""

    def __init__(self, database_url: str, subscribers: list[BroadcastSubscriber]) -> None:
        self._database_url = database_url
        self._subscribers = subscribers
        self._first_attempt_finished = asyncio.Event()
        self.is_connected = False

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._run())
        try:
            await self._first_attempt_finished.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _run(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (
                DatabaseUnavailableError,
                OSError,
                asyncpg.PostgresError,
                asyncpg.InterfaceError,
                asyncpg.InternalClientError,
            ) as error:
                if self.is_connected or not self._first_attempt_finished.is_set():
                    logger.warning("listener_disconnected", cause=repr(error.__cause__ or error))
            self._set_connected(False)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url)
        terminated = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _connection: terminated.set())
            for subscriber in self._subscribers:
                await connection.add_listener(subscriber.channel, _create_callback(subscriber))
            self._set_connected(True)
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                        await terminated.wait()
                await connection.execute("SELECT 1", timeout=HEALTH_CHECK_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _set_connected(self, is_connected: bool) -> None:
        self._first_attempt_finished.set()
        if is_connected != self.is_connected:
            self.is_connected = is_connected
            for subscriber in self._subscribers:
                subscriber.set_connected(is_connected)


def _create_callback(
    subscriber: BroadcastSubscriber,
) -> Callable[[object, int, str, object], None]:
    return lambda _connection, _pid, _channel, payload: subscriber.receive_broadcast(str(payload))
