from uuid import uuid4

import pytest

from garita.articles import bookmarks
from garita.articles.editing import delete_article
from garita.articles.models import ArticleStatus
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.articles import create_article


@pytest.fixture
async def headers(session, settings):
    return await create_auth_headers(session, settings, await create_user(session))


@pytest.fixture
async def bookmarked_article(client, session, headers):
    article = await create_article(session, title="Guardado")
    (await client.put(f"/me/bookmarks/{article.id}", headers=headers)).raise_for_status()
    return article


async def list_titles(client, headers):
    response = await client.get("/me/bookmarks", headers=headers)
    return [item["title"] for item in response.json()["items"]]


async def test_list_bookmarks_pages_from_the_last_saved(client, session, headers):
    for title in ("Primero", "Segundo", "Tercero"):
        article = await create_article(session, title=title)
        await client.put(f"/me/bookmarks/{article.id}", headers=headers)

    first_page = (await client.get("/me/bookmarks?limit=2", headers=headers)).json()
    parameters = {"cursor": first_page["nextCursor"]}
    second_page = (await client.get("/me/bookmarks", params=parameters, headers=headers)).json()

    assert [item["title"] for item in first_page["items"]] == ["Tercero", "Segundo"]
    assert [item["title"] for item in second_page["items"]] == ["Primero"]


async def test_add_bookmark_is_idempotent(client, headers, bookmarked_article):
    response = await client.put(f"/me/bookmarks/{bookmarked_article.id}", headers=headers)

    assert response.status_code == 204
    assert await list_titles(client, headers) == ["Guardado"]


async def test_remove_bookmark_deletes_it(client, headers, bookmarked_article):
    await client.delete(f"/me/bookmarks/{bookmarked_article.id}", headers=headers)

    assert await list_titles(client, headers) == []


async def test_remove_bookmark_accepts_an_absent_bookmark(client, headers):
    response = await client.delete(f"/me/bookmarks/{uuid4()}", headers=headers)

    assert response.status_code == 204


async def test_another_user_neither_sees_nor_removes_a_bookmark(
    client, session, settings, headers, bookmarked_article
):
    other_headers = await create_auth_headers(session, settings, await create_user(session))

    assert await list_titles(client, other_headers) == []
    await client.delete(f"/me/bookmarks/{bookmarked_article.id}", headers=other_headers)
    assert await list_titles(client, headers) == ["Guardado"]


async def test_guest_cannot_add_a_bookmark(client, session):
    article = await create_article(session)

    assert (await client.put(f"/me/bookmarks/{article.id}")).status_code == 401


async def test_add_bookmark_refuses_a_draft(client, session, headers):
    draft = await create_article(session, status=ArticleStatus.DRAFT)

    assert (await client.put(f"/me/bookmarks/{draft.id}", headers=headers)).status_code == 404


async def test_list_bookmarks_hides_a_withdrawn_article(
    client, session, headers, bookmarked_article
):
    bookmarked_article.status = ArticleStatus.DRAFT
    bookmarked_article.published_at = None
    await session.commit()

    assert await list_titles(client, headers) == []


async def test_deleting_an_article_deletes_its_bookmarks(
    client, session, headers, bookmarked_article
):
    await delete_article(session, bookmarked_article.id)
    await session.commit()

    assert await list_titles(client, headers) == []


async def test_add_bookmark_refuses_one_past_the_limit(
    client, session, headers, bookmarked_article, monkeypatch
):
    monkeypatch.setattr(bookmarks, "MAX_BOOKMARK_COUNT", 1)
    article = await create_article(session)

    response = await client.put(f"/me/bookmarks/{article.id}", headers=headers)

    assert (response.status_code, response.json()["code"]) == (409, "bookmark_limit_reached")
