import asyncio

import pytest
from sqlalchemy import select

from garita.accounts.models import User
from tests.factories.accounts import PASSWORD


async def sign_up(client, **fields):
    body = {"email": "ana@example.com", "password": PASSWORD, **fields}
    return await client.post("/auth/sign-up", json=body)


async def test_token_authenticates_the_new_user(client):
    grant = (await sign_up(client, displayName="  Ana \n María ")).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {grant['token']}"})

    assert response.json() == grant["user"]
    assert grant["user"]["displayName"] == "Ana María"


async def test_profile_has_only_public_fields(client):
    profile = (await sign_up(client)).json()["user"]

    assert set(profile) == {"id", "email", "displayName", "createdAt", "locale"}


async def test_email_differing_in_case_and_spaces_is_the_same_account(client):
    await sign_up(client, email=" Ana@Example.com ")

    response = await sign_up(client, email="ana@example.com")

    assert response.status_code == 409
    assert response.json()["fields"] == {"email": "Ya existe una cuenta con este correo."}


async def test_simultaneous_sign_ups_create_one_account(client):
    responses = await asyncio.gather(sign_up(client), sign_up(client))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@example",
        "ana@@example.com",
        "a na@example.com",
        "josé@example.com",
        "a\0@b.co",
    ],
)
async def test_invalid_email_is_reported_on_its_field(client, email):
    response = await sign_up(client, email=email)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["email"]


@pytest.mark.parametrize("password", ["x" * 7, "x" * 257])
async def test_password_length_is_reported_on_its_field(client, password):
    response = await sign_up(client, password=password)

    assert list(response.json()["fields"]) == ["password"]
    assert password not in response.text


async def test_lone_surrogate_in_a_password_is_refused(client):
    response = await client.post(
        "/auth/sign-up",
        content=rb'{"email": "ana@example.com", "password": "12345678\ud800"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


async def test_request_cannot_make_an_editor(client, session):
    await sign_up(client, isEditor=True)

    assert await session.scalar(select(User.is_editor)) is False
