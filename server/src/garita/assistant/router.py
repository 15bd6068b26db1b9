from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from sse_starlette import EventSourceResponse

from garita.accounts.access import CurrentUser
from garita.assistant import conversations
from garita.assistant.chat_model import ChatModel
from garita.assistant.questions import accept_question
from garita.assistant.reports import save_report
from garita.assistant.schemas import (
    AnswerEvent,
    AnswerReportRequest,
    ConversationDetail,
    ConversationSummary,
    QuestionQuota,
    QuestionRequest,
)
from garita.assistant.streaming import AnswerStream
from garita.assistant.usage import get_quota
from garita.core.dependencies import AppDatabase, DatabaseSession
from garita.core.errors import UnavailableError
from garita.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from garita.core.schemas import Page

router = APIRouter(prefix="/assistant", tags=["assistant"])


async def get_chat_model(request: Request) -> ChatModel | None:
    model: ChatModel | None = request.app.state.services.chat_model
    return model


OptionalChatModel = Annotated[ChatModel | None, Depends(get_chat_model)]
ConversationId = Annotated[UUID, Path(alias="conversationId")]
MessageId = Annotated[UUID, Path(alias="messageId")]


@router.post(
    "/messages", response_class=EventSourceResponse, responses={200: {"model": AnswerEvent}}
)
async def send_question(
    body: QuestionRequest,
    user: CurrentUser,
    session: DatabaseSession,
    database: AppDatabase,
    model: OptionalChatModel,
) -> EventSourceResponse:
    if model is None:
        raise UnavailableError(
            "no chat model is configured",
            code="assistant_unavailable",
            message="El asistente no está disponible por ahora.",
        )
    question = await accept_question(session, user, body)
    return AnswerStream(database, model, question).create_response()


@router.put("/messages/{messageId}/report", status_code=204)
async def report_answer(
    message_id: MessageId, body: AnswerReportRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    await save_report(session, user.id, message_id, body.reason)


@router.get("/usage")
async def get_question_quota(
    user: CurrentUser, session: DatabaseSession, model: OptionalChatModel
) -> QuestionQuota:
    return await get_quota(session, user, is_available=model is not None)


@router.get("/conversations")
async def list_conversations(
    user: CurrentUser,
    session: DatabaseSession,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ConversationSummary]:
    return await conversations.list_conversations(session, user.id, cursor, limit)


@router.get("/conversations/{conversationId}")
async def get_conversation(
    conversation_id: ConversationId, user: CurrentUser, session: DatabaseSession
) -> ConversationDetail:
    return await conversations.get_conversation_detail(session, user.id, conversation_id)


@router.delete("/conversations/{conversationId}", status_code=204)
async def delete_conversation(
    conversation_id: ConversationId, user: CurrentUser, session: DatabaseSession
) -> None:
    await conversations.delete_conversation(session, user.id, conversation_id)
