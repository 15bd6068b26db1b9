import json
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx_sse import aconnect_sse

from garita.calendar.service import list_changes
from tests.factories.accounts import create_api_key_headers
from tests.factories.calendar import create_event

PATH = "/ingest/calendar-results"


@pytest.fixture
async def post_results(client, session):
    headers = await create_api_key_headers(session, name="Agencia")
    return lambda *results, **fields: client.post(
        PATH, json={"results": results, **fields}, headers=headers
    )


async def test_ingest_requires_an_api_key(client, session):
    event = await create_event(session)

    response = await client.post(
        PATH, json={"results": [{"eventId": str(event.id), "actual": "1"}]}
    )

    assert response.status_code == 401


async def test_ingest_releases_an_event_by_id(post_results, session):
    event = await create_event(session, consensus="0.3%")

    response = await post_results({"eventId": str(event.id), "actual": "0.4"})

    [item] = response.json()["items"]
    assert (item["actual"], item["status"], item["surprise"]) == ("0.4%", "released", "above")


async def test_ingest_finds_the_nearest_event_of_a_source_title(post_results, session):
    earlier_event = await create_event(session, source_title="CPI m/m")
    later_time = earlier_event.datetime_utc + timedelta(hours=3)
    later_event = await create_event(
        session, indicator=earlier_event.indicator, datetime_utc=later_time
    )

    response = await post_results(
        {
            "currency": "USD",
            "sourceTitle": "CPI m/m",
            "datetimeUtc": (later_time - timedelta(minutes=5)).isoformat(),
            "actual": "0.4%",
        }
    )

    assert response.json()["items"][0]["id"] == str(later_event.id)


async def test_ingest_records_the_key_as_the_author(post_results, session):
    event = await create_event(session)

    await post_results({"eventId": str(event.id), "actual": "0.4"})

    assert [change.author for change in await list_changes(session, [event.id])] == ["API: Agencia"]


async def test_ingest_accepts_a_far_value_only_when_confirmed(post_results, session):
    event = await create_event(session, consensus="0.3%")
    result = {"eventId": str(event.id), "actual": "4"}

    refusal = await post_results(result)
    confirmation = await post_results(result, isConfirmed=True)

    assert refusal.json()["code"] == "confirmation_required"
    assert confirmation.json()["items"][0]["actual"] == "4%"


async def test_ingest_names_a_rejected_event_by_its_id(post_results, session):
    event = await create_event(session)

    response = await post_results({"eventId": str(event.id), "actual": "alto"})

    assert response.json()["detail"].startswith(f"event {event.id}")


async def test_ingest_applies_nothing_when_one_event_is_unknown(post_results, session):
    event = await create_event(session)

    response = await post_results(
        {"eventId": str(event.id), "actual": "0.4"}, {"eventId": str(uuid4()), "actual": "0.4"}
    )

    await session.refresh(event)
    assert (response.status_code, event.actual) == (404, None)


@pytest.mark.parametrize(
    "results",
    [
        [{"actual": "0.4"}],
        [{"eventId": str(uuid4()), "actual": " "}],
        [{"eventId": str(uuid4()), "actual": "0.4"}] * 2,
    ],
    ids=["no event", "no outcome", "same event twice"],
)
async def test_ingest_rejects_an_incomplete_or_repeated_result(post_results, results):
    assert (await post_results(*results)).status_code == 422


async def test_release_replaces_the_cached_event(post_results, client, session):
    event = await create_event(session)
    await client.get(f"/calendar/events/{event.id}")

    await post_results({"eventId": str(event.id), "actual": "0.4"})

    assert (await client.get(f"/calendar/events/{event.id}")).json()["event"]["actual"] == "0.4%"


async def test_release_reaches_an_open_update_stream(post_results, live_client, session):
    event = await create_event(session)

    async with aconnect_sse(live_client, "GET", "/updates/stream") as stream:
        updates = stream.aiter_sse()
        await anext(updates)
        await post_results({"eventId": str(event.id), "actual": "0.4"})

        assert json.loads((await anext(updates)).data) == {"type": "calendar"}
