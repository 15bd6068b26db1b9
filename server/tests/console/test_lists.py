import pytest

from tests.factories.glossary import create_term
from tests.helpers.console import parse_page

QUERY = "?search=spread"


@pytest.fixture
async def list_page(console, session):
    await create_term(session, "Spread")
    return parse_page(await console.get(f"/glossary-term/list{QUERY}"))


def get_console_path(url):
    return url.partition("/console")[2]


async def test_saving_a_record_returns_to_the_same_search(console, list_page):
    edit_path = get_console_path(list_page.css_first(".row-link").attributes["href"])
    values = {"name": "Spread", "category": "trading", "definition": "Una diferencia."}

    response = await console.submit(edit_path, values)

    assert str(response.url).endswith(f"/glossary-term/list{QUERY}")


async def test_removing_a_record_returns_to_the_same_search(console, list_page):
    removal_path = get_console_path(list_page.css_first(".row-action form").attributes["action"])

    response = await console.post(removal_path)

    assert str(response.url).endswith(f"/glossary-term/list{QUERY}")


async def test_removal_question_names_the_record(list_page):
    button = list_page.css_first(".row-action button")

    assert button.attributes["data-confirm"] == "¿Eliminar «Spread»?"
