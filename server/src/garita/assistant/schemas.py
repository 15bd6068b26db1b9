from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, RootModel, StringConstraints

from garita.assistant.models import AnswerReportReason, MessageRole, MessageStatus
from garita.core.schemas import ApiModel

MAX_QUESTION_LENGTH = 500


class QuestionRequest(ApiModel):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]
    conversation_id: UUID | None = Field(None, description="Omit it to start a conversation.")
    article_id: UUID | None = None
    event_id: UUID | None = None
    client_message_id: UUID = Field(
        default_factory=uuid4, description="The question's id. Send it again to retry."
    )


class QuestionQuota(ApiModel):
    is_available: bool = Field(description="False when no model is configured.")
    is_premium: bool
    limit: int
    premium_limit: int
    count: int
    remaining: int
    resets_at: datetime


class ConversationSummary(ApiModel):
    id: UUID
    title: str
    article_id: UUID | None
    event_id: UUID | None
    created_at: datetime
    last_question_at: datetime


class ConversationMessage(ApiModel):
    id: UUID
    role: MessageRole
    text: str
    status: MessageStatus
    is_refusal: bool
    created_at: datetime


class ConversationDetail(ConversationSummary):
    messages: list[ConversationMessage] = Field(
        description="Oldest first. Each question is followed by its answer."
    )
    reported_message_ids: list[UUID]


class AnswerReportRequest(ApiModel):
    reason: AnswerReportReason


class AnswerStartEvent(ApiModel):
    type: Literal["start"] = "start"
    conversation_id: UUID
    question_id: UUID
    answer_id: UUID


class AnswerDeltaEvent(ApiModel):
    type: Literal["delta"] = "delta"
    text: str


class AnswerDoneEvent(ApiModel):
    type: Literal["done"] = "done"
    is_refusal: bool


class AnswerErrorEvent(ApiModel):
    type: Literal["error"] = "error"
    code: str
    message: str = Field(description="Sentence to show to the user, in Spanish.")
    is_refusal: Literal[False] = False


class AnswerEvent(
    RootModel[AnswerStartEvent | AnswerDeltaEvent | AnswerDoneEvent | AnswerErrorEvent]
):
    """The data of one server-sent event: start, any number of deltas, then done or error."""
