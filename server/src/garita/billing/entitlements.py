"""Decides who is a premium member."""

from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import User
from garita.billing.models import Entitlement
from garita.core.clock import get_current_time


async def has_premium_access(session: AsyncSession, user: User | None) -> bool:
    entitlement = await session.get(Entitlement, user.id) if user else None
    return entitlement is not None and entitlement.expires_at > get_current_time()
