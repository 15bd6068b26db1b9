"""Records what the stores report, and decides which account a subscription serves."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import User
from garita.billing.entitlements import list_valid_subscriptions, refresh_entitlements
from garita.billing.errors import SubscriptionInUseError
from garita.billing.models import Subscription
from garita.billing.verifier import ReceiptVerifier, SubscriptionState
from garita.core.clock import get_current_time
from garita.core.database import Database


async def claim_subscription(
    session: AsyncSession, state: SubscriptionState, user_id: UUID
) -> bool:
    """Record a receipt that user_id presented, and return whether it gives access now."""
    subscription = await record_subscription(session, state, claimant_id=user_id)
    if subscription.user_id != user_id:
        raise SubscriptionInUseError(f"subscription is bound to an account other than {user_id}")
    return (
        subscription in await list_valid_subscriptions(session, user_id)
        and subscription.access_expires_at > get_current_time()
    )


async def record_play_notification(
    database: Database, verifier: ReceiptVerifier, state: SubscriptionState
) -> None:
    """Record state and, once that has committed, acknowledge the purchase if it has an owner.

    A failed acknowledgement raises, so Pub/Sub delivers the notification again. A purchase without
    an owner stays unacknowledged: Play refunds it unless an account claims it.
    """
    async with database.begin() as session:
        subscription = await record_subscription(session, state)
        has_owner = subscription.user_id is not None
    if has_owner and state.needs_acknowledgement:
        await verifier.acknowledge_play_purchase(state)


async def record_subscription(
    session: AsyncSession, state: SubscriptionState, claimant_id: UUID | None = None
) -> Subscription:
    """Apply the parts of state that are not older than the stored ones.

    The owner is the account that made the latest purchase. Where that account is unknown or
    deleted, it is the current owner, then the replaced subscription's, then claimant_id.
    """
    subscription = await _lock_subscription(session, state)
    previous_owner_id = subscription.user_id
    buyer_id = None

    if state.started_at >= subscription.started_at:
        _apply_renewal(subscription, state)
    if (state.started_at, state.observed_at) >= (subscription.started_at, subscription.observed_at):
        _apply_period(subscription, state)
        buyer_id = await session.scalar(select(User.id).where(User.id == state.account_id))

    replaced_owner_id = await _get_replaced_owner_id(session, subscription)
    subscription.user_id = buyer_id or previous_owner_id or replaced_owner_id or claimant_id

    user_ids = {subscription.user_id, previous_owner_id, replaced_owner_id}
    await refresh_entitlements(session, {user_id for user_id in user_ids if user_id is not None})
    return subscription


async def _lock_subscription(session: AsyncSession, state: SubscriptionState) -> Subscription:
    """Return the row of state, created if absent, and lock it until the transaction ends."""
    await session.execute(
        insert(Subscription)
        .values(
            store=state.store,
            external_id=state.external_id,
            plan=state.plan,
            started_at=state.started_at,
            expires_at=state.expires_at,
            observed_at=state.observed_at,
        )
        .on_conflict_do_nothing()
    )
    rows = await session.scalars(
        select(Subscription)
        .where(Subscription.store == state.store, Subscription.external_id == state.external_id)
        .with_for_update()
    )
    return rows.one()


def _apply_renewal(subscription: Subscription, state: SubscriptionState) -> None:
    """Update the renewal columns, which have their own timestamp.

    An App Store receipt has no renewal information, so a fresh receipt must neither erase the
    grace period of its billing period nor hide a notification that arrives after it.
    """
    if state.started_at > subscription.started_at:
        subscription.will_renew = True
        subscription.grace_expires_at = None
        subscription.renewal_observed_at = None

    observed_at = subscription.renewal_observed_at
    if state.renewal is not None and (observed_at is None or state.observed_at >= observed_at):
        subscription.will_renew = state.renewal.will_renew
        subscription.grace_expires_at = state.renewal.grace_expires_at
        subscription.renewal_observed_at = state.observed_at


def _apply_period(subscription: Subscription, state: SubscriptionState) -> None:
    subscription.plan = state.plan
    subscription.started_at = state.started_at
    subscription.expires_at = state.expires_at
    subscription.is_revoked = state.is_revoked
    subscription.observed_at = state.observed_at
    if state.replaced_external_id is not None:
        subscription.replaced_external_id = state.replaced_external_id


async def _get_replaced_owner_id(session: AsyncSession, subscription: Subscription) -> UUID | None:
    if subscription.replaced_external_id is None:
        return None
    return await session.scalar(
        select(Subscription.user_id).where(
            Subscription.store == subscription.store,
            Subscription.external_id == subscription.replaced_external_id,
        )
    )
