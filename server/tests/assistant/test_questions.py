import asyncio
from uuid import uuid4

import pytest

from garita.assistant import questions
from garita.assistant.chat_model import ChatModelError
from garita.assistant.refusal import REFUSAL_ANSWER
from tests.assistant.assistant_client import join_deltas
from tests.factories.accounts import create_user


async def test_answer_streams_start_deltas_and_done(assistant):
    events = await assistant.ask_question()

    assert events[0]["type"] == "start"
    assert events[1:] == [
        {"type": "delta", "text": "Un pip "},
        {"type": "delta", "text": "es 0.0001."},
        {"type": "done", "isRefusal": False},
    ]


async def test_question_and_answer_are_stored(assistant):
    start_event, *_ = await assistant.ask_question("  ¿Qué es un pip? ")

    messages = (await assistant.get_conversation(start_event["conversationId"]))["messages"]

    assert [(item["id"], item["role"], item["text"], item["status"]) for item in messages] == [
        (start_event["questionId"], "user", "¿Qué es un pip?", "done"),
        (start_event["answerId"], "assistant", "Un pip es 0.0001.", "done"),
    ]


async def test_personal_call_is_refused_without_calling_the_model(assistant, model):
    events = await assistant.ask_question("¿Compro oro ahora?")

    assert join_deltas(events) == REFUSAL_ANSWER
    assert events[-1] == {"type": "done", "isRefusal": True}
    assert model.prompts == []


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("ñ" * 500, 200), ("ñ" * 501, 422), ("", 422), (" \n ", 422), ("a\0b", 422)],
)
async def test_question_text_is_validated(assistant, text, expected_status):
    assert (await assistant.post_question(text)).status_code == expected_status


@pytest.mark.parametrize("field_name", ["conversationId", "articleId", "eventId"])
async def test_unknown_id_is_rejected_and_stores_nothing(assistant, field_name):
    response = await assistant.post_question(**{field_name: str(uuid4())})

    assert response.status_code == 404
    assert await assistant.list_conversations() == []
    assert (await assistant.get_quota())["count"] == 0


async def test_guest_cannot_ask(client):
    response = await client.post("/assistant/messages", json={"text": "Hola"})

    assert response.status_code == 401


async def test_assistant_is_unavailable_without_a_model(assistant, services):
    services.chat_model = None

    response = await assistant.post_question()

    assert (response.status_code, response.json()["code"]) == (503, "assistant_unavailable")
    assert (await assistant.get_quota())["isAvailable"] is False


async def test_full_conversation_takes_no_more_questions(assistant, monkeypatch):
    monkeypatch.setattr(questions, "MAX_CONVERSATION_MESSAGES", 2)
    start_event, *_ = await assistant.ask_question()

    response = await assistant.post_question(conversationId=start_event["conversationId"])

    assert response.json()["code"] == "conversation_full"


async def test_retry_after_a_failure_counts_once_and_adds_no_message(assistant, model):
    model.error = ChatModelError("failed")
    start_event, *_ = await assistant.ask_question()
    model.error = None

    await assistant.ask_question(clientMessageId=start_event["questionId"])

    assert await assistant.list_statuses(start_event["conversationId"]) == ["done", "done"]
    assert (await assistant.get_quota())["count"] == 1


async def test_retry_of_an_answered_question_replays_the_stored_answer(assistant, model):
    start_event, *_ = await assistant.ask_question()

    events = await assistant.ask_question(clientMessageId=start_event["questionId"])

    assert join_deltas(events) == "Un pip es 0.0001."
    assert len(model.prompts) == 1
    assert (await assistant.get_quota())["count"] == 1


async def test_simultaneous_duplicates_call_the_model_once(assistant, model):
    message_id = str(uuid4())

    await asyncio.gather(*(assistant.post_question(clientMessageId=message_id) for _ in range(8)))

    assert len(model.prompts) == 1
    assert len(await assistant.list_conversations()) == 1
    assert (await assistant.get_quota())["count"] == 1


async def test_retry_cannot_change_the_question(assistant):
    start_event, *_ = await assistant.ask_question()

    response = await assistant.post_question("Otra cosa", clientMessageId=start_event["questionId"])

    assert (response.status_code, response.json()["code"]) == (409, "message_id_reused")


async def test_retry_cannot_read_another_users_answer(assistant, sign_in, session):
    start_event, *_ = await assistant.ask_question()
    other_assistant = await sign_in(await create_user(session))

    response = await other_assistant.post_question(clientMessageId=start_event["questionId"])

    assert response.status_code == 404
