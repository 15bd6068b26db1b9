"""Finds the stored event of an export's row, and merges the row into it."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.editing import EventDetails, get_event_details
from garita.calendar.figures import are_figures_equal
from garita.calendar.models import EconomicEvent, ImportedRow, Indicator
from garita.calendar.schedule import EventTiming, get_source_week
from garita.calendar.service import lock_events


class RowIdentity(NamedTuple):
    """Exports have no event id, so these three identify a row across imports."""

    source_week: date
    indicator: Indicator
    occurrence_index: int


@dataclass(frozen=True)
class StoredMatch:
    event: EconomicEvent
    # None for an event that an editor created in, or postponed to, the row's week.
    imported_row: ImportedRow | None = None


async def lock_matches(
    session: AsyncSession, source_weeks: Collection[date]
) -> dict[RowIdentity, StoredMatch]:
    """Return the locked event that each row of source_weeks refers to."""
    imported_rows = (
        await session.scalars(select(ImportedRow).where(ImportedRow.source_week.in_(source_weeks)))
    ).all()
    week_event_ids = await session.scalars(
        select(EconomicEvent.id).where(EconomicEvent.source_week.in_(source_weeks))
    )
    event_ids = {*week_event_ids, *(row.event_id for row in imported_rows)}
    events = {event.id: event for event in await lock_events(session, event_ids)}

    imported_keys = {(row.source_week, row.event_id) for row in imported_rows}
    matches = {
        RowIdentity(event.source_week, event.indicator, event.occurrence_index): StoredMatch(event)
        for event in events.values()
        if event.source_week in source_weeks and (event.source_week, event.id) not in imported_keys
    }
    for row in imported_rows:
        event = events[row.event_id]
        identity = RowIdentity(row.source_week, event.indicator, row.occurrence_index)
        matches[identity] = StoredMatch(event, row)
    return matches


def merge_details(match: StoredMatch, details: EventDetails) -> EventDetails:
    """Return the event's details with the fields that the source changed since its last import."""
    stored = get_event_details(match.event)
    last = get_event_details(match.imported_row) if match.imported_row else stored
    keeps_schedule = (
        details.schedule == last.schedule
        # An editor postponed the event to another week.
        or match.event.source_week != get_source_week(details.schedule.datetime_utc)
        or (match.event.is_released and details.schedule.timing == EventTiming.TENTATIVE)
    )
    keeps_importance = details.importance == last.importance
    return EventDetails(
        schedule=stored.schedule if keeps_schedule else details.schedule,
        importance=stored.importance if keeps_importance else details.importance,
        consensus=_merge_figure(stored.consensus, last.consensus, details.consensus),
        previous=_merge_figure(stored.previous, last.previous, details.previous),
    )


def _merge_figure(
    stored_figure: str | None, last_figure: str | None, new_figure: str | None
) -> str | None:
    is_unchanged = new_figure is None or are_figures_equal(new_figure, last_figure)
    return stored_figure if is_unchanged else new_figure
