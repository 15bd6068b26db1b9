from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine

from dev.mock_push_servers import MockResponse, build_apns_error
from garita.alerts.gateway import (
    Accepted,
    DevicePlatform,
    PermanentFailure,
    TemporaryFailure,
    TokenRefused,
    Unregistered,
)
from tests.factories.alerts import build_notification


async def send_to_ios(gateway, tokens=("a1",), **fields):
    return await gateway.send_notification(build_notification(**fields), DevicePlatform.IOS, tokens)


def list_provider_tokens(apns):
    return [request.headers["authorization"].removeprefix("bearer ") for request in apns.requests]


async def test_payload_carries_the_target_in_the_top_level_body(gateway, apns):
    await send_to_ios(gateway)

    assert apns.requests[0].payload == {
        "aps": {
            "alert": {"title": "IPC de EE. UU.: 0.4%", "body": "Por encima del consenso de 0.3%"},
            "sound": "default",
        },
        "body": {"eventId": "42"},
    }


async def test_request_has_the_documented_headers(gateway, apns):
    await send_to_ios(gateway, expires_at=datetime.fromtimestamp(2_000_000_000, UTC))

    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/a1",
        "apns-topic": "test.garita",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": "2000000000",
        "apns-collapse-id": "event-42",
    }
    assert expected_headers.items() <= apns.requests[0].headers.items()


async def test_provider_token_is_signed_with_the_team_key(gateway, apns):
    await send_to_ios(gateway)

    [provider_token] = list_provider_tokens(apns)
    assert jwt.get_unverified_header(provider_token)["kid"] == "KEY123"
    public_key = jwt.Key.load(apns.private_key.public_key(), "ES256")
    assert jwt.decode(provider_token, public_key, ["ES256"])["iss"] == "TEAM123"


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(
    gateway, apns, elapsed_minutes, expected_token_count
):
    await send_to_ios(gateway)
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_minutes)):
        await send_to_ios(gateway)

    assert len(set(list_provider_tokens(apns))) == expected_token_count


async def test_expired_provider_token_is_renewed(gateway, apns):
    apns.respond = lambda request: build_apns_error(403, "ExpiredProviderToken")

    await send_to_ios(gateway)
    await send_to_ios(gateway)

    assert len(set(list_provider_tokens(apns))) == 2


@pytest.mark.parametrize(
    ("response", "expected_result"),
    [
        (MockResponse(), Accepted()),
        (
            build_apns_error(410, "Unregistered", timestamp=1_800_000_000_000),
            Unregistered(datetime.fromtimestamp(1_800_000_000, UTC)),
        ),
        (build_apns_error(400, "BadDeviceToken"), TokenRefused("BadDeviceToken")),
        (build_apns_error(400, "DeviceTokenNotForTopic"), TokenRefused("DeviceTokenNotForTopic")),
        (build_apns_error(400, "IdleTimeout"), TemporaryFailure("IdleTimeout", 1)),
        (
            build_apns_error(403, "ExpiredProviderToken"),
            TemporaryFailure("ExpiredProviderToken", 1),
        ),
        (build_apns_error(403, "InvalidProviderToken"), PermanentFailure("InvalidProviderToken")),
        (build_apns_error(429, "TooManyRequests"), TemporaryFailure("TooManyRequests", 60)),
        (build_apns_error(503, "Shutdown"), TemporaryFailure("Shutdown", 900)),
        (MockResponse(502, "Bad gateway"), TemporaryFailure("unknown", 900)),
    ],
)
async def test_response_is_classified(gateway, apns, response, expected_result):
    apns.respond = lambda request: response

    assert await send_to_ios(gateway) == [expected_result]


async def test_results_follow_the_order_of_the_tokens(gateway, apns):
    apns.respond = lambda request: (
        build_apns_error(400, "BadDeviceToken") if request.token == "b2" else MockResponse()
    )

    results = await send_to_ios(gateway, ["a1", "b2", "c3"])

    assert results == [Accepted(), TokenRefused("BadDeviceToken"), Accepted()]


async def test_batches_reuse_the_connection(gateway, apns):
    await send_to_ios(gateway)
    await send_to_ios(gateway, [f"token{index}" for index in range(1200)])

    assert len(apns.accepted_tokens) == 1201
    assert len(apns.transports) == 1


async def test_first_batch_opens_one_connection(gateway, apns):
    await send_to_ios(gateway, [f"token{index}" for index in range(500)])

    assert len(apns.transports) == 1


async def test_closed_connection_is_a_temporary_failure(gateway, apns):
    apns.respond = lambda request: apns.close_connections()

    [result] = await send_to_ios(gateway)

    assert isinstance(result, TemporaryFailure)


async def test_client_reconnects_after_a_closed_connection(gateway, apns):
    apns.respond = lambda request: apns.close_connections()
    await send_to_ios(gateway)
    apns.respond = lambda request: MockResponse()

    assert await send_to_ios(gateway) == [Accepted()]


async def test_longest_text_fits_the_payload_limit(gateway):
    assert await send_to_ios(gateway, title="\x01" * 5000, body="📈" * 5000) == [Accepted()]
