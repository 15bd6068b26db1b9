"""API keys, with which data feeds call /ingest."""

import hashlib
import secrets

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import ApiKey


async def create_api_key(session: AsyncSession, name: str) -> tuple[ApiKey, str]:
    """Return the key and its secret, which cannot be read again."""
    secret = f"garita_{secrets.token_urlsafe(32)}"
    api_key = ApiKey(name=name, secret_hash=_hash_secret(secret))
    session.add(api_key)
    await session.flush()
    return api_key, secret


async def find_api_key(session: AsyncSession, secret: str) -> ApiKey | None:
    return await session.scalar(select(ApiKey).where(ApiKey.secret_hash == _hash_secret(secret)))


async def revoke_api_key(session: AsyncSession, api_key: ApiKey) -> None:
    await session.delete(api_key)


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
