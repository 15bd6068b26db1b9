from uuid import uuid4

import pytest

from garita.alerts.briefings import enqueue_briefing_notice
from tests.factories.alerts import create_device

ARTICLE_ID = uuid4()


@pytest.fixture
def publish_briefing(session, worker, services):
    async def publish_briefing(kind):
        await enqueue_briefing_notice(
            session, kind=kind, article_id=ARTICLE_ID, title="El oro espera", summary="Tres claves."
        )
        await session.commit()
        await worker.drain_outbox()
        return services.push_gateway.sent_pushes

    return publish_briefing


async def test_notices_are_off_by_default(session, publish_briefing):
    await create_device(session)

    assert await publish_briefing("premarket") == []


async def test_notice_goes_only_to_the_subscribers_of_its_kind(session, publish_briefing):
    await create_device(session, token="morning", preferences={"briefings": ["premarket"]})
    await create_device(session, token="evening", preferences={"briefings": ["close"]})

    assert [push.token for push in await publish_briefing("close")] == ["evening"]


async def test_notice_names_and_opens_the_article(session, publish_briefing):
    await create_device(session, preferences={"briefings": ["premarket"]})

    [(_token, notification)] = await publish_briefing("premarket")

    assert (notification.title, notification.body) == ("Pre-Market: El oro espera", "Tres claves.")
    assert notification.target == {"articleId": str(ARTICLE_ID)}


async def test_publishing_an_article_again_sends_no_second_notice(session, publish_briefing):
    await create_device(session, preferences={"briefings": ["premarket"]})

    await publish_briefing("premarket")

    assert len(await publish_briefing("premarket")) == 1
