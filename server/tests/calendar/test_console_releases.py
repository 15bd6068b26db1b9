from datetime import timedelta

import pytest

from garita.calendar.models import EventStatus
from garita.core.clock import get_current_time
from tests.factories.calendar import create_event
from tests.helpers.console import parse_page


@pytest.fixture
async def event(session):
    return await create_event(session, consensus="0.3%", previous="0.2%", is_headline=True)


def read_confirmation(response):
    return parse_page(response).css_first("[name=confirmed_results]").attributes["value"]


async def test_form_holds_the_events_of_one_country_and_instant(console, session, event):
    instant = event.datetime_utc
    await create_event(session, title="IPC anual", datetime_utc=instant)
    await create_event(session, title="IPC de Canadá", country="CA", datetime_utc=instant)
    await create_event(session, title="Más tarde", datetime_utc=instant + timedelta(hours=1))

    page = parse_page(await console.get(f"/releases/{event.id}"))

    assert [node.text() for node in page.css(".release-title strong")] == [
        "IPC mensual",
        "IPC anual",
    ]


async def test_form_focuses_the_first_row_without_a_result(console, session, event):
    pending_event = await create_event(session, datetime_utc=event.datetime_utc)

    response = await console.submit(f"/releases/{event.id}", {f"actual-{event.id}": "0,4"})

    focused_input = parse_page(response).css_first("[autofocus]")
    assert focused_input.attributes["name"] == f"actual-{pending_event.id}"


async def test_submit_releases_the_event_and_logs_the_editor(console, session, event, editor):
    response = await console.submit(f"/releases/{event.id}", {f"actual-{event.id}": "0,4"})

    await session.refresh(event)
    assert (event.actual, event.status) == ("0.4%", EventStatus.RELEASED)
    assert editor.email in parse_page(response).css_first("tbody").text()


async def test_far_value_is_released_after_its_confirmation(console, session, event):
    values = {f"actual-{event.id}": "4"}
    question = await console.submit(f"/releases/{event.id}", values)

    await console.post(
        f"/releases/{event.id}", {**values, "confirmed_results": read_confirmation(question)}
    )

    await session.refresh(event)
    assert "4% está lejos del consenso de 0.3%" in question.text
    assert event.actual == "4%"


async def test_confirmation_does_not_cover_another_far_value(console, session, event):
    question = await console.submit(f"/releases/{event.id}", {f"actual-{event.id}": "4"})

    await console.post(
        f"/releases/{event.id}",
        {f"actual-{event.id}": "40", "confirmed_results": read_confirmation(question)},
    )

    await session.refresh(event)
    assert event.actual is None


async def test_invalid_value_stays_in_its_field_as_text(console, event):
    response = await console.submit(f"/releases/{event.id}", {f"actual-{event.id}": '"><b>4'})

    page = parse_page(response)
    assert page.css_first("[aria-invalid]").attributes["value"] == '"><b>4'
    assert page.css_first("main b") is None


async def test_blank_form_asks_for_a_value(console, event):
    response = await console.submit(f"/releases/{event.id}")

    assert "Escribe un dato o un resumen." in response.text


async def test_list_focuses_the_pending_group_nearest_to_now(console, session):
    now = get_current_time()
    await create_event(session, datetime_utc=now, actual="1%", status=EventStatus.RELEASED)
    due_event = await create_event(session, datetime_utc=now + timedelta(minutes=10))
    await create_event(session, datetime_utc=now - timedelta(hours=3))

    page = parse_page(await console.get("/releases"))

    assert page.css_first("[autofocus]").attributes["href"].endswith(str(due_event.id))


async def test_release_form_requires_a_signed_in_editor(client, event):
    response = await client.get(f"/console/releases/{event.id}")

    assert response.headers["location"].endswith("/console/login")
