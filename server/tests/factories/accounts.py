from uuid import uuid4

from passlib.hash import bcrypt_sha256

from garita.accounts.api_keys import create_api_key
from garita.accounts.auth_sessions import create_session_token
from garita.accounts.models import User

PASSWORD = "correct horse battery"
FAST_PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


async def create_user(session, **fields):
    defaults = {"email": f"{uuid4().hex[:12]}@example.com", "password_hash": FAST_PASSWORD_HASH}
    user = User(**{**defaults, **fields})
    session.add(user)
    await session.commit()
    return user


async def create_auth_headers(session, settings, user):
    token = await create_session_token(session, settings, user)
    await session.commit()
    return {"Authorization": f"Bearer {token}"}


async def create_api_key_headers(session, name="Fuente de prueba"):
    _api_key, secret = await create_api_key(session, name)
    await session.commit()
    return {"X-API-Key": secret}
