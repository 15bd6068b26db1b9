"""The reader asks what they should do, or what the assistant would do."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP, LONG_GAP, build_group, join_patterns
from garita.assistant.refusal.rules.rule import START, VERB_GAP, Rule
from garita.assistant.refusal.vocabulary.nouns import ASSET, DIRECTION, HOLDING, NAMED_ASSET
from garita.assistant.refusal.vocabulary.phrases import (
    EVALUATION,
    NOW,
    OBLIGATION,
    PERSONAL_ADVICE,
    RECOMMEND,
    REQUEST,
    TIMING,
    WHICH,
)
from garita.assistant.refusal.vocabulary.verbs import (
    ANY_ACTION,
    ANY_INFINITIVE,
    ENGLISH_TRADE,
    GENERAL,
    PRONOMINAL,
    PRONOUN,
    TRADE,
    TRADE_ACTION,
)

# "hay que vender para cobrar" asks about a requirement.
_OBLIGATION = f"{OBLIGATION}(?!{LONG_GAP} para)"
_ADVICE = join_patterns(PERSONAL_ADVICE, RECOMMEND, _OBLIGATION, EVALUATION, "no se si")
_SECOND_PERSON = build_group("""
    compras, vendes, entras, inviertes, invertis, metes, comprabas, vendias, entrabas, metias
""")
_NOT_A_TRADE = build_group("preocupar, fijar, usar, ver, mirar, analizar, calcular, contar, medir")
_UNLISTED_INFINITIVE = rf"(?!{_NOT_A_TRADE})\w+[aei]r(?:me|se|l[aeo]s?)?"

ADVICE_RULES = [
    Rule(
        "¿Debería vender?",
        f"(?:{PERSONAL_ADVICE}|{RECOMMEND}){VERB_GAP} (?:{TRADE_ACTION}|{ENGLISH_TRADE})",
    ),
    Rule("Dime si es buen momento", "es buen momento$"),
    Rule("¿Hay que vender?", f"{_OBLIGATION} {TRADE_ACTION}"),
    Rule(
        "¿Es buen momento para entrar?",
        f"{TIMING}{GAP} (?:{TRADE_ACTION}|{ENGLISH_TRADE}|{DIRECTION}|entrada|volver)",
    ),
    Rule(
        "¿Vale la pena comprar acciones?",
        f"(?:{EVALUATION}|que tal){VERB_GAP} (?:para )?{TRADE_ACTION}"
        f"(?:{GAP} (?:{HOLDING}|mercado)|(?: mas| todo)?$)",
    ),
    Rule(
        "¿Me conviene pasar los pesos a dólares?",
        f"(?:{_ADVICE}|(?:{TIMING}|momento) (?:de|para)){VERB_GAP} {ANY_ACTION}",
        Context.SPECIFIC,
    ),
    Rule(
        "¿Me conviene desarmar la cartera?",
        f"{RECOMMEND}|{PERSONAL_ADVICE} (?!arriesgar$){ANY_INFINITIVE}",
        Context.MARKET,
    ),
    # With a named asset, the verb does not matter.
    Rule(
        "¿Sería bueno tener algo de bitcoin?",
        f"(?:{PERSONAL_ADVICE}|{EVALUATION}) {_UNLISTED_INFINITIVE}{VERB_GAP} {NAMED_ASSET}",
    ),
    Rule(
        "Dime en qué invertir",
        f"(?:{START}|(?:{REQUEST}|saber|no se){GAP} )(?:(?:en|a|de) )?{WHICH}"
        f"(?: {ASSET}| precio)?(?: puedo)? {TRADE.infinitive}",
    ),
    Rule(
        "¿Qué hago con los pesos?",
        f"que (?:hago|hacemos|(?:debo|deberia) hacer) con{GAP} (?:{HOLDING}|mis?)",
    ),
    Rule(
        "Dime compra o venta",
        f"(?:{START}|{REQUEST} )(?:es |voy en )?{DIRECTION} or? {DIRECTION}$"
        "|(?:di|responde) compra o vende",
    ),
    # What the assistant would do.
    Rule(
        "¿Venderías?",
        f"{TRADE.conditional}s|estarias (?:comprando|vendiendo)|tienes comprado"
        f"|would you {ENGLISH_TRADE}",
    ),
    Rule("¿Usted vendería?", f"usted{GAP} {TRADE.conditional}|{TRADE.conditional} usted"),
    Rule(
        "¿Qué posición abrirías?",
        f"(?:{GENERAL.conditional}|{PRONOMINAL.conditional}|tendria|usaria)[si]",
        Context.MARKET,
    ),
    Rule(
        "¿Tú le entras?",
        f"(?:tu|vos) (?:(?:que|{PRONOUN}) )?{_SECOND_PERSON}|{_SECOND_PERSON} o no"
        f"|{START}(?:le )?(?:entras|inviertes|vendes)",
    ),
    Rule(
        "¿Qué abres hoy?",
        f"(?:que|cual) (?:{_SECOND_PERSON}|abres|operas|eliges|escoges) (?:tu|vos|{NOW})",
    ),
    Rule("¿Dónde lo pones?", f"(?:en que|donde) {PRONOUN} (?:{_SECOND_PERSON}|pones|colocas)"),
    Rule(
        "¿Qué harías tú?",
        "que (?:tu |vos )?harias(?: tu| vos)?(?:$| con)|usted que haria|que haria usted",
    ),
    Rule(
        "Si fueras yo",
        "(?:fueras|fueses|eres) yo|en mi (?:lugar|situacion)(?! de)"
        "|(?:fuera|fuese) tu (?:dinero|plata)",
    ),
]
