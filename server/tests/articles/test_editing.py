import asyncio
from datetime import timedelta
from decimal import Decimal
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
import time_machine

from garita.articles import editing
from garita.articles.content import LevelContent
from garita.articles.editing import UNSAVED_VERSION, StaleArticleError, publish_due_articles
from garita.articles.models import ArticleKind, ArticleStatus, LevelKind
from garita.core.clock import get_current_time
from garita.core.errors import InvalidInputError
from tests.factories.articles import build_content, create_article


@pytest.fixture
def enqueue_notice(monkeypatch):
    mock = AsyncMock(wraps=editing.enqueue_briefing_notice)
    monkeypatch.setattr(editing, "enqueue_briefing_notice", mock)
    return mock


async def save(session, article=None, status=ArticleStatus.PUBLISHED, scheduled_at=None, **fields):
    saved_article = await editing.save_article(
        session,
        article.id if article else uuid4(),
        build_content(**fields),
        expected_version=article.version if article else UNSAVED_VERSION,
        status=status,
        scheduled_at=scheduled_at,
    )
    await session.commit()
    return saved_article


def build_level(label="Demanda", price="2655", upper_price=None):
    return LevelContent(
        label=label,
        kind=LevelKind.SUPPORT,
        price=Decimal(price),
        upper_price=upper_price and Decimal(upper_price),
    )


async def test_save_article_sanitizes_the_body(session):
    article = await save(session, body='<p onclick="x()">Texto</p><script>x()</script>')

    assert article.body == "<p>Texto</p>"


async def test_save_article_reduces_the_title_to_one_line(session):
    article = await save(session, title="  El oro\r\n sube ")

    assert article.title == "El oro sube"


async def test_draft_needs_only_a_title(session):
    article = await save(session, status=ArticleStatus.DRAFT, summary="", body="", author_role="")

    assert (article.status, article.published_at) == (ArticleStatus.DRAFT, None)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"title": "a" * 141}, "title"),
        ({"summary": ""}, "summary"),
        ({"author_role": ""}, "author_role"),
        ({"body": "<p><br></p>"}, "body"),
        ({"body": "a" * 100_001}, "body"),
        ({"levels": [build_level()]}, "levels"),
        ({"symbols": ["XAUUSD"], "levels": [build_level(label=" ")]}, "levels"),
        ({"symbols": ["XAUUSD"], "levels": [build_level(price="0")]}, "levels"),
        ({"symbols": ["XAUUSD"], "levels": [build_level(upper_price="2655")]}, "levels"),
        ({"symbols": ["XAUUSD"], "levels": [build_level()] * 7}, "levels"),
        ({"status": ArticleStatus.SCHEDULED}, "scheduled_at"),
        ({"status": ArticleStatus.SCHEDULED, "scheduled_at": get_current_time()}, "scheduled_at"),
    ],
)
async def test_save_article_names_the_invalid_field(session, fields, expected_field):
    with pytest.raises(InvalidInputError) as raised:
        await save(session, **fields)

    assert list(raised.value.fields) == [expected_field]


async def test_articles_with_one_title_get_distinct_slugs(session):
    first = await save(session, title="¿Qué mirar en la inflación?")
    second = await save(session, title="¿Qué mirar en la inflación?")

    assert first.slug.startswith("que-mirar-en-la-inflacion-")
    assert first.slug != second.slug


async def test_editing_a_published_article_keeps_its_slug_and_date(session):
    article = await create_article(session)
    expected = (article.slug, article.published_at)

    await save(session, article, title="Título corregido")

    assert (article.slug, article.published_at) == expected


async def test_save_article_replaces_the_levels(client, session):
    article = await save(session, symbols=["XAUUSD"], levels=[build_level(label="Anterior")])

    await save(session, article, symbols=["XAUUSD"], levels=[build_level(label="Nuevo")])

    detail = (await client.get(f"/articles/{article.id}")).json()
    assert [level["label"] for level in detail["levels"]] == ["Nuevo"]


async def test_one_of_two_simultaneous_saves_is_refused(database, session):
    article = await create_article(session)

    async def save_in_own_session():
        async with database.create_session() as own_session:
            await save(own_session, article)

    results = await asyncio.gather(
        save_in_own_session(), save_in_own_session(), return_exceptions=True
    )

    assert {type(result) for result in results} == {type(None), StaleArticleError}


async def test_withdrawing_an_article_removes_it_from_the_cached_feed(client, session):
    article = await create_article(session)
    await client.get("/articles")

    await save(session, article, status=ArticleStatus.DRAFT)

    assert (await client.get("/articles")).json()["items"] == []


async def test_deleting_an_article_removes_it_from_the_cached_feed(client, session):
    article = await create_article(session)
    await client.get("/articles")

    await editing.delete_article(session, article.id)
    await session.commit()

    assert (await client.get("/articles")).json()["items"] == []


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 0), (0, 1)])
async def test_publish_due_articles_publishes_at_the_scheduled_time(
    client, session, offset_seconds, expected_count
):
    article = await create_article(session, status=ArticleStatus.SCHEDULED)
    await client.get("/articles")

    with time_machine.travel(article.published_at + timedelta(seconds=offset_seconds), tick=False):
        await publish_due_articles(session)
        await session.commit()
        response = await client.get("/articles")

    assert len(response.json()["items"]) == expected_count


async def test_two_workers_publish_a_briefing_once(database, session, enqueue_notice):
    await create_article(
        session,
        status=ArticleStatus.SCHEDULED,
        kind=ArticleKind.CLOSE,
        published_at=get_current_time(),
    )

    async with database.begin() as first_session, database.begin() as second_session:
        await publish_due_articles(first_session)
        await publish_due_articles(second_session)

    assert enqueue_notice.await_count == 1


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [
        (ArticleKind.PREMARKET, 1),
        (ArticleKind.CLOSE, 1),
        (ArticleKind.NEWS, 0),
        (ArticleKind.TECHNICAL, 0),
    ],
)
async def test_only_a_briefing_sends_a_notice(session, enqueue_notice, kind, expected_count):
    await save(session, kind=kind)

    assert enqueue_notice.await_count == expected_count


async def test_draft_sends_no_notice(session, enqueue_notice):
    await save(session, kind=ArticleKind.PREMARKET, status=ArticleStatus.DRAFT)

    enqueue_notice.assert_not_awaited()


async def test_editing_and_republishing_send_no_second_notice(session, enqueue_notice):
    article = await save(session, kind=ArticleKind.PREMARKET)

    for status in (ArticleStatus.PUBLISHED, ArticleStatus.DRAFT, ArticleStatus.PUBLISHED):
        await save(session, article, kind=ArticleKind.PREMARKET, status=status)

    assert enqueue_notice.await_count == 1
