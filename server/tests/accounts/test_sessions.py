from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from garita.accounts.auth_sessions import (
    IDLE_TIMEOUT,
    create_session_token,
    delete_expired_sessions,
)
from garita.accounts.errors import InvalidCredentialsError
from garita.accounts.models import AuthSession
from garita.accounts.service import create_editor, replace_password_hash
from garita.core.clock import get_current_time
from tests.factories.accounts import create_auth_headers
from tests.helpers.database import record_statements


async def test_sign_in_ignores_case_and_spaces_in_the_email(sign_in, user):
    response = await sign_in(" Ana@Example.com ")

    assert response.json()["user"]["id"] == str(user.id)


async def test_wrong_password_is_not_a_401(sign_in, user):
    response = await sign_in(password="wrong password")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_credentials")


async def test_unknown_email_answers_like_a_wrong_password(sign_in, user):
    wrong_password_response = await sign_in(password="wrong password")
    unknown_email_response = await sign_in("nadie@example.com")

    assert unknown_email_response.content == wrong_password_response.content


async def test_response_with_a_token_is_not_cacheable(sign_in, user):
    assert "no-store" in (await sign_in()).headers["Cache-Control"]


async def test_authenticated_response_is_not_cacheable(client, headers):
    response = await client.get("/me/bookmarks", headers=headers)

    assert "no-store" in response.headers["Cache-Control"]


async def test_request_without_a_token_is_unauthorized(client):
    assert (await client.get("/me")).status_code == 401


async def test_token_signed_with_another_key_is_unauthorized(client, headers):
    token = headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("k" * 40, "HS256"), "HS256")

    response = await client.get("/me", headers={"Authorization": f"Bearer {forged_token}"})

    assert response.status_code == 401


async def test_sign_out_revokes_the_token(client, headers):
    await client.post("/auth/sign-out", headers=headers)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, session, settings, user, headers):
    other_device_headers = await create_auth_headers(session, settings, user)

    await client.post("/auth/sign-out", headers=headers)

    assert (await client.get("/me", headers=other_device_headers)).status_code == 200


async def test_idle_session_expires(client, headers, time_machine):
    time_machine.move_to(get_current_time() + IDLE_TIMEOUT)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_active_session_outlives_the_idle_timeout(client, headers, time_machine):
    status_codes = []
    for _ in range(3):
        time_machine.move_to(get_current_time() + IDLE_TIMEOUT - timedelta(days=1))
        status_codes.append((await client.get("/me", headers=headers)).status_code)

    assert status_codes == [200, 200, 200]


async def test_recently_used_session_costs_one_query(client, database, headers):
    with record_statements(database) as statements:
        await client.get("/me", headers=headers)

    assert len(statements) == 1


async def test_cleanup_deletes_only_expired_sessions(
    session, settings, user, headers, time_machine
):
    time_machine.move_to(get_current_time() + IDLE_TIMEOUT)
    await create_auth_headers(session, settings, user)

    await delete_expired_sessions(session)

    assert await session.scalar(select(func.count()).select_from(AuthSession)) == 1


async def test_sign_in_that_overlaps_a_password_change_gets_no_token(
    database, session, settings, user
):
    async with database.begin() as other_session:
        await replace_password_hash(other_session, user, "another hash")

    with pytest.raises(InvalidCredentialsError):
        await create_session_token(session, settings, user)


async def test_making_an_account_an_editor_revokes_its_tokens(client, session, user, headers):
    await create_editor(session, email=user.email, password="editor password")
    await session.commit()

    assert (await client.get("/me", headers=headers)).status_code == 401
