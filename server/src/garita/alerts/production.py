"""The production `PushGateway`: APNs for iOS and FCM for Android."""

from collections.abc import Mapping, Sequence
from typing import Self

import jwt
import structlog
from pydantic import FilePath, PositiveFloat, model_validator

from garita.alerts.apns import ApnsClient, ApnsCredentials
from garita.alerts.fcm import FcmClient
from garita.alerts.gateway import (
    DevicePlatform,
    PermanentFailure,
    PushGateway,
    PushNotification,
    PushResult,
)
from garita.core.google_auth import read_service_account
from garita.core.settings import EnvironmentSettings, load_settings

logger = structlog.get_logger()


class PushSettings(EnvironmentSettings):
    apns_key_path: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = ""
    apns_url: str = "https://api.push.apple.com"
    fcm_service_account_path: FilePath | None = None
    fcm_url: str = "https://fcm.googleapis.com"
    push_timeout_seconds: PositiveFloat = 15

    @model_validator(mode="after")
    def validate_apns_settings(self) -> Self:
        values = [self.apns_key_path, self.apns_key_id, self.apns_team_id, self.apns_bundle_id]
        if any(values) and not all(values):
            raise ValueError(
                "GARITA_APNS_KEY_PATH, GARITA_APNS_KEY_ID, GARITA_APNS_TEAM_ID and "
                "GARITA_APNS_BUNDLE_ID must be set together"
            )
        return self


class DirectPushGateway:
    def __init__(self, clients: Mapping[DevicePlatform, ApnsClient | FcmClient]) -> None:
        self._clients = clients

    async def send_notification(
        self, notification: PushNotification, platform: DevicePlatform, tokens: Sequence[str]
    ) -> list[PushResult]:
        if platform not in self._clients:
            return [PermanentFailure(f"platform {platform} is not configured")] * len(tokens)
        return await self._clients[platform].send_notification(notification, tokens)

    async def close(self) -> None:
        for client in self._clients.values():
            await client.close()


def create_push_gateway(settings: PushSettings | None = None) -> PushGateway | None:
    """Return None when neither APNs nor FCM is configured."""
    settings = settings or load_settings(PushSettings)
    clients: dict[DevicePlatform, ApnsClient | FcmClient] = {}

    if settings.apns_key_path:
        credentials = ApnsCredentials(
            team_id=settings.apns_team_id,
            key_id=settings.apns_key_id,
            bundle_id=settings.apns_bundle_id,
            signing_key=jwt.Key.load(settings.apns_key_path.read_text(), "ES256"),
        )
        clients[DevicePlatform.IOS] = ApnsClient(
            credentials, settings.apns_url, settings.push_timeout_seconds
        )
    if settings.fcm_service_account_path:
        service_account = read_service_account(settings.fcm_service_account_path)
        clients[DevicePlatform.ANDROID] = FcmClient(
            service_account, settings.fcm_url, settings.push_timeout_seconds
        )

    if not clients:
        return None
    for platform in DevicePlatform:
        if platform not in clients:
            logger.warning("push_platform_not_configured", platform=platform)
    return DirectPushGateway(clients)
