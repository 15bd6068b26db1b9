from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from garita.calendar.models import EventStatus
from garita.calendar.schedule import EventTiming
from tests.factories.calendar import create_event
from tests.factories.markets import create_candles

RELEASE_TIME = "2024-12-11T13:30:00Z"


@pytest.fixture
async def event(session):
    return await create_event(session)


@pytest.fixture
def create_release(session, event):
    def create_release(time=RELEASE_TIME, **fields):
        return create_event(
            session,
            indicator=event.indicator,
            datetime_utc=datetime.fromisoformat(time),
            status=EventStatus.RELEASED,
            actual="0.4%",
            consensus="0.3%",
            **fields,
        )

    return create_release


async def read_reactions(client, event):
    response = await client.get("/markets/reactions", params={"eventId": str(event.id)})
    return response.json()["items"]


async def test_reaction_is_the_move_over_the_hour_after_the_release(
    client, session, event, create_release
):
    release = await create_release()
    await create_candles(
        session, "15m", "2024-12-11T13:15:00Z", [1900, 2000, 1990, 1985, 1995, 1980, 2100]
    )

    assert await read_reactions(client, event) == [
        {
            "eventId": str(release.id),
            "datetimeUtc": RELEASE_TIME,
            "actual": "0.4%",
            "consensus": "0.3%",
            "surprise": "above",
            "changePct": "-1.00",
            "sparkline": ["2000", "1990", "1985", "1995", "1980"],
        }
    ]


async def test_hourly_candle_serves_a_release_on_the_hour(client, session, event, create_release):
    await create_release("2024-12-18T19:00:00Z")
    await create_candles(session, "1h", "2024-12-18T19:00:00Z", [2000, 2010, 2500])

    assert (await read_reactions(client, event))[0]["changePct"] == "0.50"


@pytest.mark.parametrize(
    ("timeframe", "start_time", "candle_count"),
    [
        pytest.param("1h", "2024-12-11T12:00:00Z", 4, id="too coarse"),
        pytest.param("1m", "2024-12-11T13:31:00Z", 90, id="first minute missing"),
        pytest.param("1m", "2024-12-11T13:30:00Z", 59, id="last minute missing"),
        pytest.param("1m", "2024-12-12T13:30:00Z", 60, id="another day"),
    ],
)
async def test_unsuitable_candles_give_no_figure(
    client, session, event, create_release, timeframe, start_time, candle_count
):
    await create_release()
    await create_candles(session, timeframe, start_time, range(2000, 2001 + candle_count))

    [reaction] = await read_reactions(client, event)

    assert (reaction["changePct"], reaction["sparkline"]) == (None, [])


async def test_candle_built_from_sparse_quotes_gives_no_figure(
    client, ingest, event, create_release
):
    await create_release("2024-12-18T19:00:00Z")
    quote = {"symbol": "XAUUSD", "price": "2000", "asOf": "2024-12-18T19:40:00Z"}
    await ingest("quotes", {"quotes": [quote]})

    assert (await read_reactions(client, event))[0]["changePct"] is None


async def test_release_without_an_exact_time_gives_no_figure(
    client, session, event, create_release
):
    await create_release("2024-12-18T12:00:00Z", timing=EventTiming.TENTATIVE)
    await create_candles(session, "1h", "2024-12-18T12:00:00Z", [2000, 2010])

    assert (await read_reactions(client, event))[0]["changePct"] is None


async def test_only_the_last_six_releases_are_listed_newest_first(client, event, create_release):
    times = [event.datetime_utc - timedelta(days=30 * count) for count in range(1, 8)]
    releases = [await create_release(time.isoformat()) for time in times]

    reactions = await read_reactions(client, event)

    assert [item["eventId"] for item in reactions] == [str(item.id) for item in releases[:6]]


async def test_event_without_earlier_releases_has_no_reactions(client, event):
    assert await read_reactions(client, event) == []


async def test_unknown_event_is_not_found(client):
    response = await client.get("/markets/reactions", params={"eventId": str(uuid4())})

    assert response.status_code == 404
