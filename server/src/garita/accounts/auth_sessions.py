"""Session tokens: a signed reference to a row, so that revoking one takes effect at once."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import AuthSession, User
from garita.core.clock import get_current_time
from garita.core.settings import Settings

ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)


async def create_session_token(session: AsyncSession, settings: Settings, user: User) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + IDLE_TIMEOUT)
    session.add(auth_session)
    await session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(settings), ALGORITHM)


async def find_auth_session(
    session: AsyncSession, settings: Settings, token: str
) -> AuthSession | None:
    """Return the session of token, or None when it is forged, revoked or expired."""
    try:
        claims = jwt.decode(
            token, _load_signing_key(settings), [ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError:
        return None
    auth_session = await session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None or auth_session.expires_at <= get_current_time():
        return None
    return auth_session


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
