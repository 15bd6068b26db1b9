"""Password hashing. A hash takes about 350 ms, so it runs in a thread."""

import asyncio
import os
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from garita.accounts.errors import InvalidFieldError

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

# Plain bcrypt ignores everything after byte 72.
_context = CryptContext(schemes=["bcrypt_sha256"])

# A burst of sign-ins must not fill the event loop's default executor, which also resolves hosts.
_executor = ThreadPoolExecutor(max_workers=os.cpu_count(), thread_name_prefix="password")


def validate_password(password: str) -> None:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidFieldError(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
            code="invalid_password",
            field_name="password",
            message=f"Usa entre {MIN_PASSWORD_LENGTH} y {MAX_PASSWORD_LENGTH} caracteres.",
        )


async def hash_password(password: str) -> str:
    validate_password(password)
    loop = asyncio.get_running_loop()
    return str(await loop.run_in_executor(_executor, _context.hash, _normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time whether or not there is a password_hash to compare with."""
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    loop = asyncio.get_running_loop()
    secret = _normalize_password(password)
    return bool(await loop.run_in_executor(_executor, _context.verify, secret, password_hash))


def _normalize_password(password: str) -> str:
    """Keyboards send "ñ" as one code point or as two."""
    return unicodedata.normalize("NFC", password)
