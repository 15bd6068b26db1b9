import asyncio
import logging
from datetime import timedelta

import pytest
import structlog
from sqlalchemy import select

from garita.accounts.models import ResetCode
from garita.accounts.password_reset import CODE_LIFETIME_MINUTES, MAX_ATTEMPT_COUNT
from garita.core.clock import get_current_time
from garita.core.mail import PendingMail
from garita.core.outbox import OutboxMessage
from tests.factories.accounts import PASSWORD, create_user

NEW_PASSWORD = "a newer password"


async def request_code(client, email="ana@example.com"):
    return await client.post("/auth/reset-code", json={"email": email})


async def reset_password(client, code, email="ana@example.com", password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return await client.post("/auth/reset-password", json=body)


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
async def code(client, user, read_mailed_code):
    await request_code(client, " Ana@Example.com ")
    return await read_mailed_code()


async def test_mailed_code_sets_the_password(client, code, sign_in):
    await reset_password(client, code)

    assert (await sign_in(password=NEW_PASSWORD)).status_code == 200


async def test_reset_signs_in(client, code):
    token = (await reset_password(client, code)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_reset_revokes_earlier_tokens(client, headers, code):
    await reset_password(client, code)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_code_works_once_even_simultaneously(client, code):
    responses = await asyncio.gather(reset_password(client, code), reset_password(client, code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_expires(client, code, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES))

    assert (await reset_password(client, code)).json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_ATTEMPT_COUNT - 1, 200), (MAX_ATTEMPT_COUNT, 422)]
)
async def test_code_allows_few_attempts(client, code, failure_count, expected_status):
    wrong_code = create_wrong_code(code)
    await asyncio.gather(*(reset_password(client, wrong_code) for _ in range(failure_count)))

    assert (await reset_password(client, code)).status_code == expected_status


async def test_newer_code_replaces_the_earlier_one(client, user, read_mailed_code, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    for _ in range(2):
        await request_code(client)
        await read_mailed_code()

    assert (await reset_password(client, "111111")).status_code == 422
    assert (await reset_password(client, "222222")).status_code == 200


async def test_code_does_not_work_for_another_account(client, session, code):
    other_user = await create_user(session)

    assert (await reset_password(client, code, other_user.email)).status_code == 422


async def test_short_password_does_not_use_up_the_code(client, code):
    await reset_password(client, code, password="short")

    assert (await reset_password(client, code)).status_code == 200


async def test_password_change_cancels_the_code(client, headers, code):
    body = {"currentPassword": PASSWORD, "newPassword": "changed password"}
    await client.put("/me/password", json=body, headers=headers)

    assert (await reset_password(client, code)).status_code == 422


async def test_unknown_email_gets_the_same_answer_and_no_mail(client, worker, services):
    response = await request_code(client, "nadie@example.com")
    await worker.drain_outbox()

    assert response.status_code == 204
    assert services.mailer.sent_mails == []


async def test_unknown_email_answers_like_a_wrong_code(client, code):
    wrong_code_response = await reset_password(client, create_wrong_code(code))
    unknown_email_response = await reset_password(client, code, "nadie@example.com")

    assert unknown_email_response.content == wrong_code_response.content


async def test_database_does_not_keep_the_code(session, code):
    payloads = (await session.scalars(select(OutboxMessage.payload))).all()

    assert payloads == [{}, {}]
    assert await session.scalar(select(PendingMail)) is None
    assert await session.scalar(select(ResetCode.code_hash)) != code


async def test_reset_is_unavailable_without_a_mailer(client, services):
    services.mailer = None

    response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_logs_hold_no_token_password_or_code(client, user, read_mailed_code, caplog):
    caplog.set_level(logging.INFO)
    with structlog.testing.capture_logs() as entries:
        await request_code(client)
        code = await read_mailed_code()
        token = (await reset_password(client, code)).json()["token"]
        await client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})

    log_text = f"{entries} {caplog.text}"
    assert "/auth/reset-password" in str(entries)
    assert [secret for secret in (token, NEW_PASSWORD, code) if secret in log_text] == []
