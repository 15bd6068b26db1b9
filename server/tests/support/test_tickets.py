import asyncio
from uuid import uuid4

import pytest

from garita.support.service import MAX_TICKETS_PER_DAY
from tests.factories.accounts import create_auth_headers
from tests.factories.billing import create_premium_user
from tests.helpers.console import parse_page


@pytest.fixture
async def member(session):
    return await create_premium_user(session)


@pytest.fixture(autouse=True)
async def sign_in(client, session, settings, member):
    client.headers = await create_auth_headers(session, settings, member)


def build_ticket(**changes):
    return {"id": str(uuid4()), "subject": "Duda", "message": "¿Qué es un pip, ya?", **changes}


async def list_tickets(client, **options):
    return (await client.get("/support/tickets", **options)).json()["items"]


@pytest.fixture
async def edit_path(client):
    ticket = build_ticket(subject="<b>Duda</b>", message="<script>alert(1)</script>")
    await client.post("/support/tickets", json=ticket)
    return f"/support-ticket/edit/{ticket['id']}"


@pytest.mark.parametrize("message", ["a" * 10, "a" * 2000])
async def test_new_ticket_is_open(client, message):
    response = await client.post("/support/tickets", json=build_ticket(message=message))

    assert (response.status_code, response.json()["status"]) == (201, "open")


@pytest.mark.parametrize("message", ["a" * 9, "corto" + " " * 10, "a" * 2001])
async def test_message_outside_its_length_is_refused(client, message):
    response = await client.post("/support/tickets", json=build_ticket(message=message))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["message"])


async def test_double_tap_creates_one_ticket(client):
    ticket = build_ticket()

    responses = await asyncio.gather(*(client.post("/support/tickets", json=ticket) for _ in "ab"))

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await list_tickets(client)) == 1


async def test_another_member_can_neither_list_nor_reuse_a_ticket(client, session, settings):
    ticket = build_ticket()
    await client.post("/support/tickets", json=ticket)
    headers = await create_auth_headers(session, settings, await create_premium_user(session))

    response = await client.post("/support/tickets", json=ticket, headers=headers)

    assert (response.status_code, await list_tickets(client, headers=headers)) == (409, [])


async def test_ticket_past_the_daily_limit_is_refused(client):
    for _ in range(MAX_TICKETS_PER_DAY):
        await client.post("/support/tickets", json=build_ticket())

    assert (await client.post("/support/tickets", json=build_ticket())).status_code == 429


async def test_console_shows_the_members_markup_as_text(console, edit_path):
    page = parse_page(await console.get(edit_path))

    assert page.css_first("h1").text() == "<b>Duda</b>"
    assert page.css_first(".quoted-text").text() == "<script>alert(1)</script>"


async def test_reply_reaches_the_ticket(client, console, edit_path):
    await console.submit(edit_path, {"reply": "Primera línea\r\nSegunda "})

    [ticket] = await list_tickets(client)
    assert (ticket["status"], ticket["reply"]) == ("answered", "Primera línea\nSegunda")


async def test_reply_saved_twice_sends_one_mail(console, edit_path, worker, services, member):
    await console.submit(edit_path, {"reply": "Es 0.0001."})
    await console.submit(edit_path, {"reply": "Es 0.0001."})
    await worker.drain_outbox()

    [mail] = services.mailer.sent_mails
    assert mail.recipient == member.email
    assert "Es 0.0001." in mail.text


async def test_closing_a_ticket_tells_the_member(client, console, edit_path, worker, services):
    await console.submit(edit_path, {"reply": "", "is_closed": "y"})
    await worker.drain_outbox()

    assert (await list_tickets(client))[0]["status"] == "closed"
    assert "Cerramos" in services.mailer.sent_mails[0].text


async def test_blank_subject_is_reported_as_required(client):
    response = await client.post("/support/tickets", json=build_ticket(subject=" "))

    assert response.json()["fields"] == {"subject": "Este campo es obligatorio."}
