from datetime import UTC, datetime
from decimal import Decimal

import pytest
from PIL import Image
from sqlalchemy import select

from garita.articles.covers import MAX_COVER_BYTES
from garita.articles.editing import get_article
from garita.articles.models import Article, ArticleLevel, ArticleStatus, LevelKind
from tests.factories.articles import create_article, encode_image
from tests.helpers.console import parse_page

VALUES = {
    "title": "El oro marca un máximo",
    "summary": "La onza supera 2,700.",
    "body": "<p>Texto del artículo</p>",
    "kind": "news",
    "category": "gold_forex",
    "author_role": "Mesa de análisis",
    "symbol": "",
    "status": "published",
}
LEVEL_VALUES = {
    "symbol": "XAUUSD",
    "levels-0-label": "Demanda",
    "levels-0-kind": "support",
    "levels-0-price": "2655,5",
    "levels-0-upper_price": "2,662.00",
}
COVER = {"cover": ("portada.png", encode_image(Image.new("RGB", (64, 32), "gold")))}


async def list_feed(client):
    return (await client.get("/articles")).json()["items"]


def get_input_value(response, name):
    return parse_page(response).css_first(f'[name="{name}"]').attributes.get("value")


def get_field_errors(response):
    return [node.text() for node in parse_page(response).css(".field-error")]


async def test_editor_publishes_an_article_with_a_cover(console, client):
    response = await console.submit("/articles/new", VALUES, COVER)

    [item] = await list_feed(client)
    assert "Artículo publicado." in response.text
    assert item["title"] == VALUES["title"]
    assert (await client.get(item["coverThumbnailUrl"])).status_code == 200


async def test_editor_schedules_in_puerto_rico_time(console, session):
    values = VALUES | {"status": "scheduled", "scheduled_at": "2099-03-02T08:00"}

    response = await console.submit("/articles/new", values)

    article = await session.scalar(select(Article))
    assert article.status is ArticleStatus.SCHEDULED
    assert article.published_at == datetime(2099, 3, 2, 12, tzinfo=UTC)
    assert get_input_value(response, "scheduled_at") == "2099-03-02T08:00"


async def test_editor_attaches_a_zone(console, client):
    await console.submit("/articles/new", VALUES | LEVEL_VALUES)

    [item] = await list_feed(client)
    [level] = (await client.get(f"/articles/{item['id']}")).json()["levels"]
    assert (level["label"], level["kind"]) == ("Demanda", "support")
    assert (Decimal(level["price"]), Decimal(level["upperPrice"])) == (Decimal("2655.5"), 2662)


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"levels-0-price": ""}, "Falta el precio."),
        ({"levels-0-price": "2,655"}, "puede leerse de dos formas"),
        ({"levels-0-upper_price": "2600"}, "el final de la zona debe ser mayor"),
        ({"symbol": ""}, "Elige el símbolo"),
    ],
)
async def test_invalid_level_shows_its_cause(console, values, expected_message):
    response = await console.submit("/articles/new", VALUES | LEVEL_VALUES | values)

    [message] = get_field_errors(response)
    assert expected_message in message


async def test_edit_form_shows_the_saved_levels(console, session):
    level = ArticleLevel(label="Techo", kind=LevelKind.RESISTANCE, price=Decimal("1.04"))
    article = await create_article(session, symbols=["EURUSD"], levels=[level])

    response = await console.get(f"/articles/{article.id}")

    assert get_input_value(response, "levels-0-label") == "Techo"
    assert get_input_value(response, "levels-0-price") == "1.04"
    assert parse_page(response).css_first("#symbol [selected]").attributes["value"] == "EURUSD"


async def test_refused_save_keeps_the_text_and_the_cover(console, client):
    refused = await console.submit("/articles/new", VALUES | {"summary": ""}, COVER)

    assert refused.status_code == 422
    assert get_input_value(refused, "body") == VALUES["body"]
    await console.submit(
        "/articles/new", VALUES | {"cover_id": get_input_value(refused, "cover_id")}
    )
    [item] = await list_feed(client)
    assert item["coverImageUrl"] is not None


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"%PDF-1.7", "No pudimos leer la imagen"), (bytes(MAX_COVER_BYTES + 1), "más de 10 MB")],
    ids=["not_an_image", "oversized"],
)
async def test_invalid_cover_is_refused_with_its_cause(console, client, content, expected_message):
    response = await console.submit("/articles/new", VALUES, {"cover": ("portada.jpg", content)})

    assert expected_message in get_field_errors(response)[0]
    assert get_input_value(response, "title") == VALUES["title"]
    assert await list_feed(client) == []


@pytest.mark.parametrize(
    ("values", "expected_cover_id"), [({}, "a" * 32), ({"remove_cover": "y"}, None)]
)
async def test_cover_stays_until_it_is_removed(console, session, values, expected_cover_id):
    article = await create_article(session, cover_id="a" * 32)

    await console.submit(f"/articles/{article.id}", VALUES | values)

    await session.refresh(article)
    assert article.cover_id == expected_cover_id


async def test_save_over_a_newer_save_is_refused_and_keeps_the_text(console, client, session):
    path = f"/articles/{(await create_article(session)).id}"
    stale_values = await console.read_hidden_values(path)
    await console.submit(path, VALUES | {"title": "Versión reciente"})

    response = await console.post(path, stale_values | VALUES | {"title": "Versión tardía"})

    assert response.status_code == 409
    assert get_input_value(response, "title") == "Versión tardía"
    assert get_input_value(response, "version") == stale_values["version"]
    assert [item["title"] for item in await list_feed(client)] == ["Versión reciente"]


async def test_form_sent_twice_creates_one_article(console, client):
    values = await console.read_hidden_values("/articles/new") | VALUES

    await console.post("/articles/new", values)
    await console.post("/articles/new", values)

    assert len(await list_feed(client)) == 1


async def test_save_of_a_deleted_article_offers_to_create_it_again(console, session):
    article = await create_article(session)
    values = await console.read_hidden_values(f"/articles/{article.id}") | VALUES
    await console.post(f"/articles/{article.id}/remove")

    refused = await console.post(f"/articles/{article.id}", values)
    await console.post("/articles/new", values | {"version": get_input_value(refused, "version")})

    assert refused.status_code == 409
    session.expunge_all()
    assert (await get_article(session, article.id)).title == VALUES["title"]


async def test_preview_shows_the_sanitized_body_and_saves_nothing(console, session):
    hidden_values = await console.read_hidden_values("/articles/new")
    body = "<h2>Niveles</h2><script>x()</script>"

    response = await console.post("/articles/preview", hidden_values | VALUES | {"body": body})

    assert parse_page(response).css_first("div.prose").inner_html == "<h2>Niveles</h2>"
    assert await session.scalar(select(Article)) is None


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({}, ["Inflación <b>", "Cobre"]),
        ({"status": "draft"}, ["Cobre"]),
        ({"search": "inflacion"}, ["Inflación <b>"]),
    ],
)
async def test_list_filters_articles(console, session, parameters, expected_titles):
    await create_article(session, title="Cobre", status=ArticleStatus.DRAFT)
    await create_article(session, title="Inflación <b>")

    page = parse_page(await console.get("/articles", params=parameters))

    assert [link.text() for link in page.css(".row-link")] == expected_titles


async def test_save_without_a_csrf_token_is_refused(console, client):
    response = await console.submit("/articles/new", VALUES | {"csrf_token": ""})

    assert response.status_code == 403
    assert await list_feed(client) == []
