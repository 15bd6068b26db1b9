import asyncio
from uuid import uuid4

import pytest
import time_machine
from sse_starlette.sse import AppStatus

from garita.assistant import streaming
from garita.assistant.answers import ORPHANED_ANSWER_AGE, fail_orphaned_answers
from garita.assistant.chat_model import ChatModelError, ChatModelOverloadedError
from garita.assistant.questions import MAX_DISCONNECTS, accept_question
from garita.assistant.schemas import QuestionRequest
from garita.core.clock import get_current_time
from tests.assistant.assistant_client import join_deltas
from tests.factories.assistant import create_usage
from tests.helpers.server import wait_until


async def wait_until_failed(assistant, start_event):
    async def has_failed():
        return await assistant.list_statuses(start_event["conversationId"]) == ["done", "failed"]

    await wait_until(has_failed)


async def disconnect_from_answer(live_assistant, **fields):
    async with live_assistant.open_stream(**fields) as start_event:
        pass
    await wait_until_failed(live_assistant, start_event)
    return start_event


async def start_answer_without_a_stream(database, user):
    async with database.begin() as session:
        question = await accept_question(session, user, QuestionRequest(text="¿Qué es un pip?"))
    return question.answer


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (ChatModelError("failed"), "model_failed"),
        (ChatModelOverloadedError("busy"), "model_overloaded"),
        (RuntimeError("unexpected"), "model_failed"),
    ],
)
async def test_model_failure_costs_no_question(assistant, model, error, expected_code):
    model.error = error

    events = await assistant.ask_question()

    assert (events[-1]["type"], events[-1]["code"]) == ("error", expected_code)
    assert await assistant.list_statuses(events[0]["conversationId"]) == ["done", "failed"]
    assert (await assistant.get_quota())["count"] == 0


@pytest.mark.parametrize(
    ("timeout_name", "chunks"),
    [
        ("CHUNK_TIMEOUT_SECONDS", []),
        ("CHUNK_TIMEOUT_SECONDS", ["Un pip "]),
        ("ANSWER_TIMEOUT_SECONDS", ["Un pip "]),
    ],
)
async def test_hanging_model_times_out(assistant, model, monkeypatch, timeout_name, chunks):
    monkeypatch.setattr(streaming, timeout_name, 0)
    model.chunks = chunks
    model.can_finish.clear()

    events = await assistant.ask_question()

    assert events[-1]["type"] == "error"
    assert model.open_call_count == 0
    assert (await assistant.get_quota())["count"] == 0


@pytest.mark.parametrize("chunks", [[], [" \n"], ["a" * 6000, "a" * 6000]])
async def test_empty_or_oversized_answer_fails(assistant, model, chunks):
    model.chunks = chunks

    assert (await assistant.ask_question())[-1]["type"] == "error"


async def test_line_breaks_survive_and_nul_is_dropped(assistant, model):
    model.chunks = ["uno\r\n\r\ndata: dos\0"]

    events = await assistant.ask_question()

    assert (join_deltas(events), events[-1]["type"]) == ("uno\r\n\r\ndata: dos", "done")


async def test_hanging_model_holds_no_connection_and_delays_no_request(
    assistant, model, client, database
):
    model.can_finish.clear()
    pending_answers = asyncio.gather(*(assistant.ask_question() for _ in range(5)))
    await wait_until(lambda: model.open_call_count == 5)

    checked_out_count = database.engine.pool.checkedout()
    health_response = await client.get("/health")
    conversations = await assistant.list_conversations()
    model.can_finish.set()
    await pending_answers

    assert checked_out_count == 0
    assert (health_response.status_code, len(conversations)) == (200, 5)


async def test_disconnect_cancels_the_model_call(live_assistant, model):
    model.can_finish.clear()

    await disconnect_from_answer(live_assistant)

    assert model.open_call_count == 0


async def test_disconnect_keeps_the_question_counted(live_assistant, model):
    model.can_finish.clear()

    await disconnect_from_answer(live_assistant)

    assert (await live_assistant.get_quota())["count"] == 1


async def test_last_question_of_the_day_can_be_retried_after_a_disconnect(
    live_assistant, model, session, user
):
    await create_usage(session, user, 4)
    model.can_finish.clear()
    start_event = await disconnect_from_answer(live_assistant)
    model.can_finish.set()

    events = await live_assistant.ask_question(clientMessageId=start_event["questionId"])

    assert events[-1]["type"] == "done"
    assert (await live_assistant.get_quota())["count"] == 5


async def test_repeated_disconnects_end_the_retries(live_assistant, model):
    model.can_finish.clear()
    message_id = str(uuid4())
    for _ in range(MAX_DISCONNECTS):
        await disconnect_from_answer(live_assistant, clientMessageId=message_id)

    response = await live_assistant.post_question(clientMessageId=message_id)

    assert (response.status_code, response.json()["code"]) == (409, "retry_limit_reached")


async def test_retry_is_rejected_while_the_answer_streams(live_assistant, model):
    model.can_finish.clear()

    async with live_assistant.open_stream() as start_event:
        response = await live_assistant.post_question(clientMessageId=start_event["questionId"])

    assert (response.status_code, response.json()["code"]) == (409, "answer_in_progress")


async def test_server_shutdown_costs_no_question(assistant, model, monkeypatch):
    model.can_finish.clear()
    pending_answer = asyncio.create_task(assistant.ask_question())
    await wait_until(lambda: model.open_call_count == 1)

    monkeypatch.setattr(AppStatus, "should_exit", True)
    start_event, *_ = await pending_answer

    assert await assistant.list_statuses(start_event["conversationId"]) == ["done", "failed"]
    assert (await assistant.get_quota())["count"] == 0


async def test_conversation_deleted_while_streaming_stays_deleted(assistant, model):
    model.can_finish.clear()
    pending_answer = asyncio.create_task(assistant.ask_question())
    await wait_until(lambda: model.open_call_count == 1)
    [conversation] = await assistant.list_conversations()

    await assistant.request("DELETE", f"/conversations/{conversation['id']}")
    model.can_finish.set()
    await pending_answer

    assert await assistant.list_conversations() == []


async def test_answer_left_streaming_by_a_crash_is_failed_and_refunded(assistant, database, user):
    answer = await start_answer_without_a_stream(database, user)

    with time_machine.travel(get_current_time() + 2 * ORPHANED_ANSWER_AGE):
        async with database.begin() as session:
            await fail_orphaned_answers(session)

    assert await assistant.list_statuses(answer.conversation_id) == ["done", "failed"]
    assert (await assistant.get_quota())["count"] == 0


async def test_recent_streaming_answer_is_not_an_orphan(assistant, database, user):
    answer = await start_answer_without_a_stream(database, user)

    async with database.begin() as session:
        await fail_orphaned_answers(session)

    assert await assistant.list_statuses(answer.conversation_id) == ["done", "streaming"]
