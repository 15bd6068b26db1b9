"""Client of Firebase Cloud Messaging's HTTP v1 API."""

import asyncio
import json
from collections.abc import Sequence
from datetime import datetime
from functools import cached_property
from http import HTTPStatus

import aiohttp
from pydantic import BaseModel, Field, ValidationError
from pydantic_core import to_json

from garita.alerts.gateway import (
    Accepted,
    PermanentFailure,
    PushNotification,
    PushResult,
    TemporaryFailure,
    TokenRefused,
    Unregistered,
)
from garita.core.clock import get_current_time
from garita.core.google_auth import GoogleAuthError, GoogleTokenProvider, ServiceAccount

FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "alerts"
MAX_CONNECTION_COUNT = 250
REAUTHENTICATION_DELAY_SECONDS = 1
THROTTLED_DELAY_SECONDS = 60
# FCM's minimum before a failed or timed-out request is repeated.
RETRY_DELAY_SECONDS = 10


class FcmErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, alias="errorCode")


class FcmError(BaseModel):
    details: list[FcmErrorDetail] = []


class FcmErrorBody(BaseModel):
    error: FcmError


def build_message(notification: PushNotification, current_time: datetime) -> dict[str, object]:
    """Build the data-only message that expo-notifications displays, without its `token`."""
    ttl_seconds = max(0, int((notification.expires_at - current_time).total_seconds()))
    return {
        "android": {"priority": "HIGH", "ttl": f"{ttl_seconds}s"},
        "data": {
            "title": notification.title,
            "message": notification.body,
            "channelId": ANDROID_CHANNEL_ID,
            "tag": notification.collapse_id,
            "body": json.dumps(notification.target),
        },
    }


def parse_error_code(content: bytes) -> str | None:
    try:
        details = FcmErrorBody.model_validate_json(content).error.details
    except ValidationError:
        return None
    return next((detail.error_code for detail in details if detail.error_code), None)


def classify_error(status: int, content: bytes, retry_after: str, sent_at: datetime) -> PushResult:
    reason = parse_error_code(content) or f"HTTP {status}"
    retry_after_seconds = int(retry_after) if retry_after.isdecimal() else 0

    if reason == "UNREGISTERED":
        return Unregistered(sent_at)
    if reason == "INVALID_ARGUMENT":
        return TokenRefused(reason)
    if status == HTTPStatus.TOO_MANY_REQUESTS:
        return TemporaryFailure(reason, retry_after_seconds or THROTTLED_DELAY_SECONDS)
    if status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return TemporaryFailure(reason, max(retry_after_seconds, RETRY_DELAY_SECONDS))
    return PermanentFailure(reason)


class FcmClient:
    def __init__(
        self, service_account: ServiceAccount, base_url: str, timeout_seconds: float
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/v1/projects/{service_account.project_id}/messages:send"
        self._token_provider = GoogleTokenProvider(service_account, FCM_SCOPE)
        self._timeout_seconds = timeout_seconds

    @cached_property
    def _session(self) -> aiohttp.ClientSession:
        """Created on first use, because aiohttp requires a running event loop."""
        return aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(limit=MAX_CONNECTION_COUNT),
            timeout=aiohttp.ClientTimeout(total=self._timeout_seconds),
            cookie_jar=aiohttp.DummyCookieJar(),
        )

    async def send_notification(
        self, notification: PushNotification, tokens: Sequence[str]
    ) -> list[PushResult]:
        try:
            access_token = await self._token_provider.get_access_token()
        except GoogleAuthError as error:
            return [TemporaryFailure(str(error), RETRY_DELAY_SECONDS)] * len(tokens)

        sent_at = get_current_time()
        headers = {"Authorization": f"Bearer {access_token}", "Content-Type": "application/json"}
        message = build_message(notification, sent_at)
        return await asyncio.gather(
            *(self._post({**message, "token": token}, headers, sent_at) for token in tokens)
        )

    async def close(self) -> None:
        await self._session.close()

    async def _post(
        self, message: dict[str, object], headers: dict[str, str], sent_at: datetime
    ) -> PushResult:
        payload = to_json({"message": message})
        try:
            async with self._session.post(self._url, data=payload, headers=headers) as response:
                content = await response.read()
        except (aiohttp.ClientError, TimeoutError) as error:
            return TemporaryFailure(type(error).__name__, RETRY_DELAY_SECONDS)

        if response.status == HTTPStatus.OK:
            return Accepted()
        # A 401 with THIRD_PARTY_AUTH_ERROR concerns the device's platform, not the access token.
        if response.status == HTTPStatus.UNAUTHORIZED and parse_error_code(content) is None:
            self._token_provider.invalidate_access_token()
            return TemporaryFailure("UNAUTHENTICATED", REAUTHENTICATION_DELAY_SECONDS)
        retry_after = response.headers.get("Retry-After", "")
        return classify_error(response.status, content, retry_after, sent_at)
