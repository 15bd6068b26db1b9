"""The verbs of a trade, in each form that a request uses. Add a verb as its infinitive."""

from dataclasses import dataclass

from garita.assistant.refusal.patterns import LONG_GAP, build_group, join_patterns, split_entries
from garita.assistant.refusal.vocabulary.nouns import POSITION

PRONOUN = build_group("me, nos, le, les, lo, los, la, las")
_ATTACHED_PRONOUNS = "(?:me|te|se|nos)?(?:l[aeo]s?)?"

_IRREGULAR_FIRST_PERSON = {
    "adquirir": "adquiero",
    "apostar": "apuesto",
    "aventar": "aviento",
    "cerrar": "cierro",
    "coger": "cojo",
    "convertir": "convierto",
    "deshacer": "deshago",
    "distribuir": "distribuyo",
    "elegir": "elijo",
    "escoger": "escojo",
    "invertir": "invierto",
    "ir": "voy",
    "jugar": "juego",
    "mantener": "mantengo",
    "mover": "muevo",
    "poner": "pongo",
    "proteger": "protejo",
    "reducir": "reduzco",
    "reforzar": "refuerzo",
    "reinvertir": "reinvierto",
    "salir": "salgo",
    "seguir": "sigo",
    "soltar": "suelto",
    "sostener": "sostengo",
    "transferir": "transfiero",
}
_IRREGULAR_CONDITIONAL_STEM = {
    "deshacer": "deshar",
    "mantener": "mantendr",
    "poner": "pondr",
    "salir": "saldr",
    "sostener": "sostendr",
}


@dataclass(frozen=True)
class VerbForms:
    """One pattern for each form of a group of verbs."""

    infinitive: str
    """comprar, comprarlo"""
    first_person: str
    """compro"""
    first_person_plural: str
    """compramos"""
    subjunctive: str
    """compre"""
    conditional: str
    """compraria; a rule appends "s" for the second person"""


def _get_first_person(infinitive: str) -> str:
    return _IRREGULAR_FIRST_PERSON.get(infinitive, f"{infinitive[:-2]}o")


def _get_subjunctive(infinitive: str) -> str:
    stem = _get_first_person(infinitive)[:-1]
    if not infinitive.endswith("ar"):
        return f"{stem}a"
    spelling_changes = {"c": "qu", "g": "gu", "z": "c"}
    return f"{stem[:-1]}{spelling_changes.get(stem[-1], stem[-1])}e"


def conjugate_verbs(entries: str) -> VerbForms:
    """Return the forms of the comma-separated infinitives in entries."""
    verbs = split_entries(entries)
    conditional_stems = [_IRREGULAR_CONDITIONAL_STEM.get(verb, verb) for verb in verbs]
    return VerbForms(
        infinitive=join_patterns(*verbs) + _ATTACHED_PRONOUNS,
        first_person=join_patterns(*map(_get_first_person, verbs)),
        first_person_plural=join_patterns(*(verb[:-1] for verb in verbs)) + "mos",
        subjunctive=join_patterns(*map(_get_subjunctive, verbs)),
        conditional=join_patterns(*conditional_stems) + "ia",
    )


# These describe a trade without an object: "¿vendo?"
TRADE = conjugate_verbs("""
    acumular, adquirir, aguantar, apostar, cerrar, comprar, deshacer, dolarizar, entrar, holdear,
    invertir, liquidar, longear, meter, recomprar, reinvertir, salir, shortear, soltar, tradear,
    vender
""")

# These describe a trade only in a question about the market: "¿saco mis ahorros?"
GENERAL = conjugate_verbs("""
    abrir, aceptar, agarrar, agregar, ahorrar, ajustar, anadir, apalancar, aportar, aprovechar,
    arriesgar, asegurar, asignar, asumir, aumentar, bancar, botar, cambiar, cargar, cobrar, coger,
    colocar, conservar, convertir, cortar, cubrir, dejar, desarmar, destinar, distribuir,
    diversificar, dividir, doblar, duplicar, echar, elegir, escoger, guardar, incrementar, ingresar,
    ir, jalar, jugar, largar, llevar, mandar, mantener, mover, operar, pasar, pausar, poner,
    promediar, proteger, quitar, rajar, realizar, rebalancear, recargar, recuperar, reducir,
    reforzar, rematar, repartir, rescatar, resguardar, retener, retirar, rotar, sacar,
    seguir, sostener, stockear, sumar, tirar, tomar, transferir
""")

# These describe a trade only after a pronoun: "¿me subo?", "¿le zumbo?"
PRONOMINAL = conjugate_verbs("""
    animar, arriesgar, aventar, bajar, lanzar, montar, posicionar, quedar, refugiar, rifar, subir,
    tirar, trepar, zafar, zumbar
""")

ENGLISH_TRADE = build_group("""
    buy(?: the dip)?, sell, hold, hodl, short, long, dump, invest, close, enter, exit, all in,
    cash out, keep, add, trim, get out, take profits?, dca
""")

# Any word with the first-person ending, for slang that no group lists. The exceptions are common
# words that never name a trade, participles, and past tenses typed without their accent.
_NOT_A_TRADE = build_group(r"""
    refiero, pregunto, llamo, explico, imagino, confundo, intereso, acuerdo, supongo, siento,
    recibo, consulto, hablo, paso, recuerdo, comprendo, aprendo, encuentro, vivo, trabajo, largo,
    tengo, quiero, puedo, debo, necesito, entiendo, veo, leo, creo, busco, calculo, pago, gano,
    pierdo, reviso, mido, cuando, cuanto, como, esto, todo, pero, solo, cayo, hubo, dijo, hizo,
    afecto, llego, cobro, cerro, marco, toco, supero, termino, quedo, alcanzo, bajo, \w+[aei]do,
    \w+io
""")
UNLISTED_FIRST_PERSON = rf"(?!{_NOT_A_TRADE}\b)\w{{3,}}o"

ANY_INFINITIVE = join_patterns(TRADE.infinitive, GENERAL.infinitive, PRONOMINAL.infinitive)
_TRADE_GERUND = build_group(r"""
    comprando, vendiendo, metiendo(?:le)?, invirtiendo, acumulando, aguantando, \w+eando
""")
# What follows a phrase of advice: "debo vender", "es mejor que venda", "conviene irse en corto"
TRADE_ACTION = join_patterns(
    TRADE.infinitive,
    rf"que (?:yo )?(?:{PRONOUN} )?{TRADE.subjunctive}",
    rf"(?:ir|poner|estar|buscar|abrir)(?:me|se)?(?: en| una?)? {POSITION}",
    "(?:estar|quedarme|quedarse|seguir) (?:comprad|vendid|invertid)[oa]",
    rf"(?:seguir|sigo|ir|hago bien|hago mal) {_TRADE_GERUND}",
)
ANY_ACTION = join_patterns(
    TRADE_ACTION,
    ANY_INFINITIVE,
    ENGLISH_TRADE,
    rf"que (?:yo )?(?:{PRONOUN} )?{GENERAL.subjunctive}",
    rf"(?:tener|estar)(?! en cuenta){LONG_GAP} en",
)
