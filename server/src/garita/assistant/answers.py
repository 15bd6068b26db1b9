"""Records how a streaming answer ended."""

from datetime import timedelta
from enum import Enum, auto

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.assistant.models import Conversation, Message, MessageStatus
from garita.assistant.usage import refund_question
from garita.core.clock import get_current_time

ANSWER_TIMEOUT_SECONDS = 120
ORPHANED_ANSWER_AGE = timedelta(seconds=ANSWER_TIMEOUT_SECONDS + 30)


class AnswerOutcome(Enum):
    COMPLETED = auto()
    SERVER_FAILURE = auto()
    CLIENT_DISCONNECT = auto()


async def finish_answer(
    session: AsyncSession, started_answer: Message, outcome: AnswerOutcome, text: str
) -> None:
    """Store outcome, unless the answer was deleted or failed since the attempt started."""
    answer = await session.scalar(
        select(Message)
        .filter_by(
            id=started_answer.id,
            status=MessageStatus.STREAMING,
            started_at=started_answer.started_at,
        )
        .with_for_update()
    )
    if answer is None:
        return
    match outcome:
        case AnswerOutcome.COMPLETED:
            answer.status, answer.text = MessageStatus.DONE, text
        case AnswerOutcome.SERVER_FAILURE:
            await _fail_with_refund(session, answer)
        case AnswerOutcome.CLIENT_DISCONNECT:
            answer.status = MessageStatus.FAILED
            answer.disconnect_count += 1


async def fail_orphaned_answers(session: AsyncSession) -> None:
    """Fail and refund the answers that a crashed process left streaming."""
    answers = await session.scalars(
        select(Message)
        .filter_by(status=MessageStatus.STREAMING)
        .where(Message.started_at < get_current_time() - ORPHANED_ANSWER_AGE)
        .with_for_update(skip_locked=True)
    )
    for answer in answers:
        await _fail_with_refund(session, answer)


async def _fail_with_refund(session: AsyncSession, answer: Message) -> None:
    conversation = await session.get_one(Conversation, answer.conversation_id)
    if answer.usage_date is not None:
        await refund_question(session, conversation.user_id, answer.usage_date)
    answer.status, answer.usage_date = MessageStatus.FAILED, None
