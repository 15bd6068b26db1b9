import pytest

from tests.factories.accounts import create_auth_headers
from tests.factories.billing import create_premium_user
from tests.factories.course import get_shipped_lesson


@pytest.fixture
async def lesson(session, shipped_content):
    return await get_shipped_lesson(session)


@pytest.fixture
async def member_client(client, session, settings):
    client.headers = await create_auth_headers(
        session, settings, await create_premium_user(session)
    )
    return client
