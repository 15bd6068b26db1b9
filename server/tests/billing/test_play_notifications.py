from dataclasses import replace
from datetime import timedelta

import pytest
from aiohttp import web
from cryptography.hazmat.primitives.asymmetric import rsa

from garita.billing.production import StoreReceiptVerifier
from garita.billing.products import Store
from garita.billing.subscriptions import record_subscription
from tests.billing.play_store_mock import encode_notification, sign_push_token

DAY = timedelta(days=1)
SUBSCRIPTION_DATA = encode_notification(
    subscriptionNotification={"notificationType": 2, "purchaseToken": "token"}
)
VOIDED_DATA = encode_notification(
    voidedPurchaseNotification={"purchaseToken": "token", "productType": 1, "refundType": 1}
)
REPLACEMENT_DATA = encode_notification(
    subscriptionNotification={"notificationType": 4, "purchaseToken": "replacement"}
)


async def send_notification(client, data=SUBSCRIPTION_DATA, **token_options):
    return await client.post(
        "/billing/notifications/play-store",
        json={"message": {"data": data, "messageId": "1"}, "subscription": "projects/garita"},
        headers={"Authorization": f"Bearer {sign_push_token(**token_options)}"},
    )


@pytest.fixture
async def subscriber(account, play_store, now):
    """An account whose purchase "token" expires in 10 days."""
    play_store.set_purchase("token", now + 10 * DAY)
    await account.submit_receipt("play_store", "token")
    return account


async def test_notification_grants_without_receipt(client, account, play_store, now):
    play_store.set_purchase("token", now + DAY, account_id=account.id)

    assert (await send_notification(client)).status_code == 204
    assert await account.get_tier() == "premium"


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD"])
async def test_renewal_and_grace_extend_access(client, subscriber, play_store, now, state):
    play_store.set_purchase("token", now + 40 * DAY, state=state)

    await send_notification(client)

    assert await subscriber.get_expiry() == now + 40 * DAY


async def test_cancellation_keeps_access(client, subscriber, play_store, now):
    play_store.set_purchase("token", now + 10 * DAY, state="CANCELED")

    await send_notification(client)

    entitlement = await subscriber.get_entitlement()
    assert (entitlement["tier"], entitlement["renewingStore"]) == ("premium", None)


@pytest.mark.parametrize("data", [SUBSCRIPTION_DATA, VOIDED_DATA], ids=["expiry", "refund"])
async def test_expiry_and_refund_end_access(client, subscriber, play_store, now, data):
    play_store.set_purchase("token", now, state="EXPIRED")

    await send_notification(client, data)

    assert await subscriber.get_tier() == "free"


async def test_late_notification_changes_nothing(client, subscriber):
    expected_entitlement = await subscriber.get_entitlement()
    expiry_data = encode_notification(
        subscriptionNotification={"notificationType": 13, "purchaseToken": "token"}
    )

    await send_notification(client, expiry_data)

    assert await subscriber.get_entitlement() == expected_entitlement


async def test_slow_reply_does_not_overwrite_later_one(subscriber, services, database, now):
    state = await services.receipt_verifier.verify_receipt(Store.PLAY_STORE, "token")
    earlier_state = replace(state, observed_at=now - DAY, expires_at=now - DAY)

    async with database.begin() as session:
        await record_subscription(session, earlier_state)

    assert await subscriber.get_expiry() == now + 10 * DAY


async def test_replacement_supersedes_linked_purchase(client, subscriber, play_store, now):
    play_store.set_purchase("replacement", now + DAY, linkedPurchaseToken="token")

    await send_notification(client, REPLACEMENT_DATA)
    await send_notification(client)

    assert await subscriber.get_expiry() == now + DAY


async def test_replacement_by_another_account_ends_access(
    client, subscriber, create_account, play_store, now
):
    buyer = await create_account()
    play_store.set_purchase(
        "replacement", now + DAY, linkedPurchaseToken="token", account_id=buyer.id
    )

    await send_notification(client, REPLACEMENT_DATA)

    assert (await subscriber.get_tier(), await buyer.get_tier()) == ("free", "premium")


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
async def test_unpaid_replacement_keeps_linked_purchase(client, subscriber, play_store, now, state):
    play_store.set_purchase("replacement", now + DAY, state=state, linkedPurchaseToken="token")

    assert (await send_notification(client, REPLACEMENT_DATA)).status_code == 204
    assert await subscriber.get_expiry() == now + 10 * DAY


@pytest.mark.parametrize("product_id", ["garita.premium.monthly", "garita.premium.yearly"])
async def test_granted_purchase_is_acknowledged_once(client, account, play_store, now, product_id):
    play_store.set_purchase("token", now + DAY, account_id=account.id, product_id=product_id)

    await send_notification(client)
    await send_notification(client)

    assert play_store.acknowledged_tokens == ["token"]


async def test_purchase_without_owner_is_not_acknowledged(client, play_store, now):
    play_store.set_purchase("token", now + DAY)

    assert (await send_notification(client)).status_code == 204
    assert play_store.acknowledged_tokens == []


@pytest.mark.parametrize("state", ["PENDING", "EXPIRED"])
async def test_purchase_without_access_is_not_acknowledged(client, account, play_store, now, state):
    play_store.set_purchase("token", now, state=state, account_id=account.id)

    await send_notification(client)

    assert play_store.acknowledged_tokens == []


async def test_failed_acknowledgement_grants_and_requests_redelivery(
    client, account, play_store, now
):
    play_store.set_purchase("token", now + DAY, account_id=account.id)
    play_store.acknowledgement_error_response = web.Response(status=500)

    assert (await send_notification(client)).status_code == 503
    assert await account.get_tier() == "premium"


async def test_resubscription_serves_the_expired_purchases_buyer(client, account, play_store, now):
    identifiers = {"obfuscatedExternalAccountId": str(account.id)}
    context = {"expiredExternalAccountIdentifiers": identifiers}
    play_store.set_purchase("replacement", now + DAY, outOfAppPurchaseContext=context)

    await send_notification(client, REPLACEMENT_DATA)

    assert await account.get_expiry() == now + DAY
    assert play_store.acknowledged_tokens == ["replacement"]


async def test_resubscription_serves_the_expired_tokens_owner(client, account, play_store, now):
    play_store.set_purchase("token", now - DAY, state="EXPIRED")
    await account.submit_receipt("play_store", "token")
    context = {"expiredPurchaseToken": "token"}
    play_store.set_purchase("replacement", now + DAY, outOfAppPurchaseContext=context)

    await send_notification(client, REPLACEMENT_DATA)

    assert await account.get_expiry() == now + DAY
    assert play_store.acknowledged_tokens == ["replacement"]


async def test_acknowledged_resubscription_keeps_its_owner(client, subscriber, play_store, now):
    context = {"expiredPurchaseToken": "token"}
    play_store.set_purchase("replacement", now + 30 * DAY, outOfAppPurchaseContext=context)
    await send_notification(client, REPLACEMENT_DATA)
    play_store.set_purchase("replacement", now + 60 * DAY)

    await send_notification(client, REPLACEMENT_DATA)

    assert await subscriber.get_expiry() == now + 60 * DAY


@pytest.mark.parametrize(
    "fields",
    [
        {"testNotification": {"version": "1.0"}},
        {"subscriptionNotification": {"purchaseToken": "unknown"}},
        {"subscriptionNotification": {"purchaseToken": "token"}, "packageName": "com.other"},
    ],
)
async def test_irrelevant_notification_is_acknowledged(client, account, play_store, now, fields):
    play_store.set_purchase("token", now + DAY, account_id=account.id)

    assert (await send_notification(client, encode_notification(**fields))).status_code == 204
    assert await account.get_tier() == "free"


async def test_store_failure_requests_redelivery(client, play_store):
    play_store.error_response = web.Response(status=500)

    assert (await send_notification(client)).status_code == 503


async def test_malformed_data_is_refused(client):
    assert (await send_notification(client, "not base64")).status_code == 422


@pytest.mark.parametrize(
    "token_options",
    [
        {"aud": "https://other.example"},
        {"iss": "https://other.example"},
        {"email": "other@garita.example"},
        {"email_verified": False},
        {"lifetime": -DAY},
        {"key_id": "unknown"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
)
async def test_invalid_bearer_token_is_refused(client, play_store, token_options):
    assert (await send_notification(client, **token_options)).status_code == 401
    assert play_store.received_tokens.empty()


async def test_missing_bearer_token_is_refused(client):
    body = {"message": {"data": SUBSCRIPTION_DATA}}

    assert (await client.post("/billing/notifications/play-store", json=body)).status_code == 401


async def test_notifications_need_a_configured_sender(client, services, billing_settings):
    billing_settings.play_notification_sender = None
    services.receipt_verifier = StoreReceiptVerifier(billing_settings)

    assert (await send_notification(client)).json()["code"] == "store_not_configured"
