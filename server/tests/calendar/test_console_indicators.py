from tests.factories.calendar import create_event, create_indicator
from tests.helpers.console import parse_page

FORM_VALUES = {
    "title": "Peaje de camiones",
    "subject": "Peaje de camiones de Alemania",
    "explanation": "Mide el tráfico de carga.",
    "country": "DE",
    "type": "other",
    "unit": "",
    "currency": "EUR",
    "source_title": "German Truck Toll",
}


async def test_save_renames_cached_events_and_ends_the_review(console, client, session):
    indicator = await create_indicator(session, needs_review=True)
    event = await create_event(session, indicator=indicator)
    await client.get(f"/calendar/events/{event.id}")

    await console.submit(f"/indicator/edit/{indicator.id}", FORM_VALUES)

    await session.refresh(indicator)
    detail = (await client.get(f"/calendar/events/{event.id}")).json()
    assert (detail["event"]["title"], indicator.needs_review) == ("Peaje de camiones", False)


async def test_create_refuses_a_source_title_that_differs_only_in_case(console):
    await console.submit("/indicator/create", FORM_VALUES)

    response = await console.submit(
        "/indicator/create", {**FORM_VALUES, "source_title": "german truck toll"}
    )

    assert "Ya hay un indicador" in parse_page(response).css_first("#source_title-error").text()


async def test_list_puts_unreviewed_indicators_first(console, session):
    await create_indicator(session, title="A reviewed")
    await create_indicator(session, title="Z unreviewed", needs_review=True)

    page = parse_page(await console.get("/indicator/list"))

    assert [link.text() for link in page.css(".row-link")] == ["Z unreviewed", "A reviewed"]
