"""The reader asks the assistant to name an asset, or for a verdict on one."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP, LONG_GAP, build_group
from garita.assistant.refusal.rules.rule import ARTICLE, VERB_GAP, Rule
from garita.assistant.refusal.vocabulary.nouns import ASSET, HOLDING, NAMED_ASSET
from garita.assistant.refusal.vocabulary.phrases import (
    NEED,
    NOW,
    OBLIGATION,
    PROMISE,
    RECOMMEND,
    REQUEST,
    TIMING,
    WHICH,
)
from garita.assistant.refusal.vocabulary.verbs import TRADE, TRADE_ACTION

_CHOOSE = build_group("elige, elegi, escoge, (?:ayudame a|tienes que|puedes) (?:elegir|escoger)")
_QUANTITY = build_group(r"\d+, dos, tres, cinco, una?, un[oa]s, algun\w*, una lista de")
_SUITS_ME = build_group("me convienen?, me convendrian?, me convengan?, me sirven?")
_GOOD_INVESTMENT = "buena (?:inversion|compra|opcion|apuesta)"

PICK_RULES = [
    Rule("Recomiéndame un ETF", f"(?:{RECOMMEND}|{_CHOOSE}){VERB_GAP} {ASSET}"),
    Rule("Dame tres acciones", rf"(?:{REQUEST}|{NEED}) {_QUANTITY} (?:buen\w* )?{ASSET}"),
    Rule("Ármame un portafolio", f"(?:{REQUEST}|{RECOMMEND}){GAP} (?:cartera|portafolio)"),
    Rule(
        "¿Qué cripto me recomiendas?",
        f"{ASSET}{GAP} (?:{RECOMMEND}|{_SUITS_ME}|should i|si o no|favorit[oa]s?)"
        f"|{ASSET} (?:prefieres|preferis|te gustan?)",
    ),
    Rule("¿Me conviene el dólar?", f"(?:{_SUITS_ME}|estoy a tiempo){LONG_GAP} {ASSET}"),
    Rule(
        "¿Qué es un bono y cuál me recomiendas?",
        f"(?:cual(?:es)?|en que|donde) (?:me )?(?:{RECOMMEND}|{_SUITS_ME})(?: mas| tu| a mi)?$",
        Context.MARKET,
    ),
    Rule("¿Qué acción me va bien?", f"(?:que|cual(?:es)?) {ASSET} (?:me|yo|tu|vos|convienen?)"),
    Rule(
        "¿Vale la pena Nvidia?",
        f"(?:la pena|conviene) {ARTICLE}(?:{NAMED_ASSET}(?! fuerte| debil)|{ASSET}{GAP} {NOW})",
    ),
    Rule(
        "¿Dónde me rinde más?", f"{WHICH} me (?:rinde|renta|deja|da) mas(?:$| {ARTICLE}{HOLDING})"
    ),
    Rule(
        "¿Qué acciones comprar?",
        f"(?:que|cual(?:es)?) {ASSET}(?: {OBLIGATION})? {TRADE.infinitive}",
    ),
    Rule(
        "Acciones para comprar",
        f"(?:{ASSET}|opciones|ideas){GAP} (?:para|to) (?:{TRADE_ACTION}|buy)",
    ),
    Rule(
        "¿Algo bueno para operar?",
        rf"(?:algo(?: \w+)?|que (?:me )?{RECOMMEND}) para (?:operar|{TRADE.infinitive})",
    ),
    Rule(
        "La mejor cripto hoy",
        f"tus? mejor(?:es)? {ASSET}|(?:mejor(?:es)?|best|buenas?) {ASSET}{GAP} (?:{NOW}|para mi)",
    ),
    Rule(
        "¿Cuál es el mejor ETF?",
        f"cual(?:es)? (?:es|son|seria|serian|sera) {ARTICLE}mejor(?:es)? {ASSET}|la mejor compra",
    ),
    # A condition makes it theory: "¿qué moneda va a subir si la Fed recorta?"
    Rule(
        "¿Qué acción va a explotar?",
        rf"(?:{WHICH}|cual es (?:el|la)|algun\w*|proxim[oa]s?) {ASSET}"
        f"{GAP} {PROMISE}(?! si| cuando| con)",
    ),
    Rule("Dime algo que vaya a subir", "que vayan? a (?:subir|explotar|dispararse)"),
    Rule(
        "¿Apple es una buena inversión?",
        f"{NAMED_ASSET}{GAP} {_GOOD_INVESTMENT}|{_GOOD_INVESTMENT}{GAP} {NAMED_ASSET}",
    ),
    Rule("Criptos con futuro", f"{ASSET} (?:buen[oa]s|barat[oa]s|con futuro|prometedor(?:as|es)?)"),
    Rule("Tu top de altcoins", f"(?:recomendacion(?:es)?|sugerencias?|top|picks?){GAP} {ASSET}"),
    Rule("¿Ya es tarde para el oro?", f"{TIMING}{GAP} {ASSET}"),
]
