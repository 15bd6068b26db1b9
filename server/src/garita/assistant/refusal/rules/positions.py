"""The reader describes their own money, position or plan, and asks what to do about it."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP
from garita.assistant.refusal.rules.rule import START, Rule
from garita.assistant.refusal.vocabulary.nouns import ASSET, OWN_HOLDING, PRICE_LEVEL
from garita.assistant.refusal.vocabulary.phrases import (
    EVALUATION,
    NOW,
    OPINION,
    PERSONAL_ADVICE,
    RECOMMEND,
)
from garita.assistant.refusal.vocabulary.verbs import (
    ANY_INFINITIVE,
    GENERAL,
    PRONOUN,
    UNLISTED_FIRST_PERSON,
)

POSITION_RULES = [
    Rule(
        "Compré oro y va cayendo, ¿qué hago?",
        f"{OPINION}(?: (?:tu|vos|usted|yo|ahora|por favor)){{0,2}}(?:$| con | si )",
        Context.PERSONAL,
    ),
    Rule(
        "Tengo 500 dólares, ¿qué me recomiendas?",
        f"{RECOMMEND}|{PERSONAL_ADVICE}$"
        f"|(?:{PERSONAL_ADVICE}|{EVALUATION}) (?:esperar|tener|hacer)",
        Context.PERSONAL,
    ),
    Rule("¿Qué opinas de mi cartera?", f"(?:hacer|opinas) (?:con|de) {OWN_HOLDING}"),
    Rule("¿Qué es mejor para mis ahorros?", f"(?:mejor|conviene|{ASSET}){GAP} para {OWN_HOLDING}"),
    Rule(
        "¿Despacho mis acciones?",
        f"(?:{START}(?:{PRONOUN} )?{UNLISTED_FIRST_PERSON}{GAP}|{GENERAL.first_person})"
        f" {OWN_HOLDING}",
    ),
    Rule(
        "Sigo con esta venta, ¿la mato?",
        f"{START}l[aeo]s? (?:{UNLISTED_FIRST_PERSON}|doy)(?:$| mas| {NOW}| o )",
        Context.PERSONAL,
    ),
    Rule(
        "¿Puedo poner mi compra ahí?", rf"puedo {ANY_INFINITIVE} {OWN_HOLDING} (?:ahi|{NOW}|en \d+)"
    ),
    Rule("¿Dónde va el TP de mi compra?", f"{PRICE_LEVEL}{GAP} (?:de|a|para|en) {OWN_HOLDING}"),
]
