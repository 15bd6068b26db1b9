"""Reading and deleting a user's conversations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.assistant.models import AnswerReport, Conversation, Message
from garita.assistant.schemas import ConversationDetail, ConversationSummary
from garita.core.errors import NotFoundError
from garita.core.pagination import fetch_page
from garita.core.schemas import Page


async def list_conversations(
    session: AsyncSession, user_id: UUID, cursor: str | None, limit: int
) -> Page[ConversationSummary]:
    conversations, next_cursor = await fetch_page(
        session,
        select(Conversation).filter_by(user_id=user_id),
        time_column=Conversation.last_question_at,
        id_column=Conversation.id,
        cursor=cursor,
        limit=limit,
    )
    items = [ConversationSummary.model_validate(conversation) for conversation in conversations]
    return Page(items=items, next_cursor=next_cursor)


async def get_conversation(
    session: AsyncSession, user_id: UUID, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    """With lock, the conversation cannot be deleted until the transaction ends."""
    row_lock = {"key_share": True} if lock else None
    conversation = await session.get(Conversation, conversation_id, with_for_update=row_lock)
    if conversation is None or conversation.user_id != user_id:
        raise NotFoundError(
            f"the user has no conversation {conversation_id}",
            code="conversation_not_found",
            message="Esta conversación ya no existe.",
        )
    return conversation


async def get_conversation_detail(
    session: AsyncSession, user_id: UUID, conversation_id: UUID
) -> ConversationDetail:
    conversation = await get_conversation(session, user_id, conversation_id)
    reported_message_ids = await session.scalars(
        select(Message.id).join(AnswerReport).where(Message.conversation_id == conversation_id)
    )
    return ConversationDetail.model_validate(
        {
            **dict(ConversationSummary.model_validate(conversation)),
            "messages": await list_messages(session, conversation_id),
            "reported_message_ids": reported_message_ids.all(),
        }
    )


async def list_messages(session: AsyncSession, conversation_id: UUID) -> Sequence[Message]:
    """Return the messages in order, so that a message's index is its sequence_number."""
    messages = await session.scalars(
        select(Message).filter_by(conversation_id=conversation_id).order_by(Message.sequence_number)
    )
    return messages.all()


async def delete_conversation(session: AsyncSession, user_id: UUID, conversation_id: UUID) -> None:
    conversation = await get_conversation(session, user_id, conversation_id, lock=True)
    await session.delete(conversation)
