from dataclasses import replace

import pytest

from dev.mock_push_servers import MockApns, MockFcm
from garita.alerts.production import PushSettings, create_push_gateway
from garita.worker import create_worker


@pytest.fixture
async def apns():
    async with MockApns().serve() as server:
        yield server


@pytest.fixture
async def fcm():
    async with MockFcm().serve() as server:
        yield server


@pytest.fixture
def push_settings(apns, fcm, tmp_path):
    return PushSettings(**apns.write_credentials(tmp_path), **fcm.write_credentials(tmp_path))


@pytest.fixture
async def gateway(push_settings):
    gateway = create_push_gateway(push_settings)
    yield gateway
    await gateway.close()


@pytest.fixture
async def push_worker(settings, services, gateway):
    """A worker that sends through the real clients to the `apns` and `fcm` mocks."""
    worker = create_worker(settings, replace(services, push_gateway=gateway))
    yield worker
    await worker.database.close()
