"""Sanitizing of the rich text that editors write."""

import re

import nh3
from selectolax.lexbor import LexborHTMLParser

BLOCK_TAGS = {"p", "h2", "h3", "ul", "ol", "li", "blockquote", "pre"}
INLINE_TAGS = {"a", "strong", "em", "del", "br"}

PARAGRAPH_PATTERN = re.compile(r"<p>.*?</p>", re.DOTALL)
BLANK_LINE_PATTERN = re.compile(r"(?:<br>){2,}|(?<=<p>)<br>")


def sanitize_html(html: str) -> str:
    """Remove unsafe markup from html, and turn each blank line into a paragraph boundary.

    Trix writes Enter as <br>, so what an editor sees as two paragraphs arrives as one.
    """
    split_html = PARAGRAPH_PATTERN.sub(
        lambda paragraph: BLANK_LINE_PATTERN.sub("</p><p>", paragraph[0]), _filter_markup(html)
    )
    # Parsing closes and reopens an inline element that the split cut in two.
    body = LexborHTMLParser(f"<body>{split_html}").css("body")[0]
    for paragraph in body.css("body > p"):
        if not paragraph.text().strip():
            paragraph.decompose()
    return _filter_markup(body.inner_html or "")


def _filter_markup(html: str) -> str:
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
