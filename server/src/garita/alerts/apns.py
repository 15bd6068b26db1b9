"""Client of the Apple Push Notification service."""

import asyncio
import json
import time
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import jwt
from pydantic import BaseModel, ValidationError
from pyreqwest.client import ClientBuilder
from pyreqwest.exceptions import RequestError

from garita.alerts.gateway import (
    Accepted,
    PermanentFailure,
    PushNotification,
    PushResult,
    TemporaryFailure,
    TokenRefused,
    Unregistered,
)

# Apple refuses a token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
RECONNECT_DELAY_SECONDS = 1
THROTTLED_DELAY_SECONDS = 60
SERVER_ERROR_DELAY_SECONDS = 15 * 60
PING_INTERVAL = timedelta(seconds=30)


@dataclass(frozen=True)
class ApnsCredentials:
    team_id: str
    key_id: str
    bundle_id: str
    signing_key: jwt.Key


class ApnsErrorBody(BaseModel):
    reason: str = "unknown"
    timestamp: int | None = None


def build_payload(notification: PushNotification) -> bytes:
    payload = {
        "aps": {
            "alert": {"title": notification.title, "body": notification.body},
            "sound": "default",
        },
        # expo-notifications exposes the top-level `body` object as `content.data`.
        "body": notification.target,
    }
    return json.dumps(payload, ensure_ascii=False).encode()


def classify_error(status: int, content: str) -> PushResult:
    try:
        error = ApnsErrorBody.model_validate_json(content)
    except ValidationError:
        error = ApnsErrorBody()

    if status == HTTPStatus.GONE and error.timestamp is not None:
        return Unregistered(datetime.fromtimestamp(error.timestamp / 1000, UTC))
    if error.reason in {"BadDeviceToken", "DeviceTokenNotForTopic"}:
        return TokenRefused(error.reason)
    if error.reason in {"ExpiredProviderToken", "IdleTimeout"}:
        return TemporaryFailure(error.reason, RECONNECT_DELAY_SECONDS)
    if status == HTTPStatus.TOO_MANY_REQUESTS:
        return TemporaryFailure(error.reason, THROTTLED_DELAY_SECONDS)
    if status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return TemporaryFailure(error.reason, SERVER_ERROR_DELAY_SECONDS)
    return PermanentFailure(error.reason)


class ApnsClient:
    def __init__(self, credentials: ApnsCredentials, base_url: str, timeout_seconds: float) -> None:
        self._credentials = credentials
        self._base_url = base_url.rstrip("/")
        self._provider_token = ""
        self._renewal_timestamp = 0.0
        # Pings close a connection that a firewall dropped between two releases.
        self._client = (
            ClientBuilder()
            .http2_prior_knowledge()
            .http2_keep_alive_interval(PING_INTERVAL)
            .http2_keep_alive_while_idle(True)
            .pool_idle_timeout(None)
            .timeout(timedelta(seconds=timeout_seconds))
            .build()
        )

    async def send_notification(
        self, notification: PushNotification, tokens: Sequence[str]
    ) -> list[PushResult]:
        provider_token = self._get_provider_token()
        headers = {
            "authorization": f"bearer {provider_token}",
            "apns-topic": self._credentials.bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(notification.expires_at.timestamp())),
            "apns-collapse-id": notification.collapse_id,
        }
        payload = build_payload(notification)
        results = await asyncio.gather(*(self._post(token, headers, payload) for token in tokens))

        # Concurrent batches report the same expiry; only the first one renews the token.
        expiry = TemporaryFailure("ExpiredProviderToken", RECONNECT_DELAY_SECONDS)
        if expiry in results and provider_token == self._provider_token:
            self._renewal_timestamp = 0.0
        return results

    async def close(self) -> None:
        await self._client.close()

    async def _post(self, token: str, headers: dict[str, str], payload: bytes) -> PushResult:
        url = f"{self._base_url}/3/device/{token}"
        try:
            response = await (
                self._client.post(url).headers(headers).body_bytes(payload).build().send()
            )
            if response.status == HTTPStatus.OK:
                return Accepted()
            return classify_error(response.status, await response.text())
        except RequestError as error:
            return TemporaryFailure(type(error).__name__, RECONNECT_DELAY_SECONDS)

    def _get_provider_token(self) -> str:
        if time.time() >= self._renewal_timestamp:
            issued_at = int(time.time())
            self._provider_token = jwt.encode(
                {"iss": self._credentials.team_id, "iat": issued_at},
                self._credentials.signing_key,
                algorithm="ES256",
                headers={"kid": self._credentials.key_id},
            )
            self._renewal_timestamp = issued_at + PROVIDER_TOKEN_LIFETIME_SECONDS
        return self._provider_token
