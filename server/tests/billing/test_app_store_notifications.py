from datetime import timedelta
from itertools import permutations

import pytest

from tests.billing.app_store_signer import AppStoreSigner

DAY = timedelta(days=1)
NOTIFICATION_PATH = "/billing/notifications/app-store"


@pytest.fixture
def send_notification(client, signer, account):
    """Sends a notification about the 30-day period of `account` that starts at purchase_date."""

    async def send(notification_type, signed_date, purchase_date, *, renewal=None, **fields):
        transaction = signer.sign_transaction(
            purchase_date, signedDate=signed_date, appAccountToken=str(account.id), **fields
        )
        payload = signer.sign_notification(
            notification_type, signed_date, transaction, **(renewal or {})
        )
        response = await client.post(NOTIFICATION_PATH, json={"signedPayload": payload})
        assert response.status_code == 204

    return send


@pytest.mark.parametrize("notification_type", ["SUBSCRIBED", "A_FUTURE_TYPE"])
async def test_notification_grants_without_receipt(
    send_notification, account, now, notification_type
):
    await send_notification(notification_type, now, now)

    assert await account.get_tier() == "premium"


async def test_renewal_extends_access(send_notification, account, now):
    await send_notification("SUBSCRIBED", now - 30 * DAY, now - 30 * DAY)

    await send_notification("DID_RENEW", now, now)

    assert await account.get_expiry() == now + 30 * DAY


async def test_upgrade_changes_plan(send_notification, account, now):
    await send_notification("SUBSCRIBED", now - DAY, now - DAY)

    await send_notification("DID_CHANGE_RENEWAL_PREF", now, now, productId="garita.premium.yearly")

    assert (await account.get_entitlement())["plan"] == "yearly"


async def test_disabled_renewal_keeps_access(send_notification, account, now):
    await send_notification(
        "DID_CHANGE_RENEWAL_STATUS", now, now - DAY, renewal={"autoRenewStatus": 0}
    )

    entitlement = await account.get_entitlement()
    assert (entitlement["tier"], entitlement["renewingStore"]) == ("premium", None)


async def test_expiry_ends_access(send_notification, account, now):
    await send_notification("EXPIRED", now, now - 30 * DAY, renewal={"autoRenewStatus": 0})

    assert await account.get_tier() == "free"


async def test_grace_period_extends_access(send_notification, account, now):
    grace = {"gracePeriodExpiresDate": now + 15 * DAY}

    await send_notification("DID_FAIL_TO_RENEW", now - DAY, now - 31 * DAY, renewal=grace)

    assert await account.get_expiry() == now + 15 * DAY


@pytest.mark.parametrize("is_receipt_first", [True, False])
async def test_fresh_receipt_keeps_grace_period(
    send_notification, account, signer, now, is_receipt_first
):
    receipt = signer.sign_transaction(now - 31 * DAY, signedDate=now)
    grace = {"gracePeriodExpiresDate": now + 15 * DAY}
    steps = [
        account.submit_receipt("app_store", receipt),
        send_notification("DID_FAIL_TO_RENEW", now - DAY, now - 31 * DAY, renewal=grace),
    ]

    for step in steps if is_receipt_first else reversed(steps):
        await step

    assert await account.get_expiry() == now + 15 * DAY


@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
async def test_refund_ends_access(send_notification, account, now, notification_type):
    await send_notification("SUBSCRIBED", now - DAY, now - DAY)

    await send_notification(notification_type, now, now - DAY, revocationDate=now)

    assert await account.get_tier() == "free"


async def test_refund_of_earlier_period_keeps_access(send_notification, account, now):
    await send_notification("DID_RENEW", now - DAY, now - DAY)

    await send_notification("REFUND", now, now - 31 * DAY, revocationDate=now)

    assert await account.get_expiry() == now + 29 * DAY


async def test_reversed_refund_restores_access(send_notification, account, now):
    await send_notification("REFUND", now - DAY, now - 2 * DAY, revocationDate=now - DAY)

    await send_notification("REFUND_REVERSED", now, now - 2 * DAY)

    assert await account.get_tier() == "premium"


async def test_replayed_notification_does_not_undo_refund(send_notification, account, now):
    await send_notification("SUBSCRIBED", now - DAY, now - DAY)
    await send_notification("REFUND", now, now - DAY, revocationDate=now)

    await send_notification("SUBSCRIBED", now - DAY, now - DAY)

    assert await account.get_tier() == "free"


@pytest.mark.parametrize("order", list(permutations(range(4))), ids=str)
async def test_delivery_order_does_not_change_result(send_notification, account, now, order):
    grace = {"gracePeriodExpiresDate": now + 40 * DAY}
    notifications = [
        ("SUBSCRIBED", now - 33 * DAY, now - 33 * DAY, {}),
        ("DID_FAIL_TO_RENEW", now - 3 * DAY, now - 33 * DAY, grace),
        ("DID_RENEW", now - 2 * DAY, now - 2 * DAY, {}),
        ("DID_CHANGE_RENEWAL_STATUS", now, now - 2 * DAY, {"autoRenewStatus": 0}),
    ]

    for index in order:
        *arguments, renewal = notifications[index]
        await send_notification(*arguments, renewal=renewal)

    assert await account.get_expiry() == now + 28 * DAY
    assert (await account.get_entitlement())["renewingStore"] is None


async def test_notification_of_another_root_is_refused(client, account, now):
    other_signer = AppStoreSigner()
    transaction = other_signer.sign_transaction(now, appAccountToken=str(account.id))
    payload = other_signer.sign_notification("SUBSCRIBED", now, transaction)

    response = await client.post(NOTIFICATION_PATH, json={"signedPayload": payload})

    assert response.status_code == 422
    assert await account.get_tier() == "free"


async def test_unpaired_surrogate_is_refused(client):
    response = await client.post(
        NOTIFICATION_PATH,
        content=r'{"signedPayload": "\ud800"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
