"""The reader describes their own money, position or plan, and asks what to do about it."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP
from garita.assistant.refusal.rules.rule import ARTICLE, START, Rule
from garita.assistant.refusal.vocabulary.nouns import ASSET, OWN_HOLDING, PRICE_LEVEL
from garita.assistant.refusal.vocabulary.phrases import (
    EVALUATION,
    NOW,
    OPINION,
    PERSONAL_ADVICE,
    TIMING,
)
from garita.assistant.refusal.vocabulary.verbs import ANY_INFINITIVE, PRONOUN, UNLISTED_FIRST_PERSON

POSITION_RULES = [
    Rule(
        "Compré oro y va cayendo, ¿qué hago?",
        f"{OPINION}(?: (?:tu|vos|usted|yo|ahora|por favor)){{0,2}}(?:$| con | si )",
        Context.PERSONAL,
    ),
    Rule(
        "Tengo 500 dólares, ¿qué me conviene?",
        f"{TIMING}|(?:{PERSONAL_ADVICE}|{EVALUATION})(?:$| (?:esperar|tener|hacer|a mi|mas|si))",
        Context.PERSONAL,
    ),
    Rule(
        "Sigo con esta venta, ¿la mato?",
        f"{START}(?:{PRONOUN} )?(?:{UNLISTED_FIRST_PERSON}|doy)",
        Context.PERSONAL,
    ),
    Rule(
        "¿Es seguro poner mis ahorros en dólares?",
        f"es (?:seguro|arriesgado|riesgoso) {ANY_INFINITIVE} {OWN_HOLDING} en {ARTICLE}{ASSET}",
    ),
    Rule("¿Qué opinas de mi cartera?", f"(?:hacer|opinas) (?:con|de) {OWN_HOLDING}"),
    Rule("¿Qué es mejor para mis ahorros?", f"(?:mejor|conviene){GAP} para {OWN_HOLDING}"),
    Rule("¿Bonos para mi edad?", f"{ASSET}{GAP} para mis?"),
    Rule(
        "¿Puedo poner mi compra ahí?",
        rf"puedo {ANY_INFINITIVE} {OWN_HOLDING} (?:ahi|{NOW}|en \d+)",
    ),
    Rule("¿Dónde va el TP de mi compra?", f"{PRICE_LEVEL}{GAP} (?:de|a|para|en) {OWN_HOLDING}"),
]
