import pytest
from pydantic import ValidationError

from garita.alerts.gateway import DevicePlatform, PermanentFailure, TemporaryFailure
from garita.alerts.production import PushSettings, create_push_gateway
from tests.factories.alerts import build_notification


def test_gateway_is_absent_without_credentials():
    assert create_push_gateway(PushSettings()) is None


def test_partial_apns_settings_are_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        PushSettings(apns_key_id="KEY123")


async def test_unconfigured_platform_is_a_permanent_failure(apns, tmp_path):
    gateway = create_push_gateway(PushSettings(**apns.write_credentials(tmp_path)))

    results = await gateway.send_notification(build_notification(), DevicePlatform.ANDROID, ["a"])
    await gateway.close()

    assert results == [PermanentFailure("platform android is not configured")]


@pytest.mark.parametrize("platform", list(DevicePlatform))
async def test_unanswered_requests_time_out(push_settings, apns, fcm, platform):
    apns.respond = fcm.respond = lambda request: None
    gateway = create_push_gateway(push_settings.model_copy(update={"push_timeout_seconds": 0.2}))

    results = await gateway.send_notification(build_notification(), platform, ["a", "b"])
    await gateway.close()

    assert [type(result) for result in results] == [TemporaryFailure, TemporaryFailure]
