"""A local SMTP server for the production mailer."""

import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from garita.core.smtp import SmtpMailer, SmtpSettings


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


@asynccontextmanager
async def serve_smtp(inbox, *, implicit_tls_context=None, **smtp_options):
    """Yield a server on a free loopback port. smtp_options are those of aiosmtpd's SMTP."""
    async with await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="test", **smtp_options), "127.0.0.1", ssl=implicit_tls_context
    ) as server:
        yield server


def create_smtp_mailer(server, **settings):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": server.sockets[0].getsockname()[1],
        "smtp_security": "none",
        "mail_sender": "hola@example.com",
    }
    return SmtpMailer(SmtpSettings(**defaults | settings))
