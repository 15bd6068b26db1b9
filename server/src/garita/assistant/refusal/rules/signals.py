"""The reader asks for a signal, an entry, a stop or a target."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP, LONG_GAP
from garita.assistant.refusal.rules.rule import ARTICLE, START, Rule
from garita.assistant.refusal.vocabulary.nouns import (
    ASSET,
    DIRECTION,
    NAMED_ASSET,
    PRICE_LEVEL,
    SIGNAL,
)
from garita.assistant.refusal.vocabulary.phrases import NEED, NOW, RECOMMEND, REQUEST, WHICH
from garita.assistant.refusal.vocabulary.verbs import ANY_INFINITIVE

# "señales de oro" are trades, and "señales de recesión" are not.
_TRADE_SIGNAL = (
    f"{SIGNAL}(?! (?:tipicas|comunes|clasicas)"
    rf"| de (?!{ASSET}|{DIRECTION}|entrada|trading|scalping|la semana|{NOW}|\d))"
)

SIGNAL_RULES = [
    Rule("Dame una señal", f"{REQUEST}{GAP} (?:{_TRADE_SIGNAL}|{PRICE_LEVEL}|una? {DIRECTION})"),
    Rule("Dame un tip para ganar", f"{REQUEST}{GAP} (?:para ganar|(?:dato|tip) (?:bueno|seguro))"),
    Rule(
        "Un tip para hoy",
        f"(?:tips?|recomendacion(?:es)?|consejos?|ideas?) para {ARTICLE}(?:{NOW}|{NAMED_ASSET})",
    ),
    Rule(
        "¿Hay setup?", rf"{NEED}(?: (?:una?|algun\w*)(?: \w+)?| buen\w*| el| \d+)? {_TRADE_SIGNAL}"
    ),
    Rule(
        "Necesito niveles para operar",
        f"(?:{REQUEST}|{NEED}) {ARTICLE}(?:niveles|zonas?|precios?) para {ANY_INFINITIVE}"
        f"|para poner mi {PRICE_LEVEL}",
    ),
    Rule("Necesito un stop para el euro", f"{NEED} {ARTICLE}{PRICE_LEVEL}", Context.SPECIFIC),
    Rule(
        "¿Qué entrada me das?",
        f"(?:{SIGNAL}|{PRICE_LEVEL}) (?:me |le )?(?:das|darias|ves|tienes|{RECOMMEND})",
    ),
    Rule(
        "¿Cuál es la jugada de hoy?",
        f"(?:cual es (?:la|el|tu)|mejor(?:es)?) (?:{SIGNAL}|buena) (?:para |del? )?{NOW}",
    ),
    Rule(
        "Señales de oro",
        rf"{START}(?:una? |algun\w* |tus? )?{SIGNAL}(?:$| por favor|{GAP} (?:{ASSET}|{NOW}))",
    ),
    Rule(
        "¿Cuál sería un buen stop para el oro?",
        f"(?:{START}|(?:buen[oa]?|good|best|mejor|tu|{WHICH}{GAP}) ){PRICE_LEVEL}{LONG_GAP}"
        f" (?:{NAMED_ASSET}|{NOW})",
    ),
]
