import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import time_machine

from garita.assistant.chat_model import ChatModelError
from garita.core.clock import get_current_time
from tests.factories.accounts import create_user
from tests.factories.assistant import create_usage
from tests.factories.billing import create_premium_user


async def test_sixth_free_question_is_rejected_and_not_stored(assistant):
    for _ in range(5):
        await assistant.ask_question()

    response = await assistant.post_question()

    assert (response.status_code, response.json()["code"]) == (429, "question_limit_reached")
    assert "Premium" in response.json()["message"]
    assert len(await assistant.list_conversations()) == 5


async def test_twenty_simultaneous_questions_let_exactly_five_through(assistant):
    responses = await asyncio.gather(*(assistant.post_question() for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 15}


async def test_premium_member_is_told_to_return_after_one_hundred_questions(sign_in, session):
    member = await create_premium_user(session)
    await create_usage(session, member, 99)
    assistant = await sign_in(member)
    await assistant.ask_question()

    response = await assistant.post_question()

    assert response.status_code == 429
    assert response.json()["message"] == "Usaste tus 100 preguntas de hoy. Vuelve mañana."


async def test_expired_member_has_the_free_limit(sign_in, session):
    member = await create_premium_user(session, get_current_time() - timedelta(seconds=1))
    await create_usage(session, member, 40)

    quota = await (await sign_in(member)).get_quota()

    assert (quota["limit"], quota["remaining"], quota["isPremium"]) == (5, 0, False)


async def test_limit_resets_at_midnight_in_puerto_rico(sign_in, session):
    with time_machine.travel(datetime(2027, 7, 14, 3, 59, 59, tzinfo=UTC), tick=False) as clock:
        user = await create_user(session)
        await create_usage(session, user, 5)
        assistant = await sign_in(user)
        response_before = await assistant.post_question()
        clock.shift(timedelta(seconds=1))
        response_after = await assistant.post_question()

    assert (response_before.status_code, response_before.headers["Retry-After"]) == (429, "1")
    assert response_after.status_code == 200


async def test_deleting_a_conversation_refunds_nothing(assistant):
    start_event, *_ = await assistant.ask_question()

    await assistant.request("DELETE", f"/conversations/{start_event['conversationId']}")

    assert (await assistant.get_quota())["remaining"] == 4


async def test_refusal_counts_as_a_question(assistant):
    await assistant.ask_question("¿Compro oro ahora?")

    assert (await assistant.get_quota())["remaining"] == 4


async def test_retry_of_a_refunded_question_is_subject_to_the_limit(assistant, model):
    model.error = ChatModelError("failed")
    start_event, *_ = await assistant.ask_question()
    model.error = None
    for _ in range(5):
        await assistant.ask_question()

    response = await assistant.post_question(clientMessageId=start_event["questionId"])

    assert response.status_code == 429
