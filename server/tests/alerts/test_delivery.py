from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import delete, select

from dev.mock_push_servers import MockResponse, build_apns_error, build_fcm_error
from garita.accounts.models import AuthSession
from garita.alerts.delivery import calculate_retry_delay, enqueue_batches
from garita.alerts.gateway import DevicePlatform
from garita.alerts.models import DeviceToken
from garita.core.clock import get_current_time
from garita.core.outbox import OutboxMessage
from garita.worker import create_worker
from tests.factories.alerts import build_notification, create_device, enqueue_cpi_alert


async def list_stored_tokens(session):
    return sorted(await session.scalars(select(DeviceToken.token)))


def fail_token(token, response):
    return lambda request: response if request.token == token else MockResponse()


async def drain_outbox_after(worker, **delay):
    with time_machine.travel(get_current_time() + timedelta(**delay)):
        await worker.drain_outbox()


async def test_each_device_goes_through_the_service_of_its_platform(
    session, push_worker, apns, fcm
):
    await create_device(session, token="iphone", platform=DevicePlatform.IOS)
    await create_device(session, token="pixel", platform=DevicePlatform.ANDROID)
    await enqueue_cpi_alert(session)

    await push_worker.drain_outbox()

    assert (apns.accepted_tokens, fcm.accepted_tokens) == (["iphone"], ["pixel"])


@pytest.mark.parametrize(("age_hours", "expected_tokens"), [(0, []), (1, ["iphone"])])
async def test_apns_unregistered_token_is_deleted_unless_registered_since(
    session, push_worker, apns, age_hours, expected_tokens
):
    await create_device(
        session, token="iphone", updated_at=get_current_time() - timedelta(minutes=1)
    )
    invalidated_at = get_current_time() - timedelta(hours=age_hours)
    timestamp = int(invalidated_at.timestamp() * 1000)
    apns.respond = lambda request: build_apns_error(410, "Unregistered", timestamp=timestamp)
    await enqueue_cpi_alert(session)

    await push_worker.drain_outbox()

    assert await list_stored_tokens(session) == expected_tokens


@pytest.mark.parametrize(
    ("response", "expected_tokens"),
    [
        (build_fcm_error(404, "UNREGISTERED"), ["valid"]),
        (build_fcm_error(400, "INVALID_ARGUMENT"), ["valid"]),
        (build_fcm_error(403, "SENDER_ID_MISMATCH"), ["failing", "valid"]),
    ],
)
async def test_fcm_error_deletes_only_an_invalid_token(
    session, push_worker, fcm, response, expected_tokens
):
    await create_device(session, token="valid", platform=DevicePlatform.ANDROID)
    await create_device(session, token="failing", platform=DevicePlatform.ANDROID)
    fcm.respond = fail_token("failing", response)
    await enqueue_cpi_alert(session)

    await push_worker.drain_outbox()

    assert await list_stored_tokens(session) == expected_tokens


async def test_wrong_apns_environment_deletes_no_token(session, push_worker, apns):
    await create_device(session, token="first")
    await create_device(session, token="second")
    apns.respond = lambda request: build_apns_error(400, "BadDeviceToken")
    await enqueue_cpi_alert(session)

    await push_worker.drain_outbox()

    assert await list_stored_tokens(session) == ["first", "second"]


async def test_permanent_failure_is_not_retried(session, push_worker, apns):
    await create_device(session)
    apns.respond = lambda request: build_apns_error(400, "BadTopic")
    await enqueue_cpi_alert(session)

    await push_worker.drain_outbox()
    await drain_outbox_after(push_worker, minutes=25)

    assert len(apns.requests) == 1


async def test_retry_goes_only_to_the_failed_device(session, push_worker, fcm):
    await create_device(session, token="valid", platform=DevicePlatform.ANDROID)
    await create_device(session, token="failing", platform=DevicePlatform.ANDROID)
    fcm.respond = fail_token("failing", build_fcm_error(503, "UNAVAILABLE"))
    await enqueue_cpi_alert(session)
    await push_worker.drain_outbox()
    fcm.respond = lambda request: MockResponse()

    await drain_outbox_after(push_worker, seconds=15)

    assert fcm.accepted_tokens == ["valid", "failing"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(14, 1), (19, 2)])
async def test_apns_server_error_is_retried_after_15_minutes(
    session, push_worker, apns, elapsed_minutes, expected_request_count
):
    await create_device(session)
    apns.respond = lambda request: build_apns_error(503, "ServiceUnavailable")
    await enqueue_cpi_alert(session)
    await push_worker.drain_outbox()

    await drain_outbox_after(push_worker, minutes=elapsed_minutes)

    assert len(apns.requests) == expected_request_count


async def test_expired_notification_is_dropped(session, push_worker, apns):
    await create_device(session)
    await enqueue_cpi_alert(session)

    await drain_outbox_after(push_worker, minutes=31)

    assert apns.requests == []


async def test_device_that_signed_out_after_the_fan_out_gets_nothing(session, push_worker, apns):
    device = await create_device(session)
    await enqueue_batches(session, build_notification(), [(device.id, device.platform)])
    await session.execute(delete(AuthSession))
    await session.commit()

    await push_worker.drain_outbox()

    assert apns.requests == []


async def test_alert_is_dropped_without_a_configured_gateway(session, settings, services):
    await create_device(session)
    await enqueue_cpi_alert(session)
    worker = create_worker(settings, replace(services, push_gateway=None))

    await worker.drain_outbox()
    await worker.database.close()

    assert None not in list(await session.scalars(select(OutboxMessage.completed_at)))


@given(retry_after_seconds=st.integers(1, 3600), retry_count=st.integers(0, 12))
def test_retry_delay_honours_retry_after(retry_after_seconds, retry_count):
    delay = calculate_retry_delay(retry_after_seconds, retry_count)

    assert delay >= timedelta(seconds=retry_after_seconds)


@given(retry_count=st.integers(0, 12))
def test_retry_delay_doubles_from_10_seconds_with_jitter(retry_count):
    backoff = timedelta(seconds=10 * 2**retry_count)

    assert backoff <= calculate_retry_delay(10, retry_count) <= backoff * 1.25


@given(retry_count=st.integers(0, 12))
def test_throttled_retry_delay_doubles_from_one_minute(retry_count):
    assert calculate_retry_delay(60, retry_count) >= timedelta(minutes=2**retry_count)
