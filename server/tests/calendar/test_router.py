from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from garita.calendar.models import EventStatus
from tests.factories.calendar import create_event, create_indicator
from tests.helpers.database import record_statements

RELEASE_TIME = datetime(2027, 1, 13, 13, 30, tzinfo=UTC)
WEEK = {"startTime": "2027-01-10T00:00:00Z", "endTime": "2027-01-17T00:00:00Z"}


async def list_titles(client):
    response = await client.get("/calendar/events", params=WEEK)
    return [item["title"] for item in response.json()["items"]]


async def test_list_events_returns_the_event_with_its_indicator_and_surprise(client, session):
    event = await create_event(
        session,
        datetime_utc=RELEASE_TIME,
        consensus="0.3%",
        actual="0.4%",
        status=EventStatus.RELEASED,
    )

    response = await client.get("/calendar/events", params=WEEK)

    assert response.json()["items"] == [
        {
            "id": str(event.id),
            "datetimeUtc": "2027-01-13T13:30:00Z",
            "timing": "exact",
            "country": "US",
            "currency": "USD",
            "title": "IPC mensual",
            "subject": "IPC de EE. UU.",
            "explanation": "Mide cuánto cambian los precios.",
            "type": "CPI",
            "importance": 3,
            "consensus": "0.3%",
            "previous": None,
            "actual": "0.4%",
            "summary": None,
            "surprise": "above",
            "status": "released",
        }
    ]


async def test_list_events_includes_start_time_and_excludes_end_time(client, session):
    await create_event(session, title="Start", datetime_utc=datetime(2027, 1, 10, tzinfo=UTC))
    await create_event(session, title="End", datetime_utc=datetime(2027, 1, 17, tzinfo=UTC))

    assert await list_titles(client) == ["Start"]


async def test_list_events_puts_the_leading_row_first_among_simultaneous_events(client, session):
    await create_event(session, title="A minor", importance=1, datetime_utc=RELEASE_TIME)
    await create_event(session, title="B major", datetime_utc=RELEASE_TIME)
    await create_event(session, title="C headline", is_headline=True, datetime_utc=RELEASE_TIME)

    assert await list_titles(client) == ["C headline", "B major", "A minor"]


async def test_list_events_runs_one_statement_for_two_requests(client, session, database):
    for _ in range(3):
        await create_event(session, datetime_utc=RELEASE_TIME)

    with record_statements(database) as statements:
        await list_titles(client)
        await list_titles(client)

    assert len(statements) == 1


@pytest.mark.parametrize("end_time", ["2027-01-09T00:00:00Z", "2027-03-01T00:00:00Z"])
async def test_list_events_rejects_a_reversed_or_long_range(client, end_time):
    response = await client.get("/calendar/events", params={**WEEK, "endTime": end_time})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_range")


async def test_get_event_lists_the_six_latest_releases_of_its_indicator(client, session):
    indicator = await create_indicator(session)
    event = await create_event(session, indicator=indicator, datetime_utc=RELEASE_TIME)
    for month_count in range(1, 9):
        await create_event(
            session,
            indicator=indicator,
            datetime_utc=RELEASE_TIME - timedelta(days=30 * month_count),
            actual=f"{month_count}%",
            status=EventStatus.CANCELLED if month_count == 2 else EventStatus.RELEASED,
        )

    detail = (await client.get(f"/calendar/events/{event.id}")).json()

    actuals = [release["actual"] for release in detail["earlierReleases"]]
    assert actuals == ["1%", "3%", "4%", "5%", "6%", "7%"]


async def test_get_event_skips_a_cancelled_next_release(client, session):
    indicator = await create_indicator(session)
    event = await create_event(session, indicator=indicator, datetime_utc=RELEASE_TIME)
    await create_event(
        session,
        indicator=indicator,
        datetime_utc=RELEASE_TIME + timedelta(days=30),
        status=EventStatus.CANCELLED,
    )
    expected_event = await create_event(
        session, indicator=indicator, datetime_utc=RELEASE_TIME + timedelta(days=60)
    )

    detail = (await client.get(f"/calendar/events/{event.id}")).json()

    assert detail["nextRelease"]["id"] == str(expected_event.id)


async def test_get_event_answers_404_for_an_unknown_id(client):
    response = await client.get(f"/calendar/events/{uuid4()}")

    assert response.status_code == 404
