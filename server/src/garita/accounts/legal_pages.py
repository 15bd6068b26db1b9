"""The terms of use and the privacy policy, which the operator edits in the console."""

from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.errors import InvalidFieldError
from garita.accounts.models import LegalPage
from garita.core.errors import NotFoundError
from garita.core.html import extract_text, sanitize_html

SLUGS = ("terms", "privacy")


async def get_legal_page(session: AsyncSession, slug: str) -> LegalPage:
    page = await session.get(LegalPage, slug) if slug in SLUGS else None
    if page is None:
        raise NotFoundError(f"no legal page has the slug {slug!r}")
    return page


def update_legal_page(page: LegalPage, *, title: str, body: str) -> None:
    sanitized_body = sanitize_html(body)
    if not extract_text(sanitized_body):
        raise InvalidFieldError(
            "body has no text", code="empty_body", field_name="body", message="Escribe el texto."
        )
    page.title = title
    page.body = sanitized_body
