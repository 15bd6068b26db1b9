"""Readers' reports about answers, and their review by editors."""

from uuid import UUID

from sqlalchemy import select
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


async def save_report(
    session: AsyncSession, user_id: UUID, message_id: UUID, reason: AnswerReportReason
) -> None:
    """Store a report. Reporting the same answer again changes only the reason."""
    answer = await session.scalar(
        select(Message)
        .filter_by(id=message_id, role=MessageRole.ASSISTANT, status=MessageStatus.DONE)
        .join(Conversation)
        .where(Conversation.user_id == user_id)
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


async def get_report(session: AsyncSession, report_id: UUID) -> AnswerReport:
    report = await session.get(AnswerReport, report_id)
    if report is None:
        raise NotFoundError(f"answer report {report_id} does not exist")
    return report


async def mark_report_reviewed(session: AsyncSession, report_id: UUID) -> None:
    report = await get_report(session, report_id)
    report.reviewed_at = report.reviewed_at or get_current_time()
