"""Accepts a question or its retry, and decides how it will be answered."""

import textwrap
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import User
from garita.articles.service import get_published_article
from garita.assistant.chat_model import PromptMessage
from garita.assistant.conversations import get_conversation, list_messages
from garita.assistant.models import Conversation, Message, MessageRole, MessageStatus
from garita.assistant.prompt import build_prompt
from garita.assistant.refusal import REFUSAL_ANSWER, is_personal_call
from garita.assistant.schemas import QuestionRequest
from garita.assistant.usage import charge_question
from garita.calendar.service import get_event
from garita.core.clock import get_current_time
from garita.core.errors import ConflictError

MAX_TITLE_LENGTH = 80
MAX_CONVERSATION_MESSAGES = 300
MAX_DISCONNECTS = 3


@dataclass(frozen=True)
class AcceptedQuestion:
    question_id: UUID
    answer: Message
    prompt: list[PromptMessage] | None
    """None when answer is already done: a refusal, or the retry of an answered question."""


async def accept_question(
    session: AsyncSession, user: User, request: QuestionRequest
) -> AcceptedQuestion:
    # One user's requests run one after another, so a duplicate finds the question it repeats.
    await session.execute(select(User.id).filter_by(id=user.id).with_for_update(key_share=True))
    question = await session.get(Message, request.client_message_id)
    if question is None:
        question = await _add_exchange(session, user.id, request)

    conversation = await get_conversation(session, user.id, question.conversation_id, lock=True)
    if question.role != MessageRole.USER or question.text != request.text:
        raise ConflictError(
            f"clientMessageId {question.id} belongs to a different message",
            code="message_id_reused",
        )
    answer = await _lock_answer(session, question)
    if answer.status == MessageStatus.DONE:
        return AcceptedQuestion(question.id, answer, prompt=None)

    _check_can_start(answer)
    answer.usage_date = answer.usage_date or await charge_question(session, user)
    if is_personal_call(question.text):
        answer.status, answer.text, answer.is_refusal = MessageStatus.DONE, REFUSAL_ANSWER, True
        return AcceptedQuestion(question.id, answer, prompt=None)

    answer.status, answer.started_at = MessageStatus.STREAMING, get_current_time()
    history = (await list_messages(session, conversation.id))[: question.sequence_number]
    prompt = await build_prompt(session, conversation, history, question.text)
    return AcceptedQuestion(question.id, answer, prompt)


async def _add_exchange(session: AsyncSession, user_id: UUID, request: QuestionRequest) -> Message:
    """Store the question and its pending answer, and return the question."""
    conversation = await _save_conversation(session, user_id, request)
    message_count = len(await list_messages(session, conversation.id))
    if message_count >= MAX_CONVERSATION_MESSAGES:
        raise ConflictError(
            f"conversation {conversation.id} has {message_count} messages",
            code="conversation_full",
            message="Esta conversación ya es muy larga. Empieza una nueva.",
        )
    question = Message(
        id=request.client_message_id,
        conversation_id=conversation.id,
        sequence_number=message_count,
        role=MessageRole.USER,
        text=request.text,
        status=MessageStatus.DONE,
    )
    answer = Message(
        conversation_id=conversation.id,
        sequence_number=message_count + 1,
        role=MessageRole.ASSISTANT,
        status=MessageStatus.PENDING,
    )
    session.add_all([question, answer])
    await session.flush()
    return question


async def _save_conversation(
    session: AsyncSession, user_id: UUID, request: QuestionRequest
) -> Conversation:
    if request.conversation_id is None:
        conversation = Conversation(user_id=user_id, title=_create_title(request.text))
    else:
        conversation = await get_conversation(session, user_id, request.conversation_id, lock=True)
    if request.article_id is not None:
        conversation.article_id = (await get_published_article(session, request.article_id)).id
    if request.event_id is not None:
        conversation.event_id = (await get_event(session, request.event_id)).id
    conversation.last_question_at = get_current_time()
    session.add(conversation)
    await session.flush()
    return conversation


def _create_title(question_text: str) -> str:
    single_line = " ".join(question_text.split())
    if len(single_line) <= MAX_TITLE_LENGTH:
        return single_line
    return f"{textwrap.wrap(single_line, MAX_TITLE_LENGTH - 1)[0]}…"


async def _lock_answer(session: AsyncSession, question: Message) -> Message:
    answers = await session.scalars(
        select(Message)
        .filter_by(
            conversation_id=question.conversation_id, sequence_number=question.sequence_number + 1
        )
        .with_for_update()
    )
    return answers.one()


def _check_can_start(answer: Message) -> None:
    if answer.status == MessageStatus.STREAMING:
        raise ConflictError(
            f"answer {answer.id} is still streaming",
            code="answer_in_progress",
            message="La respuesta sigue en camino. Intenta de nuevo en un momento.",
        )
    if answer.disconnect_count >= MAX_DISCONNECTS:
        raise ConflictError(
            f"the client disconnected from answer {answer.id} {answer.disconnect_count} times",
            code="retry_limit_reached",
            message="Esta respuesta se interrumpió varias veces. Envía la pregunta de nuevo.",
        )
