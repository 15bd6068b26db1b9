from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from garita.accounts.models import User
from garita.billing.products import Plan, Store
from garita.core.models import Base, CreatedAt, OwnerId, PrimaryKey


class EntitlementSource(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"
    COMPLIMENTARY = "complimentary"


class Entitlement(Base):
    """An account's longest access. Only refresh_entitlements writes it, from the other tables."""

    __tablename__ = "entitlements"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    plan: Mapped[Plan | None]
    expires_at: Mapped[datetime]
    source: Mapped[EntitlementSource]
    # The store that will charge the account again, which may differ from source.
    renewing_store: Mapped[Store | None]


class Subscription(Base):
    """The latest SubscriptionState of a store subscription.

    It outlives its owner's account, so that an old receipt cannot undo a refund after a deletion.
    """

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "external_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    store: Mapped[Store]
    external_id: Mapped[str]
    replaced_external_id: Mapped[str | None] = mapped_column(index=True)
    plan: Mapped[Plan]
    started_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    is_revoked: Mapped[bool] = mapped_column(default=False)
    observed_at: Mapped[datetime] = mapped_column(index=True)
    will_renew: Mapped[bool] = mapped_column(default=True)
    grace_expires_at: Mapped[datetime | None]
    renewal_observed_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship(lazy="raise", viewonly=True)

    @property
    def access_expires_at(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)


class ComplimentaryGrant(Base):
    __tablename__ = "complimentary_grants"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    reason: Mapped[str]
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="raise", viewonly=True)
