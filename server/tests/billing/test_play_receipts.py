import asyncio
from datetime import timedelta

import pytest
from aiohttp import web

from garita.billing.production import StoreReceiptVerifier

DAY = timedelta(days=1)


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
async def test_state_with_access_grants_until_expiry(account, play_store, now, state):
    play_store.set_purchase("token", now + DAY, state=state)

    response = await account.submit_receipt("play_store", "token")

    assert response.json()["isActive"] is True
    assert await account.get_expiry() == now + DAY


@pytest.mark.parametrize("state", ["ON_HOLD", "PAUSED", "EXPIRED", "A_FUTURE_STATE"])
async def test_state_without_access_grants_nothing(account, play_store, now, state):
    play_store.set_purchase("token", now + DAY, state=state)

    response = await account.submit_receipt("play_store", "token")

    assert response.json()["isActive"] is False
    assert await account.get_tier() == "free"


async def test_pending_purchase_is_refused(account, play_store, now):
    play_store.set_purchase("token", now + DAY, state="PENDING", startTime=None)

    response = await account.submit_receipt("play_store", "token")

    assert (response.status_code, response.json()["code"]) == (409, "purchase_pending")


async def test_unknown_product_is_refused(account, play_store, now):
    play_store.set_purchase("token", now + DAY, product_id="garita.other")

    response = await account.submit_receipt("play_store", "token")

    assert response.json()["code"] == "invalid_receipt"


async def test_purchase_of_another_account_is_refused(account, create_account, play_store, now):
    play_store.set_purchase("token", now + DAY, account_id=(await create_account()).id)

    response = await account.submit_receipt("play_store", "token")

    assert response.json()["code"] == "subscription_in_use"


async def test_token_stays_one_path_segment(account, play_store):
    await account.submit_receipt("play_store", "a/../b?c#d")

    assert play_store.received_tokens.get_nowait() == "a/../b?c#d"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (404, "invalid_receipt"),
        (410, "invalid_receipt"),
        (200, "store_unavailable"),
        (403, "store_unavailable"),
        (429, "store_unavailable"),
        (503, "store_unavailable"),
    ],
)
async def test_store_error_keeps_entitlement(account, play_store, now, status, expected_code):
    play_store.set_purchase("token", now + DAY)
    await account.submit_receipt("play_store", "token")
    play_store.error_response = web.Response(status=status, text="<html>")

    response = await account.submit_receipt("play_store", "token")

    assert response.json()["code"] == expected_code
    assert await account.get_expiry() == now + DAY


async def test_rejected_access_token_is_renewed(account, play_store, now):
    play_store.set_purchase("token", now + DAY)
    play_store.error_response = web.Response(status=401)
    await account.submit_receipt("play_store", "token")
    play_store.error_response = None

    await account.submit_receipt("play_store", "token")

    assert play_store.token_request_count == 2
    assert await account.get_tier() == "premium"


async def test_hanging_store_times_out(account, play_store, services, billing_settings):
    billing_settings.play_timeout_seconds = 0.05
    services.receipt_verifier = StoreReceiptVerifier(billing_settings)
    play_store.responses_enabled.clear()

    response = await account.submit_receipt("play_store", "token")

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_hanging_store_does_not_block_other_requests(account, play_store, settings, now):
    request_count = 2 * settings.database_pool_size + 5
    play_store.set_purchase("token", now + DAY)
    play_store.responses_enabled.clear()

    async with asyncio.timeout(60), asyncio.TaskGroup() as tasks:
        for _ in range(request_count):
            tasks.create_task(account.submit_receipt("play_store", "token"))
        for _ in range(request_count):
            await play_store.received_tokens.get()
        tier_while_hanging = await account.get_tier()
        play_store.responses_enabled.set()

    assert (tier_while_hanging, await account.get_tier()) == ("free", "premium")
