from datetime import timedelta
from uuid import uuid4

import pytest

from garita.articles import search
from garita.articles.editing import UNSAVED_VERSION, save_article
from garita.articles.models import ArticleCategory, ArticleKind, ArticleStatus
from garita.core.clock import get_current_time
from tests.factories.articles import build_content, create_article


async def list_titles(client, **parameters):
    response = await client.get("/articles", params=parameters)
    return [item["title"] for item in response.raise_for_status().json()["items"]]


async def publish_article(session, title):
    content = build_content(title=title)
    await save_article(
        session, uuid4(), content, expected_version=UNSAVED_VERSION, status=ArticleStatus.PUBLISHED
    )
    await session.commit()


async def test_list_articles_orders_newest_first(client, session):
    now = get_current_time()
    await create_article(session, title="Antiguo", published_at=now - timedelta(days=2))
    await create_article(session, title="Reciente", published_at=now - timedelta(days=1))

    assert await list_titles(client) == ["Reciente", "Antiguo"]


@pytest.mark.parametrize("status", [ArticleStatus.DRAFT, ArticleStatus.SCHEDULED])
async def test_unpublished_article_is_absent_from_every_route(client, session, status):
    article = await create_article(session, status=status, title="Embargo")

    assert await list_titles(client) == []
    assert await list_titles(client, query="embargo") == []
    assert (await client.get(f"/articles/{article.id}")).json()["code"] == "article_not_found"
    assert (await client.get(article.share_path)).status_code == 404


async def test_list_articles_excludes_a_future_date(client, session):
    await create_article(session, published_at=get_current_time() + timedelta(hours=1))

    assert await list_titles(client) == []


async def test_list_articles_filters_by_category(client, session):
    await create_article(session, title="Tasas", category=ArticleCategory.FED)
    await create_article(session, title="Bitcoin", category=ArticleCategory.CRYPTO)

    assert await list_titles(client, category="fed") == ["Tasas"]


async def test_list_articles_filters_by_kind(client, session):
    await create_article(session, title="Apertura", kind=ArticleKind.PREMARKET)
    await create_article(session, title="Noticia")

    assert await list_titles(client, kind="premarket") == ["Apertura"]


async def test_publishing_between_pages_neither_repeats_nor_drops_a_row(client, session):
    published_at = get_current_time() - timedelta(hours=1)
    articles = [await create_article(session, published_at=published_at) for _ in range(5)]
    first_page = (await client.get("/articles", params={"limit": 3})).json()

    await publish_article(session, "Última hora")
    second_page = (
        await client.get("/articles", params={"limit": 3, "cursor": first_page["nextCursor"]})
    ).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(article.id) for article in articles)
    assert second_page["nextCursor"] is None


async def test_list_articles_is_cached_until_an_article_is_published(client, session):
    await list_titles(client)
    await create_article(session, title="Escrito sin el servicio")
    assert await list_titles(client) == []

    await publish_article(session, "Última hora")

    assert await list_titles(client) == ["Última hora", "Escrito sin el servicio"]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("inflacion", "Inflación en Estados Unidos"),
        ("INFLACIÓN", "La inflacion cede"),
        ("inflacio\u0301n baja", "La inflación baja"),
        ("tasas", "La tasa de referencia"),
        ("infla", "Inflación en Estados Unidos"),
        ("puerto ri", "La luz en Puerto Rico"),
        ("S&P 500", "El S&P 500 cierra plano"),
        ("1.0300", "El euro prueba 1.0300"),
        ("pre-market", "Guía del Pre-Market"),
    ],
)
async def test_search_matches_the_title(client, session, query, title):
    await create_article(session, title=title)
    await create_article(session, title="Otro asunto")

    assert await list_titles(client, query=query) == [title]


async def test_search_matches_a_free_body(client, session):
    await create_article(session, title="Crudo", body="<p>Caen los</p><p>inventarios</p>")

    assert await list_titles(client, query="inventario") == ["Crudo"]


async def test_search_matches_the_chart_symbol(client, session):
    await create_article(session, title="Metal", symbols=["XAUUSD"])

    assert await list_titles(client, query="xauusd") == ["Metal"]


@pytest.mark.parametrize("recent_article_count", [1, 2, 3, 5, 20])
async def test_search_pages_through_recent_and_older_matches(
    client, session, monkeypatch, recent_article_count
):
    monkeypatch.setattr(search, "RECENT_ARTICLE_COUNT", recent_article_count)
    titles = ["Cobre 1", "Cobre 2", "Cobre 3", "Trigo", "Maíz", "Cobre 4", "Soja", "Cobre 5"]
    for age, title in enumerate(titles, start=1):
        published_at = get_current_time() - timedelta(hours=age)
        await create_article(session, title=title, published_at=published_at)

    parameters = {"query": "cobre", "limit": 2}
    pages = [(await client.get("/articles", params=parameters)).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append((await client.get("/articles", params=parameters | {"cursor": cursor})).json())

    assert [[item["title"] for item in page["items"]] for page in pages] == [
        ["Cobre 1", "Cobre 2"],
        ["Cobre 3", "Cobre 4"],
        ["Cobre 5"],
    ]


async def test_search_ignores_markup(client, session):
    await create_article(session, body="<blockquote>Texto</blockquote>")

    assert await list_titles(client, query="blockquote") == []


async def test_search_requires_every_word(client, session):
    await create_article(session, title="El cobre sube")

    assert await list_titles(client, query="cobre bitcoin") == []


@pytest.mark.parametrize("query", ["'", "!(a | b:*", "\\", "\x00", "de la", "%", "🙂", "ǅ²"])
async def test_search_returns_nothing_for_a_query_without_searchable_words(client, session, query):
    await create_article(session)

    assert await list_titles(client, query=query) == []
