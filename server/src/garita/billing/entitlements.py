"""Decides who is a premium member."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from garita.accounts.models import User
from garita.billing.models import ComplimentaryGrant, Entitlement, EntitlementSource, Subscription
from garita.core.clock import get_current_time


async def has_premium_access(session: AsyncSession, user: User | None) -> bool:
    entitlement = await session.get(Entitlement, user.id) if user else None
    return is_entitlement_active(entitlement)


def is_entitlement_active(entitlement: Entitlement | None) -> bool:
    return entitlement is not None and entitlement.expires_at > get_current_time()


async def refresh_entitlements(session: AsyncSession, user_ids: Iterable[UUID]) -> None:
    """Recompute the entitlements of user_ids. Call it after each write to their sources."""
    # The lock makes concurrent refreshes of one account see each other's writes.
    locked_user_ids = await session.scalars(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    for user_id in locked_user_ids.all():
        entitlement = await _compute_entitlement(session, user_id)
        if entitlement is None:
            await session.execute(delete(Entitlement).where(Entitlement.user_id == user_id))
        else:
            await session.merge(entitlement)
    await session.flush()


async def list_valid_subscriptions(session: AsyncSession, user_id: UUID) -> Sequence[Subscription]:
    """Return the subscriptions that are neither revoked nor replaced, expired ones included."""
    replacement = aliased(Subscription)
    is_replaced = exists().where(
        replacement.store == Subscription.store,
        replacement.replaced_external_id == Subscription.external_id,
    )
    subscriptions = await session.scalars(
        select(Subscription)
        .where(Subscription.user_id == user_id, ~Subscription.is_revoked, ~is_replaced)
        .order_by(Subscription.expires_at.desc())
    )
    return subscriptions.all()


def _is_renewal_expected(subscription: Subscription) -> bool:
    """Without the store's renewal information, will_renew holds only until the period ends."""
    is_reported = subscription.renewal_observed_at is not None
    return subscription.will_renew and (is_reported or subscription.expires_at > get_current_time())


async def _compute_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement | None:
    subscriptions = await list_valid_subscriptions(session, user_id)
    renewing_store = next(
        (item.store for item in subscriptions if _is_renewal_expected(item)), None
    )
    candidates = [
        Entitlement(
            user_id=user_id,
            plan=subscription.plan,
            expires_at=subscription.access_expires_at,
            source=EntitlementSource(subscription.store),
            renewing_store=renewing_store,
        )
        for subscription in subscriptions
    ]

    grant_expires_at = await session.scalar(
        select(func.max(ComplimentaryGrant.expires_at)).where(ComplimentaryGrant.user_id == user_id)
    )
    if grant_expires_at is not None:
        candidates.append(
            Entitlement(
                user_id=user_id,
                plan=None,
                expires_at=grant_expires_at,
                source=EntitlementSource.COMPLIMENTARY,
                renewing_store=renewing_store,
            )
        )
    return max(candidates, key=lambda candidate: candidate.expires_at, default=None)
