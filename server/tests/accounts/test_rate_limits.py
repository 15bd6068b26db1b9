from dataclasses import replace

import httpx
import pytest

from garita.accounts import rate_limits
from garita.core.clock import get_current_time
from garita.main import create_app
from tests.factories.accounts import PASSWORD, create_user
from tests.helpers.console import ConsoleClient

SIGN_IN_LIMIT = rate_limits.SIGN_IN_BY_EMAIL_AND_ADDRESS


@pytest.fixture
def lower_limit(monkeypatch):
    def set_max_attempt_count(name, count):
        limit = replace(getattr(rate_limits, name), max_attempt_count=count)
        monkeypatch.setattr(rate_limits, name, limit)

    return set_max_attempt_count


async def exhaust_sign_in_limit(sign_in, email="ana@example.com", address="192.0.2.1"):
    for _ in range(SIGN_IN_LIMIT.max_attempt_count):
        await sign_in(email, "wrong password", address)


@pytest.mark.parametrize("email", ["ana@example.com", "nadie@example.com"])
async def test_repeated_failures_block_sign_in(sign_in, user, email):
    await exhaust_sign_in_limit(sign_in, email)

    response = await sign_in(email.upper())

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


async def test_block_ends_with_its_window(sign_in, user, time_machine):
    await exhaust_sign_in_limit(sign_in)

    time_machine.move_to(get_current_time() + SIGN_IN_LIMIT.window)

    assert (await sign_in()).status_code == 200


async def test_block_holds_in_another_process(sign_in, user, settings, services):
    await exhaust_sign_in_limit(sign_in)

    other_app = create_app(settings, services)
    transport = httpx.ASGITransport(other_app, client=("192.0.2.1", 1234))
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        body = {"email": user.email, "password": PASSWORD}
        response = await client.post("/auth/sign-in", json=body)
    await other_app.state.database.close()

    assert response.status_code == 429


async def test_block_spares_other_readers_at_the_same_address(sign_in, session, user):
    await exhaust_sign_in_limit(sign_in)
    readers = [await create_user(session) for _ in range(30)]

    status_codes = {(await sign_in(reader.email)).status_code for reader in readers}

    assert status_codes == {200}


async def test_block_spares_the_owner_at_another_address(sign_in, user):
    await exhaust_sign_in_limit(sign_in)

    assert (await sign_in(address="192.0.2.2")).status_code == 200


async def test_successful_sign_ins_do_not_add_up_to_a_block(sign_in, user):
    responses = [await sign_in() for _ in range(SIGN_IN_LIMIT.max_attempt_count + 1)]

    assert {response.status_code for response in responses} == {200}


async def test_failures_from_many_addresses_block_the_account(sign_in, user, lower_limit):
    lower_limit("SIGN_IN_BY_EMAIL", 2)
    for index in range(2):
        await sign_in(password="wrong password", address=f"192.0.2.{index}")

    assert (await sign_in(address="192.0.2.9")).status_code == 429


async def test_failures_for_many_emails_block_the_address(sign_in, user, lower_limit):
    lower_limit("SIGN_IN_BY_ADDRESS", 2)
    for index in range(2):
        await sign_in(f"reader{index}@example.com")

    assert (await sign_in()).status_code == 429


async def test_password_reset_lifts_the_block(client, sign_in, user, read_mailed_code):
    await exhaust_sign_in_limit(sign_in, address="127.0.0.1")
    await client.post("/auth/reset-code", json={"email": user.email})
    body = {"email": user.email, "code": await read_mailed_code(), "password": PASSWORD}

    await client.post("/auth/reset-password", json=body)

    assert (await sign_in(address="127.0.0.1")).status_code == 200


async def test_console_sign_in_is_limited(client, editor):
    values = {"email": editor.email, "password": "wrong password"}
    for _ in range(SIGN_IN_LIMIT.max_attempt_count):
        await ConsoleClient(client).submit("/login", values)

    assert (await ConsoleClient(client).submit("/login", values)).status_code == 429


async def test_sign_up_is_limited_by_address(client, lower_limit):
    lower_limit("SIGN_UP_BY_ADDRESS", 1)
    bodies = [{"email": f"reader{index}@example.com", "password": PASSWORD} for index in range(2)]

    responses = [await client.post("/auth/sign-up", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [201, 429]


@pytest.mark.parametrize("email", ["ana@example.com", "nadie@example.com"])
async def test_reset_codes_are_limited_by_email(client, user, email):
    responses = [await client.post("/auth/reset-code", json={"email": email}) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_password_guesses_with_a_token_are_limited(client, headers):
    body = {"password": "wrong password"}
    for _ in range(rate_limits.PASSWORD_CHECK_BY_USER.max_attempt_count):
        await client.request("DELETE", "/me", json=body, headers=headers)

    assert (await client.request("DELETE", "/me", json=body, headers=headers)).status_code == 429
