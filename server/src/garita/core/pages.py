"""Server-rendered public pages."""

from collections.abc import Mapping
from pathlib import Path

from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.responses import Response
from starlette.types import Scope

from garita.core.errors import DomainError

STATIC_DIRECTORY = Path(__file__).parents[1] / "static"

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; "
    "base-uri 'none'; form-action 'self'"
)
PAGE_HEADERS = {
    "Content-Security-Policy": f"{CONTENT_SECURITY_POLICY}; frame-ancestors 'self'",
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "same-origin",
}

_environment = Environment(
    loader=PackageLoader("garita"), autoescape=True, undefined=StrictUndefined
)


class RevalidatedStaticFiles(StaticFiles):
    """File names carry no version, so a client must check each file to never mix two releases."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


def render_page(
    template_name: str,
    context: Mapping[str, object],
    *,
    status_code: int = 200,
    headers: Mapping[str, str] = PAGE_HEADERS,
) -> HTMLResponse:
    """Render a template of garita/templates. Values are escaped, and inline scripts never run."""
    html = _environment.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, headers)


def render_error_page(error: DomainError) -> HTMLResponse:
    return render_page("error.html", {"error": error}, status_code=error.status_code)
