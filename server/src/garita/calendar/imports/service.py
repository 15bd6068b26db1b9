"""Compares an export with the stored calendar, and applies the difference."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from operator import attrgetter

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.editing import (
    EventDetails,
    add_event,
    apply_details,
    list_differences,
    set_event_details,
)
from garita.calendar.figures import FigureUnit, find_unit
from garita.calendar.imports.matching import RowIdentity, StoredMatch, lock_matches, merge_details
from garita.calendar.imports.parser import CalendarFileError, CalendarRow, parse_calendar
from garita.calendar.indicators import create_unreviewed_indicator, list_indicators
from garita.calendar.models import EconomicEvent, ImportedRow, Indicator
from garita.calendar.schedule import get_source_week
from garita.calendar.updates import publish_calendar_change
from garita.core.tabular import FileFormatError

IMPORT_LOCK_NAME = "calendar_import"


@dataclass(frozen=True)
class PlannedEvent:
    identity: RowIdentity
    row_details: EventDetails
    match: StoredMatch | None
    # The event's details after the import.
    details: EventDetails
    differences: list[str]

    @property
    def indicator(self) -> Indicator:
        return self.identity.indicator


@dataclass(frozen=True)
class ImportPlan:
    events: list[PlannedEvent]
    # Stored events of the file's weeks that the file does not list. An import leaves them alone.
    unlisted_events: list[EconomicEvent]

    @property
    def new_events(self) -> list[PlannedEvent]:
        return [event for event in self.events if event.match is None]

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
    source_weeks = [get_source_week(row.details.schedule.datetime_utc) for row in rows]
    matches = await lock_matches(session, set(source_weeks))

    planned_events = []
    occurrence_counts: Counter[tuple[date, Indicator]] = Counter()
    for row, indicator, source_week in zip(rows, indicators, source_weeks, strict=True):
        identity = RowIdentity(source_week, indicator, occurrence_counts[source_week, indicator])
        occurrence_counts[source_week, indicator] += 1
        match = matches.pop(identity, None)
        details = merge_details(match, row.details) if match else row.details
        differences = list_differences(match.event, details) if match else []
        planned_events.append(PlannedEvent(identity, row.details, match, details, differences))
    unlisted_events = [
        match.event
        for identity, match in matches.items()
        if match.event.source_week == identity.source_week
    ]
    return ImportPlan(planned_events, sorted(unlisted_events, key=attrgetter("datetime_utc")))


async def import_calendar(session: AsyncSession, content: bytes, author: str) -> ImportPlan:
    """Apply every row of content, or none, and return what changed."""
    # Without the lock, simultaneous imports would both plan to insert the same rows.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(IMPORT_LOCK_NAME))))
    plan = await plan_import(session, content)
    next_indexes = await _get_next_occurrence_indexes(session, plan)
    for planned in plan.events:
        if planned.match:
            event = planned.match.event
            await apply_details(session, event, planned.details, author)
        else:
            key = (planned.identity.source_week, planned.indicator)
            event = add_event(
                session, planned.indicator, next_indexes[key], planned.details, author
            )
            next_indexes[key] += 1
        _save_imported_row(session, planned, event)
    if plan.new_events or plan.changed_events:
        await publish_calendar_change(session)
    return plan


async def _get_next_occurrence_indexes(
    session: AsyncSession, plan: ImportPlan
) -> Counter[tuple[date, Indicator]]:
    """Return the first unused occurrence_index of each week and indicator."""
    rows = await session.execute(
        select(EconomicEvent.source_week, Indicator, func.max(EconomicEvent.occurrence_index))
        .join(EconomicEvent.indicator)
        .where(EconomicEvent.source_week.in_({new.identity.source_week for new in plan.new_events}))
        .group_by(EconomicEvent.source_week, Indicator.id)
    )
    return Counter({(week, indicator): last_index + 1 for week, indicator, last_index in rows})


def _save_imported_row(session: AsyncSession, planned: PlannedEvent, event: EconomicEvent) -> None:
    stored_row = planned.match.imported_row if planned.match else None
    imported_row = stored_row or ImportedRow(
        event=event,
        source_week=planned.identity.source_week,
        occurrence_index=planned.identity.occurrence_index,
    )
    set_event_details(imported_row, planned.row_details)
    session.add(imported_row)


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
