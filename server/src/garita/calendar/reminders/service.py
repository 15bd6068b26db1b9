"""The reminders of an account or a guest."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.models import EconomicEvent, EventStatus
from garita.calendar.reminders.models import DEFAULT_MINUTES_BEFORE, EventReminder
from garita.calendar.reminders.schemas import Reminder, ReminderChanges
from garita.calendar.schedule import EventTiming
from garita.core.clock import get_current_time

# An editor can postpone an event after its time has passed, so its reminders stay listed.
PAST_EVENT_RETENTION = timedelta(days=1)


async def list_reminders(session: AsyncSession, user_id: UUID) -> list[Reminder]:
    result = await session.execute(
        select(EconomicEvent, EventReminder.minutes_before)
        .join(EventReminder)
        .where(EventReminder.user_id == user_id, build_retention_condition())
        .order_by(EconomicEvent.datetime_utc, EconomicEvent.id)
    )
    return [Reminder(event=event, minutes_before=minutes) for event, minutes in result]


async def list_guest_reminders(session: AsyncSession, event_ids: Sequence[UUID]) -> list[Reminder]:
    """Return the current state of the events that a guest's device keeps reminders for."""
    events = await session.scalars(
        select(EconomicEvent)
        .where(EconomicEvent.id.in_(event_ids), build_retention_condition())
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
        build_retention_condition(),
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


def build_retention_condition() -> ColumnElement[bool]:
    return EconomicEvent.datetime_utc > get_current_time() - PAST_EVENT_RETENTION
