import re
from uuid import uuid4

import pytest

from garita.console.app import VIEWS
from tests.factories.accounts import PASSWORD, create_user
from tests.helpers.console import ConsoleClient, list_console_routes, parse_page


async def test_every_console_route_sends_a_guest_to_sign_in(app, client):
    locations = {}
    for route in list_console_routes(app):
        if route.name not in ("login", "logout"):
            path = re.sub(r"\{[^}]+\}", str(uuid4()), route.path)
            response = await client.request(min(route.methods), f"/console{path}")
            locations[route.path] = response.headers.get("location")

    assert set(locations.values()) == {"http://garita.test/console/login"}


async def test_reader_cannot_sign_in(client, session):
    reader = await create_user(session)

    response = await ConsoleClient(client).submit(
        "/login", {"email": reader.email, "password": PASSWORD}
    )

    assert response.status_code == 403
    assert "no tiene acceso" in response.text


async def test_wrong_password_keeps_the_typed_email(client, editor):
    response = await ConsoleClient(client).submit(
        "/login", {"email": editor.email, "password": "wrong password"}
    )

    assert response.status_code == 422
    assert parse_page(response).css_first("#email").attributes["value"] == editor.email


async def test_sign_in_without_csrf_token_is_refused(client, editor):
    response = await client.post(
        "/console/login", data={"email": editor.email, "password": PASSWORD}
    )

    assert response.status_code == 403


async def test_write_without_csrf_token_is_refused(console):
    response = await console.client.post("/console/api-key/create", data={"name": "Fuente"})

    assert response.status_code == 403


async def test_former_editor_loses_access_at_once(console, session, editor):
    editor.is_editor = False
    await session.commit()

    assert (await console.get("/")).url.path == "/console/login"


async def test_sign_out_revokes_the_cookie(console):
    cookies_before_sign_out = dict(console.client.cookies)
    await console.post("/logout")
    console.client.cookies = cookies_before_sign_out

    assert (await console.get("/")).url.path == "/console/login"


async def test_every_menu_link_opens(console, shipped_content):
    links = parse_page(await console.get("/")).css("a.tile")

    status_codes = [
        (await console.client.get(link.attributes["href"], follow_redirects=True)).status_code
        for link in links
    ]

    assert status_codes == [200] * len(links)


@pytest.mark.parametrize("view", VIEWS)
def test_section_has_a_description(view):
    assert view.description


@pytest.mark.parametrize("view", [view for view in VIEWS if getattr(view, "can_edit", False)])
async def test_malformed_record_key_is_not_found(console, view):
    assert (await console.get(f"/{view.identity}/edit/42")).status_code == 404


async def test_sign_in_returns_to_the_requested_page(client, editor):
    console = ConsoleClient(client)
    await console.get("/releases")

    response = await console.submit("/login", {"email": editor.email, "password": PASSWORD})

    assert response.url.path == "/console/releases"
