import asyncio
from functools import partial

import httpx
from fastapi import FastAPI
from structlog.testing import capture_logs

from garita.core.access import Public
from garita.core.errors import UnavailableError
from garita.core.jobs import Worker


async def request_failing_route(app, error, *, router=None, prefix=""):
    @(router or app).get("/failure", dependencies=[Public])
    async def raise_error() -> None:
        raise error

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://garita.test") as client:
        await client.get(f"{prefix}/failure")


def list_logged_requests(entries):
    return [(entry["route"], entry["status"]) for entry in entries if entry["event"] == "request"]


async def test_unavailable_service_is_logged_with_its_cause(app):
    with capture_logs() as entries:
        await request_failing_route(app, UnavailableError("Play answered 403"))

    assert "Play answered 403" in [entry.get("detail") for entry in entries]


async def test_unhandled_error_is_logged_as_a_request(app):
    with capture_logs() as entries:
        await request_failing_route(app, RuntimeError())

    assert list_logged_requests(entries) == [("/failure", 500)]


async def test_error_that_a_mounted_app_answers_is_logged_once(app):
    mounted_app = FastAPI()
    app.mount("/mounted", mounted_app)

    with capture_logs() as entries:
        await request_failing_route(app, RuntimeError(), router=mounted_app, prefix="/mounted")

    assert [status for _route, status in list_logged_requests(entries)] == [500]


async def test_failed_job_is_logged_without_the_database_url(settings):
    async def raise_error(_settings, _session):
        raise RuntimeError

    worker = Worker(settings)
    worker.add_interval_job(partial(raise_error, settings), seconds=3600)
    with capture_logs() as entries:
        task = asyncio.create_task(worker.run())
        while not entries:  # noqa: ASYNC110
            await asyncio.sleep(0)
        task.cancel()
        await asyncio.wait([task])

    assert "raise_error" in entries[0]["job"]
    assert settings.database_url not in str(entries)
