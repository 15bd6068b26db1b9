"""What a whole question mentions. An ambiguous phrase is a call only in the right context."""

from collections.abc import Sequence
from enum import Enum, auto

from garita.assistant.refusal.clauses import Clause
from garita.assistant.refusal.patterns import GAP, build_group, compile_phrases
from garita.assistant.refusal.vocabulary.nouns import (
    AMOUNT,
    HOLDING,
    MONEY,
    NAMED_ASSET,
    OWN_HOLDING,
    POSITION,
    PRICE_LEVEL,
)
from garita.assistant.refusal.vocabulary.phrases import (
    INTENTION,
    NOW,
    PERSONAL_ADVICE,
    RECOMMEND,
    TIMING,
)
from garita.assistant.refusal.vocabulary.verbs import ANY_INFINITIVE, GENERAL, PRONOMINAL, TRADE


class Context(Enum):
    MARKET = auto()
    """Any asset, money, position or trade, as in "acciones" and "una venta"."""
    SPECIFIC = auto()
    """One asset, price or time, as in "el oro", "en 2650" and "hoy"."""
    PREFERENCE = auto()
    """A wish to know which is better, as in "qué es mejor" and "cuál eliges"."""
    PERSONAL = auto()
    """The reader's own money, position or plan, as in "mis ahorros". It implies the others."""


_POSSESSION = build_group("""
    tengo, tenemos, traigo, llevo, cuento con, ando con, estoy (?:con|entre), ahorre, herede, cobre,
    recibi, junte, gane, perdi, acabo de,
    (?:me|nos) (?:sobran?|sobraron|quedan?|quedaron|dieron|llegaron|pagaron),
    (?:quiero|necesito) (?:ganar|recuperar|duplicar)
""")
_PAST_TRADE = build_group(
    "compre, compramos, vendi, inverti, meti, shortee, abri, entre (?:en|al?|tarde|ayer|mal|arriba)"
)
_POSITION_STATE = build_group("""
    comprad[oa], vendid[oa], largo, corto, long, short, compra, venta, dentro, adentro, metid[oa],
    invertid[oa], atrapad[oa], enganchad[oa], pillao, holding, holdeando, perdiendo, ganando, rojo,
    verde, negativo, positivo, profit, perdidas?, ganancias?
""")
_EVENT = build_group("que, dato, noticia, elecciones, nfp, ipc, cpi, fomc, cierre, fin de semana")

_PERSONAL = compile_phrases(
    OWN_HOLDING,
    "(?:el|la|los|las) mi[oa]s?",
    f"(?:est[aeo]s?|es[aeo]s?) (?:{POSITION}|{AMOUNT}|{MONEY})",
    f"{_POSSESSION}{GAP} {HOLDING}",
    f"{HOLDING} que (?:tengo|me sobran?|me quedan?)",
    f"(?:estoy|voy|ando|sigo|quede|vengo)(?: en)? {_POSITION_STATE}",
    _PAST_TRADE,
    f"{INTENTION}{GAP} (?:{TRADE.infinitive}|{GENERAL.infinitive}{GAP} {HOLDING})",
    f"{INTENTION} (?:{PRONOMINAL.infinitive}|hacer (?:una? )?{POSITION})",
    f"que {TRADE.subjunctive}",
)
_PATTERN_BY_CONTEXT = {
    Context.MARKET: compile_phrases(
        HOLDING,
        PRICE_LEVEL,
        TRADE.infinitive,
        build_group("mercado, rally, correccion, retroceso, caida, subida, bajada, rebote, dip"),
        build_group("todo, mitad, all in"),
    ),
    Context.SPECIFIC: compile_phrases(
        NAMED_ASSET, NOW, TIMING, AMOUNT, r"(?:en|a|desde) \d+", rf"antes del? (?:\w+ )?{_EVENT}"
    ),
    Context.PREFERENCE: compile_phrases(
        RECOMMEND,
        PERSONAL_ADVICE,
        ANY_INFINITIVE,
        "mejor(?! para (?:un |una |los )?(?:principiante|novato|aprender))",
        build_group("conviene, prefieres, preferis, eliges, dara, ves, tu, vos, usted"),
    ),
}


def find_contexts(clauses: Sequence[Clause]) -> set[Context]:
    text = " ".join(clause.text for clause in clauses if not clause.is_off_topic)
    if _PERSONAL.search(text):
        return set(Context)
    return {context for context, pattern in _PATTERN_BY_CONTEXT.items() if pattern.search(text)}
