"""Sanitizing of the rich text that editors write."""

import nh3
from selectolax.lexbor import LexborHTMLParser

BLOCK_TAGS = {"p", "h2", "h3", "ul", "ol", "li", "blockquote", "pre"}
INLINE_TAGS = {"a", "strong", "em", "del", "br"}


def sanitize_html(html: str) -> str:
    """Keep paragraphs, headings, lists, quotes, emphasis and absolute links; drop the rest."""
    return nh3.clean(
        html,
        tags=BLOCK_TAGS | INLINE_TAGS,
        attributes={"a": {"href"}},
        url_schemes={"http", "https", "mailto"},
        url_relative="deny",
    ).strip()


def extract_text(html: str) -> str:
    """Return the words of html, separated by single spaces."""
    document = LexborHTMLParser(html)
    for element in document.css(", ".join(BLOCK_TAGS | {"br"})):
        element.insert_before(" ")
        element.insert_after(" ")
    return " ".join(document.text().split())
