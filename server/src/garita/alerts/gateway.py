"""The interface between the worker and the phones' push services."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from pydantic import AwareDatetime, BaseModel, Field, field_validator

# APNs and FCM accept 4,096 bytes. A character takes at most 6 bytes in JSON.
MAX_TEXT_LENGTH = 240


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushNotification(BaseModel):
    title: str
    body: str
    target: dict[str, str] = Field(description="What a tap opens: `eventId` or `articleId`.")
    collapse_id: str = Field(
        max_length=64, description="A notification replaces an earlier one with the same id."
    )
    expires_at: AwareDatetime

    @field_validator("title", "body")
    @classmethod
    def truncate_text(cls, text: str) -> str:
        return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"


@dataclass(frozen=True)
class Accepted:
    """The push service took the notification."""


@dataclass(frozen=True)
class Unregistered:
    """The token stopped being valid at `invalidated_at`."""

    invalidated_at: datetime


@dataclass(frozen=True)
class TokenRefused:
    """Either the token is invalid, or the payload or the server's configuration is."""

    reason: str


@dataclass(frozen=True)
class TemporaryFailure:
    """The request can be repeated after `retry_after_seconds`."""

    reason: str
    retry_after_seconds: int


@dataclass(frozen=True)
class PermanentFailure:
    """Repeating the request cannot succeed, and the token is not the cause."""

    reason: str


PushResult = Accepted | Unregistered | TokenRefused | TemporaryFailure | PermanentFailure


class PushGateway(Protocol):
    async def send_notification(
        self, notification: PushNotification, platform: DevicePlatform, tokens: Sequence[str]
    ) -> list[PushResult]:
        """Return one result per token, in the order of `tokens`, within a bounded time."""

    async def close(self) -> None: ...
