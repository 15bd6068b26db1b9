"""The production mailer against local SMTP servers."""

import asyncio
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

import pytest
from aiosmtpd.smtp import SMTP

from garita.core.mail import SmtpMailer, SmtpSettings
from garita.core.outbox import enqueue_message
from garita.worker import create_worker
from tests.accounts.test_smtp import Inbox
from tests.factories.accounts import create_user
from tests.helpers.server import wait_until

MARKUP = "<b>Duda</b>"


def create_mailer(server):
    return SmtpMailer(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=server.sockets[0].getsockname()[1],
            smtp_security="none",
            mail_sender="hola@example.com",
        )
    )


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
        services.mailer = create_mailer(server)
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

    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(inbox, hostname="test"), "127.0.0.1"
    ) as server:
        services.mailer = create_mailer(server)
        async with run_in_background(create_worker(settings, services)):
            [message] = await wait_until(lambda: inbox.messages)

    assert inbox.recipients == [records.member.email]
    assert message["Subject"] == f"Soporte de Garita: {MARKUP} Bcc: eva@example.com"
    assert message.get_body(["html"]) is None
    assert MARKUP in message.get_body(["plain"]).get_content().splitlines()
