"""Readers' reports about answers, and their review by editors."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.assistant.conversations import list_messages
from garita.assistant.models import (
    AnswerReport,
    AnswerReportReason,
    Conversation,
    Message,
    MessageRole,
    MessageStatus,
)
from garita.core.clock import get_current_time
from garita.core.errors import NotFoundError
from garita.core.pagination import DEFAULT_PAGE_SIZE, fetch_page


async def save_report(
    session: AsyncSession, user_id: UUID, message_id: UUID, reason: AnswerReportReason
) -> None:
    """Store a report. Reporting the same answer again changes only the reason."""
    answer = await session.scalar(
        select(Message)
        .filter_by(id=message_id, role=MessageRole.ASSISTANT, status=MessageStatus.DONE)
        .join(Conversation)
        .where(Conversation.user_id == user_id)
        .with_for_update(of=Conversation, read=True, key_share=True)
    )
    if answer is None:
        raise NotFoundError(
            f"the user has no completed answer {message_id}", message="Esta respuesta ya no existe."
        )
    question = (await list_messages(session, answer.conversation_id))[answer.sequence_number - 1]
    await session.execute(
        insert(AnswerReport)
        .values(
            user_id=user_id,
            message_id=message_id,
            reason=reason,
            question_text=question.text,
            answer_text=answer.text,
        )
        .on_conflict_do_update(index_elements=[AnswerReport.message_id], set_={"reason": reason})
    )


async def list_reports(
    session: AsyncSession, *, is_reviewed: bool, cursor: str | None
) -> tuple[Sequence[AnswerReport], str | None]:
    """Return one page of reports, newest first, and the cursor of the next page."""
    return await fetch_page(
        session,
        select(AnswerReport).where(AnswerReport.reviewed_at.is_not(None) == is_reviewed),
        time_column=AnswerReport.created_at,
        id_column=AnswerReport.id,
        cursor=cursor,
        limit=DEFAULT_PAGE_SIZE,
    )


async def mark_report_reviewed(session: AsyncSession, report_id: UUID) -> None:
    await session.execute(
        update(AnswerReport)
        .filter_by(id=report_id, reviewed_at=None)
        .values(reviewed_at=get_current_time())
    )
