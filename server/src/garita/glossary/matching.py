"""Accent-insensitive matching of glossary terms in free text."""

import re
import unicodedata

_COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return text in lower case without diacritics."""
    return _COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text.lower()))


def split_words(text: str) -> list[str]:
    """Return the folded words of text, without punctuation."""
    return re.findall(r"[a-z0-9]+", fold_text(text))


def contains_phrase(text: str, phrase: str) -> bool:
    """Return whether the words of phrase occur consecutively in text."""
    return f" {' '.join(split_words(phrase))} " in f" {' '.join(split_words(text))} "
