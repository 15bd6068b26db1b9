"""Compares an export with the stored calendar, and applies the difference."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.editing import EventDetails, add_event, apply_details, list_differences
from garita.calendar.figures import FigureUnit, find_unit
from garita.calendar.imports.parser import CalendarFileError, CalendarRow, parse_calendar
from garita.calendar.indicators import create_unreviewed_indicator, list_indicators
from garita.calendar.models import EconomicEvent, Indicator
from garita.calendar.schedule import EventTiming, get_source_week
from garita.calendar.service import select_events
from garita.calendar.updates import publish_calendar_change
from garita.core.tabular import FileFormatError

IMPORT_LOCK_NAME = "calendar_import"

Identity = tuple[date, Indicator, int]


@dataclass(frozen=True)
class PlannedEvent:
    indicator: Indicator
    occurrence_index: int
    details: EventDetails
    stored_event: EconomicEvent | None
    differences: list[str]


@dataclass(frozen=True)
class ImportPlan:
    events: list[PlannedEvent]
    # Stored events of the file's weeks that the file does not list. An import leaves them alone.
    unlisted_events: list[EconomicEvent]

    @property
    def new_events(self) -> list[PlannedEvent]:
        return [event for event in self.events if event.stored_event is None]

    @property
    def changed_events(self) -> list[PlannedEvent]:
        return [event for event in self.events if event.differences]

    @property
    def unchanged_count(self) -> int:
        return len(self.events) - len(self.new_events) - len(self.changed_events)

    @property
    def unreviewed_indicators(self) -> list[Indicator]:
        indicators = dict.fromkeys(event.indicator for event in self.events)
        return [indicator for indicator in indicators if indicator.needs_review]


async def plan_import(session: AsyncSession, content: bytes) -> ImportPlan:
    """Return what importing content would change, and write nothing."""
    rows = parse_calendar(content)
    indicators = await _resolve_indicators(session, rows)
    stored_events = await _lock_stored_events(session, rows)

    planned_events = []
    occurrence_counts: Counter[tuple[date, Indicator]] = Counter()
    for row, indicator in zip(rows, indicators, strict=True):
        source_week = get_source_week(row.details.schedule.datetime_utc)
        occurrence_index = occurrence_counts[source_week, indicator]
        occurrence_counts[source_week, indicator] += 1
        stored_event = stored_events.pop((source_week, indicator, occurrence_index), None)
        details = _merge_details(stored_event, row.details)
        differences = list_differences(stored_event, details) if stored_event else []
        planned_events.append(
            PlannedEvent(indicator, occurrence_index, details, stored_event, differences)
        )
    return ImportPlan(planned_events, unlisted_events=list(stored_events.values()))


async def import_calendar(session: AsyncSession, content: bytes, author: str) -> ImportPlan:
    """Apply every row of content, or none, and return what changed."""
    # Without the lock, simultaneous imports would both plan to insert the same rows.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(IMPORT_LOCK_NAME))))
    plan = await plan_import(session, content)
    for planned in plan.events:
        if planned.stored_event:
            await apply_details(session, planned.stored_event, planned.details, author)
        else:
            add_event(session, planned.indicator, planned.occurrence_index, planned.details, author)
    if plan.new_events or plan.changed_events:
        await publish_calendar_change(session)
    return plan


async def _resolve_indicators(session: AsyncSession, rows: list[CalendarRow]) -> list[Indicator]:
    """Return the indicator of each row. An unknown title gets one that is not in session yet."""
    catalogue = {
        (indicator.currency, indicator.source_title.casefold()): indicator
        for indicator in await list_indicators(session)
    }
    indicators = []
    errors = []
    for row in rows:
        key = (row.currency, row.source_title.casefold())
        unit = find_unit(row.details.consensus, row.details.previous)
        if key not in catalogue:
            catalogue[key] = create_unreviewed_indicator(row.currency, row.source_title, unit)
        if unit == FigureUnit.NONE and catalogue[key].unit == FigureUnit.PERCENT:
            errors.append(_create_missing_percent_error(row))
        indicators.append(catalogue[key])
    if errors:
        raise CalendarFileError(errors)
    return indicators


def _create_missing_percent_error(row: CalendarRow) -> FileFormatError:
    figure = row.details.consensus or row.details.previous
    return row.record.create_error(
        f"{row.source_title!r} is a percentage but {figure} has no % sign; "
        "a spreadsheet may have saved 0.4% as 0.004",
        f"«{row.source_title}» es un porcentaje, pero {figure} no lleva el signo %. "
        "La hoja de cálculo pudo guardar 0.4% como 0.004.",
    )


async def _lock_stored_events(
    session: AsyncSession, rows: list[CalendarRow]
) -> dict[Identity, EconomicEvent]:
    source_weeks = {get_source_week(row.details.schedule.datetime_utc) for row in rows}
    events = await session.scalars(
        select_events()
        .where(EconomicEvent.source_week.in_(source_weeks))
        .with_for_update(of=EconomicEvent)
    )
    return {(event.source_week, event.indicator, event.occurrence_index): event for event in events}


def _merge_details(stored_event: EconomicEvent | None, details: EventDetails) -> EventDetails:
    """Keep what the file does not know: a blank figure, and a tentative event's release time."""
    if stored_event is None:
        return details
    keeps_schedule = stored_event.is_released and details.schedule.timing == EventTiming.TENTATIVE
    return EventDetails(
        schedule=stored_event.schedule if keeps_schedule else details.schedule,
        importance=details.importance,
        consensus=details.consensus or stored_event.consensus,
        previous=details.previous or stored_event.previous,
    )
