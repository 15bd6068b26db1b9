import pytest

from garita.console.accounts.views import UserView
from tests.factories.accounts import create_user
from tests.helpers.console import parse_page

TERMS_FORM_PATH = "/legal-page/edit/terms"


def list_first_cells(response):
    return [cell.text(strip=True) for cell in parse_page(response).css("tbody td:first-child")]


async def test_user_search_matches_part_of_an_email_literally(console, session):
    await create_user(session, email="ana_luz@example.com")
    await create_user(session, email="anaxluz@example.com")

    response = await console.get("/user/list", params={"search": " A_Luz"})

    assert list_first_cells(response) == ["ana_luz@example.com"]


async def test_user_search_stops_counting_at_the_limit(console, session, monkeypatch):
    monkeypatch.setattr(UserView, "max_search_count", 30)
    for index in range(31):
        await create_user(session, email=f"lector{index}@example.com")

    response = await console.get("/user/list", params={"search": "lector"})

    assert parse_page(response).css_first(".pagination .caption").text() == "1–25 de 30 o más"


async def test_markup_in_a_display_name_stays_text(console, session):
    await create_user(session, display_name="<b>Ana</b>")

    assert "<b>Ana</b>" in parse_page(await console.get("/user/list")).css_first("tbody").text()


@pytest.mark.parametrize("path", ["create", "edit/{id}", "details/{id}", "export/csv"])
async def test_user_section_offers_only_the_list(console, user, path):
    response = await console.get(f"/user/{path.format(id=user.id)}")

    assert response.status_code == 403


async def test_edited_terms_are_published_sanitized(console, client, shipped_content):
    values = {"title": "Condiciones", "body": "<p>Nuevo texto</p><script>alert(1)</script>"}

    await console.submit(TERMS_FORM_PATH, values)

    page = parse_page(await client.get("/legal/terms"))
    assert page.css_first("h1").text() == "Condiciones"
    assert page.css_first(".prose").inner_html == "<p>Nuevo texto</p>"


async def test_empty_terms_are_refused(console, shipped_content):
    response = await console.submit(TERMS_FORM_PATH, {"title": "Términos", "body": "<p><br></p>"})

    assert parse_page(response).css_first(".field-error").text(strip=True) == "Escribe el texto."
