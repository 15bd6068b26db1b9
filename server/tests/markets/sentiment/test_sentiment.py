from datetime import UTC, datetime

import pytest

from garita.markets.sentiment.service import classify_sentiment
from tests.factories.accounts import create_api_key_headers


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(datetime(2026, 4, 1, 12, tzinfo=UTC), tick=False)


@pytest.fixture
async def ingest(client, session):
    headers = await create_api_key_headers(session)

    async def ingest_readings(values_by_time):
        items = [{"asOf": as_of, "value": value} for as_of, value in values_by_time.items()]
        return await client.post("/ingest/sentiment", json={"readings": items}, headers=headers)

    return ingest_readings


@pytest.mark.parametrize(
    ("values", "expected_label"),
    [
        ((0, 24), "extreme_fear"),
        ((25, 44), "fear"),
        ((45, 55), "neutral"),
        ((56, 75), "greed"),
        ((76, 100), "extreme_greed"),
    ],
)
def test_label_covers_its_range(values, expected_label):
    assert {classify_sentiment(value) for value in values} == {expected_label}


async def test_previous_values_come_from_history(client, ingest):
    await ingest(
        {
            "2026-03-31T13:00:00Z": 62,
            "2026-03-30T13:00:00Z": 58,
            "2026-03-24T13:00:00Z": 49,
            "2026-02-28T13:00:00Z": 0,
        }
    )

    assert (await client.get("/markets/sentiment")).json() == {
        "value": 62,
        "label": "greed",
        "prevDay": 58,
        "prevDayLabel": "greed",
        "prevWeek": 49,
        "prevWeekLabel": "neutral",
        "prevMonth": 0,
        "prevMonthLabel": "extreme_fear",
        "updatedAt": "2026-03-31T13:00:00Z",
    }


async def test_day_without_a_reading_is_missing(ingest):
    response = await ingest({"2026-03-31T13:00:00Z": 62, "2026-03-29T13:00:00Z": 40})

    assert response.json()["prevDay"] is None


async def test_previous_day_is_its_last_reading_in_puerto_rico(ingest):
    response = await ingest(
        {"2026-03-31T13:00:00Z": 62, "2026-03-31T03:59:00Z": 55, "2026-03-30T13:00:00Z": 40}
    )

    assert response.json()["prevDay"] == 55


async def test_reading_with_the_same_time_corrects_the_stored_one(ingest):
    await ingest({"2026-03-31T13:00:00Z": 26})

    assert (await ingest({"2026-03-31T13:00:00Z": 62})).json()["value"] == 62


@pytest.mark.parametrize("readings", [{"2026-03-31T13:00:00Z": 101}, {"2100-01-01T00:00:00Z": 50}])
async def test_impossible_reading_is_refused(ingest, readings):
    assert (await ingest(readings)).status_code == 422
