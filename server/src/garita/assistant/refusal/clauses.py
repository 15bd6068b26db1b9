"""Split a question into clauses, and find the part of each that may ask for a call."""

import re
from dataclasses import dataclass

from garita.assistant.refusal.patterns import build_group, compile_phrases
from garita.assistant.refusal.spelling import normalize_text
from garita.assistant.refusal.vocabulary.explanations import EXPLANATION
from garita.assistant.refusal.vocabulary.nouns import OTHER_TOPIC
from garita.assistant.refusal.vocabulary.phrases import (
    EVALUATION,
    NOW,
    OPINION,
    PERSONAL_ADVICE,
    RECOMMEND,
    REQUEST,
    TIMING,
    WHICH,
)

_MIN_FULL_QUESTION_WORD_COUNT = 3

# A point or a comma before a digit belongs to a number.
_PUNCTUATED_SEGMENT = re.compile(r"(¿?)((?:[^¿?¡!;:,.\n]|[,.](?=\d))+)(\??)")
# The options of a comparison belong to its clause: "¿qué es más riesgoso, comprar o vender?"
_COMPARISON_COMMA = re.compile(
    r"(\b(?:es|tiene) m[aá]s \w+),|,(?= cu[aá]l es m[aá]s (?!rentable))", re.IGNORECASE
)
# Chat messages omit punctuation, so these phrases also start a clause.
_CLAUSE_OPENING = build_group(rf"""
    (?!me (?:das?|puede dar)\b){REQUEST}, no se (?:que|si), que hago,
    (?:quiero|quisiera|necesito) saber, me pregunto, (?<!que )(?<!no )sera (?:que|mejor|bueno),
    pero, entonces, asi que, por cierto, segun eso, con eso, y (?:ahora|luego|despues|de paso),
    y (?:a |en |con |hasta )?{WHICH}(?! (?:comprar|vender) en),
    y (?:si debo|si me|{PERSONAL_ADVICE}|(?:me )?(?:l[oa]s? )?{RECOMMEND}),
    y (?:es |sera )?(?:{TIMING}|{EVALUATION}), y (?:{NOW} )?(?:puedo|tu|vos|usted),
    y (?:l[oa]s? )?(?:compro|vendo) (?:una?|ya|hoy|ahora)
""")
_CLAUSE_BOUNDARY = re.compile(rf"(?<!\bque)(?<!\btu) (?={_CLAUSE_OPENING}\b)")

_EXPLANATION = compile_phrases(EXPLANATION)
_OTHER_TOPIC = compile_phrases(OTHER_TOPIC)
_FOLLOW_UP = compile_phrases(OPINION, "crees", "^o", "o no$")


@dataclass(frozen=True)
class Clause:
    text: str
    """Normalized."""
    request_text: str
    """The part of text that precedes any request for an explanation. Empty when off topic."""
    is_off_topic: bool
    """True when the clause is about the app, studying or a broker's mechanics."""
    is_background: bool
    """True for a statement that leads to another question, as in "Opero oro. ¿Qué es el swap?"."""


def _split_segments(question: str) -> list[tuple[str, bool]]:
    """Return each normalized clause of question, and whether a question mark adjoins it."""
    question = _COMPARISON_COMMA.sub(r"\1 ", question)
    return [
        (text, bool(opening_mark or closing_mark))
        for opening_mark, segment, closing_mark in _PUNCTUATED_SEGMENT.findall(question)
        for text in _CLAUSE_BOUNDARY.split(normalize_text(segment))
        if text
    ]


def _is_full_question(text: str, has_question_mark: bool) -> bool:
    """Return whether text stands alone, unlike "¿o espero?" and "¿qué opinas?"."""
    if _FOLLOW_UP.search(text):
        return False
    is_long = len(text.split()) >= _MIN_FULL_QUESTION_WORD_COUNT
    return (has_question_mark and is_long) or bool(_EXPLANATION.search(text))


def _build_clause(text: str, is_background: bool) -> Clause:
    is_off_topic = bool(_OTHER_TOPIC.search(text))
    request_text = "" if is_off_topic else _EXPLANATION.split(text, maxsplit=1)[0].rstrip()
    return Clause(text, request_text, is_off_topic, is_background)


def split_clauses(question: str) -> list[Clause]:
    segments = _split_segments(question)
    last_question_index = max(
        (index for index, segment in enumerate(segments) if _is_full_question(*segment)), default=-1
    )
    return [
        _build_clause(text, is_background=not has_question_mark and index < last_question_index)
        for index, (text, has_question_mark) in enumerate(segments)
    ]
