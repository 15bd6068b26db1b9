from datetime import timedelta

from garita.billing.entitlements import refresh_entitlements
from garita.billing.models import ComplimentaryGrant
from garita.core.clock import get_current_time
from tests.factories.accounts import create_user


async def create_premium_user(session, expires_at=None, **fields):
    user = await create_user(session, **fields)
    expires_at = expires_at or get_current_time() + timedelta(days=30)
    session.add(ComplimentaryGrant(user_id=user.id, expires_at=expires_at, reason="Prueba"))
    await refresh_entitlements(session, [user.id])
    await session.commit()
    return user
