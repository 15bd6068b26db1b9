"""The production mailer against local SMTP servers."""

import asyncio
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

import pytest

from garita.core.outbox import enqueue_message
from garita.worker import create_worker
from tests.factories.accounts import PASSWORD, create_auth_headers, create_user
from tests.helpers.server import wait_until
from tests.helpers.smtp import Inbox, create_smtp_mailer, serve_smtp

MARKUP = "<b>Duda</b>"


class BlockedMailer:
    """Unlike an SMTP connection, it has no timeout that would end the delivery."""

    def __init__(self):
        self.is_sending = asyncio.Event()

    async def send_mail(self, _mail):
        self.is_sending.set()
        await asyncio.Future()


@asynccontextmanager
async def run_in_background(worker):
    task = asyncio.create_task(worker.run())
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


@pytest.fixture
async def hanging_connections(services):
    """The connections of a mail server that accepts them and never greets."""
    writers = []
    async with await asyncio.start_server(
        lambda _reader, writer: writers.append(writer), "127.0.0.1"
    ) as server:
        services.mailer = create_smtp_mailer(server)
        yield writers
        for writer in writers:
            writer.close()


async def test_hanging_mail_server_delays_no_request_or_other_message(
    hanging_connections, client, session, settings, services
):
    worker = create_worker(settings, services)
    is_handled = asyncio.Event()

    async def handle_message(_session, _payload):
        is_handled.set()

    worker.add_outbox_consumer("other", handle_message)
    # More mails than the worker has database connections.
    emails = [
        (await create_user(session)).email for _ in range(2 * settings.database_pool_size + 1)
    ]
    await client.post("/auth/reset-code", json={"email": emails[0]})

    async with run_in_background(worker):
        await wait_until(lambda: hanging_connections)
        responses = [
            await client.post("/auth/reset-code", json={"email": email}) for email in emails
        ]
        await enqueue_message(session, "other", {})
        await session.commit()
        await wait_until(is_handled.is_set)

    assert all(response.is_success for response in responses)


async def test_account_is_deleted_while_its_mail_is_being_sent(client, session, settings, services):
    services.mailer = mailer = BlockedMailer()
    user = await create_user(session)
    headers = await create_auth_headers(session, settings, user)
    await client.post("/auth/reset-code", json={"email": user.email})

    async with run_in_background(create_worker(settings, services)), asyncio.timeout(30):
        await mailer.is_sending.wait()
        response = await client.request(
            "DELETE", "/me", json={"password": PASSWORD}, headers=headers
        )

    assert response.status_code == 204


async def test_markup_and_line_breaks_in_a_ticket_stay_text(
    api_client, console, settings, services, records
):
    inbox = Inbox()
    ticket_id = str(uuid4())
    subject = f"{MARKUP}\r\nBcc: eva@example.com"
    await api_client.post(
        "/support/tickets", json={"id": ticket_id, "subject": subject, "message": "¿Qué es un pip?"}
    )
    await console.submit(f"/support-ticket/edit/{ticket_id}", {"reply": MARKUP})

    async with serve_smtp(inbox) as server:
        services.mailer = create_smtp_mailer(server)
        async with run_in_background(create_worker(settings, services)):
            [message] = await wait_until(lambda: inbox.messages)

    assert inbox.recipients == [records.member.email]
    assert message["Subject"] == f"Soporte de Garita: {MARKUP} Bcc: eva@example.com"
    assert message.get_body(["html"]) is None
    assert MARKUP in message.get_body(["plain"]).get_content().splitlines()
