"""Sends one batch of devices through the gateway and acts on each result."""

import random
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import structlog
from pydantic import BaseModel
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.devices import delete_invalid_devices
from garita.alerts.gateway import (
    Accepted,
    DevicePlatform,
    PushGateway,
    PushNotification,
    PushResult,
    TemporaryFailure,
    TokenRefused,
    Unregistered,
)
from garita.alerts.models import DeviceToken
from garita.core.clock import get_current_time
from garita.core.outbox import enqueue_message

# One outbox kind per platform, so that a stalled push service cannot delay the other.
BATCH_KINDS = {DevicePlatform.IOS: "push_batch_ios", DevicePlatform.ANDROID: "push_batch_android"}
BATCH_SIZE = 250
# FCM asks for a backoff that doubles from one minute after QUOTA_EXCEEDED.
MAX_BACKOFF_BASE_SECONDS = 60
MAX_JITTER_FACTOR = 1.25

logger = structlog.get_logger()


class PushBatch(BaseModel):
    notification: PushNotification
    platform: DevicePlatform
    device_ids: list[UUID]
    retry_count: int = 0


async def enqueue_batches(
    session: AsyncSession,
    notification: PushNotification,
    recipients: Sequence[tuple[UUID, DevicePlatform]],
) -> None:
    """Enqueue notification for recipients, which are pairs of device id and platform."""
    for platform, kind in BATCH_KINDS.items():
        device_ids = [device_id for device_id, other in recipients if other == platform]
        for start_index in range(0, len(device_ids), BATCH_SIZE):
            batch = PushBatch(
                notification=notification,
                platform=platform,
                device_ids=device_ids[start_index : start_index + BATCH_SIZE],
            )
            await enqueue_message(session, kind, batch)


async def deliver_batch(
    gateway: PushGateway | None, session: AsyncSession, payload: dict[str, Any]
) -> None:
    batch = PushBatch.model_validate(payload)
    log = logger.bind(collapse_id=batch.notification.collapse_id, platform=batch.platform)
    sent_at = get_current_time()
    if gateway is None or sent_at > batch.notification.expires_at:
        reason = "not_configured" if gateway is None else "expired"
        log.warning("push_batch_dropped", reason=reason, device_count=len(batch.device_ids))
        return

    tokens = await _load_tokens(session, batch.device_ids)
    results = await gateway.send_notification(
        batch.notification, batch.platform, list(tokens.values())
    )
    results_by_device = dict(zip(tokens, results, strict=True))

    await delete_invalid_devices(session, _find_invalid_devices(results_by_device, sent_at))
    await _enqueue_retries(session, batch, results_by_device)
    log.info("push_batch_sent", results=dict(Counter(map(_describe_result, results))))


def calculate_retry_delay(retry_after_seconds: int, retry_count: int) -> timedelta:
    """Return a jittered exponential backoff that is never shorter than retry_after_seconds."""
    backoff_seconds = min(retry_after_seconds, MAX_BACKOFF_BASE_SECONDS) * 2**retry_count
    jitter_factor = random.uniform(1, MAX_JITTER_FACTOR)
    return timedelta(seconds=max(retry_after_seconds, backoff_seconds) * jitter_factor)


async def _load_tokens(session: AsyncSession, device_ids: list[UUID]) -> dict[UUID, str]:
    """Read the tokens at delivery time, which skips the devices that have since signed out."""
    result = await session.execute(
        select(DeviceToken.id, DeviceToken.token).where(
            DeviceToken.id == any_(literal(device_ids, ARRAY(Uuid)))
        )
    )
    return {device.id: device.token for device in result}


def _find_invalid_devices(
    results: Mapping[UUID, PushResult], sent_at: datetime
) -> dict[UUID, datetime]:
    # One accepted request proves that the payload, the topic and the environment are correct.
    # Without that proof, a misconfigured server would delete every token.
    is_request_valid = Accepted() in results.values()
    invalidation_times = {}
    for device_id, result in results.items():
        if isinstance(result, Unregistered):
            invalidation_times[device_id] = result.invalidated_at
        elif isinstance(result, TokenRefused) and is_request_valid:
            invalidation_times[device_id] = sent_at
    return invalidation_times


async def _enqueue_retries(
    session: AsyncSession, batch: PushBatch, results: Mapping[UUID, PushResult]
) -> None:
    device_ids_by_delay = defaultdict(list)
    for device_id, result in results.items():
        if isinstance(result, TemporaryFailure):
            device_ids_by_delay[result.retry_after_seconds].append(device_id)

    for retry_after_seconds, device_ids in device_ids_by_delay.items():
        delay = calculate_retry_delay(retry_after_seconds, batch.retry_count)
        retry = batch.model_copy(
            update={"device_ids": device_ids, "retry_count": batch.retry_count + 1}
        )
        await enqueue_message(
            session, BATCH_KINDS[batch.platform], retry, available_at=get_current_time() + delay
        )


def _describe_result(result: PushResult) -> str:
    return type(result).__name__ if isinstance(result, Accepted | Unregistered) else result.reason
