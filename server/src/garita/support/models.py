from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, relationship

from garita.accounts.models import User
from garita.core.models import Base, CreatedAt, OwnerId, PrimaryKey


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(Base):
    __tablename__ = "support_tickets"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "status", "created_at"),
        Index(None, "created_at"),
        Index(
            "ix_support_tickets_subject_trigrams",
            "subject",
            postgresql_using="gin",
            postgresql_ops={"subject": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    subject: Mapped[str]
    message: Mapped[str]
    status: Mapped[TicketStatus]
    reply: Mapped[str | None]
    replied_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
