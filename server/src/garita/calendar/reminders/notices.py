"""The pushes that tell the owners of reminders about a changed event."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.delivery import enqueue_batches
from garita.alerts.gateway import DevicePlatform, PushNotification
from garita.alerts.models import DeviceToken
from garita.calendar.models import EconomicEvent
from garita.calendar.reminders.models import EventReminder
from garita.calendar.reminders.service import build_retention_condition
from garita.calendar.schedule import EventTiming
from garita.core.clock import get_current_time

NOTICE_LIFETIME = timedelta(days=1)


async def notify_event_moved(session: AsyncSession, event: EconomicEvent) -> None:
    """Push the event's new time, in each device's zone, to the owners of its reminders."""
    for time_zone, recipients in (await _group_devices_by_zone(session, event)).items():
        body = _describe_new_time(event, ZoneInfo(time_zone))
        await enqueue_batches(session, _build_notice(event, "cambio de hora", body), recipients)


async def notify_event_cancelled(session: AsyncSession, event: EconomicEvent) -> None:
    """Tell the owners of the event's reminders, whose closed app would still remind them."""
    notice = _build_notice(event, "evento cancelado", "Ya no se publicará a la hora prevista.")
    for recipients in (await _group_devices_by_zone(session, event)).values():
        await enqueue_batches(session, notice, recipients)


async def notify_event_restored(session: AsyncSession, event: EconomicEvent) -> None:
    """Replace the cancellation notice. Opening the app schedules the reminder again."""
    for time_zone, recipients in (await _group_devices_by_zone(session, event)).items():
        body = _describe_restored_time(event, ZoneInfo(time_zone))
        await enqueue_batches(
            session, _build_notice(event, "evento restablecido", body), recipients
        )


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


def _build_notice(event: EconomicEvent, change: str, body: str) -> PushNotification:
    return PushNotification(
        title=f"{event.subject}: {change}",
        body=body,
        target={"eventId": str(event.id)},
        collapse_id=f"schedule-{event.id}",
        expires_at=get_current_time() + NOTICE_LIFETIME,
    )
