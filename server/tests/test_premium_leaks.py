"""Walks every GET route with real ids and looks for content that only members may see."""

import re
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest

from garita.articles.models import ArticleLevel, Bookmark, LevelKind
from garita.core.clock import get_current_time
from garita.course.community import set_invite_url
from garita.course.videos import store_video
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.articles import create_article
from tests.factories.billing import create_premium_user
from tests.factories.course import MP4_BYTES, create_mentorship, get_shipped_lesson
from tests.helpers.routes import list_api_routes

SECRETS = {"secretbody", "secretlevel", "secretlesson", "secretvideo", "secretjoin", "secretinvite"}
ENDLESS_PATHS = {"/updates/stream"}


@pytest.fixture
async def article(session):
    level = ArticleLevel(label="secretlevel", kind=LevelKind.SUPPORT, price=2650)
    body = "<h2>Niveles</h2><p>secretbody</p>"
    return await create_article(
        session, is_premium=True, body=body, symbols=["XAUUSD"], levels=[level]
    )


@pytest.fixture
async def lesson(session, settings, shipped_content):
    lesson = await get_shipped_lesson(session)
    lesson.body = "<p>secretlesson</p>"
    lesson.video_id = await store_video(settings, BytesIO(MP4_BYTES + b"secretvideo"))
    await set_invite_url(session, "https://example.com/secretinvite")
    await create_mentorship(session, join_url="https://example.com/secretjoin")
    return lesson


@pytest.fixture
def find_secrets(app, client, session, settings, article, lesson):
    path_values = [article.id, article.slug, lesson.id, lesson.video_id]
    urls = {"/articles?query=secretbody"} | {
        re.sub(r"\{[^}]+\}", str(value), route.path)
        for route in list_api_routes(app)
        if "GET" in route.methods and route.path not in ENDLESS_PATHS
        for value in path_values
    }

    async def find_secrets_as(user):
        headers = {}
        if user is not None:
            session.add(Bookmark(user_id=user.id, article_id=article.id))
            headers = await create_auth_headers(session, settings, user)
        content = b"".join([(await client.get(url, headers=headers)).content for url in urls])
        return {secret for secret in SECRETS if secret.encode() in content}

    return find_secrets_as


@pytest.fixture(params=["guest", "free user", "expired member"])
async def non_member(request, session):
    if request.param == "guest":
        return None
    if request.param == "free user":
        return await create_user(session)
    return await create_premium_user(session, expires_at=get_current_time() - timedelta(seconds=1))


async def test_member_gets_all_premium_content(session, find_secrets):
    assert await find_secrets(await create_premium_user(session)) == SECRETS


async def test_non_member_gets_none_after_a_member_has_read_it(session, find_secrets, non_member):
    await find_secrets(await create_premium_user(session))

    assert await find_secrets(non_member) == set()


async def test_non_member_cannot_create_a_ticket(client, session, settings, non_member):
    headers = await create_auth_headers(session, settings, non_member) if non_member else {}
    ticket = {"id": str(uuid4()), "subject": "Duda", "message": "¿Qué es un pip?"}

    response = await client.post("/support/tickets", json=ticket, headers=headers)

    assert response.status_code == (403 if non_member else 401)
