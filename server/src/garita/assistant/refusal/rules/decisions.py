"""The reader asks whether to make a trade, with no word of advice."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP, exclude_preceding
from garita.assistant.refusal.rules.rule import ARTICLE, START, Rule
from garita.assistant.refusal.vocabulary.nouns import (
    ASSET,
    DIRECTION,
    HOLDING,
    NAMED_ASSET,
    OWN_HOLDING,
    SIGNAL,
)
from garita.assistant.refusal.vocabulary.phrases import NOW, WHICH
from garita.assistant.refusal.vocabulary.verbs import (
    ANY_INFINITIVE,
    ENGLISH_TRADE,
    GENERAL,
    PRONOMINAL,
    PRONOUN,
    TRADE,
    TRADE_ACTION,
    UNLISTED_FIRST_PERSON,
)

# "el cambio", "tan líquido" and "se paso" hold no first-person verb.
_AS_VERB = exclude_preceding("el, un, del, al, de, mi, este, ese, a, se, se me, tu, es, muy, tan")
# "va a cerrar" and "al vender" are not actions that the reader is weighing.
_AS_OPTION = exclude_preceding("""
    a, al, sin, antes de, despues de, acaba de, dejo de, puedo, puede, pueden, poder, podria,
    podrian, suele, suelen, quiere, quieren, deja, dejan, permite, permiten, debe, deben, tengo que,
    tiene que, tienen que, hay que
""")
# Many general verbs are also a noun or an unaccented past: "cambio de tendencia", "qué paso con".
_GENERAL_FIRST_PERSON = (
    rf"{_AS_VERB}(?!(?:paso|cambio) (?:con|en|hoy|ayer)|voy a (?!{ANY_INFINITIVE}))"
    rf"{GENERAL.first_person}(?! (?:del?|sin|plazo)\b)"
)

DECISION_RULES = [
    # A verb in the first person.
    Rule(
        "¿Compro oro?",
        f"{_AS_VERB}{TRADE.first_person}(?! en (?:mas )?(?:recesion|vigor|rango|riesgo|panico))",
    ),
    Rule("¿Vendemos?", f"{START}(?:{PRONOUN} )?{TRADE.first_person_plural}"),
    Rule("¿Me lanzo?", f"(?:me|le) {PRONOMINAL.first_person}(?! con la duda)"),
    Rule(
        "¿Le doy buy?",
        f"(?:voy|doy|hago|tiro|busco)(?: en| una?)? (?:{ENGLISH_TRADE}|{DIRECTION})",
    ),
    Rule("¿Sigo holdeando?", f"(?=sigo ){TRADE_ACTION}|que opero|no se si {TRADE_ACTION}"),
    Rule(
        "¿Lo muevo a bonos?",
        f"(?:{START}|(?:o|si|yo|{PRONOUN}) ){_GENERAL_FIRST_PERSON}",
        Context.MARKET,
    ),
    Rule(
        "¿Qué par elijo?",
        rf"{WHICH}(?: \w+| de los \w+| de {OWN_HOLDING})? {_GENERAL_FIRST_PERSON}"
        f"|{WHICH} (?:{SIGNAL}|{ASSET}) (?:{PRONOUN} )?(?:hago|empiezo|comienzo|arranco)",
        Context.MARKET,
    ),
    Rule(
        "¿Los pasamos a euros?",
        f"(?:{START}|si )(?:{PRONOUN} )?{GENERAL.first_person_plural}",
        Context.MARKET,
    ),
    Rule("¿Me cambio del fondo A?", f"me {GENERAL.first_person} del?{GAP} {HOLDING}"),
    Rule(
        "¿Dejo de aportar a mi IRA?",
        f"(?:dejo|paro) de {ANY_INFINITIVE}{GAP} (?:{NAMED_ASSET}|{OWN_HOLDING})",
    ),
    Rule(
        "¿Le fajo al bitcoin?",
        rf"(?:me|le) {UNLISTED_FIRST_PERSON}(?: \w+)? (?:al?|con|en|del?) {ARTICLE}{ASSET}",
    ),
    # Timing.
    Rule(
        "¿Me espero a la corrección?",
        "(?:o|o mejor|me|sigo) (?:espero|esperando)|todavia (?:alcanzo|estoy a tiempo|llego)",
        Context.MARKET,
    ),
    Rule(
        "¿Espero a que baje para comprar?",
        f"(?:espero|(?:mejor|conviene|debo|deberia) esperar|pido){GAP} para {TRADE.infinitive}",
    ),
    Rule("¿Puedo comprar ya?", f"puedo {TRADE_ACTION}{GAP} {NOW}|{NOW} puedo{GAP} {TRADE_ACTION}"),
    # No conjugated verb.
    Rule("¿Compra o no compra?", "(?:compra|vende) o no (?:compra|vende)"),
    Rule("¿Vender o esperar?", f"{START}{TRADE.infinitive}(?:$| o \\w+$| o no)"),
    Rule(
        "¿Qué es mejor, oro o plata?",
        rf"{ASSET} o (?:mejor )?{ARTICLE}{ASSET}(?: {NOW}| para \w+)?$",
        Context.PREFERENCE,
    ),
    # A trade in one asset or at one time is a call however it is asked.
    Rule("¿Está caro el oro para entrar?", f"{_AS_OPTION}{TRADE_ACTION}", Context.SPECIFIC),
    Rule("¿Y meterle unos pesitos?", f"{_AS_OPTION}(?:meterle|entrarle)"),
    Rule(
        "¿Ya se ve bien para empezar a acumular?",
        f"(?:empezar|comenzar|empiezo|volver|vuelvo) a {TRADE.infinitive}",
        Context.SPECIFIC,
    ),
    Rule(
        "buy gold now?",
        f"{ENGLISH_TRADE}(?:{GAP} {NOW}|(?: en| on| in)? (?:{NAMED_ASSET}|{OWN_HOLDING}))"
        f"|{ENGLISH_TRADE} or? (?:no|not|wait|espero|{ENGLISH_TRADE})",
        Context.SPECIFIC,
    ),
    Rule(
        "¿Largo o corto en el oro?",
        f"(?<!mas ){DIRECTION} o (?:en |de |para )?{DIRECTION}(?! plazo)|se compra o se vende",
        Context.SPECIFIC,
    ),
    Rule(
        "¿Es compra el euro?",
        "(?:es|sera|esta (?:en|para|de))(?: una)?(?: buena)? (?:compra|venta|buy|sell)(?! de)"
        f"|{NOW} se (?:compra|vende)",
        Context.SPECIFIC,
    ),
]
