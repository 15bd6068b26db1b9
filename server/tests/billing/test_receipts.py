import asyncio
import json
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete

from dev.fake_receipt_verifier import FakeReceiptVerifier
from garita.accounts.models import User
from garita.billing import router
from garita.billing.production import StoreReceiptVerifier, create_receipt_verifier
from garita.core.rate_limits import RateLimit

DAY = timedelta(days=1)


def create_fake_receipt(now):
    fields = {"subscriptionId": "1", "plan": "yearly", "startedAt": now, "expiresAt": now + DAY}
    return json.dumps(fields, default=lambda value: value.isoformat(), separators=(",", ":"))


async def delete_account(session, account):
    await session.execute(delete(User).where(User.id == account.id))
    await session.commit()


async def test_new_account_is_free(account):
    assert await account.get_entitlement() == {
        "userId": str(account.id),
        "tier": "free",
        "plan": None,
        "expiresAt": None,
        "source": None,
        "renewingStore": None,
    }


async def test_guest_cannot_submit_receipt(client, signer, now):
    body = {"store": "app_store", "receipt": signer.sign_transaction(now)}

    assert (await client.post("/billing/receipts", json=body)).status_code == 401


async def test_receipt_grants_premium(account, signer, now):
    response = await account.submit_receipt("app_store", signer.sign_transaction(now))

    expected_entitlement = {
        "userId": str(account.id),
        "tier": "premium",
        "plan": "monthly",
        "expiresAt": f"{now + 30 * DAY:%Y-%m-%dT%H:%M:%SZ}",
        "source": "app_store",
        "renewingStore": "app_store",
    }
    assert response.json() == {"entitlement": expected_entitlement, "isActive": True}
    assert await account.get_entitlement() == expected_entitlement


@pytest.mark.parametrize(("offset_seconds", "expected_tier"), [(-1, "premium"), (0, "free")])
async def test_access_ends_at_expiry(account, signer, now, offset_seconds, expected_tier):
    await account.submit_receipt("app_store", signer.sign_transaction(now, expiresDate=now + DAY))

    with time_machine.travel(now + DAY + timedelta(seconds=offset_seconds), tick=False):
        assert await account.get_tier() == expected_tier


async def test_expired_receipt_grants_nothing(account, signer, now):
    response = await account.submit_receipt("app_store", signer.sign_transaction(now - 31 * DAY))

    assert response.json()["isActive"] is False
    assert await account.get_tier() == "free"


async def test_expired_receipt_is_not_reported_as_renewing(account, signer, now):
    await account.submit_receipt("app_store", signer.sign_transaction(now - 31 * DAY))

    assert (await account.get_entitlement())["renewingStore"] is None


async def test_refunded_receipt_grants_nothing(account, signer, now):
    receipt = signer.sign_transaction(now, revocationDate=now)

    assert (await account.submit_receipt("app_store", receipt)).json()["isActive"] is False
    assert await account.get_tier() == "free"


async def test_expired_receipt_keeps_another_valid_subscription(account, signer, now):
    await account.submit_receipt("app_store", signer.sign_transaction(now))
    expired_receipt = signer.sign_transaction(now - 90 * DAY, originalTransactionId="2000")

    await account.submit_receipt("app_store", expired_receipt)

    assert await account.get_expiry() == now + 30 * DAY


async def test_second_account_cannot_claim_subscription(account, create_account, signer, now):
    receipt = signer.sign_transaction(now)
    await account.submit_receipt("app_store", receipt)
    other_account = await create_account()

    response = await other_account.submit_receipt("app_store", receipt)

    assert (response.status_code, response.json()["code"]) == (409, "subscription_in_use")
    assert (await account.get_tier(), await other_account.get_tier()) == ("premium", "free")


async def test_second_account_cannot_claim_before_buyer(account, create_account, signer, now):
    receipt = signer.sign_transaction(now, appAccountToken=str(account.id))

    response = await (await create_account()).submit_receipt("app_store", receipt)

    assert response.json()["code"] == "subscription_in_use"


async def test_simultaneous_claims_grant_one_account(create_account, signer, now):
    receipt = signer.sign_transaction(now)
    accounts = [await create_account() for _ in range(5)]

    await asyncio.gather(*(account.submit_receipt("app_store", receipt) for account in accounts))

    assert [await account.get_tier() for account in accounts].count("premium") == 1


async def test_simultaneous_receipts_keep_latest_expiry(account, signer, now):
    receipts = [
        signer.sign_transaction(now - index * DAY, originalTransactionId=str(index))
        for index in range(5)
    ]

    responses = await asyncio.gather(
        *(account.submit_receipt("app_store", receipt) for receipt in receipts)
    )

    assert {response.status_code for response in responses} == {200}
    assert await account.get_expiry() == now + 30 * DAY


async def test_new_account_restores_after_deletion(account, create_account, session, signer, now):
    receipt = signer.sign_transaction(now, appAccountToken=str(account.id))
    await account.submit_receipt("app_store", receipt)
    await delete_account(session, account)
    new_account = await create_account()

    await new_account.submit_receipt("app_store", receipt)

    assert await new_account.get_tier() == "premium"


async def test_refund_outlives_account_deletion(account, create_account, session, signer, now):
    refunded = signer.sign_transaction(now - DAY, revocationDate=now, signedDate=now)
    await account.submit_receipt("app_store", refunded)
    await delete_account(session, account)
    new_account = await create_account()

    await new_account.submit_receipt("app_store", signer.sign_transaction(now - DAY))

    assert await new_account.get_tier() == "free"


async def test_resubscription_moves_to_the_paying_account(account, create_account, signer, now):
    lapsed_receipt = signer.sign_transaction(now - 90 * DAY, appAccountToken=str(account.id))
    await account.submit_receipt("app_store", lapsed_receipt)
    buyer = await create_account()

    await buyer.submit_receipt(
        "app_store", signer.sign_transaction(now, appAccountToken=str(buyer.id))
    )
    await account.submit_receipt("app_store", lapsed_receipt)

    assert (await account.get_tier(), await buyer.get_tier()) == ("free", "premium")


@pytest.mark.parametrize("store", ["app_store", "play_store"])
async def test_production_verifier_rejects_fake_receipt(account, store, now):
    response = await account.submit_receipt(store, create_fake_receipt(now))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
    assert await account.get_tier() == "free"


async def test_fake_verifier_accepts_fake_receipt(account, services, now):
    services.receipt_verifier = FakeReceiptVerifier()

    await account.submit_receipt("app_store", create_fake_receipt(now))

    assert await account.get_expiry() == now + DAY


async def test_unconfigured_production_rejects_fake_receipt(account, services, now):
    services.receipt_verifier = create_receipt_verifier()

    response = await account.submit_receipt("app_store", create_fake_receipt(now))

    assert (response.status_code, response.json()["code"]) == (503, "store_not_configured")


async def test_list_stores_omits_unconfigured_store(client, services, billing_settings):
    billing_settings.play_service_account_path = None
    services.receipt_verifier = StoreReceiptVerifier(billing_settings)

    assert (await client.get("/billing/stores")).json() == {"items": ["app_store"]}


@pytest.mark.parametrize("receipt", ["", "..", "a\0b", "a b", "ñ", "a" * 20_001], ids=range(6))
async def test_malformed_receipt_is_refused(account, receipt):
    response = await account.submit_receipt("play_store", receipt)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_receipts_are_rate_limited(account, monkeypatch):
    monkeypatch.setattr(router, "RECEIPT_RATE_LIMIT", RateLimit("receipts", 1, DAY))
    await account.submit_receipt("play_store", "unknown")

    assert (await account.submit_receipt("play_store", "unknown")).status_code == 429
