from datetime import timedelta
from decimal import Decimal

import pytest

from garita.articles.models import ArticleLevel, LevelKind
from garita.core.clock import get_current_time
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.articles import create_article
from tests.factories.billing import create_premium_user
from tests.helpers.database import record_statements

BODY = "<h2>Confidencial</h2><p>Texto confidencial</p>"


@pytest.fixture
async def article(session):
    level = ArticleLevel(
        label="Zona confidencial",
        kind=LevelKind.SUPPORT,
        price=Decimal("2655"),
        upper_price=Decimal("2662.5"),
    )
    return await create_article(
        session, title="Informe", body=BODY, is_premium=True, symbols=["XAUUSD"], levels=[level]
    )


@pytest.fixture
async def member_headers(session, settings):
    return await create_auth_headers(session, settings, await create_premium_user(session))


@pytest.fixture(params=["guest", "free", "expired"])
async def non_member_headers(request, session, settings):
    if request.param == "guest":
        return {}
    if request.param == "free":
        return await create_auth_headers(session, settings, await create_user(session))
    user = await create_premium_user(session, get_current_time() - timedelta(seconds=1))
    return await create_auth_headers(session, settings, user)


async def test_member_receives_the_body_sections_and_levels(client, article, member_headers):
    detail = (await client.get(f"/articles/{article.id}", headers=member_headers)).json()

    assert detail["isLocked"] is False
    assert detail["body"] == BODY
    assert detail["sections"] == [{"heading": "Confidencial", "text": "Texto confidencial"}]
    assert detail["levels"] == [
        {"label": "Zona confidencial", "kind": "support", "price": "2655", "upperPrice": "2662.5"}
    ]


async def test_non_member_receives_only_the_preview(
    client, article, member_headers, non_member_headers
):
    await client.get(f"/articles/{article.id}", headers=member_headers)

    response = await client.get(f"/articles/{article.id}", headers=non_member_headers)

    assert response.json()["isLocked"] is True
    assert response.json()["summary"] == article.summary
    assert "confidencial" not in response.text.lower()


async def test_guest_receives_a_free_body(client, session):
    article = await create_article(session, body=BODY)

    detail = (await client.get(f"/articles/{article.id}")).json()

    assert (detail["isLocked"], detail["body"]) == (False, BODY)


async def test_member_receives_the_body_after_a_guest_has_cached_the_preview(
    client, article, member_headers
):
    etag = (await client.get(f"/articles/{article.id}")).headers["etag"]

    response = await client.get(
        f"/articles/{article.id}", headers={**member_headers, "If-None-Match": etag}
    )

    assert response.json()["body"] == BODY


async def test_cached_free_article_runs_no_sql_for_a_member(
    client, database, session, member_headers
):
    article = await create_article(session, body=BODY)
    await client.get(f"/articles/{article.id}")

    with record_statements(database) as statements:
        response = await client.get(f"/articles/{article.id}", headers=member_headers)

    assert (response.json()["body"], statements) == (BODY, [])


async def test_article_response_forbids_shared_caching(client, article, member_headers):
    response = await client.get(f"/articles/{article.id}", headers=member_headers)

    assert response.headers["cache-control"] == "private, no-store"


@pytest.mark.parametrize(
    "path", ["/articles", "/articles?query=informe", "/me/bookmarks", "/articulos/{slug}"]
)
async def test_only_the_article_route_carries_a_body(client, article, member_headers, path):
    await client.put(f"/me/bookmarks/{article.id}", headers=member_headers)

    response = await client.get(path.format(slug=article.slug), headers=member_headers)

    assert "Informe" in response.text
    assert "confidencial" not in response.text.lower()


async def test_search_does_not_match_a_premium_body(client, article):
    response = await client.get("/articles", params={"query": "confidencial"})

    assert response.json()["items"] == []
