"""Plain-text mail, sent by the worker through the outbox."""

from email.header import Header
from typing import Any, Literal, Protocol
from uuid import UUID

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import BaseModel, EmailStr, NameEmail, SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.outbox import enqueue_message
from garita.core.settings import ConfigurationError, EnvironmentSettings, load_settings

MAIL_KIND = "mail"
SMTP_TIMEOUT_SECONDS = 20


class Mail(BaseModel):
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpSettings(EnvironmentSettings):
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: EmailStr | None = None


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        if settings.smtp_host is None or settings.mail_sender is None:
            raise ConfigurationError("mail needs both GARITA_SMTP_HOST and GARITA_MAIL_SENDER")
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_FROM=settings.mail_sender,
                MAIL_FROM_NAME="Garita",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        await self._client.send_message(
            MessageSchema(
                recipients=[NameEmail("", mail.recipient)],
                subject=_encode_subject(mail.subject),
                body=mail.text,
                subtype=MessageType.plain,
            )
        )


def _encode_subject(subject: str) -> str:
    """Encode one line. ASCII is encoded too, or a client would decode a typed "=?utf-8?…?="."""
    return Header(" ".join(subject.split()), "utf-8", header_name="Subject").encode()


def create_mailer() -> Mailer | None:
    settings = load_settings(SmtpSettings)
    return SmtpMailer(settings) if settings.smtp_host else None


async def enqueue_mail(session: AsyncSession, mail: Mail, *, user_id: UUID) -> None:
    await enqueue_message(session, MAIL_KIND, mail, user_id=user_id)


async def deliver_mail(
    mailer: Mailer | None, _session: AsyncSession, payload: dict[str, Any]
) -> None:
    """Without a mailer, discard the mail, which would otherwise stay pending indefinitely."""
    if mailer is not None:
        await mailer.send_mail(Mail.model_validate(payload))
