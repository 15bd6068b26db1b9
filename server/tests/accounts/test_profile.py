import pytest
from sqlalchemy import select

from garita.accounts.models import AuthSession
from tests.factories.accounts import PASSWORD, create_auth_headers, create_user

NEW_PASSWORD = "a newer password"


async def change_password(client, headers, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.put("/me/password", json=body, headers=headers)


@pytest.mark.parametrize(
    ("display_name", "expected_name"), [(" Ana  María ", "Ana María"), ("  ", None), (None, None)]
)
async def test_display_name_is_normalized(client, headers, display_name, expected_name):
    response = await client.patch("/me", json={"displayName": display_name}, headers=headers)

    assert response.json()["displayName"] == expected_name
    assert (await client.get("/me", headers=headers)).json() == response.json()


@pytest.mark.parametrize("display_name", ["x" * 61, "Ana\0"])
async def test_unstorable_display_name_is_refused(client, headers, display_name):
    response = await client.patch("/me", json={"displayName": display_name}, headers=headers)

    assert response.status_code == 422


async def test_profile_update_leaves_other_users_unchanged(client, session, headers):
    other_user = await create_user(session, display_name="Luis")

    await client.patch("/me", json={"displayName": "X", "id": str(other_user.id)}, headers=headers)

    await session.refresh(other_user)
    assert other_user.display_name == "Luis"


async def test_only_the_new_password_signs_in(client, headers, sign_in):
    await change_password(client, headers)

    assert (await sign_in(password=NEW_PASSWORD)).status_code == 200
    assert (await sign_in(password=PASSWORD)).status_code == 422


async def test_password_change_revokes_every_token(client, session, settings, user, headers):
    other_device_headers = await create_auth_headers(session, settings, user)

    await change_password(client, headers)

    assert (await client.get("/me", headers=headers)).status_code == 401
    assert (await client.get("/me", headers=other_device_headers)).status_code == 401


async def test_password_change_returns_a_working_token(client, headers):
    token = (await change_password(client, headers)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_password_change_keeps_the_callers_session_row(client, session, headers):
    auth_session_id = await session.scalar(select(AuthSession.id))

    await change_password(client, headers)

    assert (await session.scalars(select(AuthSession.id))).all() == [auth_session_id]


async def test_password_change_keeps_other_users_signed_in(client, session, settings, headers):
    other_user_headers = await create_auth_headers(session, settings, await create_user(session))

    await change_password(client, headers)

    assert (await client.get("/me", headers=other_user_headers)).status_code == 200


async def test_wrong_current_password_keeps_the_session(client, headers):
    response = await change_password(client, headers, "wrong password")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["currentPassword"])
    assert (await client.get("/me", headers=headers)).status_code == 200
