from datetime import UTC, datetime

import pytest

from garita.alerts.event_types import EventType
from garita.calendar.models import EventStatus
from garita.calendar.schedule import EventTiming
from tests.factories.calendar import create_event

RELEASE_TIME = datetime(2025, 1, 14, 13, 30, tzinfo=UTC)


async def read_markers(client, symbol):
    response = await client.get(
        f"/markets/releases?symbol={symbol}"
        "&startTime=2025-01-13T00:00:00Z&endTime=2025-01-20T00:00:00Z"
    )
    return response.json()["items"]


async def test_marker_names_its_event(client, session):
    event = await create_event(session, datetime_utc=RELEASE_TIME)

    assert await read_markers(client, "XAUUSD") == [
        {
            "eventId": str(event.id),
            "datetimeUtc": "2025-01-14T13:30:00Z",
            "label": "IPC",
            "title": "IPC mensual",
            "currency": "USD",
        }
    ]


@pytest.mark.parametrize(
    ("symbol", "expected_labels"),
    [("EURUSD", {"EUR", "USD"}), ("EURJPY", {"EUR", "JPY"}), ("USOIL", {"USD"})],
)
async def test_markers_follow_the_currencies_of_the_symbol(
    client, session, symbol, expected_labels
):
    for currency in ("USD", "EUR", "JPY"):
        await create_event(
            session, datetime_utc=RELEASE_TIME, currency=currency, type=EventType.OTHER
        )

    assert {marker["label"] for marker in await read_markers(client, symbol)} == expected_labels


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"importance": 2}, id="medium importance"),
        pytest.param({"status": EventStatus.CANCELLED}, id="cancelled"),
        pytest.param({"timing": EventTiming.ALL_DAY}, id="all day"),
        pytest.param({"datetime_utc": datetime(2025, 1, 16, tzinfo=UTC)}, id="future"),
        pytest.param({"datetime_utc": datetime(2025, 1, 12, tzinfo=UTC)}, id="before the range"),
    ],
)
async def test_other_events_are_not_marked(client, session, fields):
    await create_event(session, **{"datetime_utc": RELEASE_TIME, **fields})

    assert await read_markers(client, "XAUUSD") == []
