"""The production `Mailer`."""

from email.header import Header
from email.message import Message
from typing import Literal, cast

import aiosmtplib
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import EmailStr, NameEmail, SecretStr

from garita.core.mail import Mail, Mailer
from garita.core.settings import ConfigurationError, EnvironmentSettings, load_settings

SMTP_TIMEOUT_SECONDS = 20


class SmtpSettings(EnvironmentSettings):
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: EmailStr | None = None


class SmtpMailer:
    """Builds a message with fastapi-mail, corrects it, and sends it with aiosmtplib.

    FastMail.send_message would send it uncorrected through the same transport.
    """

    def __init__(self, settings: SmtpSettings) -> None:
        if settings.smtp_host is None or settings.mail_sender is None:
            raise ConfigurationError("mail needs both GARITA_SMTP_HOST and GARITA_MAIL_SENDER")
        self._config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_sender,
            MAIL_FROM_NAME="Garita",
        )

    async def send_mail(self, mail: Mail) -> None:
        await aiosmtplib.send(
            await self._build_message(mail),
            hostname=self._config.MAIL_SERVER,
            port=self._config.MAIL_PORT,
            start_tls=self._config.MAIL_STARTTLS,
            use_tls=self._config.MAIL_SSL_TLS,
            username=self._config.MAIL_USERNAME or None,
            password=self._config.MAIL_PASSWORD.get_secret_value(),
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    async def _build_message(self, mail: Mail) -> Message:
        schema = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=_encode_subject(mail.subject),
            body=mail.text,
            subtype=MessageType.plain,
        )
        message = cast(Message, await FastMail(self._config).get_message(schema))
        # fastapi-mail declares base64 on the multipart container, which RFC 2045 6.4 forbids.
        del message["Content-Transfer-Encoding"]
        return message


def create_mailer() -> Mailer | None:
    settings = load_settings(SmtpSettings)
    return SmtpMailer(settings) if settings.smtp_host else None


def _encode_subject(subject: str) -> str:
    """Encode one line. ASCII is encoded too, or a client would decode a typed "=?utf-8?…?="."""
    return Header(" ".join(subject.split()), "utf-8", header_name="Subject").encode()
