from sqlalchemy import select

from garita.accounts.api_keys import find_api_key
from garita.accounts.models import ApiKey
from tests.helpers.console import parse_page


async def create_key_in_console(console, name="Fuente"):
    response = await console.submit("/api-key/create", {"name": name})
    return parse_page(response).css_first(".notice-primary span").text()


async def test_created_key_authenticates(console, session):
    secret = await create_key_in_console(console)

    assert (await find_api_key(session, secret)).name == "Fuente"


async def test_secret_is_shown_only_once(console):
    secret = await create_key_in_console(console)

    assert secret not in (await console.get("/api-key/list")).text


async def test_revoked_key_stops_authenticating(console, session):
    secret = await create_key_in_console(console)
    api_key_id = await session.scalar(select(ApiKey.id))

    await console.post(f"/api-key/remove/{api_key_id}")

    assert await find_api_key(session, secret) is None


async def test_markup_in_a_name_stays_text(console):
    await create_key_in_console(console, "<b>Fuente</b>")

    page = parse_page(await console.get("/api-key/list"))

    assert page.css_first("tbody td").text(strip=True) == "<b>Fuente</b>"


async def test_nul_character_gives_a_spanish_error(console):
    response = await console.submit("/api-key/create", {"name": "Fuente\0"})

    assert response.status_code == 400
    assert "no podemos guardar" in parse_page(response).css_first("[role=alert]").text()
