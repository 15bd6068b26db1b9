from tests.factories.glossary import create_term
from tests.helpers.console import parse_page

FORM_VALUES = {
    "name": "Spread",
    "category": "trading",
    "definition": "Diferencia entre\r\ndos precios.",
    "aliases": "spreads; diferencial, ",
}


async def list_items(client):
    return (await client.get("/glossary")).json()["items"]


async def test_created_term_reaches_the_api(console, client):
    await console.submit("/glossary-term/create", FORM_VALUES)

    [item] = await list_items(client)
    assert item["definition"] == "Diferencia entre dos precios."
    assert item["aliases"] == ["spreads", "diferencial"]


async def test_edited_term_keeps_its_own_name(console, client, session):
    term = await create_term(session, "Spread")

    await console.submit(f"/glossary-term/edit/{term.id}", FORM_VALUES)

    assert (await list_items(client))[0]["definition"] == "Diferencia entre dos precios."


async def test_duplicate_name_is_explained_and_keeps_the_typed_values(console, session):
    await create_term(session, "Diferencial", aliases=["spread"])

    page = parse_page(await console.submit("/glossary-term/create", FORM_VALUES))

    assert page.css_first("#name-error").text() == "«Spread» ya pertenece al término «Diferencial»."
    assert "dos precios" in page.css_first("textarea").text()


async def test_removed_term_leaves_the_cached_glossary(console, client, session):
    term = await create_term(session)
    await list_items(client)

    await console.post(f"/glossary-term/remove/{term.id}")

    assert await list_items(client) == []


async def test_search_finds_a_term_by_alias(console, session):
    await create_term(session, "IPC", aliases=["CPI"])
    await create_term(session, "Spread")

    page = parse_page(await console.get("/glossary-term/list?search=cpi&category=trading"))

    assert [link.text() for link in page.css(".row-link")] == ["IPC"]


async def test_markup_in_a_term_stays_text(console, session):
    await create_term(session, "<b>Pip</b>")

    page = parse_page(await console.get("/glossary-term/list"))

    assert page.css_first(".row-link").text() == "<b>Pip</b>"
