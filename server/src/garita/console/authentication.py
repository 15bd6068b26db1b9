"""Editors' sign-in. SQLAdmin calls authenticate before every view."""

from datetime import timedelta

from sqladmin.authentication import AuthenticationBackend
from sqladmin.templating import Jinja2Templates
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.accounts.auth_sessions import (
    create_session_token,
    find_auth_session,
    revoke_auth_session,
)
from garita.accounts.models import AuthSession
from garita.accounts.service import authenticate_user
from garita.console.context import begin_session, get_console_database, get_console_settings
from garita.console.csrf import verify_csrf_token
from garita.core.dependencies import get_client_address
from garita.core.errors import DomainError, ForbiddenError
from garita.core.settings import Settings

COOKIE_LIFETIME = timedelta(days=14)
TOKEN_KEY = "token"
RETURN_PATH_KEY = "return_path"
MAX_RETURN_PATH_LENGTH = 200
"""The path is kept in the session cookie, whose size browsers limit."""


class EditorAuthentication(AuthenticationBackend):
    templates: Jinja2Templates

    def __init__(self, settings: Settings, cookie_path: str) -> None:
        super().__init__(
            settings.secret_key.get_secret_value(),
            session_cookie="garita_console",
            path=cookie_path,
            max_age=int(COOKIE_LIFETIME.total_seconds()),
            same_site="lax",
            https_only=settings.public_url.startswith("https://"),
        )

    async def login(self, request: Request) -> Response | bool:
        form = await request.form()
        email = str(form.get("email", ""))
        try:
            await verify_csrf_token(request)
            token = await _sign_in_editor(request, email, str(form.get("password", "")))
        except DomainError as error:
            context = {"error": error.message, "email": email}
            return await self.templates.TemplateResponse(
                request, "sqladmin/login.html", context, error.status_code
            )
        return_path = request.session.get(RETURN_PATH_KEY)
        request.session.clear()
        request.session[TOKEN_KEY] = token
        return RedirectResponse(return_path or request.url_for("admin:index"), 303)

    async def logout(self, request: Request) -> Response | bool:
        if request.method != "POST":
            return RedirectResponse(request.url_for("admin:index"))
        await verify_csrf_token(request)
        async with begin_session(request) as session:
            if auth_session := await _find_console_session(request, session):
                await revoke_auth_session(session, auth_session)
        request.session.clear()
        return RedirectResponse(request.url_for("admin:login"), 303)

    async def authenticate(self, request: Request) -> Response | bool:
        async with begin_session(request) as session:
            auth_session = await _find_console_session(request, session)
        if auth_session is None or not auth_session.user.is_editor:
            if request.method == "GET" and len(request.url.path) <= MAX_RETURN_PATH_LENGTH:
                request.session[RETURN_PATH_KEY] = request.url.path
            return False
        request.state.editor = auth_session.user
        await verify_csrf_token(request)
        return True


async def _sign_in_editor(request: Request, email: str, password: str) -> str:
    user = await authenticate_user(
        get_console_database(request),
        email=email,
        password=password,
        client_address=await get_client_address(request),
    )
    if not user.is_editor:
        raise ForbiddenError(
            "the account is not an editor", message="Esta cuenta no tiene acceso a la consola."
        )
    async with begin_session(request) as session:
        return await create_session_token(session, get_console_settings(request), user)


async def _find_console_session(request: Request, session: AsyncSession) -> AuthSession | None:
    token = request.session.get(TOKEN_KEY, "")
    return await find_auth_session(session, get_console_settings(request), token)
