"""The reset mail, through the production mailer, to a local SMTP server."""

import re
from datetime import timedelta

import pytest

from garita.accounts.password_reset import CODE_LIFETIME_MINUTES
from garita.core.clock import get_current_time
from tests.factories.accounts import PASSWORD
from tests.helpers.smtp import Inbox, create_smtp_mailer, serve_smtp


@pytest.fixture
async def inbox(services):
    inbox = Inbox()
    async with serve_smtp(inbox) as server:
        services.mailer = create_smtp_mailer(server)
        yield inbox


@pytest.fixture
async def refused_mail(inbox, client, worker, user):
    """A reset mail that the server refused once, and would now accept."""
    inbox.is_refusing = True
    await client.post("/auth/reset-code", json={"email": user.email})
    await worker.drain_outbox()
    inbox.is_refusing = False


@pytest.fixture
def drain_outbox_after(worker, time_machine):
    async def drain_outbox_after(*, minutes):
        time_machine.move_to(get_current_time() + timedelta(minutes=minutes))
        await worker.drain_outbox()

    return drain_outbox_after


async def test_mail_has_spanish_headers_and_one_recipient(inbox, client, worker, user):
    await client.post("/auth/reset-code", json={"email": user.email})
    await worker.drain_outbox()

    [message] = inbox.messages
    assert inbox.recipients == ["ana@example.com"]
    assert message["From"] == "Garita <hola@example.com>"
    assert message["Subject"] == "Tu código de Garita"


async def test_delivered_code_resets_the_password(inbox, client, worker, user):
    await client.post("/auth/reset-code", json={"email": user.email})
    await worker.drain_outbox()
    code = re.search(r"\d{6}", inbox.messages[0].get_body(["plain"]).get_content()).group()

    body = {"email": user.email, "code": code, "password": "a newer password"}
    response = await client.post("/auth/reset-password", json=body)

    assert response.status_code == 200


async def test_refused_mail_is_sent_again(inbox, refused_mail, drain_outbox_after):
    await drain_outbox_after(minutes=1)

    assert len(inbox.messages) == 1


async def test_mail_is_not_retried_after_its_code_expires(inbox, refused_mail, drain_outbox_after):
    await drain_outbox_after(minutes=CODE_LIFETIME_MINUTES)

    assert inbox.messages == []


async def test_mail_is_not_retried_after_a_new_code_replaces_its_own(
    inbox, refused_mail, drain_outbox_after, client, worker, user
):
    await client.post("/auth/reset-code", json={"email": user.email})
    await worker.drain_outbox()

    await drain_outbox_after(minutes=1)

    assert len(inbox.messages) == 1


async def test_mail_is_not_retried_after_a_password_change(
    inbox, refused_mail, drain_outbox_after, client, headers
):
    body = {"currentPassword": PASSWORD, "newPassword": "a newer password"}
    await client.put("/me/password", json=body, headers=headers)

    await drain_outbox_after(minutes=1)

    assert inbox.messages == []


async def test_mail_is_not_retried_after_the_account_is_deleted(
    inbox, refused_mail, drain_outbox_after, client, headers
):
    await client.request("DELETE", "/me", json={"password": PASSWORD}, headers=headers)

    await drain_outbox_after(minutes=1)

    assert inbox.messages == []
