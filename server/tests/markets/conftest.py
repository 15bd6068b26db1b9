from datetime import UTC, datetime

import pytest

from garita.accounts.api_keys import create_api_key


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    """Wednesday at 10:00 in New York. The trading day started at 22:00 UTC on Tuesday."""
    time_machine.move_to(datetime(2025, 1, 15, 15, tzinfo=UTC), tick=False)


@pytest.fixture
async def ingest(client, session):
    """Posts a body to /ingest/<name> with an API key."""
    _, secret = await create_api_key(session, "Feed")
    await session.commit()
    headers = {"X-API-Key": secret}
    return lambda name, body: client.post(f"/ingest/{name}", json=body, headers=headers)


@pytest.fixture
def read_candles(client):
    """Returns a timeframe's candles as {startTime: "open high low close"}."""

    async def read_candles(timeframe, symbol="XAUUSD"):
        response = await client.get(
            "/markets/candles", params={"symbol": symbol, "timeframe": timeframe}
        )
        return {
            item["startTime"]: f"{item['open']} {item['high']} {item['low']} {item['close']}"
            for item in response.json()["items"]
        }

    return read_candles
