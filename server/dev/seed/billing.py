"""Makes the `premium` test account a member."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import LOGINS
from garita.accounts.service import find_user_by_email
from garita.billing.models import Entitlement, Plan
from garita.core.clock import get_current_time
from garita.core.settings import Settings


async def seed_billing(session: AsyncSession, _settings: Settings) -> None:
    if user := await find_user_by_email(session, LOGINS["premium"]["email"]):
        expires_at = get_current_time() + timedelta(days=365)
        await session.merge(
            Entitlement(user_id=user.id, plan=Plan.YEARLY, expires_at=expires_at, source="demo")
        )
