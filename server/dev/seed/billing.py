"""Gives the `premium` test account a yearly subscription."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import LOGINS
from garita.accounts.service import find_user_by_email
from garita.billing.products import Plan, Store
from garita.billing.subscriptions import record_subscription
from garita.billing.verifier import SubscriptionState
from garita.core.clock import get_current_time
from garita.core.settings import Settings


async def seed_billing(session: AsyncSession, _settings: Settings) -> None:
    if user := await find_user_by_email(session, LOGINS["premium"]["email"]):
        now = get_current_time()
        state = SubscriptionState(
            store=Store.APP_STORE,
            external_id="demo-subscription",
            plan=Plan.YEARLY,
            account_id=user.id,
            started_at=now,
            expires_at=now + timedelta(days=365),
            observed_at=now,
        )
        await record_subscription(session, state)
