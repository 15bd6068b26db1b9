"""Values derived from an article's sanitized HTML body."""

import math
import textwrap
from dataclasses import dataclass

from selectolax.lexbor import LexborHTMLParser

from garita.core.html import extract_text

WORDS_PER_MINUTE = 200
MAX_SECTION_COUNT = 4
MAX_SECTION_TEXT_LENGTH = 220

HEADING_TAGS = {"h2", "h3"}


@dataclass(frozen=True)
class Section:
    heading: str
    text: str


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
