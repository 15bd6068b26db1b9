from garita.core.clock import get_current_time
from tests.factories.assistant import create_report
from tests.helpers.console import parse_page


async def test_start_page_counts_only_the_pending_reports(console, session):
    await create_report(session)
    await create_report(session, reviewed_at=get_current_time())

    page = parse_page(await console.get("/"))

    assert page.css_first('.stat[href$="answer-reports"] strong').text() == "1"


async def test_every_count_links_to_its_list(console):
    links = parse_page(await console.get("/")).css("a.stat")

    responses = [await console.client.get(link.attributes["href"]) for link in links]

    assert {response.status_code for response in responses} == {200}


async def test_menu_expands_the_category_of_the_current_page(console):
    page = parse_page(await console.get("/quotes"))

    assert page.css_first("details[open] [aria-current]").text(strip=True) == "Cotizaciones"
