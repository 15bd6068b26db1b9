"""Session tokens: a signed reference to a row, so that revoking one takes effect at once."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.errors import InvalidCredentialsError
from garita.accounts.models import AuthSession, User
from garita.core.clock import get_current_time
from garita.core.errors import UnauthorizedError
from garita.core.settings import Settings

ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
EXTENSION_INTERVAL = timedelta(days=1)


async def create_session_token(session: AsyncSession, settings: Settings, user: User) -> str:
    """Start a session for user, unless the password changed since user was loaded."""
    # The lock orders this against a password change, which must revoke every earlier sign-in.
    is_password_current = await session.scalar(
        select(User.password_hash == user.password_hash)
        .where(User.id == user.id)
        .with_for_update(read=True)
    )
    if not is_password_current:
        raise InvalidCredentialsError("the password changed during the sign-in")
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + IDLE_TIMEOUT)
    session.add(auth_session)
    await session.flush()
    return _encode_token(settings, auth_session)


async def rotate_session_token(
    session: AsyncSession, settings: Settings, auth_session: AuthSession
) -> str:
    """Revoke the token of auth_session and return another. Rows tied to the session stay."""
    rotated_session = await session.scalar(
        update(AuthSession)
        .where(AuthSession.id == auth_session.id, AuthSession.token_id == auth_session.token_id)
        .values(token_id=uuid4())
        .returning(AuthSession)
    )
    if rotated_session is None:
        raise UnauthorizedError("the bearer token was revoked during the request")
    return _encode_token(settings, rotated_session)


async def find_auth_session(
    session: AsyncSession, settings: Settings, token: str
) -> AuthSession | None:
    """Return the session of token, or None when it is forged, revoked or expired."""
    try:
        claims = jwt.decode(
            token, _load_signing_key(settings), [ALGORITHM], options={"require": ["sid", "jti"]}
        )
    except jwt.InvalidTokenError:
        return None
    return await session.scalar(
        select(AuthSession).where(
            AuthSession.id == UUID(claims["sid"]),
            AuthSession.token_id == UUID(claims["jti"]),
            AuthSession.expires_at > get_current_time(),
        )
    )


async def extend_auth_session(session: AsyncSession, auth_session: AuthSession) -> None:
    """Restart the idle timeout, with at most one write in each EXTENSION_INTERVAL."""
    expires_at = get_current_time() + IDLE_TIMEOUT
    if expires_at - auth_session.expires_at >= EXTENSION_INTERVAL:
        await session.execute(
            update(AuthSession)
            .where(AuthSession.id == auth_session.id)
            .values(expires_at=expires_at)
        )


async def revoke_auth_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))


async def revoke_user_sessions(
    session: AsyncSession, user: User, *, kept_session: AuthSession | None = None
) -> None:
    statement = delete(AuthSession).where(AuthSession.user_id == user.id)
    if kept_session is not None:
        statement = statement.where(AuthSession.id != kept_session.id)
    await session.execute(statement)


async def delete_expired_sessions(session: AsyncSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))


def _encode_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "jti": str(auth_session.token_id),
    }
    return jwt.encode(claims, _load_signing_key(settings), ALGORITHM)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
