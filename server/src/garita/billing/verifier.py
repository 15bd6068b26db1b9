"""The interface between billing and the stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from garita.billing.products import Plan, Store


@dataclass(frozen=True, kw_only=True)
class RenewalState:
    will_renew: bool
    grace_expires_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """What a store has verifiably said about one subscription at `observed_at`."""

    store: Store
    # The App Store's originalTransactionId or Play's purchase token.
    external_id: str
    plan: Plan
    # The user ID that the app attached to the purchase.
    account_id: UUID | None
    # Start of the billing period described. Play describes the whole subscription at once.
    started_at: datetime
    expires_at: datetime
    observed_at: datetime
    # True when the store withholds access before `expires_at`, as after a refund.
    is_revoked: bool = False
    # None when the source has no renewal information, as in an App Store receipt.
    renewal: RenewalState | None = None
    # The subscription that this one supersedes, after a plan change or a resubscription in Play.
    replaced_external_id: str | None = None
    # True for a paid Play purchase that Google refunds unless it is acknowledged in three days.
    needs_acknowledgement: bool = False


class ReceiptVerifier(Protocol):
    """Authenticates receipts and notifications. Failures are raised as `billing.errors`.

    The notification methods return None for an authentic notification with nothing to record.
    """

    @property
    def stores(self) -> frozenset[Store]:
        """The stores whose receipts can be verified."""

    async def verify_receipt(self, store: Store, receipt: str) -> SubscriptionState: ...

    async def verify_app_store_notification(
        self, signed_payload: str
    ) -> SubscriptionState | None: ...

    async def verify_play_notification(
        self, bearer_token: str, encoded_data: str
    ) -> SubscriptionState | None: ...

    async def acknowledge_play_purchase(self, state: SubscriptionState) -> None: ...

    async def close(self) -> None: ...
