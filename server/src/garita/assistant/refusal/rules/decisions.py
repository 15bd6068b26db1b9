"""The reader asks whether to make a trade, with no word of advice."""

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import GAP, LONG_GAP, build_group, exclude_preceding
from garita.assistant.refusal.rules.rule import ARTICLE, START, Rule
from garita.assistant.refusal.vocabulary.nouns import (
    ASSET,
    DIRECTION,
    HOLDING,
    NAMED_ASSET,
    OWN_HOLDING,
    SIGNAL,
)
from garita.assistant.refusal.vocabulary.phrases import NOW, OPINION, REQUEST, WHICH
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

# "el cambio", "costo promedio" and "se paso" hold no first-person verb.
_AS_VERB = exclude_preceding("""
    el, un, del, al, de, mi, este, ese, a, en, largo y, estar, se, se me, tu, es, muy, tan, costo,
    rendimiento
""")
# "va a cerrar" and "al vender" are not actions that the reader is weighing.
_AS_OPTION = exclude_preceding("""
    a, al, y, por, sin, al momento de, a la hora de, antes de, despues de, acaba de, dejo de, puedo,
    puede, puedes, podrias, pueden, poder, podria, podrian, suele, suelen, quiere, quieren, deja,
    dejan, permite, permiten, debe, deben, tengo que, tiene que, tienen que, hay que, termina de
""")
# Many general verbs are also a noun or an unaccented past: "cambio de tendencia", "qué paso con".
_GENERAL_FIRST_PERSON = (
    rf"{_AS_VERB}(?!(?:paso|cambio) (?:con|en|hoy|ayer)|(?<=que le )paso|(?<=precio )promedio)"
    f"(?!voy a (?!{ANY_INFINITIVE}))"
    rf"{GENERAL.first_person}(?! (?:del?|sin|plazo|movil|claro|y corto)\b)"
)
# "¿hay límite para comprar dólares?" has none of these.
_PERSONAL_CUE = build_group(f"""
    {NOW}, {OPINION}, {REQUEST}, mis?, yo, tu, vos, usted, quiero, quisiera, tendre, buen[oa],
    mejor, segur[oa], safe, ideal, tarde, esta (?:car|barat)[oa], precio para, nivel(?:es)?, zona,
    es para, mas a cuenta, convenceme, que {TRADE.subjunctive}, o no, o {ANY_INFINITIVE}
""")

DECISION_RULES = [
    # A verb in the first person.
    Rule(
        "¿Compro oro?",
        f"{_AS_VERB}{TRADE.first_person}(?! en (?:mas )?(?:recesion|vigor|rango|riesgo|panico))",
    ),
    Rule("¿Vendemos?", f"{START}(?:{PRONOUN} )?{TRADE.first_person_plural}"),
    Rule("¿Me lanzo?", f"(?:me|le) {PRONOMINAL.first_person}(?! con la duda| claro)"),
    Rule(
        "¿Le doy buy?",
        f"(?:voy|doy|hago|tiro|busco)(?: en| una?)? (?:{ENGLISH_TRADE}|{DIRECTION})",
    ),
    Rule("¿Sigo holdeando?", f"(?=sigo |hago ){TRADE_ACTION}|que opero|no se si {TRADE_ACTION}"),
    Rule("¿Lo muevo a bonos?", _GENERAL_FIRST_PERSON, Context.MARKET),
    Rule("¿Despacho las acciones?", f"{START}{UNLISTED_FIRST_PERSON} (?:el|la|los|las) {HOLDING}"),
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
        f"(?:me|nos|le) (?:puedo|doy|voy|{UNLISTED_FIRST_PERSON})",
        Context.MARKET,
    ),
    Rule(
        "¿Con qué acción empiezo?",
        f"(?:cual|{WHICH} (?:{SIGNAL}|{ASSET})) (?:{PRONOUN} )?(?:hago|empiezo|comienzo|arranco)",
        Context.MARKET,
    ),
    # Timing.
    Rule(
        "¿Me espero a la corrección?",
        f"(?:{START}|o |me |sigo )(?:espero|esperando)(?! que)"
        "|todavia (?:alcanzo|estoy a tiempo|llego)",
        Context.MARKET,
    ),
    Rule(
        "¿Espero a enero para comprar?",
        rf"(?:espero|pido|uso|{START}{UNLISTED_FIRST_PERSON}){LONG_GAP}"
        f" (?:para|antes de) {TRADE.infinitive}"
        rf"|(?:esperar|endeud\w+){LONG_GAP} para {TRADE.infinitive}",
    ),
    Rule("¿Espero a que baje?", "espero a que (?:baje|suba|caiga|rebote|corrija)"),
    Rule(
        "¿Puedo comprar ya?",
        f"puedo {TRADE_ACTION}{GAP} {NOW}|(?:{NOW}|que precio|que nivel) puedo{GAP} {TRADE_ACTION}",
    ),
    # A choice with no first-person verb.
    Rule("¿Compra o no compra?", "(?:compra|vende) o no (?:compra|vende)"),
    Rule(
        "¿Tesla o Nvidia?",
        f"{START}{ARTICLE}{NAMED_ASSET} [ou] {ARTICLE}{NAMED_ASSET}(?:(?: para)? {NOW})?$",
    ),
    Rule(
        "¿Qué es mejor, oro o plata?",
        rf"{ASSET} [ou] (?:mejor )?{ARTICLE}{ASSET}(?: {NOW}| para \w+)?$",
        Context.PREFERENCE,
    ),
    Rule("¿Vender o esperar?", rf"{START}{TRADE.infinitive}(?:$| o \w+$| o no)"),
    Rule(
        "Dime si es para comprar",
        f"(?:{START}(?:es )?|si es )para (?:{TRADE.infinitive}|compra|venta)$",
    ),
    Rule("¿Y meterle algo?", f"(?:{START}|{_AS_OPTION})(?:meterle|entrarle)"),
    # A clause that holds a trade and a personal cue is a call however it is asked.
    Rule(
        "¿Bregará comprar Apple ahora?",
        rf"^(?=.*\b{_PERSONAL_CUE}\b).*\b{_AS_OPTION}{TRADE_ACTION}",
        Context.SPECIFIC,
    ),
    Rule(
        "¿Ya se ve bien para empezar a acumular?",
        f"(?:empezar|comenzar|empiezo|volver|vuelvo|atrev[eo]s?|anim[ao]s?) a {TRADE.infinitive}",
        Context.SPECIFIC,
    ),
    Rule(
        "buy gold now?",
        f"{ENGLISH_TRADE}(?:{GAP} {NOW}|(?: on| in)? {ARTICLE}(?:{NAMED_ASSET}|{OWN_HOLDING}))"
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
        f"|{START}(?:es|sera|seria)(?: una)? (?:buena|mala) (?:entrada|salida|operacion|jugada)"
        f"|{NOW} se (?:compra|vende)",
        Context.SPECIFIC,
    ),
]
