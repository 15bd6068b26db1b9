from datetime import timedelta

from garita.assistant.chat_model import ChatModelError
from garita.assistant.prompt import INSTRUCTIONS
from garita.assistant.usage import get_day_start
from tests.factories.articles import create_article
from tests.factories.billing import create_premium_user
from tests.factories.calendar import create_event, create_indicator
from tests.factories.glossary import create_term


def get_prompt_text(model):
    return "\n".join(message.content for message in model.prompts[-1])


async def test_prompt_starts_with_the_instructions_and_ends_with_the_question(assistant, model):
    await assistant.ask_question("¿Qué es el IPC?")

    system_message, question_message = model.prompts[0]
    assert (system_message.role, question_message.role) == ("system", "user")
    assert system_message.content.startswith(INSTRUCTIONS)
    assert question_message.content == "¿Qué es el IPC?"


async def test_prompt_has_no_email_or_name(assistant, model, user):
    await assistant.ask_question()

    assert user.email not in get_prompt_text(model)
    assert user.display_name not in get_prompt_text(model)


async def test_prompt_has_a_premium_articles_summary_but_not_its_body(assistant, model, session):
    article = await create_article(
        session, is_premium=True, summary="El oro sube.", body="<p>Nivel exclusivo</p>"
    )

    await assistant.ask_question(articleId=str(article.id))

    assert "El oro sube." in get_prompt_text(model)
    assert "Nivel exclusivo" not in get_prompt_text(model)


async def test_article_stays_attached_for_later_questions(assistant, model, session):
    article = await create_article(session, summary="El oro sube.")
    start_event, *_ = await assistant.ask_question(articleId=str(article.id))

    await assistant.ask_question("¿Y eso?", conversationId=start_event["conversationId"])

    assert "El oro sube." in get_prompt_text(model)


async def test_article_unpublished_after_attachment_is_left_out(assistant, model, session):
    article = await create_article(session, summary="El oro sube.")
    start_event, *_ = await assistant.ask_question(articleId=str(article.id))
    article.status, article.published_at = "draft", None
    await session.commit()

    await assistant.ask_question("¿Y eso?", conversationId=start_event["conversationId"])

    assert "El oro sube." not in get_prompt_text(model)


async def test_prompt_has_the_attached_events_figures(assistant, model, session):
    event = await create_event(
        session,
        indicator=await create_indicator(session, title="IPC mensual"),
        datetime_utc=get_day_start() + timedelta(days=3),
        consensus="0.3%",
    )

    await assistant.ask_question(eventId=str(event.id))

    assert "IPC mensual" in get_prompt_text(model)
    assert "resultado sin publicar, consenso 0.3%" in get_prompt_text(model)


async def test_prompt_has_only_figures_released_today(assistant, model, session):
    indicator = await create_indicator(session)
    day_start = get_day_start()
    for datetime_utc, figures in [
        (day_start, {"actual": "0.41%", "status": "released"}),
        (day_start - timedelta(minutes=1), {"actual": "0.52%", "status": "released"}),
        (day_start + timedelta(hours=23), {"consensus": "0.63%"}),
    ]:
        await create_event(session, indicator=indicator, datetime_utc=datetime_utc, **figures)

    await assistant.ask_question()

    prompt_text = get_prompt_text(model)
    assert [figure for figure in ("0.41%", "0.52%", "0.63%") if figure in prompt_text] == ["0.41%"]


async def test_prompt_has_only_matching_glossary_entries(assistant, model, session):
    matching_term = await create_term(session, "Inflación")
    other_term = await create_term(session, "Spread")

    await assistant.ask_question("que es la inflacion")

    assert matching_term.definition in get_prompt_text(model)
    assert other_term.definition not in get_prompt_text(model)


async def test_history_is_the_last_four_exchanges(sign_in, model, session):
    assistant = await sign_in(await create_premium_user(session))
    start_event, *_ = await assistant.ask_question("0")

    for index in range(1, 7):
        await assistant.ask_question(str(index), conversationId=start_event["conversationId"])

    questions = [message.content for message in model.prompts[-1] if message.role == "user"]
    assert questions == ["2", "3", "4", "5", "6"]


async def test_history_omits_a_failed_exchange(assistant, model):
    model.error = ChatModelError("failed")
    start_event, *_ = await assistant.ask_question()

    await assistant.ask_question(conversationId=start_event["conversationId"])

    assert [message.role for message in model.prompts[-1]] == ["system", "user"]
