from datetime import datetime, timedelta

import pytest
import time_machine

from dev.seed.calendar import seed_calendar
from garita.calendar.imports.service import import_calendar
from garita.calendar.service import list_earlier_releases, list_events, select_events
from tests.factories.calendar import build_csv

pytestmark = pytest.mark.usefixtures("shipped_content")

WEDNESDAY = datetime.fromisoformat("2027-01-13T09:00-04:00")


async def seed_at(session, settings, instant):
    with time_machine.travel(instant, tick=False):
        await seed_calendar(session, settings)
    return list(await session.scalars(select_events()))


@pytest.mark.parametrize(
    "time_text", ["2027-01-10T00:02-04:00", "2027-03-31T12:00-04:00", "2027-07-17T23:58-04:00"]
)
async def test_seed_has_a_release_today_and_a_major_event_within_an_hour(
    session, settings, time_text
):
    now = datetime.fromisoformat(time_text)
    await seed_at(session, settings, now)

    earlier_events = await list_events(session, now.replace(hour=0, minute=0), now)
    upcoming_events = await list_events(session, now, now + timedelta(hours=1))

    assert any(event.is_released for event in earlier_events)
    assert any(event.importance == 3 and not event.is_released for event in upcoming_events)


async def test_seed_gives_cpi_six_earlier_releases(session, settings):
    await seed_at(session, settings, WEDNESDAY)

    upcoming_events = await list_events(session, WEDNESDAY, WEDNESDAY + timedelta(hours=1))

    assert upcoming_events[0].subject == "IPC de EE. UU."
    assert len(await list_earlier_releases(session, upcoming_events[0], limit=10)) == 6


async def test_seed_a_week_later_replaces_its_own_events(session, settings):
    first_events = await seed_at(session, settings, WEDNESDAY)

    second_events = await seed_at(session, settings, WEDNESDAY + timedelta(days=7))

    assert {event.id for event in second_events} == {event.id for event in first_events}


async def test_seed_keeps_an_imported_event(session, settings):
    await import_calendar(session, build_csv("PPI m/m,USD,01-14-2027,1:30pm,High,9.9%,"), "test")

    events = await seed_at(session, settings, WEDNESDAY)

    assert "9.9%" in [event.consensus for event in events]
