"""The access rules that routes declare as dependencies."""

from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer

from garita.accounts.api_keys import find_api_key
from garita.accounts.auth_sessions import extend_auth_session, find_auth_session
from garita.accounts.models import ApiKey, AuthSession, User
from garita.core.access import register_access_rule
from garita.core.dependencies import AppSettings, DatabaseSession
from garita.core.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
ApiKeySecret = Annotated[str | None, Depends(APIKeyHeader(name="X-API-Key", auto_error=False))]


async def forbid_caching(response: Response) -> None:
    """Keep the response out of the phone's HTTP cache, which a sign-out does not clear."""
    response.headers["Cache-Control"] = "private, no-store"


@register_access_rule
async def require_auth_session(
    credentials: BearerCredentials,
    session: DatabaseSession,
    settings: AppSettings,
    response: Response,
) -> AuthSession:
    await forbid_caching(response)
    if credentials is None:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    auth_session = await find_auth_session(session, settings, credentials.credentials)
    if auth_session is None:
        raise UnauthorizedError("the bearer token is invalid, revoked or expired")
    await extend_auth_session(session, auth_session)
    # Returns the connection to the pool, so that the route can rate limit or wait without one.
    await session.commit()
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(require_auth_session)]


async def require_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


@register_access_rule
async def find_user(
    credentials: BearerCredentials,
    session: DatabaseSession,
    settings: AppSettings,
    response: Response,
) -> User | None:
    """Allow guests. A token that is present must still be valid."""
    if credentials is None:
        return None
    return (await require_auth_session(credentials, session, settings, response)).user


@register_access_rule
async def require_api_key(secret: ApiKeySecret, session: DatabaseSession) -> ApiKey:
    api_key = await find_api_key(session, secret) if secret else None
    if api_key is None:
        raise UnauthorizedError(
            "the X-API-Key header must hold an active API key",
            code="invalid_api_key",
            message="La clave de API no es válida.",
        )
    return api_key


CurrentUser = Annotated[User, Depends(require_user)]
OptionalUser = Annotated[User | None, Depends(find_user)]
RequireApiKey = Annotated[ApiKey, Depends(require_api_key)]
