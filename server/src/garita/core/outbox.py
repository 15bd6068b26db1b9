"""Side effects that commit with the write that causes them, for the worker to carry out."""

from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from typing import Any

import structlog
from pydantic import BaseModel
from sqlalchemy import BigInteger, Identity, Index, delete, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.broadcast import send_broadcast
from garita.core.clock import get_current_time
from garita.core.models import Base

OUTBOX_CHANNEL = "outbox_messages"
MAX_ATTEMPT_COUNT = 12
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)
DEDUPLICATION_PERIOD = timedelta(days=7)

OutboxHandler = Callable[[AsyncSession, dict[str, Any]], Awaitable[None]]

logger = structlog.get_logger()


class OutboxMessage(Base):
    """Locked while its handler runs, so no request may change it and no deletion cascades to it."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(
            "ix_outbox_messages_pending",
            "kind",
            "available_at",
            "id",
            postgresql_where=text("completed_at IS NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[str]
    payload: Mapped[dict[str, Any]]
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    available_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    completed_at: Mapped[datetime | None]


async def enqueue_message(
    session: AsyncSession,
    kind: str,
    payload: BaseModel | dict[str, Any],
    *,
    deduplication_key: str | None = None,
    available_at: datetime | None = None,
) -> bool:
    """Store a message, unless deduplication_key was used in the last seven days.

    Return whether it was stored.
    """
    message_id = await session.scalar(
        insert(OutboxMessage)
        .values(
            kind=kind,
            payload=payload.model_dump(mode="json") if isinstance(payload, BaseModel) else payload,
            deduplication_key=deduplication_key,
            available_at=available_at or get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(OutboxMessage.id)
    )
    await send_broadcast(session, OUTBOX_CHANNEL, kind)
    return message_id is not None


async def process_next_message(
    session: AsyncSession,
    kind: str,
    handler: OutboxHandler,
    on_abandoned: OutboxHandler | None = None,
) -> bool:
    """Run handler on the oldest due message of kind, and return whether there was one.

    The row stays locked until the session ends, so the message of a killed worker is free at
    once and delivery is at least once. on_abandoned runs after the last attempt has failed.
    """
    message = await session.scalar(
        select(OutboxMessage)
        .where(
            OutboxMessage.kind == kind,
            OutboxMessage.completed_at.is_(None),
            OutboxMessage.available_at <= get_current_time(),
        )
        .order_by(OutboxMessage.available_at, OutboxMessage.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return False
    # The row is written only afterwards: an insert with the same deduplication_key waits for an
    # uncommitted write, though not for a lock.
    error = await _run_handler(session, handler, message.payload)
    message.attempt_count += 1

    log = logger.bind(kind=kind, message_id=message.id, attempt=message.attempt_count)
    if error is None:
        _complete_message(message)
    elif message.attempt_count < MAX_ATTEMPT_COUNT:
        log.warning("outbox_message_failed", exc_info=error)
        delay = min(FIRST_RETRY_DELAY * 2 ** (message.attempt_count - 1), MAX_RETRY_DELAY)
        message.available_at = get_current_time() + delay
    else:
        log.error("outbox_message_abandoned", exc_info=error)
        if on_abandoned and (error := await _run_handler(session, on_abandoned, message.payload)):
            log.error("outbox_cleanup_failed", exc_info=error)
        _complete_message(message)
    return True


async def delete_completed_messages(session: AsyncSession) -> None:
    cutoff_time = get_current_time() - DEDUPLICATION_PERIOD
    await session.execute(delete(OutboxMessage).where(OutboxMessage.completed_at < cutoff_time))


async def _run_handler(
    session: AsyncSession, handler: OutboxHandler, payload: dict[str, Any]
) -> Exception | None:
    """Return the exception that handler raises, with its writes rolled back."""
    try:
        async with session.begin_nested():
            await handler(session, payload)
    except Exception as error:
        return error
    return None


def _complete_message(message: OutboxMessage) -> None:
    message.completed_at = get_current_time()
    # A payload can hold an email address, which must not outlive the delivery.
    message.payload = {}
