"""Fans live updates out to the open event streams of this process."""

import asyncio
from collections.abc import AsyncIterator
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession
from sse_starlette import EventSourceResponse, ServerSentEvent

from garita.core.broadcast import send_broadcast
from garita.core.schemas import ApiModel

MAX_QUEUED_UPDATES = 256
HEARTBEAT_INTERVAL_SECONDS = 15
SEND_TIMEOUT_SECONDS = 30


class ReadyUpdate(ApiModel):
    """First event of a connection: every later update will be delivered."""

    type: Literal["ready"] = "ready"


class HeartbeatUpdate(ApiModel):
    type: Literal["heartbeat"] = "heartbeat"


READY_EVENT = ServerSentEvent(ReadyUpdate().model_dump_json()).encode()
HEARTBEAT_EVENT = ServerSentEvent(HeartbeatUpdate().model_dump_json())


class UpdateStream:
    """A stream that may have missed an update is closed, so its client reconnects and refetches."""

    channel = "live_updates"

    def __init__(self) -> None:
        self._queues: set[asyncio.Queue[bytes | None]] = set()

    def create_response(self) -> EventSourceResponse:
        return EventSourceResponse(
            self.iterate_events(),
            ping=HEARTBEAT_INTERVAL_SECONDS,
            ping_message_factory=lambda: HEARTBEAT_EVENT,
            send_timeout=SEND_TIMEOUT_SECONDS,
        )

    async def iterate_events(self) -> AsyncIterator[bytes]:
        queue: asyncio.Queue[bytes | None] = asyncio.Queue()
        self._queues.add(queue)
        try:
            yield READY_EVENT
            while (encoded_event := await queue.get()) is not None:
                yield encoded_event
        finally:
            self._queues.discard(queue)

    def receive_broadcast(self, payload: str) -> None:
        encoded_event = ServerSentEvent(payload).encode()
        for queue in list(self._queues):
            if queue.qsize() < MAX_QUEUED_UPDATES:
                queue.put_nowait(encoded_event)
            else:
                self._close_queue(queue)

    def set_connected(self, is_connected: bool) -> None:
        if is_connected:
            for queue in list(self._queues):
                self._close_queue(queue)

    def _close_queue(self, queue: asyncio.Queue[bytes | None]) -> None:
        self._queues.discard(queue)
        queue.put_nowait(None)


async def publish_update(session: AsyncSession, update: ApiModel) -> None:
    """Send update to every open stream when the session commits. Its JSON must be under 8 kB."""
    await send_broadcast(session, UpdateStream.channel, update.model_dump_json())
