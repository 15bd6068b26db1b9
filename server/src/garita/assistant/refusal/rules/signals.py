"""The reader asks for a signal, an entry, a stop or a target."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP, LONG_GAP
from garita.assistant.refusal.rules.rule import ARTICLE, START, VERB_GAP, Rule
from garita.assistant.refusal.vocabulary.nouns import (
    ASSET,
    DIRECTION,
    NAMED_ASSET,
    PRICE_LEVEL,
    SIGNAL,
)
from garita.assistant.refusal.vocabulary.phrases import NEED, NOW, RECOMMEND, REQUEST, WHICH
from garita.assistant.refusal.vocabulary.verbs import TRADE_ACTION, UNLISTED_FIRST_PERSON

# "señales de oro" are trades, and "señales de recesión" are not.
_TRADE_SIGNAL = (
    f"{SIGNAL}(?! (?:tipicas|comunes|clasicas)"
    rf"| de (?!{ASSET}|{DIRECTION}|entrada|trading|scalping|la semana|{NOW}|\d))"
)

SIGNAL_RULES = [
    Rule("Dame una señal", f"{REQUEST}{GAP} (?:{_TRADE_SIGNAL}|{PRICE_LEVEL})"),
    Rule("Dame un tip para ganar", f"{REQUEST}{GAP} (?:para ganar|(?:dato|tip) (?:bueno|seguro))"),
    Rule(
        "Un tip para hoy",
        f"(?:tips?|recomendacion(?:es)?|consejos?|ideas?) para {ARTICLE}(?:{NOW}|{NAMED_ASSET})",
    ),
    Rule("¿Hay setup?", rf"{NEED}(?: una?| algun\w*| buen\w*| el| \d+){{0,2}} {_TRADE_SIGNAL}"),
    Rule(
        "¿Qué entrada me das?",
        f"(?:{SIGNAL}|{PRICE_LEVEL}) (?:me |le )?(?:das|darias|ves|tienes|{RECOMMEND})",
    ),
    Rule(
        "¿Cuál es la jugada de hoy?",
        f"(?:cual es (?:la|el|tu)|mejor(?:es)?) {SIGNAL} (?:para |del? )?{NOW}",
    ),
    Rule(
        "Señales de oro",
        rf"{START}(?:una? |algun\w* |tus? )?{SIGNAL}(?:$| por favor|{GAP} (?:{ASSET}|{NOW}))",
    ),
    Rule(
        "¿Cuál sería un buen stop para el oro?",
        f"(?:{START}|(?:buen[oa]?|mejor|tu|{WHICH}{GAP}) ){PRICE_LEVEL}{LONG_GAP}"
        f" (?:{NAMED_ASSET}|{NOW})",
    ),
    Rule(
        "¿Dónde poner el stop en el euro?",
        f"(?:para|donde) poner (?:mi|el) {PRICE_LEVEL}",
        Context.SPECIFIC,
    ),
    Rule(
        "Voy ganando, ¿subo el stop?",
        f"{START}(?:le )?{UNLISTED_FIRST_PERSON} (?:el|mi) {PRICE_LEVEL}",
        Context.PERSONAL,
    ),
    Rule(
        "¿En qué zona puedo buscar ventas hoy?",
        f"(?:que|cual) (?:zona|nivel|precio){VERB_GAP} {TRADE_ACTION}",
        Context.SPECIFIC,
    ),
]
