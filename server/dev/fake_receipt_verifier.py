"""Accepts the unsigned receipts of the app's FakeBilling."""

from uuid import UUID

from pydantic import ValidationError

from garita.billing.errors import InvalidReceiptError, StoreNotConfiguredError
from garita.billing.products import Plan, Store
from garita.billing.verifier import SubscriptionState
from garita.core.clock import get_current_time
from garita.core.schemas import ApiModel, Instant


class FakeReceipt(ApiModel):
    subscription_id: str
    plan: Plan
    account_id: UUID | None = None
    started_at: Instant
    expires_at: Instant


class FakeReceiptVerifier:
    """A receipt is a `FakeReceipt` as JSON. The fake store sends no notifications."""

    stores = frozenset(Store)

    async def verify_receipt(self, store: Store, receipt: str) -> SubscriptionState:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not a FakeReceipt") from error
        return SubscriptionState(
            store=store,
            external_id=fake_receipt.subscription_id,
            plan=fake_receipt.plan,
            account_id=fake_receipt.account_id,
            started_at=fake_receipt.started_at,
            expires_at=fake_receipt.expires_at,
            observed_at=get_current_time(),
        )

    async def verify_app_store_notification(self, signed_payload: str) -> None:
        raise StoreNotConfiguredError("FakeReceiptVerifier accepts no notifications")

    async def verify_play_notification(self, bearer_token: str, encoded_data: str) -> None:
        raise StoreNotConfiguredError("FakeReceiptVerifier accepts no notifications")

    async def acknowledge_play_purchase(self, state: SubscriptionState) -> None:
        pass

    async def close(self) -> None:
        pass
