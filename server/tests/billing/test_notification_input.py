"""No input to a store's notification route produces a server error."""

from datetime import timedelta

import httpx
import pytest

from tests.billing.play_store_mock import encode_notification, sign_push_token
from tests.faults.api_requests import ApiRequest, send_request
from tests.faults.bad_requests import find_server_errors, list_bad_requests, list_variants

APP_STORE_OPERATION = "POST /billing/notifications/app-store"
PLAY_OPERATION = "POST /billing/notifications/play-store"
OPERATIONS = [APP_STORE_OPERATION, PLAY_OPERATION]
PLAY_FIELDS = {"subscriptionNotification": {"notificationType": 2, "purchaseToken": "token"}}


@pytest.fixture
async def store_client(app, settings):
    """Has Pub/Sub's token, and returns an unhandled error as its 500."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app, raise_app_exceptions=False),
        base_url=settings.public_url,
        headers={"Authorization": f"Bearer {sign_push_token()}"},
    ) as client:
        yield client


@pytest.fixture
def valid_requests(account, signer, play_store, now):
    play_store.set_purchase("token", now + timedelta(days=1), account_id=account.id)
    transaction = signer.sign_transaction(now, appAccountToken=str(account.id))
    signed_payload = signer.sign_notification("SUBSCRIBED", now, transaction)
    return {
        APP_STORE_OPERATION: ApiRequest(body={"signedPayload": signed_payload}),
        PLAY_OPERATION: build_play_request(PLAY_FIELDS),
    }


def build_play_request(fields):
    return ApiRequest(body={"message": {"data": encode_notification(**fields)}})


@pytest.mark.parametrize("operation", OPERATIONS)
async def test_base_request_grants_premium(store_client, valid_requests, account, operation):
    await send_request(store_client, operation, valid_requests[operation])

    assert await account.get_tier() == "premium"


@pytest.mark.parametrize("operation", OPERATIONS)
async def test_bad_input_is_no_server_error(store_client, valid_requests, operation):
    requests = list_bad_requests(operation, valid_requests[operation])

    assert await find_server_errors(store_client, operation, requests) == []


async def test_bad_value_inside_a_play_notification_is_no_server_error(store_client):
    requests = [build_play_request(fields) for fields in list_variants(PLAY_FIELDS)]

    assert await find_server_errors(store_client, PLAY_OPERATION, requests) == []


async def test_bad_value_inside_a_signed_transaction_is_no_server_error(store_client, signer, now):
    valid_fields = {"originalTransactionId": "1000", "productId": "garita", "expiresDate": 1}
    transactions = [
        signer.sign_transaction(now, **{name: variant})
        for name, value in valid_fields.items()
        for variant in list_variants(value)
    ]
    requests = [
        ApiRequest(body={"signedPayload": signer.sign_notification("SUBSCRIBED", now, transaction)})
        for transaction in transactions
    ]

    assert await find_server_errors(store_client, APP_STORE_OPERATION, requests) == []
