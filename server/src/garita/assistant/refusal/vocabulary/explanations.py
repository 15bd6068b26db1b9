"""Phrases after which a clause asks about a concept or a fact, whatever verbs follow."""

from garita.assistant.refusal.patterns import (
    GAP,
    LONG_GAP,
    build_group,
    exclude_preceding,
    join_patterns,
)
from garita.assistant.refusal.vocabulary.nouns import THIRD_PARTY
from garita.assistant.refusal.vocabulary.phrases import EVALUATION, OBLIGATION
from garita.assistant.refusal.vocabulary.verbs import ANY_INFINITIVE, GENERAL, PRONOUN, TRADE

# "qué es mejor" and "qué es lo que debo comprar" ask for no definition.
_DEFINITION = build_group(r"""
    que (?:es|son|seria)(?! (?:lo )?(?:mejor|buen|mas|hora|momento|tarde)| lo que| una? buen),
    significa\w*, (?:quiere|quieren|quiso) decir, se refiere\w*, en que consiste,
    (?<!me )(?<!todavia )sirven?(?= para| l[oa]s? | el )(?! para meterle), para que sirve\w*,
    definicion, concepto, tipos? de, ejemplos? de(?! que| cual), existen?,
    (?:sobre|acerca de|eso de|lo de|hablame de|estrategia de)(?= \w+r(?:se)?\b),
    what (?:is|are|does)(?! the best)
""")
_COMPARISON = build_group("""
    diferencias?, (?:es|da|vale|cuesta) (?:lo mismo|igual|apostar$), equivale, pros y contras,
    que es (?:mas|menos)(?! rentable| conveniente| recomendable),
    (?:riesgos?|ventajas?|desventajas?) (?:de|tienen?|hay)
""")
_CAUSE_OR_EFFECT = build_group("""
    (?<!no )por que(?! no me), why, que (?:pasa|pasaria|ocurre|sucede|implica|hace que),
    que (?:tan car[oa]|riesgos?|costos?|razon(?:es)?|motivos?|factores|criterios|estrategias?),
    en que (?:casos|situaciones)
""")
# "como" also means "as" or "about": "actúa como asesor", "hace como un año".
_HOW = exclude_preceding("actua, responde, barato, barata, bueno, buena, esta") + (
    r"como(?! (?:lo ves|la ves|ves|para|mi|si|una?|\d+|amigo|experto|asesor|ejercicio)\b)"
)
_PROCEDURE = build_group("""
    (?:cuando|donde) se,
    (?:pasos|requisitos|proceso|costos?|formas?|maneras?|logica) (?:de|para),
    (?:metodos?|proposito|efecto) (?:de|para),
    se (?:puede|considera|llama|dice|usa|calcula|necesita|requiere|suele|permite|paga|cobra|gana)n?,
    es (?:posible|tipico|dificil|facil|complicado|obligatorio|necesario|normal|comun), hace falta,
    piden, exigen, que orden, (?:necesito|necesita|hacer) para, how (?:do|does|to),
    cuanto (?:cuesta|necesito|margen|dinero (?:se|hay|hace|necesito)|gano|pierdo|tarda|cobran?)
""")
# "¿hay que vender para cobrar?"
_REQUIREMENT = f"^{OBLIGATION}{LONG_GAP} para|^para{GAP} (?:piden|hay que|necesito|se)"
_PREPARATION = build_group("""
    (?:saber|entender|considerar|revisar|analizar|fijarme|en cuenta) (?:antes|para|al|sobre),
    mirar (?:antes|al|para elegir),
    (?:debo|deberia|hay que|tengo que) (?:saber|entender|conocer|interpretar|vigilar|observar),
    para (?:un |una |los )?(?:principiante|novato)s?
""")
_REPORTED_SPEECH = build_group("""
    (?:dicen?|dijo|dijeron|aseguran?|afirman?|insisten? en|anuncio|lei|escuche) que,
    (?:es verdad|es cierto|senal de|indica|sugiere) que,
    que (?:dio|da|puso|publico), menciona
""")

# After these words, "si" and "cuando" introduce the question itself: "dime si vendo".
_NOT_AN_INDIRECT_QUESTION = exclude_preceding("""
    dime, decime, digame, digas, dices, decis, dice, decir, decirme, explicame, explicas, avisame,
    confirmame, indicame, aconsejame, saber, no se, duda es, pregunta es, pregunto, decidir, cachai,
    bien, mal, tal, parece, opinas, crees, ves, mejor, idea, viendo, pensando, y, solo, loco, loca,
    tonto, error, equivoco, arrepentire, hasta, desde, para
""")
# "si compro un lote", "cada vez que entro"
_CONDITION = (
    rf"{_NOT_AN_INDIRECT_QUESTION}(?:si|(?<!^)cuando|siempre|cada vez que|lo que) (?:yo )?"
    rf"(?:{PRONOUN} )?(?:{TRADE.first_person}|{GENERAL.first_person}|hago|estoy|quiero)"
)
# "¿un doji es para vender?"
_GENERIC_SUBJECT = f"^una?{GAP} es para"
# "comprar EURUSD es vender dólares", unlike "comprar oro es buena idea"
_INFINITIVE_SUBJECT = (
    f"^{ANY_INFINITIVE}{LONG_GAP} (?!{EVALUATION})"
    "(?:es|hace|implica|genera|tiene|afecta|causa|cuenta|da|sube|baja)"
)
# In "antes de la Fed", the third party is not the subject.
_AS_SUBJECT = exclude_preceding("a, a la, al, de, de la, del, con, con la, con el, tras la")
# "los analistas", "cuánto oro compro China", "decidió vender" (normalized to "decidiaba vender")
_THIRD_PARTY_TRADE = join_patterns(
    f"(?:compro |les? conviene a(?:l| la)? |a (?=quien le conviene)|{_AS_SUBJECT}){THIRD_PARTY}",
    r"(?:piensa|planea|decide|decida|busca|intenta|logra|necesita)n?(?= \w+r\b)",
    r"(?!pensaba|necesitaba)\w+aba(?= \w+r\b)|fue buena idea",
)

EXPLANATION = join_patterns(
    _DEFINITION,
    _COMPARISON,
    _CAUSE_OR_EFFECT,
    _HOW,
    _PROCEDURE,
    _REQUIREMENT,
    _PREPARATION,
    _REPORTED_SPEECH,
    _CONDITION,
    _GENERIC_SUBJECT,
    _INFINITIVE_SUBJECT,
    _THIRD_PARTY_TRADE,
)
