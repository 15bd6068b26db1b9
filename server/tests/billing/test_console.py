from datetime import datetime, time, timedelta

import pytest
from sqlalchemy import delete, select

from garita.accounts.models import User
from garita.billing.models import ComplimentaryGrant
from garita.core.clock import PUERTO_RICO_TIME_ZONE
from tests.helpers.console import parse_page

DAY = timedelta(days=1)


@pytest.fixture
def today(now):
    return now.astimezone(PUERTO_RICO_TIME_ZONE).date()


async def submit_grant(console, email, last_day, reason="Sorteo"):
    values = {"email": email, "last_day": str(last_day), "reason": reason}
    return await console.submit("/complimentary-grant/create", values)


async def revoke_only_grant(console, session):
    grant_id = await session.scalar(select(ComplimentaryGrant.id))
    await console.post(f"/complimentary-grant/remove/{grant_id}")


async def read_rows(console, path):
    rows = parse_page(await console.get(path)).css("tbody tr")
    return [[cell.text(strip=True) for cell in row.css("td")] for row in rows]


async def test_grant_lasts_through_last_day_in_puerto_rico(console, account, today):
    await submit_grant(console, account.email.upper(), today + DAY)

    expected_expiry = datetime.combine(today + DAY, time(23, 59, 59), PUERTO_RICO_TIME_ZONE)
    assert await account.get_expiry() == expected_expiry
    assert (await account.get_entitlement())["source"] == "complimentary"


async def test_grant_to_unknown_email_shows_error(console, today):
    response = await submit_grant(console, "nobody@example.com", today + DAY)

    assert "No hay ninguna cuenta con ese correo." in response.text


@pytest.mark.parametrize("day_count", [-1, 3650])
async def test_grant_outside_date_range_is_refused(console, account, today, day_count):
    response = await submit_grant(console, account.email, today + day_count * DAY)

    assert "Elige una fecha entre hoy" in response.text
    assert await account.get_tier() == "free"


async def test_revoked_grant_ends_access(console, account, session, today):
    await submit_grant(console, account.email, today + DAY)

    await revoke_only_grant(console, session)

    assert await account.get_tier() == "free"


async def test_revoked_grant_leaves_subscription(console, account, session, signer, now, today):
    await account.submit_receipt("app_store", signer.sign_transaction(now))
    await submit_grant(console, account.email, today + 90 * DAY)

    await revoke_only_grant(console, session)

    assert await account.get_expiry() == now + 30 * DAY


async def test_longer_grant_still_reports_renewing_store(console, account, signer, now, today):
    await account.submit_receipt("app_store", signer.sign_transaction(now))

    await submit_grant(console, account.email, today + 90 * DAY)

    entitlement = await account.get_entitlement()
    assert (entitlement["source"], entitlement["renewingStore"]) == ("complimentary", "app_store")


async def test_markup_in_reason_stays_text(console, account, today):
    await submit_grant(console, account.email, today + DAY, reason="<b>Sorteo</b>")

    [row] = await read_rows(console, "/complimentary-grant/list")

    assert row[:2] == [account.email, "<b>Sorteo</b>"]


async def test_subscriptions_are_searchable_by_email(console, account, create_account, signer, now):
    await account.submit_receipt("app_store", signer.sign_transaction(now))
    other_receipt = signer.sign_transaction(now, originalTransactionId="2000")
    await (await create_account()).submit_receipt("app_store", other_receipt)

    [row] = await read_rows(console, f"/subscription/list?search={account.email}")

    assert row[:4] == [account.email, "App Store", "Mensual", "Activa"]


async def test_subscription_of_deleted_account_is_listed(console, account, session, signer, now):
    await account.submit_receipt("app_store", signer.sign_transaction(now))
    await session.execute(delete(User).where(User.id == account.id))
    await session.commit()

    [row] = await read_rows(console, "/subscription/list")

    assert row[:2] == ["–", "App Store"]
