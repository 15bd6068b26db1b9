from datetime import timedelta

from garita.billing.models import Entitlement, Plan
from garita.core.clock import get_current_time
from tests.factories.accounts import create_user


async def create_premium_user(session, expires_at=None, **fields):
    user = await create_user(session, **fields)
    expires_at = expires_at or get_current_time() + timedelta(days=30)
    session.add(
        Entitlement(user_id=user.id, plan=Plan.MONTHLY, expires_at=expires_at, source="test")
    )
    await session.commit()
    return user
