import pytest

from tests.factories.accounts import PASSWORD
from tests.helpers.console import parse_page


@pytest.mark.parametrize(
    ("slug", "expected_title"),
    [("terms", "Términos de uso"), ("privacy", "Política de privacidad")],
)
async def test_legal_page_ships_with_text(client, shipped_content, slug, expected_title):
    page = parse_page(await client.get(f"/legal/{slug}"))

    assert page.css_first("h1").text() == expected_title
    assert page.css(".prose h2")


@pytest.mark.parametrize("slug", ["cookies", "%00"])
async def test_unknown_legal_page_is_an_html_404(client, slug):
    response = await client.get(f"/legal/{slug}")

    assert (response.status_code, response.headers["Content-Type"][:9]) == (404, "text/html")


async def test_deletion_page_warns_about_the_subscription(client):
    assert "no cancela tu suscripción" in (await client.get("/account/delete")).text


async def test_deletion_page_deletes_the_account(client, user, headers):
    values = {"email": " Ana@Example.com", "password": PASSWORD}

    response = await client.post("/account/delete", data=values)

    assert parse_page(response).css_first("h1").text() == "Cuenta eliminada"
    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_deletion_page_refuses_a_wrong_password(client, user, headers):
    response = await client.post("/account/delete", data={"email": user.email, "password": "x"})

    assert "no coinciden" in parse_page(response).css_first("[role=alert]").text()
    assert (await client.get("/me", headers=headers)).status_code == 200


async def test_form_keeps_the_typed_email_as_text(client):
    email = '"><b>ana</b>'

    page = parse_page(await client.post("/account/delete", data={"email": email}))

    assert page.css_first("#email").attributes["value"] == email


@pytest.mark.parametrize("path", ["delete", "reset-code", "reset-password"])
@pytest.mark.parametrize("text", ["", "ana\0@example.com", "x" * 10_000])
async def test_form_explains_bad_input(client, path, text):
    values = {"email": text, "code": text, "password": text}

    response = await client.post(f"/account/{path}", data=values)

    assert response.status_code == 422
    assert parse_page(response).css_first("[role=alert]")


async def test_reset_pages_set_the_password(client, user, read_mailed_code, sign_in):
    page = parse_page(await client.post("/account/reset-code", data={"email": user.email}))
    values = {
        "email": page.css_first("[name=email]").attributes["value"],
        "code": f" {await read_mailed_code()} ",
        "password": "a newer password",
    }

    await client.post(page.css_first("form").attributes["action"], data=values)

    assert (await sign_in(password="a newer password")).status_code == 200
