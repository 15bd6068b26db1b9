"""The pushes that tell the owners of reminders about a changed event."""

from collections import defaultdict
from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.delivery import enqueue_batches
from garita.alerts.gateway import DevicePlatform, PushNotification
from garita.alerts.models import DeviceToken
from garita.calendar.models import ChangeKind, EconomicEvent
from garita.calendar.reminders.models import EventReminder
from garita.calendar.reminders.service import build_retention_condition
from garita.calendar.schedule import EventTiming
from garita.core.clock import get_current_time
from garita.core.outbox import enqueue_message

NOTICE_KIND = "reminder_notice"
NOTICE_LIFETIME = timedelta(days=1)


class ReminderNotice(BaseModel):
    """The editor's transaction stores only this, however many accounts have the reminder."""

    event_id: UUID
    change: ChangeKind


async def notify_event_moved(session: AsyncSession, event: EconomicEvent) -> None:
    """Push the event's new time, in each device's zone, to the owners of its reminders."""
    await _enqueue_notice(session, event, ChangeKind.MOVED)


async def notify_event_cancelled(session: AsyncSession, event: EconomicEvent) -> None:
    """Tell the owners of the event's reminders, whose closed app would still remind them."""
    await _enqueue_notice(session, event, ChangeKind.CANCELLED)


async def notify_event_restored(session: AsyncSession, event: EconomicEvent) -> None:
    """Replace the cancellation notice. Opening the app schedules the reminder again."""
    await _enqueue_notice(session, event, ChangeKind.RESTORED)


async def fan_out_notice(session: AsyncSession, payload: dict[str, Any]) -> None:
    notice = ReminderNotice.model_validate(payload)
    event = await session.get(EconomicEvent, notice.event_id)
    if event is None:
        return
    for time_zone, recipients in (await _group_devices_by_zone(session, event)).items():
        notification = _build_notification(event, notice.change, ZoneInfo(time_zone))
        await enqueue_batches(session, notification, recipients)


async def _enqueue_notice(session: AsyncSession, event: EconomicEvent, change: ChangeKind) -> None:
    await enqueue_message(session, NOTICE_KIND, ReminderNotice(event_id=event.id, change=change))


async def _group_devices_by_zone(
    session: AsyncSession, event: EconomicEvent
) -> dict[str, list[tuple[UUID, DevicePlatform]]]:
    """Return the devices to notify of a change, which are none for an event that is long past."""
    devices = await session.execute(
        select(DeviceToken.id, DeviceToken.platform, DeviceToken.time_zone)
        .join(EventReminder, EventReminder.user_id == DeviceToken.user_id)
        .join(EconomicEvent)
        .where(EconomicEvent.id == event.id, build_retention_condition())
    )
    recipients_by_zone = defaultdict(list)
    for device in devices:
        recipients_by_zone[device.time_zone].append((device.id, device.platform))
    return recipients_by_zone


def _describe_new_time(event: EconomicEvent, time_zone: ZoneInfo) -> str:
    if event.timing != EventTiming.EXACT:
        return "Ya no tiene una hora confirmada."
    return f"Nueva hora: {_format_local_time(event, time_zone)}"


def _describe_restored_time(event: EconomicEvent, time_zone: ZoneInfo) -> str:
    if event.timing != EventTiming.EXACT:
        return "Vuelve al calendario, sin una hora confirmada."
    return f"Vuelve al calendario: {_format_local_time(event, time_zone)}"


def _format_local_time(event: EconomicEvent, time_zone: ZoneInfo) -> str:
    return format_datetime(event.datetime_utc, "EEEE d 'de' MMMM, h:mm a", time_zone, "es_PR")


def _build_notification(
    event: EconomicEvent, change: ChangeKind, time_zone: ZoneInfo
) -> PushNotification:
    if change is ChangeKind.CANCELLED:
        label, body = "evento cancelado", "Ya no se publicará a la hora prevista."
    elif change is ChangeKind.RESTORED:
        label, body = "evento restablecido", _describe_restored_time(event, time_zone)
    else:
        label, body = "cambio de hora", _describe_new_time(event, time_zone)
    return PushNotification(
        title=f"{event.subject}: {label}",
        body=body,
        target={"eventId": str(event.id)},
        collapse_id=f"schedule-{event.id}",
        expires_at=get_current_time() + NOTICE_LIFETIME,
    )
