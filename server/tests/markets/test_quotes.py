import pytest
from httpx_sse import aconnect_sse

from garita.markets.timeframes import Timeframe
from tests.factories.markets import create_candles


def build_quote(price="2684.30", as_of="2025-01-15T14:59:00Z", symbol="XAUUSD"):
    return {"symbol": symbol, "price": price, "asOf": as_of}


def build_batch(*quotes):
    return {"quotes": list(quotes)}


async def read_quotes(client):
    return (await client.get("/markets/quotes")).json()["items"]


async def test_quote_is_listed_with_its_instrument(client, ingest):
    await ingest("quotes", build_batch(build_quote()))

    assert await read_quotes(client) == [
        {
            "symbol": "XAUUSD",
            "name": "Oro",
            "assetClass": "metal",
            "baseCurrency": "XAU",
            "quoteCurrency": "USD",
            "priceDecimals": 2,
            "price": "2684.3",
            "changePct": "0.00",
            "asOf": "2025-01-15T14:59:00Z",
            "sparkline": ["2684.3"],
        }
    ]


async def test_new_quote_replaces_the_cached_response(client, ingest):
    await ingest("quotes", build_batch(build_quote("2680", "2025-01-15T14:58:00Z")))
    await read_quotes(client)

    await ingest("quotes", build_batch(build_quote("2690")))

    assert (await read_quotes(client))[0]["price"] == "2690"


@pytest.mark.parametrize("as_of", ["2025-01-15T14:58:59Z", "2025-01-15T14:59:00Z"])
async def test_quote_that_is_not_newer_is_ignored(client, ingest, as_of):
    await ingest("quotes", build_batch(build_quote("2690")))

    response = await ingest("quotes", build_batch(build_quote("2500", as_of)))

    assert response.json() == {"acceptedCount": 0, "ignoredCount": 1}
    assert (await read_quotes(client))[0]["price"] == "2690"


@pytest.mark.parametrize(
    ("invalid_quote", "expected_detail"),
    [
        (build_quote(price="0"), "price must be positive"),
        (build_quote(price="-1"), "price must be positive"),
        (build_quote(price="1e-20"), "price must be positive"),
        (build_quote(price="1e999999"), "price must be positive"),
        (build_quote(price="NaN"), "finite number"),
        (build_quote(as_of="2025-01-15T15:01:00Z"), "in the future"),
        (build_quote(as_of="2025-01-15T14:00:00"), "timezone"),
        (build_quote(symbol="DOGEUSD"), "symbol must be one of"),
    ],
)
async def test_invalid_quote_refuses_the_whole_batch(
    client, ingest, invalid_quote, expected_detail
):
    response = await ingest("quotes", build_batch(build_quote(symbol="EURUSD"), invalid_quote))

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]
    assert await read_quotes(client) == []


@pytest.mark.parametrize("name", ["quotes", "candles"])
async def test_ingest_requires_an_api_key(client, name):
    response = await client.post(f"/ingest/{name}", json={})

    assert response.status_code == 401


@pytest.mark.parametrize("timeframe", Timeframe)
async def test_quotes_build_the_current_candle(ingest, read_candles, timeframe):
    await ingest(
        "quotes",
        build_batch(
            build_quote("2690", "2025-01-15T14:59:20Z"), build_quote("2680", "2025-01-15T14:59:10Z")
        ),
    )
    await ingest("quotes", build_batch(build_quote("2670", "2025-01-15T14:59:30Z")))
    await ingest("quotes", build_batch(build_quote("2675", "2025-01-15T14:59:40Z")))

    assert list((await read_candles(timeframe)).values()) == ["2680 2690 2670 2675"]


async def test_change_is_measured_from_the_close_at_17_00_in_new_york(client, ingest):
    await ingest(
        "quotes",
        build_batch(
            build_quote("2000", "2025-01-14T21:59:59Z"),
            build_quote("2100", "2025-01-14T22:00:00Z"),
            build_quote("2020"),
        ),
    )

    assert (await read_quotes(client))[0]["changePct"] == "1.00"


async def test_change_on_monday_is_measured_from_the_close_on_friday(client, ingest):
    await ingest(
        "quotes",
        build_batch(
            build_quote("2000", "2025-01-10T21:59:00Z"), build_quote("1990", "2025-01-13T12:00:00Z")
        ),
    )

    assert (await read_quotes(client))[0]["changePct"] == "-0.50"


async def test_change_uses_the_open_when_the_previous_close_is_months_old(client, session, ingest):
    await create_candles(session, "1h", "2024-03-12T12:00:00Z", [1000, 1001])

    await ingest(
        "quotes", build_batch(build_quote("2000", "2025-01-15T10:00:00Z"), build_quote("2040"))
    )

    assert (await read_quotes(client))[0]["changePct"] == "2.00"


async def test_sparkline_holds_the_last_24_hourly_closes(client, session, ingest):
    await create_candles(session, "1h", "2025-01-14T08:00:00Z", range(100, 131))

    await ingest("quotes", build_batch(build_quote("131")))

    assert (await read_quotes(client))[0]["sparkline"] == [str(price) for price in range(108, 132)]


async def test_quotes_reach_the_update_stream(live_client, ingest):
    async with aconnect_sse(live_client, "GET", "/updates/stream") as source:
        events = source.aiter_sse()
        await anext(events)

        await ingest("quotes", build_batch(build_quote()))

        assert (await anext(events)).json() == {
            "type": "quotes",
            "quotes": [{**build_quote("2684.3"), "changePct": "0.00"}],
        }
