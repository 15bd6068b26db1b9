"""What an editor writes in an article, and the rules that it must meet."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from garita.articles.models import ArticleCategory, ArticleKind, LevelKind
from garita.core.html import extract_text, sanitize_html

MAX_TITLE_LENGTH = 140
MAX_SUMMARY_LENGTH = 300
MAX_AUTHOR_ROLE_LENGTH = 60
MAX_BODY_LENGTH = 100_000
MAX_LEVEL_COUNT = 6
MAX_LEVEL_LABEL_LENGTH = 30


@dataclass(frozen=True, kw_only=True)
class LevelContent:
    label: str
    kind: LevelKind
    price: Decimal
    upper_price: Decimal | None = None


@dataclass(frozen=True, kw_only=True)
class ArticleContent:
    title: str
    summary: str
    body: str
    category: ArticleCategory
    kind: ArticleKind
    author_role: str
    is_premium: bool = False
    symbols: Sequence[str] = ()
    levels: Sequence[LevelContent] = ()
    cover_id: str | None = None


def clean_content(content: ArticleContent) -> ArticleContent:
    """Sanitize the body and reduce each plain text field to one line."""
    return replace(
        content,
        title=_collapse_whitespace(content.title),
        summary=_collapse_whitespace(content.summary),
        author_role=_collapse_whitespace(content.author_role),
        body=sanitize_html(content.body),
        levels=[
            replace(level, label=_collapse_whitespace(level.label)) for level in content.levels
        ],
    )


def find_content_errors(content: ArticleContent, *, is_draft: bool) -> dict[str, str]:
    """Return a Spanish sentence for each invalid field. A draft needs only its title."""
    errors = {
        "title": _check_text(content.title, MAX_TITLE_LENGTH, is_required=True),
        "summary": _check_text(content.summary, MAX_SUMMARY_LENGTH, is_required=not is_draft),
        "author_role": _check_text(
            content.author_role, MAX_AUTHOR_ROLE_LENGTH, is_required=not is_draft
        ),
        "body": _check_body(content.body, is_required=not is_draft),
        "levels": _check_levels(content),
    }
    return {field: message for field, message in errors.items() if message is not None}


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.replace("\x00", "").split())


def _check_text(text: str, max_length: int, *, is_required: bool) -> str | None:
    if is_required and not text:
        return "Completa este campo."
    if len(text) > max_length:
        return f"Usa {max_length} caracteres como máximo. Ahora hay {len(text)}."
    return None


def _check_body(body: str, *, is_required: bool) -> str | None:
    if is_required and not extract_text(body):
        return "Escribe el texto del artículo."
    if len(body) > MAX_BODY_LENGTH:
        return f"El texto supera los {MAX_BODY_LENGTH:,} caracteres, con su formato incluido."
    return None


def _check_levels(content: ArticleContent) -> str | None:
    if content.levels and not content.symbols:
        return "Elige el símbolo del gráfico en el que se dibujan los niveles."
    if len(content.levels) > MAX_LEVEL_COUNT:
        return f"Usa {MAX_LEVEL_COUNT} niveles como máximo."
    for level in content.levels:
        if not 0 < len(level.label) <= MAX_LEVEL_LABEL_LENGTH:
            return f"Cada nivel necesita una etiqueta de hasta {MAX_LEVEL_LABEL_LENGTH} caracteres."
        if level.price <= 0:
            return f"El precio de «{level.label}» debe ser mayor que cero."
        if level.upper_price is not None and level.upper_price <= level.price:
            return f"En «{level.label}», el final de la zona debe ser mayor que su precio."
    return None
