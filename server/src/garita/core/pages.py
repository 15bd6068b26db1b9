"""Server-rendered public pages."""

from collections.abc import Mapping
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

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
    return render_page("error.html", {"message": error.message}, status_code=error.status_code)
