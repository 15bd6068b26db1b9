"""Build regular expressions over normalized text: unaccented words between single spaces."""

import re

MAX_GAP_WORD_COUNT = 4

# A gap is bounded, so a pattern with several of them cannot backtrack over the whole text.
GAP = rf"(?: \w+){{0,{MAX_GAP_WORD_COUNT}}}"
LONG_GAP = rf"(?: \w+){{0,{2 * MAX_GAP_WORD_COUNT}}}"


def split_entries(entries: str) -> list[str]:
    """Return the items of a comma-separated list, which may span lines."""
    return [" ".join(entry.split()) for entry in entries.split(",") if entry.strip()]


def join_patterns(*patterns: str) -> str:
    return f"(?:{'|'.join(patterns)})"


def build_group(entries: str) -> str:
    """Return a pattern that matches any of the comma-separated entries, each a pattern itself.

    An entry cannot hold a comma, so it cannot hold GAP or another "{m,n}" quantifier.
    """
    return join_patterns(*split_entries(entries))


def build_noun_group(entries: str) -> str:
    """Return the pattern of build_group, with an optional plural ending."""
    return f"(?:{build_group(entries)}(?:e?s)?)"


def exclude_preceding(entries: str) -> str:
    """Return an assertion that fails directly after any of the comma-separated literal entries."""
    return "".join(rf"(?<!\b{entry} )" for entry in split_entries(entries))


def compile_phrases(*patterns: str) -> re.Pattern[str]:
    """Compile patterns as alternatives that match whole words only."""
    return re.compile(rf"\b{join_patterns(*patterns)}\b")
