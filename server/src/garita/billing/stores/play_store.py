"""Play purchases and real-time developer notifications, read from the Android Publisher API."""

import base64
from datetime import datetime
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

import httpx
from pydantic import AwareDatetime, ValidationError

from garita.billing.errors import InvalidReceiptError, PurchasePendingError, StoreUnavailableError
from garita.billing.products import PLANS_BY_PRODUCT_ID, PRODUCT_IDS_BY_PLAN, Store
from garita.billing.stores.payload import StorePayload
from garita.billing.verifier import RenewalState, SubscriptionState
from garita.core.clock import get_current_time
from garita.core.google_auth import GoogleAuthError, GoogleTokenProvider

PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A canceled subscription does not renew, but is paid for until its expiryTime.
STATES_WITH_ACCESS = frozenset(
    {
        "SUBSCRIPTION_STATE_ACTIVE",
        "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
        "SUBSCRIPTION_STATE_CANCELED",
    }
)
UNPAID_STATES = frozenset(
    {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}
)
UNACKNOWLEDGED_STATE = "ACKNOWLEDGEMENT_STATE_PENDING"
# GONE answers a token whose subscription ended more than 60 days ago.
UNKNOWN_TOKEN_STATUSES = frozenset({HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE})


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class LineItem(StorePayload):
    product_id: str
    # Absent while the item is pending, or waits for a deferred plan change.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class OutOfAppPurchaseContext(StorePayload):
    """Present on a resubscription made in the Play Store, until it is acknowledged."""

    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    expired_purchase_token: str | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = []
    start_time: AwareDatetime | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    @property
    def account_id(self) -> UUID | None:
        expired_identifiers = self.out_of_app_purchase_context.expired_external_account_identifiers
        return (
            self.external_account_identifiers.obfuscated_external_account_id
            or expired_identifiers.obfuscated_external_account_id
        )

    @property
    def previous_purchase_token(self) -> str | None:
        return self.linked_purchase_token or self.out_of_app_purchase_context.expired_purchase_token


class PurchaseReference(StorePayload):
    purchase_token: str


class DeveloperNotification(StorePayload):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


class PlayStoreVerifier:
    def __init__(
        self,
        client: httpx.AsyncClient,
        token_provider: GoogleTokenProvider,
        *,
        api_url: str,
        package_name: str,
    ) -> None:
        self._client = client
        self._token_provider = token_provider
        self._package_name = package_name
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"

    async def verify_purchase(self, purchase_token: str) -> SubscriptionState:
        # Taken before the request, so that a slow reply cannot overwrite a later one.
        observed_at = get_current_time()
        purchase = await self._fetch_purchase(purchase_token)
        return _convert_purchase(purchase, purchase_token, observed_at)

    async def verify_notification(self, encoded_data: str) -> SubscriptionState | None:
        """Fetch the purchase that a notification names. The notification holds no state itself."""
        try:
            notification = DeveloperNotification.model_validate_json(base64.b64decode(encoded_data))
        except ValueError as error:
            raise InvalidReceiptError("message.data is not a developer notification") from error

        reference = (
            notification.subscription_notification or notification.voided_purchase_notification
        )
        if reference is None or notification.package_name != self._package_name:
            return None
        try:
            return await self.verify_purchase(reference.purchase_token)
        except (InvalidReceiptError, PurchasePendingError):
            # Pub/Sub redelivers after an error, and a redelivery would get the same answer.
            return None

    async def acknowledge_purchase(self, state: SubscriptionState) -> None:
        product_id = PRODUCT_IDS_BY_PLAN[state.plan]
        path = f"subscriptions/{product_id}/tokens/{quote(state.external_id, safe='')}:acknowledge"
        response = await self._send_request("POST", path, body={})
        if not response.is_success:
            raise StoreUnavailableError(
                f"Play answered {response.status_code} to the acknowledgement"
            )

    async def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        path = f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        response = await self._send_request("GET", path)
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Play answered {response.status_code} to the purchase token")
        if not response.is_success:
            raise StoreUnavailableError(f"Play answered {response.status_code}")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("Play's reply is not a SubscriptionPurchaseV2") from error

    async def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        try:
            access_token = await self._token_provider.get_access_token()
            response = await self._client.request(
                method,
                f"{self._purchases_url}/{path}",
                headers={"Authorization": f"Bearer {access_token}"},
                json=body,
            )
        except (GoogleAuthError, httpx.HTTPError) as error:
            raise StoreUnavailableError(f"Play request failed: {error!r}") from error

        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._token_provider.invalidate_access_token()
        return response


def _convert_purchase(
    purchase: SubscriptionPurchase, purchase_token: str, observed_at: datetime
) -> SubscriptionState:
    if purchase.subscription_state in UNPAID_STATES or purchase.start_time is None:
        raise PurchasePendingError(f"subscriptionState is {purchase.subscription_state}")

    items_by_expiry = {
        item.expiry_time: item
        for item in purchase.line_items
        if item.expiry_time is not None and item.product_id in PLANS_BY_PRODUCT_ID
    }
    if not items_by_expiry:
        product_ids = [item.product_id for item in purchase.line_items]
        raise InvalidReceiptError(f"lineItems has no known product, got {product_ids}")
    expires_at = max(items_by_expiry)
    has_access = purchase.subscription_state in STATES_WITH_ACCESS

    return SubscriptionState(
        store=Store.PLAY_STORE,
        external_id=purchase_token,
        plan=PLANS_BY_PRODUCT_ID[items_by_expiry[expires_at].product_id],
        account_id=purchase.account_id,
        started_at=purchase.start_time,
        expires_at=expires_at,
        observed_at=observed_at,
        is_revoked=not has_access and expires_at > observed_at,
        # Play includes the grace period in expiryTime.
        renewal=RenewalState(
            will_renew=any(
                item.auto_renewing_plan.auto_renew_enabled for item in purchase.line_items
            )
        ),
        replaced_external_id=purchase.previous_purchase_token if has_access else None,
        needs_acknowledgement=has_access and purchase.acknowledgement_state == UNACKNOWLEDGED_STATE,
    )
