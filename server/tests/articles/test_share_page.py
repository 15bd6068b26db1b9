import pytest
from PIL import Image

from garita.articles.covers import CoverSize, CoverStore
from tests.factories.articles import create_article, encode_image
from tests.helpers.console import parse_page


def get_social_tag(page, name):
    return page.css_first(f'meta[property="{name}"]').attributes["content"]


async def test_share_url_opens_a_page_with_social_tags_and_an_app_link(client, session):
    article = await create_article(session)
    share_url = (await client.get(f"/articles/{article.id}")).json()["shareUrl"]

    page = parse_page(await client.get(share_url))

    assert get_social_tag(page, "og:title") == article.title
    assert get_social_tag(page, "og:description") == article.summary
    assert get_social_tag(page, "og:url") == share_url
    assert page.css_first("a.button").attributes["href"] == f"garita://articles/{article.id}"


async def test_social_image_is_an_absolute_url_of_the_cover(client, session, settings):
    upload = encode_image(Image.new("RGB", (64, 32)))
    cover_id = CoverStore(settings.upload_directory).save_cover(upload)
    article = await create_article(session, cover_id=cover_id)

    image_url = get_social_tag(parse_page(await client.get(article.share_path)), "og:image")

    assert image_url.startswith(settings.public_url)
    assert (await client.get(image_url)).headers["content-type"] == "image/jpeg"


async def test_markup_in_text_fields_stays_text(client, session):
    text = '"><em>texto</em>'
    article = await create_article(session, title=text, summary=text, author_role=text)

    page = parse_page(await client.get(article.share_path))

    assert page.css("em") == []
    assert page.css_first("h1").text() == text


async def test_unknown_slug_renders_a_spanish_page(client):
    response = await client.get("/articulos/no-existe")

    assert response.status_code == 404
    assert "Este artículo ya no está disponible." in parse_page(response).text()


@pytest.mark.parametrize(("cover_id", "expected_status"), [("0" * 32, 404), ("not-a-hash", 422)])
async def test_get_cover_refuses_an_unknown_id(client, cover_id, expected_status):
    assert (await client.get(f"/covers/{cover_id}/full.jpg")).status_code == expected_status


async def test_get_cover_returns_an_immutable_jpeg(client, settings):
    store = CoverStore(settings.upload_directory)
    cover_id = store.save_cover(encode_image(Image.new("RGB", (32, 32))))

    response = await client.get(f"/covers/{cover_id}/feed.jpg")

    assert response.content == store.get_path(cover_id, CoverSize.FEED).read_bytes()
    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"
