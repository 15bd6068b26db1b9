import pytest

from tests.factories.markets import create_candles


def build_candle(start_time, prices):
    return {
        "startTime": start_time,
        **dict(zip(["open", "high", "low", "close"], prices.split(), strict=True)),
    }


def build_batch(timeframe, *candles):
    return {"symbol": "XAUUSD", "timeframe": timeframe, "candles": list(candles)}


def build_quote_batch(price, as_of):
    return {"quotes": [{"symbol": "XAUUSD", "price": price, "asOf": as_of}]}


async def test_higher_timeframes_are_derived_across_the_trading_day_boundary(session, read_candles):
    await create_candles(session, "1h", "2025-01-14T20:00:00Z", [10, 14, 12, 9, 11])

    assert await read_candles("1d") == {
        "2025-01-13T22:00:00Z": "10 14 10 12",
        "2025-01-14T22:00:00Z": "12 12 9 11",
    }
    assert await read_candles("1w") == {"2025-01-12T22:00:00Z": "10 14 9 11"}


async def test_lower_timeframes_are_not_invented(session, read_candles):
    await create_candles(session, "1h", "2025-01-14T20:00:00Z", [10, 14])

    assert await read_candles("15m") == {}


async def test_earlier_candles_that_arrive_later_set_the_derived_open(session, read_candles):
    await create_candles(session, "1h", "2025-01-15T03:00:00Z", [20, 21])
    await create_candles(session, "1h", "2025-01-15T02:00:00Z", [18, 20])

    assert await read_candles("4h") == {"2025-01-15T02:00:00Z": "18 21 18 21"}


async def test_partial_data_does_not_erase_a_complete_candle(ingest, read_candles):
    await ingest("candles", build_batch("1d", build_candle("2025-01-13T22:00:00Z", "10 30 5 20")))

    await ingest("candles", build_batch("1h", build_candle("2025-01-14T12:00:00Z", "14 16 13 15")))

    assert await read_candles("1d") == {"2025-01-13T22:00:00Z": "10 30 5 20"}


async def test_corrected_minute_removes_a_wrong_quote_from_every_timeframe(ingest, read_candles):
    await ingest("quotes", build_quote_batch("2680", "2025-01-15T14:50:10Z"))
    await ingest("quotes", build_quote_batch("26810", "2025-01-15T14:51:10Z"))
    await ingest("quotes", build_quote_batch("2682", "2025-01-15T14:52:10Z"))

    await ingest(
        "candles", build_batch("1m", build_candle("2025-01-15T14:51:00Z", "2681 2681 2681 2681"))
    )

    assert await read_candles("1w") == {"2025-01-12T22:00:00Z": "2680 2682 2680 2682"}


async def test_quote_continues_an_ingested_candle_that_is_still_open(
    ingest, read_candles, time_machine
):
    await ingest("candles", build_batch("1d", build_candle("2025-01-14T22:00:00Z", "10 30 5 20")))
    time_machine.shift(60)

    await ingest("quotes", build_quote_batch("32", "2025-01-15T15:01:00Z"))

    assert await read_candles("1d") == {"2025-01-14T22:00:00Z": "10 32 5 32"}


async def test_repeated_batch_changes_nothing(ingest):
    batch = build_batch("1h", build_candle("2025-01-14T12:00:00Z", "14 16 13 15"))
    await ingest("candles", batch)

    response = await ingest("candles", batch)

    assert response.json() == {"changedCount": 0, "unchangedCount": 1}


@pytest.mark.parametrize(
    ("start_time", "prices", "expected_detail"),
    [
        ("2025-01-13T22:00:00Z", "14 16 13 17", "must be between"),
        ("2025-01-13T22:00:00Z", "14 16 0 15", "price must be positive"),
        ("2025-01-15T22:00:00Z", "14 16 13 15", "in the future"),
        ("2025-01-14T00:00:00Z", "14 16 13 15", "that candle starts at 2025-01-13T22:00"),
        ("2025-01-12T22:00:00Z", "14 16 13 15", "occurs twice"),
    ],
)
async def test_invalid_candle_refuses_the_whole_batch(
    ingest, read_candles, start_time, prices, expected_detail
):
    valid_candle = build_candle("2025-01-12T22:00:00Z", "1 1 1 1")

    response = await ingest(
        "candles", build_batch("1d", valid_candle, build_candle(start_time, prices))
    )

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]
    assert await read_candles("1d") == {}


async def test_range_includes_its_start_and_excludes_its_end(client, session):
    await create_candles(session, "1h", "2025-01-14T10:00:00Z", [1, 2, 3, 4])

    response = await client.get(
        "/markets/candles?symbol=XAUUSD&timeframe=1h"
        "&startTime=2025-01-14T11:00:00Z&endTime=2025-01-14T12:00:00Z"
    )

    assert response.json()["items"] == [
        {**build_candle("2025-01-14T11:00:00Z", "2 3 2 3"), "endTime": "2025-01-14T12:00:00Z"}
    ]


async def test_cursor_pages_backwards_from_the_newest_candle(client, session):
    await create_candles(session, "1h", "2025-01-14T10:00:00Z", [1, 2, 3, 4])
    url = "/markets/candles?symbol=XAUUSD&timeframe=1h&limit=2"

    newest_page = (await client.get(url)).json()
    older_page = (await client.get(f"{url}&endTime={newest_page['nextCursor']}")).json()

    assert [item["open"] for item in newest_page["items"]] == ["2", "3"]
    assert [item["open"] for item in older_page["items"]] == ["1"]
    assert older_page["nextCursor"] is None


@pytest.mark.parametrize(
    "url",
    [
        "/markets/candles?symbol=DOGE&timeframe=1h",
        "/markets/candles?symbol=XAUUSD&timeframe=30m",
        "/chart?symbol=%22><script>",
        "/chart?theme=%22><script>",
        "/chart?fontScale=nan",
        "/chart?fontScale=3",
    ],
)
async def test_unknown_parameter_value_is_refused(client, url):
    assert (await client.get(url)).status_code == 422
