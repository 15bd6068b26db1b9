import pytest
from sqlalchemy import delete, select

from garita.accounts.models import AuthSession
from garita.alerts.models import DeviceToken
from tests.factories.accounts import create_auth_headers, create_user


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def headers(session, settings, user):
    return await create_auth_headers(session, settings, user)


async def register_device(client, headers, token="token-1", **fields):
    body = {"token": token, "platform": "android", **fields}
    return await client.post("/me/devices", headers=headers, json=body)


async def list_token_owners(session):
    rows = await session.execute(select(DeviceToken.token, DeviceToken.user_id))
    return dict(rows.all())


async def test_registering_twice_keeps_one_device(client, session, user, headers):
    await register_device(client, headers)
    response = await register_device(client, headers)

    assert response.status_code == 204
    assert await list_token_owners(session) == {"token-1": user.id}


async def test_token_belongs_to_the_account_that_registered_it_last(
    client, session, settings, headers
):
    other_user = await create_user(session)
    await register_device(client, headers)

    await register_device(client, await create_auth_headers(session, settings, other_user))

    assert await list_token_owners(session) == {"token-1": other_user.id}


async def test_new_token_replaces_the_previous_one_of_the_session(client, session, user, headers):
    await register_device(client, headers, "token-1")
    await register_device(client, headers, "token-2")

    assert await list_token_owners(session) == {"token-2": user.id}


async def test_sign_out_removes_only_the_token_of_that_session(
    client, session, settings, user, headers
):
    await register_device(client, headers, "phone")
    await register_device(client, await create_auth_headers(session, settings, user), "tablet")

    await client.post("/auth/sign-out", headers=headers)

    assert await list_token_owners(session) == {"tablet": user.id}


async def test_revoking_the_session_removes_its_token(client, session, headers):
    await register_device(client, headers)

    await session.execute(delete(AuthSession))

    assert await list_token_owners(session) == {}


@pytest.mark.parametrize(
    ("time_zone", "expected_time_zone"),
    [("America/Bogota", "America/Bogota"), ("GMT+05:30", "America/Puerto_Rico")],
)
async def test_unknown_time_zone_becomes_puerto_rico(
    client, session, headers, time_zone, expected_time_zone
):
    await register_device(client, headers, timeZone=time_zone)

    assert await session.scalar(select(DeviceToken.time_zone)) == expected_time_zone


@pytest.mark.parametrize("token", ["", "a/b", "..", "a?b", "a\n", "a" * 1025])
async def test_malformed_token_is_refused(client, headers, token):
    assert (await register_device(client, headers, token)).status_code == 422


async def test_guest_is_refused(client):
    assert (await register_device(client, {})).status_code == 401
