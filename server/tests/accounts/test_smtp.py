"""The reset mail, through the production mailer, to a local SMTP server."""

import asyncio
import re
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from garita.core.clock import get_current_time
from garita.core.mail import Mail, SmtpMailer, SmtpSettings


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.is_refusing = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.recipients.extend(envelope.rcpt_tos)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def inbox(services):
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(inbox, hostname="test"), "127.0.0.1"
    ) as server:
        services.mailer = SmtpMailer(
            SmtpSettings(
                smtp_host="127.0.0.1",
                smtp_port=server.sockets[0].getsockname()[1],
                smtp_security="none",
                mail_sender="hola@example.com",
            )
        )
        yield inbox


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


async def test_refused_mail_is_sent_again(inbox, client, worker, user, time_machine):
    inbox.is_refusing = True
    await client.post("/auth/reset-code", json={"email": user.email})
    await worker.drain_outbox()

    inbox.is_refusing = False
    time_machine.move_to(get_current_time() + timedelta(minutes=1))
    await worker.drain_outbox()

    assert len(inbox.messages) == 1


@pytest.mark.parametrize("subject", ["Duda =?utf-8?q?a=0ABcc:_eva@example.com?=", "ñ" * 120])
async def test_subject_arrives_as_typed(inbox, services, subject):
    await services.mailer.send_mail(Mail(recipient="ana@example.com", subject=subject, text="Hola"))

    assert inbox.messages[0]["Subject"] == subject


async def test_line_break_in_a_subject_adds_no_header(inbox, services):
    subject = "Duda\r\nX-Injected: 1"

    await services.mailer.send_mail(Mail(recipient="ana@example.com", subject=subject, text="Hola"))

    assert inbox.messages[0]["Subject"] == "Duda X-Injected: 1"
