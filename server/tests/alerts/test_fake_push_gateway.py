import pytest

from dev.fake_push_gateway import FakePushGateway, router
from garita.alerts.gateway import DevicePlatform
from tests.factories.alerts import build_notification


@pytest.fixture
def collect_titles(app, client):
    app.include_router(router)

    async def collect_titles(token):
        response = await client.post("/dev/push/collect", json={"token": token})
        return [notification["title"] for notification in response.json()]

    return collect_titles


async def test_notification_is_collected_once_by_its_token(settings, collect_titles):
    gateway = FakePushGateway(settings.database_url)
    await gateway.send_notification(build_notification(title="IPC"), DevicePlatform.IOS, ["phone"])
    await gateway.close()

    assert await collect_titles("tablet") == []
    assert await collect_titles("phone") == ["IPC"]
    assert await collect_titles("phone") == []
