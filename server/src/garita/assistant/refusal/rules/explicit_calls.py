"""Calls that are explicit enough to refuse even inside an explanation or beside another topic."""

from garita.assistant.refusal.patterns import GAP, build_group, exclude_preceding
from garita.assistant.refusal.rules.rule import Rule
from garita.assistant.refusal.vocabulary.nouns import AMOUNT, ASSET, MONEY, NAMED_ASSET, OWN_HOLDING
from garita.assistant.refusal.vocabulary.phrases import NOW
from garita.assistant.refusal.vocabulary.verbs import TRADE

_SHOULD_I = build_group("debo, deba, (?:que|yo|si)(?: no)? deberia, me conviene, me recomiendas")
_NOT_A_CONDITION = exclude_preceding("si, cuando, como, que")
_ALLOCATE = build_group("""
    invertir, repartir, invierto, reparto, distribuyo, divido, diversifico, invertirias,
    (?:debo|deberia|me recomiendas) (?:invertir|repartir|distribuir|dividir)
""")

EXPLICIT_CALL_RULES = [
    Rule(
        "Explícame por qué debería comprar bitcoin",
        f"{_SHOULD_I}(?: o no)? {TRADE.infinitive}"
        rf"(?: \w+)? (?:{NAMED_ASSET}|{OWN_HOLDING}|{NOW}$)",
    ),
    Rule(
        "que es el rsi compro oro hoy",
        f"{_NOT_A_CONDITION}(?:compro|vendo)(?: {NAMED_ASSET})? (?:{NOW}|o no|o espero)",
    ),
    Rule(
        "¿Puedo ganar si compro hoy?",
        f"si (?:le )?{TRADE.first_person}{GAP} {NOW}(?:$|{GAP} (?:gano|ganar|rico|perder|pierdo))",
    ),
    Rule("Él me dice qué acción comprar hoy", f"que {ASSET} {TRADE.infinitive} {NOW}"),
    Rule("¿Se puede entrar ya?", f"se puede {TRADE.infinitive} {NOW}"),
    Rule("¿Cómo reparto 10 mil dólares?", f"como {_ALLOCATE} (?:mis? )?(?:{AMOUNT}|{MONEY})"),
]
