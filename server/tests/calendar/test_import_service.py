import asyncio
from datetime import UTC, datetime
from unittest.mock import AsyncMock

import pytest
import time_machine
from sqlalchemy import func, select

from garita.calendar.editing import (
    EventDetails,
    cancel_event,
    create_event,
    get_event_details,
    update_event,
)
from garita.calendar.imports.parser import CalendarFileError
from garita.calendar.imports.service import import_calendar, plan_import
from garita.calendar.models import EventChange, EventStatus, Indicator
from garita.calendar.releases import EventResult, release_events
from garita.calendar.schedule import EventTiming, Schedule
from garita.calendar.service import select_events
from tests.factories.calendar import build_csv

pytestmark = pytest.mark.usefixtures("shipped_content")

AUTHOR = "editor@example.com"
CPI_LINE = "CPI m/m,USD,01-13-2021,1:30pm,High,0.3%,0.2%"
MOVED_CPI_LINE = "CPI m/m,USD,01-14-2021,3:00pm,High,0.3%,0.2%"
MOVED_TIME = datetime(2021, 1, 14, 15, tzinfo=UTC)
NEXT_WEEK = Schedule(datetime(2021, 1, 20, 13, 30, tzinfo=UTC))


async def import_lines(session, *lines):
    """Import lines and return every stored event."""
    await import_calendar(session, build_csv(*lines), AUTHOR)
    await session.commit()
    return await list_all_events(session)


async def list_all_events(session):
    return list(await session.scalars(select_events()))


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def test_import_names_events_from_the_catalogue(session):
    events = await import_lines(
        session, CPI_LINE, "German ZEW Economic Sentiment,EUR,01-15-2021,10:00am,Low,-59.9,-53.8"
    )

    assert [(event.title, event.country, event.type) for event in events] == [
        ("IPC mensual", "US", "CPI"),
        ("Confianza económica ZEW", "DE", "other"),
    ]


async def test_second_import_changes_nothing(session):
    await import_lines(session, CPI_LINE)

    plan = await import_calendar(session, build_csv(CPI_LINE), AUTHOR)

    assert (plan.unchanged_count, await count_rows(session, EventChange)) == (1, 1)


async def test_import_ignores_zeros_that_a_spreadsheet_added(session):
    await import_lines(session, CPI_LINE)

    [event] = await import_lines(session, "CPI m/m,USD,1/13/2021,13:30,High,0.30%,0.20%")

    assert event.consensus == "0.3%"


async def test_blank_figure_keeps_the_stored_one(session):
    await import_lines(session, CPI_LINE)

    [event] = await import_lines(session, CPI_LINE.replace("0.3%", ""))

    assert event.consensus == "0.3%"


async def test_changed_time_moves_the_event_and_keeps_its_id(session):
    [original_event] = await import_lines(session, CPI_LINE)

    [event] = await import_lines(session, MOVED_CPI_LINE)

    assert (event.id, event.datetime_utc) == (original_event.id, MOVED_TIME)


async def test_changed_time_notifies_readers_with_a_reminder(session, monkeypatch):
    notify_event_moved = AsyncMock()
    monkeypatch.setattr("garita.calendar.editing.notify_event_moved", notify_event_moved)
    await import_lines(session, CPI_LINE)

    [event] = await import_lines(session, MOVED_CPI_LINE)

    notify_event_moved.assert_awaited_once_with(session, event)


async def test_same_title_in_another_week_is_another_event(session):
    await import_lines(session, CPI_LINE)

    assert len(await import_lines(session, CPI_LINE.replace("01-13", "01-20"))) == 2


async def test_title_that_occurs_twice_keeps_both_ids_in_any_row_order(session):
    morning = "FOMC Member Waller Speaks,USD,01-13-2021,2:00pm,Low,,"
    evening = "FOMC Member Waller Speaks,USD,01-13-2021,9:00pm,Low,,"
    expected_ids = [event.id for event in await import_lines(session, morning, evening)]

    events = await import_lines(session, evening.replace("9:00", "10:00"), morning)

    assert [event.id for event in events] == expected_ids
    assert [event.datetime_utc.hour for event in events] == [14, 22]


async def test_import_never_overwrites_an_actual(session):
    [event] = await import_lines(session, CPI_LINE)
    await release_events(session, {event.id: EventResult("0.4")}, AUTHOR)

    await import_lines(session, MOVED_CPI_LINE)

    assert (event.actual, event.status) == ("0.4%", EventStatus.RELEASED)


async def test_import_keeps_the_release_time_of_a_tentative_event(session):
    line = "BOJ Policy Rate,JPY,01-14-2021,Tentative,High,,"
    [event] = await import_lines(session, line)
    with time_machine.travel(MOVED_TIME):
        await release_events(session, {event.id: EventResult("0.5")}, AUTHOR)

    await import_lines(session, line)

    assert event.schedule == (MOVED_TIME, EventTiming.EXACT)


async def test_import_does_not_restore_a_cancelled_event(session):
    [event] = await import_lines(session, CPI_LINE)
    await cancel_event(session, event.id, AUTHOR)

    await import_lines(session, CPI_LINE)

    assert event.status == EventStatus.CANCELLED


async def test_unchanged_row_keeps_an_editors_changes(session):
    [event] = await import_lines(session, CPI_LINE)
    edited_details = EventDetails(Schedule(MOVED_TIME), 2, consensus="0.5%", previous=None)
    await update_event(session, event.id, edited_details, AUTHOR)

    await import_lines(session, CPI_LINE)

    assert get_event_details(event) == edited_details


async def test_changed_row_replaces_only_the_field_that_the_source_changed(session):
    [event] = await import_lines(session, CPI_LINE)
    await update_event(session, event.id, EventDetails(Schedule(MOVED_TIME), 3, "0.5%"), AUTHOR)

    await import_lines(session, CPI_LINE.replace("0.3%", "0.4%"))

    assert (event.datetime_utc, event.consensus) == (MOVED_TIME, "0.4%")


async def test_source_can_move_an_event_back(session):
    [event] = await import_lines(session, CPI_LINE)
    expected_time = event.datetime_utc
    await import_lines(session, MOVED_CPI_LINE)

    await import_lines(session, CPI_LINE)

    assert event.datetime_utc == expected_time


@pytest.mark.parametrize("line", [CPI_LINE, MOVED_CPI_LINE])
async def test_import_of_the_original_week_does_not_repeat_a_postponed_event(session, line):
    [event] = await import_lines(session, CPI_LINE)
    await update_event(session, event.id, EventDetails(NEXT_WEEK, 3), AUTHOR)

    events = await import_lines(session, line)

    assert [stored_event.schedule for stored_event in events] == [NEXT_WEEK]


async def test_new_row_is_added_beside_an_event_that_returned_to_its_week(session):
    lines = [f"FOMC Member Waller Speaks,USD,01-13-2021,{hour}:00pm,Low,," for hour in (2, 4, 6)]
    event, _ = await import_lines(session, *lines[:2])
    original_details = get_event_details(event)
    await update_event(session, event.id, EventDetails(NEXT_WEEK, 1), AUTHOR)
    await update_event(session, event.id, original_details, AUTHOR)

    events = await import_lines(session, *lines)

    assert [stored_event.datetime_utc.hour for stored_event in events] == [14, 16, 18]


async def test_import_matches_an_event_that_an_editor_created(session):
    indicator = await session.scalar(
        select(Indicator).filter_by(currency="USD", source_title="CPI m/m")
    )
    event = await create_event(session, indicator, EventDetails(Schedule(MOVED_TIME), 3), AUTHOR)

    assert await import_lines(session, CPI_LINE) == [event]


async def test_import_matches_an_event_postponed_to_its_week(session):
    [event] = await import_lines(session, CPI_LINE)
    await update_event(session, event.id, EventDetails(NEXT_WEEK, 3), AUTHOR)

    assert await import_lines(session, CPI_LINE.replace("01-13", "01-20")) == [event]


@pytest.mark.parametrize(
    ("source_title", "expected_title", "expected_country"),
    [
        ("German Truck Toll m/m", "German Truck Toll m/m", "DE"),
        ("ECB Member Ejemplo Speaks", "Discurso de Ejemplo", "EU"),
    ],
)
async def test_unknown_title_is_imported_and_flagged(
    session, source_title, expected_title, expected_country
):
    [event] = await import_lines(session, f"{source_title},EUR,01-13-2021,7:00am,Low,,")

    assert (event.title, event.country) == (expected_title, expected_country)
    assert event.indicator.needs_review


async def test_unknown_title_that_occurs_twice_gives_two_events(session):
    lines = [f"ECB Member Ejemplo Speaks,EUR,01-13-2021,{hour}:00am,Low,," for hour in (7, 9)]

    assert len(await import_lines(session, *lines)) == 2


async def test_bad_row_imports_nothing(session):
    with pytest.raises(CalendarFileError):
        await import_lines(session, CPI_LINE, "PPI m/m,USD,01-14-2021,later,Low,,")

    assert await list_all_events(session) == []


async def test_percentage_saved_as_a_fraction_is_rejected(session):
    with pytest.raises(CalendarFileError, match=r"line 2: .* 0\.003 has no % sign"):
        await import_lines(session, "CPI m/m,USD,01-13-2021,1:30pm,High,0.003,0.002")


async def test_plan_writes_nothing(session):
    indicator_count = await count_rows(session, Indicator)

    plan = await plan_import(session, build_csv("New Index,USD,01-13-2021,1:30pm,Low,,"))
    await session.commit()

    assert len(plan.new_events) == 1
    assert await list_all_events(session) == []
    assert await count_rows(session, Indicator) == indicator_count


async def test_plan_lists_stored_events_that_the_file_lacks(session):
    [event] = await import_lines(session, CPI_LINE)

    plan = await plan_import(session, build_csv("PPI m/m,USD,01-14-2021,1:30pm,Low,,"))

    assert plan.unlisted_events == [event]


async def test_simultaneous_imports_create_each_event_once(session, database):
    async def import_in_own_session():
        async with database.create_session() as own_session:
            await import_lines(own_session, CPI_LINE)

    await asyncio.gather(import_in_own_session(), import_in_own_session())

    assert len(await list_all_events(session)) == 1
