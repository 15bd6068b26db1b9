from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field

from garita.billing.entitlements import is_entitlement_active
from garita.billing.models import Entitlement, EntitlementSource
from garita.billing.products import Plan, Store
from garita.core.schemas import ApiModel


class Tier(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class EntitlementResponse(ApiModel):
    user_id: UUID
    tier: Tier
    plan: Plan | None = None
    expires_at: datetime | None = Field(default=None, description="In the past after an expiry.")
    source: EntitlementSource | None = None
    renewing_store: Store | None = Field(
        default=None, description="The store that will charge the account again."
    )

    @classmethod
    def from_entitlement(cls, user_id: UUID, entitlement: Entitlement | None) -> Self:
        if entitlement is None:
            return cls(user_id=user_id, tier=Tier.FREE)
        return cls(
            user_id=user_id,
            tier=Tier.PREMIUM if is_entitlement_active(entitlement) else Tier.FREE,
            plan=entitlement.plan,
            expires_at=entitlement.expires_at,
            source=entitlement.source,
            renewing_store=entitlement.renewing_store,
        )


class StoreList(ApiModel):
    items: list[Store]


class ReceiptRequest(ApiModel):
    store: Store
    receipt: str = Field(
        max_length=20_000,
        # Printable ASCII. A Play token goes in a URL path, where a leading dot has a meaning.
        pattern=r"^[!-\-/-~][!-~]*$",
        description="The App Store's signed transaction, or Play's purchase token.",
    )


class ReceiptResponse(ApiModel):
    entitlement: EntitlementResponse
    is_active: bool = Field(description="False when this purchase has expired or was refunded.")


class AppStoreNotification(ApiModel):
    signed_payload: str


class PubSubMessage(ApiModel):
    data: str = Field(description="A developer notification, as JSON in base64.")


class PlayStoreNotification(ApiModel):
    message: PubSubMessage
