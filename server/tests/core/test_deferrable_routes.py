import asyncio

import pytest

from garita.core.deferrable_routes import MAX_RUNNING_COUNT, MAX_WAITING_COUNT
from tests.factories.accounts import create_auth_headers, create_user
from tests.helpers.server import wait_until

LAUNCH_OPERATIONS = [
    ("GET", "/me"),
    ("GET", "/me/bookmarks"),
    ("GET", "/me/entitlement"),
    ("GET", "/me/reminders"),
    ("POST", "/calendar/guest-reminders"),
    ("POST", "/me/devices"),
]


@pytest.fixture
async def headers(session, settings):
    return await create_auth_headers(session, settings, await create_user(session))


@pytest.fixture
async def drain_queue(app, client, headers):
    """Fills every slot and the queue. The function frees the slots and returns the responses."""
    limiter = app.state.deferrable_limiter
    for index in range(MAX_RUNNING_COUNT):
        await limiter.acquire_on_behalf_of(index)
    responses = asyncio.gather(
        *(client.get("/me", headers=headers) for _ in range(MAX_WAITING_COUNT))
    )
    await wait_until(lambda: limiter.statistics().tasks_waiting == MAX_WAITING_COUNT)

    async def drain_queue():
        if not responses.done():
            for index in range(MAX_RUNNING_COUNT):
                limiter.release_on_behalf_of(index)
        return await responses

    yield drain_queue
    await drain_queue()


async def test_full_queue_refuses_each_launch_request(client, headers, drain_queue):
    for method, path in LAUNCH_OPERATIONS:
        response = await client.request(method, path, headers=headers)

        assert (path, response.status_code, response.json()["code"]) == (path, 503, "server_busy")


async def test_full_queue_does_not_delay_another_route(client, headers, drain_queue):
    response = await client.patch("/me", json={"displayName": "Ana"}, headers=headers)

    assert response.status_code == 200


async def test_waiting_request_holds_no_database_connection(database, drain_queue):
    assert database.engine.pool.checkedout() == 0


async def test_waiting_requests_run_when_slots_are_free(drain_queue):
    assert {response.status_code for response in await drain_queue()} == {200}


async def test_failed_request_releases_its_slot(app, client):
    response = await client.get("/me")

    assert (response.status_code, app.state.deferrable_limiter.borrowed_tokens) == (401, 0)
