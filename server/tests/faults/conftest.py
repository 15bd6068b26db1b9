from datetime import timedelta
from io import BytesIO
from types import SimpleNamespace
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import delete

from dev.seed.snapshots import seed_snapshots
from garita.accounts import passwords
from garita.articles.models import ArticleLevel, Bookmark, LevelKind
from garita.assistant.models import AssistantUsage
from garita.calendar.models import EventStatus
from garita.core.clock import get_current_time
from garita.core.rate_limits import RateLimitCounter
from garita.course.videos import store_video
from garita.markets.timeframes import Timeframe
from garita.support.models import SupportTicket, TicketStatus
from tests.factories.accounts import create_api_key_headers, create_auth_headers
from tests.factories.articles import create_article
from tests.factories.assistant import create_report
from tests.factories.billing import create_premium_user
from tests.factories.calendar import create_event
from tests.factories.course import MP4_BYTES, create_mentorship, get_shipped_lesson
from tests.factories.markets import create_candles
from tests.helpers.console import sign_in_to_console


@pytest.fixture
async def records(session, settings, shipped_content):
    """One record of each kind, so that requests get past 404 and no list is empty."""
    start_time = get_current_time().replace(minute=0, second=0, microsecond=0) - timedelta(hours=2)
    member = await create_premium_user(session, display_name="Ana")
    level = ArticleLevel(label="Soporte", kind=LevelKind.SUPPORT, price=2650)
    article = await create_article(session, symbols=["XAUUSD"], levels=[level])
    event = await create_event(
        session, datetime_utc=start_time, actual="0.3%", status=EventStatus.RELEASED
    )
    lesson = await get_shipped_lesson(session)
    lesson.video_id = await store_video(settings, BytesIO(MP4_BYTES))
    session.add(Bookmark(user_id=member.id, article_id=article.id))
    session.add(
        SupportTicket(
            id=uuid4(),
            user_id=member.id,
            subject="Duda",
            message="¿Un pip?",
            status=TicketStatus.OPEN,
        )
    )
    await seed_snapshots(session, settings)
    await create_candles(session, Timeframe.H1, start_time.isoformat(), [2650, 2651, 2652])
    await create_mentorship(session)
    await create_report(session)
    return SimpleNamespace(
        member=member, article=article, event=event, lesson=lesson, start_time=start_time
    )


@pytest.fixture
def fast_password_hashing(monkeypatch):
    monkeypatch.setattr(passwords, "_context", passwords._context.copy(bcrypt_sha256__rounds=4))


@pytest.fixture
async def api_client(app, session, settings, records, fast_password_hashing):
    """Has the member's token and an API key, and returns an unhandled error as its 500."""
    headers = {
        **await create_auth_headers(session, settings, records.member),
        **await create_api_key_headers(session),
    }

    async def reset_quotas(request):
        if request.method != "GET":
            await session.execute(delete(RateLimitCounter))
            await session.execute(delete(AssistantUsage))
            await session.commit()

    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app, raise_app_exceptions=False),
        base_url=settings.public_url,
        headers=headers,
        event_hooks={"request": [reset_quotas]},
    ) as client:
        yield client


@pytest.fixture
async def console(app, settings, editor):
    """The editor's browser session, which returns an unhandled error as its 500."""
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        yield await sign_in_to_console(client, editor.email)
