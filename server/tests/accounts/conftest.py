import re

import httpx
import pytest
from passlib.context import CryptContext

from garita.accounts import passwords
from tests.factories.accounts import PASSWORD, create_auth_headers, create_user


@pytest.fixture(autouse=True)
def fast_hashing(monkeypatch):
    context = CryptContext.from_string(passwords._context.to_string())
    context.update(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "_context", context)


@pytest.fixture
async def user(session):
    return await create_user(session, email="ana@example.com", display_name="Ana")


@pytest.fixture
async def headers(session, settings, user):
    return await create_auth_headers(session, settings, user)


@pytest.fixture
def sign_in(app):
    async def post_credentials(email="ana@example.com", password=PASSWORD, address="192.0.2.1"):
        transport = httpx.ASGITransport(app, client=(address, 1234))
        async with httpx.AsyncClient(transport=transport, base_url="http://garita.test") as client:
            return await client.post("/auth/sign-in", json={"email": email, "password": password})

    return post_credentials


@pytest.fixture
def read_mailed_code(worker, services):
    async def read_latest_code():
        await worker.drain_outbox()
        return re.search(r"\d{6}", services.mailer.sent_mails[-1].text).group()

    return read_latest_code
