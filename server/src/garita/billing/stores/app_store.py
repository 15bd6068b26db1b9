"""App Store signed transactions and Server Notifications V2. Makes no network request."""

from dataclasses import replace
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime

from garita.billing.errors import InvalidReceiptError
from garita.billing.products import PLANS_BY_PRODUCT_ID, Store
from garita.billing.stores.app_store_signature import SignedPayload, decode_signed_payload
from garita.billing.stores.payload import StorePayload
from garita.billing.verifier import RenewalState, SubscriptionState

# App Review and TestFlight buy in Sandbox. "Xcode" and "LocalTesting" are not signed by Apple.
ACCEPTED_ENVIRONMENTS = frozenset({"Production", "Sandbox"})


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: int
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StorePayload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


class AppStoreVerifier:
    def __init__(self, bundle_id: str, root_certificate: x509.Certificate) -> None:
        self._bundle_id = bundle_id
        self._root_certificate = root_certificate

    def verify_transaction(self, signed_transaction: str) -> SubscriptionState:
        transaction = decode_signed_payload(signed_transaction, Transaction, self._root_certificate)
        if transaction.bundle_id != self._bundle_id:
            raise InvalidReceiptError(
                f"bundleId must be {self._bundle_id!r}, got {transaction.bundle_id!r}"
            )
        if transaction.environment not in ACCEPTED_ENVIRONMENTS:
            raise InvalidReceiptError(f"environment {transaction.environment!r} is not accepted")
        if transaction.product_id not in PLANS_BY_PRODUCT_ID:
            raise InvalidReceiptError(f"productId {transaction.product_id!r} is unknown")

        return SubscriptionState(
            store=Store.APP_STORE,
            external_id=transaction.original_transaction_id,
            plan=PLANS_BY_PRODUCT_ID[transaction.product_id],
            account_id=transaction.app_account_token,
            started_at=transaction.purchase_date,
            expires_at=transaction.expires_date,
            observed_at=transaction.signed_date,
            is_revoked=transaction.revocation_date is not None,
        )

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        """Read the state from the nested documents, which are complete for any notificationType."""
        notification = decode_signed_payload(signed_payload, Notification, self._root_certificate)
        data = notification.data
        if data is None or data.signed_transaction_info is None:
            return None

        return replace(
            self.verify_transaction(data.signed_transaction_info),
            observed_at=notification.signed_date,
            renewal=self._verify_renewal(data.signed_renewal_info),
        )

    def _verify_renewal(self, signed_renewal_info: str | None) -> RenewalState | None:
        if signed_renewal_info is None:
            return None
        renewal = decode_signed_payload(signed_renewal_info, RenewalInfo, self._root_certificate)
        return RenewalState(
            will_renew=renewal.auto_renew_status == 1,
            grace_expires_at=renewal.grace_period_expires_date,
        )
