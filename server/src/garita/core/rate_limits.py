"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.clock import get_current_time
from garita.core.database import Database
from garita.core.errors import RateLimitError
from garita.core.models import Base


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


async def enforce_rate_limit(database: Database, limit: RateLimit, subject: str) -> None:
    """Count one attempt by subject, and raise RateLimitError when it is past limit.

    The count commits on its own connection, so it stays when the request then fails. Call this
    before the request's session runs a query: a request must not hold two connections.
    """
    now = get_current_time()
    has_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=_create_key(limit, subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((has_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (has_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    async with database.begin() as session:
        attempt_count, expires_at = (await session.execute(statement)).one()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitError(
            f"{limit.name} allows {limit.max_attempt_count} attempts in {limit.window}",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key == _create_key(limit, subject))
    )


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )


def _create_key(limit: RateLimit, subject: str) -> str:
    """Hash subject, which may be an email or a network address."""
    return hashlib.sha256(ascii((limit.name, subject)).encode()).hexdigest()
