"""Public web pages: legal text, account deletion, and a reset for readers without the app.

The forms need no CSRF token, because each request carries its own credentials and no cookie.
"""

from typing import Annotated

from babel.dates import format_date
from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from garita.accounts import password_reset, service
from garita.accounts.dependencies import OptionalMailer
from garita.accounts.legal_pages import get_legal_page
from garita.accounts.passwords import MIN_PASSWORD_LENGTH
from garita.core.access import Public
from garita.core.clock import PUERTO_RICO_TIME_ZONE
from garita.core.dependencies import AppDatabase, AppSettings, ClientAddress, DatabaseSession
from garita.core.error_handlers import convert_to_domain_error
from garita.core.errors import NotFoundError
from garita.core.pages import render_error_page, render_page

router = APIRouter(dependencies=[Public], include_in_schema=False)

FormText = Annotated[str, Form()]


@router.get("/legal/{slug}")
async def show_legal_page(slug: str, session: DatabaseSession) -> HTMLResponse:
    try:
        page = await get_legal_page(session, slug)
    except NotFoundError as error:
        return render_error_page(error)
    update_date = format_date(page.updated_at.astimezone(PUERTO_RICO_TIME_ZONE), "long", "es")
    return render_page("accounts/legal.html", {"page": page, "update_date": update_date})


@router.get("/account/delete")
async def show_deletion_form() -> HTMLResponse:
    return _render_form("delete.html")


@router.post("/account/delete")
async def submit_deletion_form(
    database: AppDatabase, address: ClientAddress, email: FormText = "", password: FormText = ""
) -> HTMLResponse:
    try:
        user = await service.authenticate_user(
            database, email=email, password=password, client_address=address
        )
        async with database.begin() as session:
            await service.delete_user(session, user)
    except Exception as error:
        return _render_form("delete.html", email, error)
    return render_page("accounts/deleted.html", {})


@router.get("/account/reset-code")
async def show_reset_code_form() -> HTMLResponse:
    return _render_form("reset_code.html")


@router.post("/account/reset-code")
async def submit_reset_code_form(
    database: AppDatabase, mailer: OptionalMailer, address: ClientAddress, email: FormText = ""
) -> HTMLResponse:
    try:
        await password_reset.request_reset_code(
            database, mailer, email=email, client_address=address
        )
    except Exception as error:
        return _render_form("reset_code.html", email, error)
    return _render_form("reset_password.html", email)


@router.post("/account/reset-password")
async def submit_password_reset_form(
    database: AppDatabase,
    settings: AppSettings,
    address: ClientAddress,
    email: FormText = "",
    code: FormText = "",
    password: FormText = "",
) -> HTMLResponse:
    try:
        await password_reset.reset_password(
            database, settings, email=email, code=code, password=password, client_address=address
        )
    except Exception as error:
        return _render_form("reset_password.html", email, error)
    return render_page("accounts/password_changed.html", {})


def _render_form(
    template_name: str, email: str = "", error: Exception | None = None
) -> HTMLResponse:
    """Show any error as a Spanish sentence on the form, where the API would answer with JSON."""
    domain_error = convert_to_domain_error(error) if error else None
    context = {
        "email": email,
        "error_message": domain_error.message if domain_error else None,
        "min_password_length": MIN_PASSWORD_LENGTH,
        "code_lifetime_minutes": password_reset.CODE_LIFETIME_MINUTES,
    }
    status_code = domain_error.status_code if domain_error else 200
    return render_page(f"accounts/{template_name}", context, status_code=status_code)
