from datetime import UTC, datetime

import pytest

from garita.calendar.models import ChangeKind, EventStatus
from garita.calendar.schedule import EventTiming
from garita.calendar.service import list_changes, select_events
from tests.factories.calendar import create_event, create_indicator
from tests.helpers.console import parse_page

RELEASE_TIME = datetime(2027, 1, 13, 13, 30, tzinfo=UTC)
FORM_VALUES = {"datetime_utc": "2027-01-13T09:30", "timing": "exact", "importance": "3"}


@pytest.fixture
async def submit_new_event(console, session):
    indicator = await create_indicator(session)
    return lambda **values: console.submit(
        "/economic-event/create", {**FORM_VALUES, "indicator_id": str(indicator.id), **values}
    )


async def test_create_reads_puerto_rico_time_and_normalizes_figures(submit_new_event, session):
    await submit_new_event(consensus="0,3")

    event = await session.scalar(select_events())
    assert (event.datetime_utc, event.consensus) == (RELEASE_TIME, "0.3%")


async def test_create_keeps_the_typed_date_of_an_all_day_event(submit_new_event, session):
    await submit_new_event(datetime_utc="2027-01-13T23:00", timing="all_day")

    event = await session.scalar(select_events())
    assert event.schedule == (datetime(2027, 1, 13, 12, tzinfo=UTC), EventTiming.ALL_DAY)


async def test_create_shows_an_invalid_figure_beside_its_field(submit_new_event):
    response = await submit_new_event(previous="alto")

    assert "no es una cifra" in parse_page(response).css_first("#previous-error").text()


async def test_create_refuses_a_duplicate(submit_new_event):
    await submit_new_event()

    assert "Ya existe un evento" in (await submit_new_event()).text


async def test_edit_moves_the_event_and_logs_the_editor(console, session, editor):
    event = await create_event(session, datetime_utc=RELEASE_TIME)

    await console.submit(
        f"/economic-event/edit/{event.id}", {**FORM_VALUES, "datetime_utc": "2027-01-14T11:00"}
    )

    await session.refresh(event)
    [change] = await list_changes(session, [event.id])
    assert event.datetime_utc == datetime(2027, 1, 14, 15, tzinfo=UTC)
    assert (change.kind, change.author) == (ChangeKind.MOVED, editor.email)


@pytest.mark.parametrize(
    ("action", "status", "expected_status"),
    [
        ("cancel", EventStatus.SCHEDULED, EventStatus.CANCELLED),
        ("cancel", EventStatus.RELEASED, EventStatus.RELEASED),
        ("restore", EventStatus.CANCELLED, EventStatus.SCHEDULED),
        ("restore", EventStatus.RELEASED, EventStatus.RELEASED),
    ],
)
async def test_cancel_and_restore_apply_only_to_unreleased_events(
    console, session, action, status, expected_status
):
    event = await create_event(session, status=status)

    response = await console.post(f"/economic-event/{action}/{event.id}")

    await session.refresh(event)
    assert (response.status_code, event.status) == (200, expected_status)


async def test_retract_returns_a_released_event_to_scheduled(console, session):
    event = await create_event(session, status=EventStatus.RELEASED, actual="0.4%")

    response = await console.post(f"/economic-event/retract/{event.id}")

    await session.refresh(event)
    assert (event.status, event.actual) == (EventStatus.SCHEDULED, None)
    assert "Retirado 0.4%" in parse_page(response).css_first("tbody").text()


async def test_list_shows_the_week_of_the_given_date(console, session):
    await create_event(session, title="<i>Esta</i>", datetime_utc=RELEASE_TIME)
    await create_event(session, title="Otra", datetime_utc=RELEASE_TIME.replace(day=20))

    page = parse_page(await console.get("/economic-event/list", params={"week": "2027-01-15"}))

    assert [link.text() for link in page.css(".row-link")] == ["<i>Esta</i>"]


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("/economic-event/list?week=0001-01-01", 422), ("/economic-event/edit/42", 404)],
)
async def test_bad_address_gives_an_error_page(console, path, expected_status):
    assert (await console.get(path)).status_code == expected_status
