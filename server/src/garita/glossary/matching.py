"""Accent-insensitive comparison of words."""

import re
import unicodedata

_COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")


def split_words(text: str) -> list[str]:
    """Return the words of text in lower case, without diacritics or punctuation."""
    folded_text = _COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text.lower()))
    return re.findall(r"[a-z0-9]+", folded_text)


def normalize_phrase(text: str) -> str:
    return " ".join(split_words(text))
