"""The daily question limit."""

import math
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import User
from garita.assistant.models import AssistantUsage
from garita.assistant.schemas import QuestionQuota
from garita.billing.entitlements import has_premium_access
from garita.core.clock import PUERTO_RICO_TIME_ZONE, get_current_time
from garita.core.errors import RateLimitError

FREE_DAILY_LIMIT = 5
PREMIUM_DAILY_LIMIT = 100


def get_day_start() -> datetime:
    """Return 00:00 of the current day in Puerto Rico."""
    today = get_current_time().astimezone(PUERTO_RICO_TIME_ZONE).date()
    return datetime.combine(today, time.min, PUERTO_RICO_TIME_ZONE)


async def get_quota(session: AsyncSession, user: User, *, is_available: bool) -> QuestionQuota:
    day_start = get_day_start()
    is_premium = await has_premium_access(session, user)
    limit = _get_daily_limit(is_premium=is_premium)
    stored_count = await session.scalar(
        select(AssistantUsage.count).filter_by(user_id=user.id, date=day_start.date())
    )
    count = stored_count or 0
    return QuestionQuota(
        is_available=is_available,
        is_premium=is_premium,
        limit=limit,
        premium_limit=PREMIUM_DAILY_LIMIT,
        count=count,
        remaining=max(limit - count, 0),
        resets_at=day_start + timedelta(days=1),
    )


async def charge_question(session: AsyncSession, user: User) -> date:
    """Count one question and return its usage date, or raise RateLimitError past the limit."""
    day_start = get_day_start()
    is_premium = await has_premium_access(session, user)
    limit = _get_daily_limit(is_premium=is_premium)
    usage_date = await session.scalar(
        insert(AssistantUsage)
        .values(user_id=user.id, date=day_start.date(), count=1)
        .on_conflict_do_update(
            index_elements=[AssistantUsage.user_id, AssistantUsage.date],
            set_={"count": AssistantUsage.count + 1},
            where=AssistantUsage.count < limit,
        )
        .returning(AssistantUsage.date)
    )
    if usage_date is None:
        time_to_reset = day_start + timedelta(days=1) - get_current_time()
        next_step = "Vuelve mañana." if is_premium else f"Con Premium tienes {PREMIUM_DAILY_LIMIT}."
        raise RateLimitError(
            f"the daily limit of {limit} questions is used up",
            code="question_limit_reached",
            message=f"Usaste tus {limit} preguntas de hoy. {next_step}",
            headers={"Retry-After": str(math.ceil(time_to_reset.total_seconds()))},
        )
    return usage_date


async def refund_question(session: AsyncSession, user_id: UUID, usage_date: date) -> None:
    await session.execute(
        update(AssistantUsage)
        .filter_by(user_id=user_id, date=usage_date)
        .values(count=AssistantUsage.count - 1)
    )


def _get_daily_limit(*, is_premium: bool) -> int:
    return PREMIUM_DAILY_LIMIT if is_premium else FREE_DAILY_LIMIT
