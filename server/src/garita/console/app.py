"""Assembles the editors' console on SQLAdmin."""

from pathlib import Path

from fastapi import FastAPI
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import Response

from garita.console.accounts.views import VIEWS as ACCOUNTS_VIEWS
from garita.console.api_keys import ApiKeyView
from garita.console.articles.views import VIEWS as ARTICLES_VIEWS
from garita.console.assistant.views import VIEWS as ASSISTANT_VIEWS
from garita.console.authentication import EditorAuthentication
from garita.console.billing.views import VIEWS as BILLING_VIEWS
from garita.console.calendar.views import VIEWS as CALENDAR_VIEWS
from garita.console.course.views import VIEWS as COURSE_VIEWS
from garita.console.csrf import get_csrf_token
from garita.console.formats import (
    format_badge,
    format_count,
    format_date,
    format_decimal,
    format_instant,
)
from garita.console.glossary.views import VIEWS as GLOSSARY_VIEWS
from garita.console.headers import PrivateHeadersMiddleware
from garita.console.markets.views import VIEWS as MARKETS_VIEWS
from garita.console.sections import ConsoleSection
from garita.console.snapshots.views import VIEWS as SNAPSHOTS_VIEWS
from garita.console.start_page import AdminWithStartPage
from garita.console.support.views import VIEWS as SUPPORT_VIEWS
from garita.core.database import Database
from garita.core.error_handlers import convert_to_domain_error
from garita.core.errors import DomainError
from garita.core.settings import Settings

CONSOLE_PATH = "/console"
MENU_CATEGORIES = ("Contenido", "Calendario", "Mercados", "Miembros", "Ajustes")
EXPANDED_CATEGORIES = ("Contenido", "Calendario")
"""The menu collapses the others, except that of the current page."""

VIEWS: list[type[ConsoleSection]] = [
    *ARTICLES_VIEWS,
    *GLOSSARY_VIEWS,
    *CALENDAR_VIEWS,
    *MARKETS_VIEWS,
    *SNAPSHOTS_VIEWS,
    *COURSE_VIEWS,
    *SUPPORT_VIEWS,
    *ASSISTANT_VIEWS,
    *BILLING_VIEWS,
    *ACCOUNTS_VIEWS,
    ApiKeyView,
]


def mount_console(app: FastAPI, settings: Settings, database: Database) -> None:
    authentication = EditorAuthentication(settings, CONSOLE_PATH)
    console = AdminWithStartPage(
        app,
        # SQLAdmin reconfigures the session factory that it receives, so it gets its own.
        session_maker=async_sessionmaker(database.engine),
        base_url=CONSOLE_PATH,
        title="Garita",
        templates_dir=str(Path(__file__).parent / "templates"),
        middlewares=[Middleware(PrivateHeadersMiddleware)],
        authentication_backend=authentication,
    )
    authentication.templates = console.templates
    console.templates.env.globals.update(
        get_csrf_token=get_csrf_token,
        menu_categories=MENU_CATEGORIES,
        expanded_categories=EXPANDED_CATEGORIES,
    )
    console.templates.env.filters.update(
        format_badge=format_badge,
        format_count=format_count,
        format_date=format_date,
        format_decimal=format_decimal,
        format_instant=format_instant,
    )
    for view in VIEWS:
        console.add_view(view)

    async def render_error(request: Request, error: Exception) -> Response:
        domain_error = convert_to_domain_error(error)
        return await console.templates.TemplateResponse(
            request, "console/error.html", {"error": domain_error}, domain_error.status_code
        )

    console_app = console.admin
    console_app.state = app.state
    console_app.add_route("/logout", console.logout, methods=["POST"])
    for error_class in (DomainError, HTTPException, SQLAlchemyError, Exception):
        console_app.add_exception_handler(error_class, render_error)


def get_upload_limits() -> dict[str, int]:
    """Return the body size limit of each path prefix that takes uploads."""
    return {
        f"{CONSOLE_PATH}/{view.identity}": view.max_body_size
        for view in VIEWS
        if view.max_body_size is not None
    }
