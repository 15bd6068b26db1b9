from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from garita.accounts.access import BearerCredentials, CurrentUser
from garita.billing.errors import StoreNotConfiguredError, UnauthenticatedNotificationError
from garita.billing.models import Entitlement
from garita.billing.schemas import (
    AppStoreNotification,
    EntitlementResponse,
    PlayStoreNotification,
    ReceiptRequest,
    ReceiptResponse,
    StoreList,
)
from garita.billing.subscriptions import (
    claim_subscription,
    record_play_notification,
    record_subscription,
)
from garita.billing.verifier import ReceiptVerifier
from garita.core.access import Public
from garita.core.deferrable_routes import Deferrable
from garita.core.dependencies import AppDatabase, DatabaseSession
from garita.core.rate_limits import RateLimit, enforce_rate_limit

# Each Play receipt spends a request of the project's quota.
RECEIPT_RATE_LIMIT = RateLimit("receipts", max_attempt_count=60, window=timedelta(hours=1))

router = APIRouter(tags=["billing"])


async def find_verifier(request: Request) -> ReceiptVerifier | None:
    verifier: ReceiptVerifier | None = request.app.state.services.receipt_verifier
    return verifier


OptionalVerifier = Annotated[ReceiptVerifier | None, Depends(find_verifier)]


async def require_verifier(verifier: OptionalVerifier) -> ReceiptVerifier:
    if verifier is None:
        raise StoreNotConfiguredError("no store is configured")
    return verifier


Verifier = Annotated[ReceiptVerifier, Depends(require_verifier)]


@router.get("/me/entitlement", dependencies=[Deferrable])
async def get_entitlement(user: CurrentUser, session: DatabaseSession) -> EntitlementResponse:
    return EntitlementResponse.from_entitlement(user.id, await session.get(Entitlement, user.id))


@router.get("/billing/stores", dependencies=[Public])
async def list_stores(verifier: OptionalVerifier) -> StoreList:
    """List the stores whose receipts this server can verify."""
    return StoreList(items=sorted(verifier.stores) if verifier else [])


@router.post("/billing/receipts")
async def submit_receipt(
    body: ReceiptRequest,
    user: CurrentUser,
    verifier: Verifier,
    session: DatabaseSession,
    database: AppDatabase,
) -> ReceiptResponse:
    """Verify a purchase and bind it to the account. Repeating the request changes nothing."""
    await enforce_rate_limit(database, RECEIPT_RATE_LIMIT, str(user.id))
    state = await verifier.verify_receipt(body.store, body.receipt)
    is_active = await claim_subscription(session, state, user.id)
    return ReceiptResponse(entitlement=await get_entitlement(user, session), is_active=is_active)


@router.post("/billing/notifications/app-store", dependencies=[Public], status_code=204)
async def receive_app_store_notification(
    body: AppStoreNotification, verifier: Verifier, session: DatabaseSession
) -> None:
    """App Store Server Notifications V2, authenticated by their signature."""
    if state := await verifier.verify_app_store_notification(body.signed_payload):
        await record_subscription(session, state)


@router.post("/billing/notifications/play-store", dependencies=[Public], status_code=204)
async def receive_play_notification(
    body: PlayStoreNotification,
    credentials: BearerCredentials,
    verifier: Verifier,
    database: AppDatabase,
) -> None:
    """Play's real-time developer notifications, authenticated by Pub/Sub's bearer token."""
    if credentials is None:
        raise UnauthenticatedNotificationError("the Authorization header must hold a bearer token")
    if state := await verifier.verify_play_notification(credentials.credentials, body.message.data):
        await record_play_notification(database, verifier, state)
