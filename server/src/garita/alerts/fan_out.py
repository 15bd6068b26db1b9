"""Turns one notification into delivery batches, one page of devices at a time.

Each page commits its batches together with the message for the next page. The first push
therefore waits for one page only, and a killed worker repeats at most that page.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.audiences import Audience
from garita.alerts.delivery import enqueue_batches
from garita.alerts.gateway import PushNotification
from garita.alerts.models import AlertPreference, DeviceToken
from garita.core.outbox import enqueue_message

FAN_OUT_KIND = "push_fan_out"
PAGE_SIZE = 1000
MAX_ALERT_DELAY = timedelta(minutes=30)


class FanOutPage(BaseModel):
    notification: PushNotification
    audience: Audience
    after_device_id: UUID = UUID(int=0)


async def enqueue_notification(
    session: AsyncSession,
    notification: PushNotification,
    audience: Audience,
    deduplication_key: str,
) -> bool:
    """Enqueue one outbox message, and return False if deduplication_key was already used."""
    first_page = FanOutPage(notification=notification, audience=audience)
    return await enqueue_message(
        session, FAN_OUT_KIND, first_page, deduplication_key=deduplication_key
    )


async def fan_out_page(session: AsyncSession, payload: dict[str, Any]) -> None:
    page = FanOutPage.model_validate(payload)
    # The audience is a column and not a filter, so a page reads PAGE_SIZE index entries
    # however few users match.
    result = await session.execute(
        select(DeviceToken.id, DeviceToken.platform, page.audience.build_condition())
        .outerjoin(AlertPreference, AlertPreference.user_id == DeviceToken.user_id)
        .where(DeviceToken.id > page.after_device_id)
        .order_by(DeviceToken.id)
        .limit(PAGE_SIZE)
    )
    rows = result.all()
    recipients = [(device_id, platform) for device_id, platform, is_match in rows if is_match]
    await enqueue_batches(session, page.notification, recipients)
    if len(rows) == PAGE_SIZE:
        next_page = page.model_copy(update={"after_device_id": rows[-1].id})
        await enqueue_message(session, FAN_OUT_KIND, next_page)
