import pytest
from sqlalchemy import func, select

from garita.assistant.models import AnswerReport, AssistantUsage, Conversation, Message
from tests.factories.accounts import create_user


async def report_answer(assistant, message_id, reason="incorrect"):
    return await assistant.request("PUT", f"/messages/{message_id}/report", json={"reason": reason})


async def test_conversations_are_paged_by_latest_question(assistant):
    start_event, *_ = await assistant.ask_question("Primera")
    await assistant.ask_question("Segunda")
    await assistant.ask_question("¿Y eso?", conversationId=start_event["conversationId"])

    first_page = (await assistant.request("GET", "/conversations?limit=1")).json()
    second_page = (
        await assistant.request(
            "GET", "/conversations", params={"cursor": first_page["nextCursor"]}
        )
    ).json()

    assert [item["title"] for item in first_page["items"]] == ["Primera"]
    assert [item["title"] for item in second_page["items"]] == ["Segunda"]


@pytest.mark.parametrize(
    ("question", "expected_title"),
    [
        ("¿Qué es\n\nun pip?", "¿Qué es un pip?"),
        ("mercado " * 20, "mercado " * 9 + "mercado…"),
        ("a" * 200, "a" * 79 + "…"),
    ],
)
async def test_title_is_the_first_question_on_one_short_line(assistant, question, expected_title):
    await assistant.ask_question(question)

    assert (await assistant.list_conversations())[0]["title"] == expected_title


async def test_deletion_removes_the_conversation_and_its_messages(assistant, session):
    start_event, *_ = await assistant.ask_question()

    response = await assistant.request("DELETE", f"/conversations/{start_event['conversationId']}")

    assert response.status_code == 204
    assert await assistant.list_conversations() == []
    assert await session.scalar(select(func.count(Message.id))) == 0


async def test_another_user_has_no_access_to_a_conversation(assistant, sign_in, session):
    start_event, *_ = await assistant.ask_question()
    conversation_id = start_event["conversationId"]
    other_assistant = await sign_in(await create_user(session))

    responses = [
        await other_assistant.request("GET", f"/conversations/{conversation_id}"),
        await other_assistant.request("DELETE", f"/conversations/{conversation_id}"),
        await other_assistant.post_question(conversationId=conversation_id),
        await report_answer(other_assistant, start_event["answerId"]),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]
    assert await other_assistant.list_conversations() == []


async def test_reported_answer_is_listed_in_its_conversation(assistant):
    start_event, *_ = await assistant.ask_question()

    await report_answer(assistant, start_event["answerId"])

    conversation = await assistant.get_conversation(start_event["conversationId"])
    assert conversation["reportedMessageIds"] == [start_event["answerId"]]


async def test_second_report_only_changes_the_reason(assistant, session):
    start_event, *_ = await assistant.ask_question()
    await report_answer(assistant, start_event["answerId"], "incorrect")

    await report_answer(assistant, start_event["answerId"], "offensive")

    assert (await session.scalars(select(AnswerReport.reason))).all() == ["offensive"]


async def test_question_cannot_be_reported(assistant):
    start_event, *_ = await assistant.ask_question()

    assert (await report_answer(assistant, start_event["questionId"])).status_code == 404


async def test_report_outlives_its_conversation(assistant, session):
    start_event, *_ = await assistant.ask_question("¿Qué es un pip?")
    await report_answer(assistant, start_event["answerId"])

    await assistant.request("DELETE", f"/conversations/{start_event['conversationId']}")

    report = (await session.scalars(select(AnswerReport))).one()
    assert (report.question_text, report.answer_text) == ("¿Qué es un pip?", "Un pip es 0.0001.")


async def test_account_deletion_removes_all_assistant_rows(assistant, session, user):
    start_event, *_ = await assistant.ask_question()
    await report_answer(assistant, start_event["answerId"])

    await session.delete(user)
    await session.commit()

    for table in (Conversation, Message, AssistantUsage, AnswerReport):
        assert await session.scalar(select(func.count()).select_from(table)) == 0
