"""Creates, edits, moves and cancels events, for the console and the importer alike."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.audit import record_change
from garita.calendar.figures import are_figures_equal
from garita.calendar.models import (
    ChangeKind,
    EconomicEvent,
    EventDetailColumns,
    EventStatus,
    Indicator,
)
from garita.calendar.reminders.notices import (
    notify_event_cancelled,
    notify_event_moved,
    notify_event_restored,
)
from garita.calendar.schedule import Schedule, format_schedule, get_source_week
from garita.calendar.service import lock_events
from garita.calendar.updates import publish_calendar_change
from garita.core.errors import ConflictError


@dataclass(frozen=True)
class EventDetails:
    """What is known about an event before its release. The figures are normalized."""

    schedule: Schedule
    importance: int
    consensus: str | None = None
    previous: str | None = None


def get_event_details(record: EventDetailColumns) -> EventDetails:
    return EventDetails(record.schedule, record.importance, record.consensus, record.previous)


def set_event_details(record: EventDetailColumns, details: EventDetails) -> None:
    record.datetime_utc, record.timing = details.schedule
    record.importance = details.importance
    record.consensus = details.consensus
    record.previous = details.previous


def list_differences(event: EconomicEvent, details: EventDetails) -> list[str]:
    """Return one Spanish phrase for each field of event that details changes."""
    differences = []
    if details.schedule != event.schedule:
        old_schedule = format_schedule(event.schedule)
        differences.append(f"Fecha: {old_schedule} → {format_schedule(details.schedule)}")
    if details.importance != event.importance:
        differences.append(f"Importancia: {event.importance} → {details.importance}")
    if not are_figures_equal(details.consensus, event.consensus):
        differences.append(f"Consenso: {event.consensus or '–'} → {details.consensus or '–'}")
    if not are_figures_equal(details.previous, event.previous):
        differences.append(f"Anterior: {event.previous or '–'} → {details.previous or '–'}")
    return differences


def add_event(
    session: AsyncSession,
    indicator: Indicator,
    occurrence_index: int,
    details: EventDetails,
    author: str,
) -> EconomicEvent:
    """Add an event to session. The caller publishes the change."""
    event = EconomicEvent(
        indicator=indicator,
        source_week=get_source_week(details.schedule.datetime_utc),
        occurrence_index=occurrence_index,
    )
    set_event_details(event, details)
    session.add(event)
    record_change(session, event, ChangeKind.CREATED, author, format_schedule(details.schedule))
    return event


async def apply_details(
    session: AsyncSession, event: EconomicEvent, details: EventDetails, author: str
) -> None:
    """Change a locked event, never its actual or status. The caller publishes the change."""
    differences = list_differences(event, details)
    if not differences:
        return
    is_moved = details.schedule != event.schedule
    kind = ChangeKind.MOVED if is_moved else ChangeKind.EDITED
    record_change(session, event, kind, author, "; ".join(differences))
    set_event_details(event, details)
    if is_moved:
        event.tentative_datetime_utc = None
    if is_moved and event.status == EventStatus.SCHEDULED:
        await notify_event_moved(session, event)


async def create_event(
    session: AsyncSession, indicator: Indicator, details: EventDetails, author: str
) -> EconomicEvent:
    duplicate_id = await session.scalar(
        select(EconomicEvent.id).where(
            EconomicEvent.indicator_id == indicator.id,
            EconomicEvent.datetime_utc == details.schedule.datetime_utc,
        )
    )
    if duplicate_id:
        raise ConflictError(
            f"event {duplicate_id} has the same indicator and instant",
            message="Ya existe un evento de este indicador a esa hora.",
        )
    source_week = get_source_week(details.schedule.datetime_utc)
    occurrence_index = await _get_next_occurrence_index(session, indicator.id, source_week)
    event = add_event(session, indicator, occurrence_index, details, author)
    await publish_calendar_change(session)
    return event


async def update_event(
    session: AsyncSession, event_id: UUID, details: EventDetails, author: str
) -> EconomicEvent:
    [event] = await lock_events(session, [event_id])
    source_week = get_source_week(details.schedule.datetime_utc)
    if source_week != event.source_week:
        # The export of the new week lists the postponed event, and must not add it again.
        event.occurrence_index = await _get_next_occurrence_index(
            session, event.indicator_id, source_week
        )
        event.source_week = source_week
    await apply_details(session, event, details, author)
    await publish_calendar_change(session)
    return event


async def cancel_event(session: AsyncSession, event_id: UUID, author: str) -> None:
    [event] = await lock_events(session, [event_id])
    if event.is_released:
        raise ConflictError(
            f"event {event_id} is already released",
            message="Este evento ya se publicó y no se puede cancelar.",
        )
    if event.status == EventStatus.SCHEDULED:
        event.status = EventStatus.CANCELLED
        record_change(session, event, ChangeKind.CANCELLED, author)
        await notify_event_cancelled(session, event)
        await publish_calendar_change(session)


async def restore_event(session: AsyncSession, event_id: UUID, author: str) -> None:
    [event] = await lock_events(session, [event_id])
    if event.status == EventStatus.CANCELLED:
        event.status = EventStatus.SCHEDULED
        record_change(session, event, ChangeKind.RESTORED, author)
        await notify_event_restored(session, event)
        await publish_calendar_change(session)


async def _get_next_occurrence_index(
    session: AsyncSession, indicator_id: UUID, source_week: date
) -> int:
    last_index = await session.scalar(
        select(func.max(EconomicEvent.occurrence_index)).where(
            EconomicEvent.indicator_id == indicator_id, EconomicEvent.source_week == source_week
        )
    )
    return 0 if last_index is None else last_index + 1
