"""Streams an answer to the client. No database connection is held while the model runs."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing

import anyio
import structlog
from sse_starlette import EventSourceResponse

from garita.assistant.answers import ANSWER_TIMEOUT_SECONDS, AnswerOutcome, finish_answer
from garita.assistant.chat_model import (
    ChatModel,
    ChatModelError,
    ChatModelOverloadedError,
    PromptMessage,
)
from garita.assistant.models import Message
from garita.assistant.questions import AcceptedQuestion
from garita.assistant.schemas import (
    AnswerDeltaEvent,
    AnswerDoneEvent,
    AnswerErrorEvent,
    AnswerStartEvent,
)
from garita.core.database import Database

CHUNK_TIMEOUT_SECONDS = 30
PING_INTERVAL_SECONDS = 5
MAX_ANSWER_LENGTH = 10_000

OVERLOAD_EVENT = AnswerErrorEvent(
    code="model_overloaded",
    message="El asistente tiene muchas preguntas ahora. Esta no se descontó.",
)
FAILURE_EVENT = AnswerErrorEvent(
    code="model_failed", message="No pudimos completar la respuesta. La pregunta no se descontó."
)

logger = structlog.get_logger()


class AnswerStream:
    def __init__(self, database: Database, model: ChatModel, question: AcceptedQuestion) -> None:
        self._database = database
        self._model = model
        self._question = question
        self._shutdown_event = anyio.Event()

    def create_response(self) -> EventSourceResponse:
        return EventSourceResponse(
            self._iterate_events(), ping=PING_INTERVAL_SECONDS, shutdown_event=self._shutdown_event
        )

    async def _iterate_events(self) -> AsyncGenerator[str, None]:
        answer, prompt = self._question.answer, self._question.prompt
        start_event = AnswerStartEvent(
            conversation_id=answer.conversation_id,
            question_id=self._question.question_id,
            answer_id=answer.id,
        )
        last_event: AnswerDoneEvent | AnswerErrorEvent
        last_event = AnswerDoneEvent(is_refusal=answer.is_refusal)

        if prompt is None:
            for event in (start_event, AnswerDeltaEvent(text=answer.text), last_event):
                yield event.model_dump_json()
            return

        text = ""
        outcome = None
        try:
            yield start_event.model_dump_json()
            async with aclosing(_iterate_chunks(self._model, prompt)) as chunks:
                async for chunk in chunks:
                    text += chunk
                    yield AnswerDeltaEvent(text=chunk).model_dump_json()
            outcome = AnswerOutcome.COMPLETED
        except Exception as error:
            logger.exception("answer_failed", answer_id=str(answer.id))
            outcome = AnswerOutcome.SERVER_FAILURE
            is_overloaded = isinstance(error, ChatModelOverloadedError)
            last_event = OVERLOAD_EVENT if is_overloaded else FAILURE_EVENT
        finally:
            await self._save_outcome(answer, outcome or self._get_cancellation_outcome(), text)
        yield last_event.model_dump_json()

    def _get_cancellation_outcome(self) -> AnswerOutcome:
        if self._shutdown_event.is_set():
            return AnswerOutcome.SERVER_FAILURE
        return AnswerOutcome.CLIENT_DISCONNECT

    async def _save_outcome(self, answer: Message, outcome: AnswerOutcome, text: str) -> None:
        # A disconnect cancels the stream's task, which would cancel this write too.
        with anyio.CancelScope(shield=True):
            async with self._database.begin() as session:
                await finish_answer(session, answer, outcome, text)


async def _iterate_chunks(
    model: ChatModel, prompt: list[PromptMessage]
) -> AsyncGenerator[str, None]:
    """Yield the model's chunks, bounded in time and length."""
    loop = asyncio.get_running_loop()
    deadline = loop.time() + ANSWER_TIMEOUT_SECONDS
    text = ""
    async with aclosing(model.stream_answer(prompt)) as chunks:
        while True:
            async with asyncio.timeout_at(min(deadline, loop.time() + CHUNK_TIMEOUT_SECONDS)):
                chunk = await anext(chunks, None)
            if chunk is None:
                break
            text += chunk
            if len(text) > MAX_ANSWER_LENGTH:
                raise ChatModelError(f"answer is longer than {MAX_ANSWER_LENGTH} characters")
            # PostgreSQL cannot store NUL.
            yield chunk.replace("\0", "")
    if not text.strip():
        raise ChatModelError("answer is empty")
