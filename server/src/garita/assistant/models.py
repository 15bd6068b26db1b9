import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.clock import get_current_time
from garita.core.models import Base, CreatedAt, OwnerId, PrimaryKey


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    PENDING = "pending"
    STREAMING = "streaming"
    DONE = "done"
    FAILED = "failed"


class AnswerReportReason(StrEnum):
    INCORRECT = "incorrect"
    ADVICE = "advice"
    OFFENSIVE = "offensive"
    OTHER = "other"


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "last_question_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    title: Mapped[str]
    article_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("articles.id", ondelete="SET NULL"), index=True
    )
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("economic_events.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt]
    last_question_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)


class Message(Base):
    """A question, or the answer whose sequence_number directly follows the question's."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        Index(None, "started_at", postgresql_where=text("status = 'streaming'")),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence_number: Mapped[int]
    role: Mapped[MessageRole]
    text: Mapped[str] = mapped_column(default="")
    status: Mapped[MessageStatus]
    created_at: Mapped[CreatedAt]

    # The remaining columns apply to answers only.
    is_refusal: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[dt.datetime | None]
    """When the latest attempt started."""
    usage_date: Mapped[dt.date | None]
    """The day whose usage counts this answer, or None after a refund."""
    disconnect_count: Mapped[int] = mapped_column(default=0)


class AssistantUsage(Base):
    __tablename__ = "assistant_usage"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    count: Mapped[int]


class AnswerReport(Base):
    """Holds a copy of the exchange, so that it outlives the conversation but not the account."""

    __tablename__ = "answer_reports"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            "ix_answer_reports_pending",
            "created_at",
            "id",
            postgresql_where=text("reviewed_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), unique=True
    )
    reason: Mapped[AnswerReportReason]
    question_text: Mapped[str]
    answer_text: Mapped[str]
    created_at: Mapped[CreatedAt]
    reviewed_at: Mapped[dt.datetime | None]
