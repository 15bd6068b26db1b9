"""Real worker processes, the real clients and the mocks, under the failures of a release."""

import asyncio
import os
import sys
from collections import Counter
from contextlib import asynccontextmanager

import pytest

from dev.mock_push_servers import MockResponse
from garita.alerts.delivery import BATCH_SIZE
from garita.alerts.fan_out import PAGE_SIZE
from garita.alerts.gateway import DevicePlatform
from garita.alerts.jobs import BATCH_CONCURRENCY
from tests.factories.alerts import create_device, create_devices, enqueue_cpi_alert
from tests.helpers.server import wait_until

TIMEOUT_SECONDS = 120
IN_FLIGHT_COUNT = BATCH_SIZE * BATCH_CONCURRENCY
NO_TIMEOUT_SECONDS = 3600


@pytest.fixture
def run_worker_process(settings, push_settings):
    @asynccontextmanager
    async def run_worker_process(push_timeout_seconds=NO_TIMEOUT_SECONDS):
        values = push_settings.model_dump() | {
            "push_timeout_seconds": push_timeout_seconds,
            "secret_key": settings.secret_key.get_secret_value(),
            "public_url": settings.public_url,
            "upload_directory": settings.upload_directory,
        }
        environment = {
            name: value for name, value in os.environ.items() if not name.startswith("GARITA_")
        }
        environment |= {f"GARITA_{name.upper()}": str(value) for name, value in values.items()}
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-c", "from garita.cli import cli; cli()", "worker"),
            env=environment | {"DATABASE_URL": settings.database_url},
        )
        try:
            yield
        finally:
            process.kill()
            await process.wait()

    return run_worker_process


def hang_after(server, accepted_count):
    server.respond = lambda request: (
        MockResponse() if len(server.accepted_tokens) < accepted_count else None
    )


def recover(server):
    server.respond = lambda request: MockResponse()


async def wait_for_tokens(server, tokens):
    await wait_until(lambda: set(server.accepted_tokens) == set(tokens), TIMEOUT_SECONDS)


async def test_worker_killed_during_a_release_misses_no_device(
    session, run_worker_process, apns, fcm
):
    ios_tokens = await create_devices(session, PAGE_SIZE, DevicePlatform.IOS)
    android_tokens = await create_devices(session, PAGE_SIZE, DevicePlatform.ANDROID)
    hang_after(apns, 300)
    hang_after(fcm, 300)
    await enqueue_cpi_alert(session)

    async with run_worker_process():
        await wait_until(lambda: min(len(apns.requests), len(fcm.requests)) > 300, TIMEOUT_SECONDS)
    apns.close_connections()
    recover(apns)
    recover(fcm)
    async with run_worker_process(), run_worker_process():
        await wait_for_tokens(apns, ios_tokens)
        await wait_for_tokens(fcm, android_tokens)

    assert {request.headers["apns-collapse-id"] for request in apns.requests} == {"event-42"}
    assert {request.payload["message"]["data"]["tag"] for request in fcm.requests} == {"event-42"}


async def test_two_workers_send_disjoint_batches(session, run_worker_process, apns):
    tokens = await create_devices(session, 2 * IN_FLIGHT_COUNT, DevicePlatform.IOS)
    # With no answers, one worker stops at IN_FLIGHT_COUNT requests, so both must take part.
    hang_after(apns, 0)
    await enqueue_cpi_alert(session)

    async with run_worker_process(), run_worker_process():
        await wait_until(lambda: len(apns.requests) >= len(tokens), TIMEOUT_SECONDS)

    assert Counter(request.token for request in apns.requests) == Counter(tokens)


async def test_hanging_apns_does_not_delay_android(session, run_worker_process, apns, fcm):
    await create_devices(session, IN_FLIGHT_COUNT, DevicePlatform.IOS)
    hang_after(apns, 0)

    async with run_worker_process():
        await enqueue_cpi_alert(session)
        await wait_until(lambda: len(apns.requests) == IN_FLIGHT_COUNT, TIMEOUT_SECONDS)
        await create_device(session, token="pixel", platform=DevicePlatform.ANDROID)
        await enqueue_cpi_alert(session)
        await wait_for_tokens(fcm, ["pixel"])

    assert apns.accepted_tokens == []


async def test_devices_get_the_alert_after_both_services_stop_hanging(
    session, run_worker_process, apns, fcm
):
    await create_device(session, token="iphone", platform=DevicePlatform.IOS)
    await create_device(session, token="pixel", platform=DevicePlatform.ANDROID)
    apns.respond = lambda request: MockResponse() if len(apns.requests) > 1 else None
    fcm.respond = lambda request: MockResponse() if len(fcm.requests) > 1 else None
    await enqueue_cpi_alert(session)

    async with run_worker_process(push_timeout_seconds=1):
        await wait_for_tokens(apns, ["iphone"])
        await wait_for_tokens(fcm, ["pixel"])

    assert min(len(apns.requests), len(fcm.requests)) >= 2
