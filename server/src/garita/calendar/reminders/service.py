"""The reminders of an account, and the pushes that tell their owners about a changed event."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from sqlalchemy import ColumnElement, delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.delivery import enqueue_batches
from garita.alerts.gateway import DevicePlatform, PushNotification
from garita.alerts.models import DeviceToken
from garita.calendar.models import EconomicEvent, EventStatus
from garita.calendar.reminders.models import DEFAULT_MINUTES_BEFORE, EventReminder
from garita.calendar.reminders.schemas import Reminder, ReminderChanges
from garita.calendar.schedule import EventTiming
from garita.core.clock import get_current_time

# An editor can postpone an event after its time has passed, so its reminders stay listed.
PAST_EVENT_RETENTION = timedelta(days=1)
NOTICE_LIFETIME = timedelta(days=1)


async def list_reminders(session: AsyncSession, user_id: UUID) -> list[Reminder]:
    result = await session.execute(
        select(EconomicEvent, EventReminder.minutes_before)
        .join(EventReminder)
        .where(EventReminder.user_id == user_id, _build_retention_condition())
        .order_by(EconomicEvent.datetime_utc, EconomicEvent.id)
    )
    return [Reminder(event=event, minutes_before=minutes) for event, minutes in result]


async def list_guest_reminders(session: AsyncSession, event_ids: Sequence[UUID]) -> list[Reminder]:
    """Return the current state of the events that a guest's device keeps reminders for."""
    events = await session.scalars(
        select(EconomicEvent)
        .where(EconomicEvent.id.in_(event_ids), _build_retention_condition())
        .order_by(EconomicEvent.datetime_utc, EconomicEvent.id)
    )
    return [Reminder(event=event, minutes_before=DEFAULT_MINUTES_BEFORE) for event in events]


async def update_reminders(session: AsyncSession, user_id: UUID, changes: ReminderChanges) -> None:
    """Apply changes, skipping the events that do not exist or take no reminder.

    A device can send changes that it queued days ago, and one stale id must not fail the rest.
    """
    eligible_events = select(literal(user_id), EconomicEvent.id).where(
        EconomicEvent.id.in_(changes.added_event_ids),
        EconomicEvent.status == EventStatus.SCHEDULED,
        EconomicEvent.timing == EventTiming.EXACT,
        _build_retention_condition(),
    )
    await session.execute(
        insert(EventReminder)
        .from_select([EventReminder.user_id, EventReminder.event_id], eligible_events)
        .on_conflict_do_nothing()
    )
    await session.execute(
        delete(EventReminder).where(
            EventReminder.user_id == user_id, EventReminder.event_id.in_(changes.removed_event_ids)
        )
    )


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


def _build_retention_condition() -> ColumnElement[bool]:
    return EconomicEvent.datetime_utc > get_current_time() - PAST_EVENT_RETENTION


async def _group_devices_by_zone(
    session: AsyncSession, event: EconomicEvent
) -> dict[str, list[tuple[UUID, DevicePlatform]]]:
    """Return the devices to notify of a change, which are none for an event that is long past."""
    devices = await session.execute(
        select(DeviceToken.id, DeviceToken.platform, DeviceToken.time_zone)
        .join(EventReminder, EventReminder.user_id == DeviceToken.user_id)
        .join(EconomicEvent)
        .where(EconomicEvent.id == event.id, _build_retention_condition())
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
