"""Password hashing. A hash takes about 350 ms, so it runs in a thread."""

import asyncio

from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

# Plain bcrypt ignores everything after byte 72.
_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return str(await asyncio.to_thread(_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time whether or not there is a password_hash to compare with."""
    return bool(await asyncio.to_thread(_context.verify, password, password_hash))
