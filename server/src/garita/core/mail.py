"""Plain-text mail, sent by the worker through the outbox."""

from datetime import datetime
from enum import StrEnum
from typing import Any, Protocol
from uuid import UUID, uuid4

import structlog
from pydantic import BaseModel
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.clock import get_current_time
from garita.core.models import Base, OwnerId, PrimaryKey
from garita.core.outbox import enqueue_message

MAIL_KIND = "mail"

logger = structlog.get_logger()


class Mail(BaseModel):
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class MailPurpose(StrEnum):
    RESET_CODE = "reset_code"
    SUPPORT = "support"


class PendingMail(Base):
    """A mail until it is sent. Deleting the row cancels the mail.

    Its outbox message holds only the id, because the worker locks that message while it waits for
    the mail server, and a request that deleted it would wait too.
    """

    __tablename__ = "pending_mails"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    purpose: Mapped[MailPurpose]
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    expires_at: Mapped[datetime | None]


async def enqueue_mail(
    session: AsyncSession,
    mail: Mail,
    *,
    user_id: UUID,
    purpose: MailPurpose,
    expires_at: datetime | None = None,
) -> None:
    """Store mail for the worker, which makes no attempt to send it from expires_at on."""
    pending_mail = PendingMail(
        id=uuid4(), user_id=user_id, purpose=purpose, expires_at=expires_at, **mail.model_dump()
    )
    session.add(pending_mail)
    await enqueue_message(session, MAIL_KIND, {"mail_id": str(pending_mail.id)})


async def cancel_mails(session: AsyncSession, user_id: UUID, purpose: MailPurpose) -> None:
    await session.execute(delete(PendingMail).filter_by(user_id=user_id, purpose=purpose))


async def deliver_mail(
    mailer: Mailer | None, session: AsyncSession, payload: dict[str, Any]
) -> None:
    pending_mail = await session.get(PendingMail, UUID(payload["mail_id"]))
    if pending_mail is None:
        return
    if mailer is None:
        logger.warning("mail_dropped", reason="not_configured", purpose=pending_mail.purpose)
    elif pending_mail.expires_at and pending_mail.expires_at <= get_current_time():
        logger.warning("mail_dropped", reason="expired", purpose=pending_mail.purpose)
    else:
        await mailer.send_mail(Mail.model_validate(pending_mail, from_attributes=True))
    await delete_pending_mail(session, payload)


async def delete_pending_mail(session: AsyncSession, payload: dict[str, Any]) -> None:
    await session.execute(delete(PendingMail).filter_by(id=UUID(payload["mail_id"])))
