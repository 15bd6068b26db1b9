from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.mock_push_servers import MockResponse, build_fcm_error
from garita.alerts.gateway import (
    Accepted,
    DevicePlatform,
    PermanentFailure,
    TemporaryFailure,
    TokenRefused,
    Unregistered,
)
from garita.alerts.production import create_push_gateway
from tests.factories.alerts import build_notification

CURRENT_TIME = datetime(2027, 1, 13, 13, 30, tzinfo=UTC)


async def send_to_android(gateway, tokens=("a:1",), **fields):
    notification = build_notification(**fields)
    return await gateway.send_notification(notification, DevicePlatform.ANDROID, tokens)


async def test_message_is_data_only_with_the_keys_of_expo_notifications(gateway, fcm):
    with time_machine.travel(CURRENT_TIME, tick=False):
        await send_to_android(gateway, expires_at=CURRENT_TIME + timedelta(minutes=15))

    assert fcm.requests[0].payload == {
        "message": {
            "token": "a:1",
            "android": {"priority": "HIGH", "ttl": "900s"},
            "data": {
                "title": "IPC de EE. UU.: 0.4%",
                "message": "Por encima del consenso de 0.3%",
                "channelId": "alerts",
                "tag": "event-42",
                "body": '{"eventId": "42"}',
            },
        }
    }


async def test_assertion_names_the_service_account_and_the_messaging_scope(gateway, fcm):
    await send_to_android(gateway)

    [claims] = fcm.assertions
    assert claims["iss"] == "push@garita.test"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(30, 1), (59, 2)])
async def test_access_token_is_cached_until_shortly_before_it_expires(
    gateway, fcm, elapsed_minutes, expected_request_count
):
    await send_to_android(gateway)
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_minutes)):
        await send_to_android(gateway)

    assert len(fcm.assertions) == expected_request_count


async def test_revoked_access_token_is_renewed(gateway, fcm):
    await send_to_android(gateway)
    fcm.access_token = None

    assert await send_to_android(gateway) == [TemporaryFailure("UNAUTHENTICATED", 1)]
    assert await send_to_android(gateway) == [Accepted()]


async def test_timeout_is_retried_after_ten_seconds(push_settings, fcm):
    fcm.respond = lambda request: None
    gateway = create_push_gateway(push_settings.model_copy(update={"push_timeout_seconds": 0.1}))

    results = await send_to_android(gateway)
    await gateway.close()

    assert [result.retry_after_seconds for result in results] == [10]


async def test_failing_token_endpoint_is_a_temporary_failure(gateway, fcm):
    fcm.token_endpoint_status = 503

    results = await send_to_android(gateway, ["a:1", "b:2"])

    assert [type(result) for result in results] == [TemporaryFailure, TemporaryFailure]


@pytest.mark.parametrize(
    ("response", "expected_result"),
    [
        (MockResponse(), Accepted()),
        (build_fcm_error(404, "UNREGISTERED"), Unregistered(CURRENT_TIME)),
        (MockResponse(404, "No such project"), PermanentFailure("HTTP 404")),
        (build_fcm_error(400, "INVALID_ARGUMENT"), TokenRefused("INVALID_ARGUMENT")),
        (
            build_fcm_error(401, "THIRD_PARTY_AUTH_ERROR"),
            PermanentFailure("THIRD_PARTY_AUTH_ERROR"),
        ),
        (build_fcm_error(403, "SENDER_ID_MISMATCH"), PermanentFailure("SENDER_ID_MISMATCH")),
        (build_fcm_error(429, "QUOTA_EXCEEDED"), TemporaryFailure("QUOTA_EXCEEDED", 60)),
        (
            build_fcm_error(429, "QUOTA_EXCEEDED", {"Retry-After": "25"}),
            TemporaryFailure("QUOTA_EXCEEDED", 25),
        ),
        (build_fcm_error(500, "INTERNAL"), TemporaryFailure("INTERNAL", 10)),
        (
            build_fcm_error(503, "UNAVAILABLE", {"Retry-After": "120"}),
            TemporaryFailure("UNAVAILABLE", 120),
        ),
    ],
)
async def test_response_is_classified(gateway, fcm, response, expected_result):
    fcm.respond = lambda request: response

    with time_machine.travel(CURRENT_TIME, tick=False):
        assert await send_to_android(gateway) == [expected_result]


async def test_longest_text_fits_the_payload_limit(gateway):
    assert await send_to_android(gateway, title="\x01" * 5000, body="📈" * 5000) == [Accepted()]
