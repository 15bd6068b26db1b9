"""An article's HTML body, and the values derived from it."""

import math
import re
import textwrap
from dataclasses import dataclass

from selectolax.lexbor import LexborHTMLParser

from garita.core.html import extract_text, sanitize_html

WORDS_PER_MINUTE = 200
MAX_SECTION_COUNT = 4
MAX_SECTION_TEXT_LENGTH = 220

HEADING_TAGS = {"h2", "h3"}

PARAGRAPH_PATTERN = re.compile(r"<p>.*?</p>", re.DOTALL)
BLANK_LINE_PATTERN = re.compile(r"(?:<br>){2,}|(?<=<p>)<br>")


@dataclass(frozen=True)
class Section:
    heading: str
    text: str


def clean_body(html: str) -> str:
    """Sanitize html, and turn each blank line into a paragraph boundary.

    Trix writes Enter as <br>, so what an editor sees as two paragraphs arrives as one.
    """
    split_html = PARAGRAPH_PATTERN.sub(
        lambda paragraph: BLANK_LINE_PATTERN.sub("</p><p>", paragraph[0]), sanitize_html(html)
    )
    # Parsing closes and reopens an inline element that the split cut in two.
    body = LexborHTMLParser(f"<body>{split_html}").css("body")[0]
    for paragraph in body.css("body > p"):
        if not paragraph.text().strip():
            paragraph.decompose()
    return sanitize_html(body.inner_html or "")


def calculate_reading_minutes(html: str) -> int:
    word_count = len(extract_text(html).split())
    return max(1, math.ceil(word_count / WORDS_PER_MINUTE))


def extract_sections(html: str) -> list[Section]:
    """Pair each heading with the first block under it. A heading with no text is skipped."""
    sections = []
    heading = None
    for block in LexborHTMLParser(html).css("body > *"):
        text = extract_text(block.html or "")
        if not text:
            continue
        if block.tag in HEADING_TAGS:
            heading = text
        elif heading is not None:
            excerpt = textwrap.shorten(text, MAX_SECTION_TEXT_LENGTH, placeholder="…")
            sections.append(Section(heading, excerpt))
            heading = None
    return sections[:MAX_SECTION_COUNT]
