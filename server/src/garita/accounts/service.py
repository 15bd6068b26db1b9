"""Creating accounts and checking credentials."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import User
from garita.accounts.passwords import hash_password, verify_password
from garita.core.database import Database
from garita.core.errors import InvalidInputError
from garita.core.rate_limits import RateLimit, enforce_rate_limit

SIGN_IN_LIMIT = RateLimit("sign_in", max_attempt_count=10, window=timedelta(minutes=15))


def normalize_email(email: str) -> str:
    return email.strip().lower()


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == normalize_email(email)))


async def authenticate_user(
    database: Database, *, email: str, password: str, client_address: str
) -> User:
    """Return the user whose credentials these are. No connection is held while hashing."""
    await enforce_rate_limit(database, SIGN_IN_LIMIT, f"{client_address} {normalize_email(email)}")
    async with database.begin() as session:
        user = await find_user_by_email(session, email)
    is_valid = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidInputError(
            "email and password match no account",
            code="invalid_credentials",
            message="El correo o la contraseña no coinciden.",
        )
    return user


async def create_editor(session: AsyncSession, *, email: str, password: str) -> User:
    """Make the account of email an editor with this password, creating it when it is new."""
    user = await find_user_by_email(session, email) or User(email=normalize_email(email))
    user.password_hash = await hash_password(password)
    user.is_editor = True
    session.add(user)
    await session.flush()
    return user
