"""Requests that arrive while another phone deletes the conversation."""

import asyncio

import pytest
from sqlalchemy import delete, text

from garita.assistant.models import Conversation
from tests.helpers.server import wait_until

BLOCKED_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
async def start_event(assistant):
    return (await assistant.ask_question())[0]


async def send_during_deletion(session, request):
    await session.execute(delete(Conversation))
    task = asyncio.create_task(request)
    await wait_until(lambda: session.scalar(BLOCKED_QUERY))
    await session.commit()
    return await task


async def test_question_is_not_found(assistant, session, start_event):
    request = assistant.post_question(conversationId=start_event["conversationId"])

    response = await send_during_deletion(session, request)

    assert response.json()["code"] == "conversation_not_found"


async def test_retry_is_not_found(assistant, session, start_event):
    request = assistant.post_question(clientMessageId=start_event["questionId"])

    response = await send_during_deletion(session, request)

    assert response.json()["code"] == "conversation_not_found"


async def test_report_is_not_found(assistant, session, start_event):
    path = f"/messages/{start_event['answerId']}/report"
    request = assistant.request("PUT", path, json={"reason": "other"})

    assert (await send_during_deletion(session, request)).status_code == 404


async def test_second_deletion_is_not_found(assistant, session, start_event):
    request = assistant.request("DELETE", f"/conversations/{start_event['conversationId']}")

    assert (await send_during_deletion(session, request)).status_code == 404
