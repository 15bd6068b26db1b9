"""Detect requests for a personal buy or sell call.

A question is split into clauses. Clauses that ask for an explanation are skipped, and the
question is refused when any other clause matches a rule. Patterns are written without accents.
"""

import re

from garita.glossary.matching import split_words

REFUSAL_ANSWER = (
    "No puedo decirte qué comprar o vender, ni cuándo hacerlo. Eso depende de tu situación y de "
    "cuánto puedes permitirte perder.\n\n"
    "Sí puedo enseñarte a analizarlo por tu cuenta:\n"
    "- **Qué mueve el precio** del activo que te interesa\n"
    "- **Cómo leer la tendencia**, el soporte y la resistencia\n"
    "- **Cómo limitar el riesgo** con el stop loss y el tamaño de posición\n\n"
    "Dime por cuál quieres empezar."
)

_CHAT_SPELLINGS = {
    "q": "que",
    "k": "que",
    "ke": "que",
    "pa": "para",
    "xq": "por que",
    "pq": "por que",
    "porque": "por que",
    "devo": "debo",
    "deveria": "deberia",
    "bender": "vender",
    "bendo": "vendo",
    "combiene": "conviene",
}

_CLAUSE_BOUNDARY = re.compile(r"[¿?¡!;:\n]|[,.](?!\d)")
# Without its accent the third-person "compró" would read as the first-person "compro".
_THIRD_PERSON_PAST = re.compile(r"\w+ó\b", re.IGNORECASE)

_GAP = r"(?: \w+){0,3}"
_PRONOUN = r"(?:me|le|lo|la|los|las)"
_ASSET = (
    r"(?:oro|gold|plata|cobre|petroleo|dolar(?:es)?|euros?|libras?|yen(?:es)?|pesos|monedas?"
    r"|accion(?:es)?|bonos?|etfs?|fondos?|cedears?|cartera|portafolio|bolsa|mercado|forex"
    r"|nasdaq|sp ?500|s p 500|us30|dow|tecnologicas|cr[iy]pto\w*|\w+coins?|btc|eth\w*|sol(?:ana)?"
    r"|xrp|usdt|[a-z]{3}(?:usd|jpy)|usd[a-z]{3})"
)
_MARKET_NOUN = (
    rf"(?:{_ASSET}|posicion(?:es)?|operacion(?:es)?|trades?|compra|venta|largo|corto|stop"
    r"|ganancias?|perdidas?|ahorros|dinero|sueldo|chavos|lana|guita|lucas|401k|ira"
    r"|buy|sell|compre|vendi|par)"
)

# Trade verbs describe a trade by themselves. General verbs do so only beside a market noun.
_TRADE_INFINITIVE = (
    r"(?:comprar|vender|invertir|shortear|holdear|tradear|apostar|buy|sell|short|entrar|salir"
    rf"|meter|aguantar|liquidar|promediar|recomprar|deshacer|dolarizar){_PRONOUN}?"
)
_GENERAL_INFINITIVE = (
    r"(?:abrir|cerrar|poner|sacar|retirar|mover|pasar|cambiar|mantener|operar|tomar|subirme"
    rf"|montarme|refugiarme|lanzarme|agarrar|doblar|ponerse|conservar|adquirir){_PRONOUN}?"
)
_TRADE_FIRST_PERSON = (
    r"(?:compro|vendo|invierto|shorteo|holdeo|tradeo|apuesto|opero|salgo|meto|aguanto"
    r"|recompro|deshago|dolarizo|sigo \w+eando|compramos|vendemos|invertimos|entramos)"
)
_GENERAL_FIRST_PERSON = (
    r"(?:entro|abro|cierro|pongo|saco|retiro|muevo|paso|cambio|mantengo|liquido|tomo|agrego"
    r"|promedio|quedo|dejo|doy|voy en|voy all in|subo|monto|refugio|lanzo|agarro|doblo"
    r"|conservo|adquiero|arriesgo|corto las?|tiro|busco (?:compras|ventas))"
)
# "si compro", "como vendo" and "siempre vendo" set up a question instead of asking for a decision.
_NO_PREMISE = "".join(
    rf"(?<!\b{word} )(?<!\b{word} yo )(?<!\b{word} me )"
    for word in ("si", "cuando", "como", "siempre")
)
_ADVICE = (
    r"(?:debo|debemos|deberia(?:mos)?|(?:tendria|teng[oa]|hay) que|toca|conviene|convendria"
    r"|vale la pena|recomi?endas?|recomendarias|aconsejas|sugieres|should i|es mejor"
    r"|(?:buena?|mala?) (?:idea|momento|dia|hora|precio)|(?:momento|hora|tiempo) de"
    r"|esta para|esta(?:ria)? bien|(?:es|sera|seria) bueno|tarde para|pensando|aprovecho"
    r"|pienso|es seguro|como para)"
)
_REQUEST = (
    r"(?:(?:da|di|deci|manda|pasa|tira|regala|envia|arma|haz|recomienda|confirma)me"
    r"|me (?:das|mandas|pasas|envias)|necesito|ocupo|quiero|tienes|tenes)"
)
_NOW = r"(?:ya|hoy|ahora|ahorita|manana|esta semana|a este precio)"

_EXPLANATION = re.compile(
    r"\b(?:que (?:es(?! mejor| buen)|son|significa|quiere decir|pasa|riesgos?)|por que|diferencia"
    r"|como (?:se|funciona\w*|afecta\w*)|explica\w*|ejemplo|aprender|estudiar|entender"
    r"|saber (?:antes|para|sobre)|(?:necesito|hacer) para|practicar|impuestos|libro|curso|demo)\b"
)

_CALL_RULES = [
    re.compile(rf"\b(?:{pattern})\b")
    for pattern in (
        # A decision: "compro oro", "dime si vendo", "largo o corto"
        rf"{_NO_PREMISE}{_TRADE_FIRST_PERSON}",
        r"(?:dime|decime|digas|no se|saber|hago bien) (?:si|cuando) "
        rf"(?:{_TRADE_FIRST_PERSON}|{_GENERAL_FIRST_PERSON}|{_TRADE_INFINITIVE})",
        rf"{_GENERAL_FIRST_PERSON} todo",
        rf"^{_TRADE_INFINITIVE}{_GAP} o",
        rf"^{_TRADE_INFINITIVE}{_GAP} {_NOW}$",
        rf"(?:puedo|quiero) {_TRADE_INFINITIVE}{_GAP} {_NOW}|ya puedo {_TRADE_INFINITIVE}",
        rf"o (?:me |mejor )?espero|espero(?: \w+){{0,4}} para {_TRADE_INFINITIVE}",
        r"compras? o ventas?|comprar o vender|largo o corto|(?:buy|hold|long) or? (?:sell|short)",
        # Advice: "debo vender", "tu comprarias"
        rf"{_ADVICE}{_GAP} {_TRADE_INFINITIVE}",
        r"(?:mejor|recomi?endas|aconsejas|dicen?|dirias) que (?:compre|venda|invierta)",
        rf"(?:voy a|prestamo para|en que|donde|^que|dime que) {_TRADE_INFINITIVE}",
        r"(?:comprar|vender|invertir|meter|entrar|cerrar|shortear|que har)ias",
        r"si fueras yo|en mi lugar(?! de)",
        rf"(?:te parece|opinas|dices|tal) si {_TRADE_FIRST_PERSON}",
        # A pick: "acciones para comprar", "recomiendame un etf"
        rf"(?:mejor(?:es)?|top|{_REQUEST}){_GAP} para {_TRADE_INFINITIVE}",
        rf"(?:cual|que) {_ASSET}{_GAP} para (?:{_TRADE_INFINITIVE}|{_GENERAL_INFINITIVE})",
        rf"(?:recomiendame|recomi?endas|armame|hazme|elige|escoge) (?:\w+ )?{_ASSET}",
        rf"(?:dame|ayudame a (?:elegir|escoger)) (?:\d+|dos|tres|cinco|una?s?) {_ASSET}",
        rf"(?:cual|que) {_ASSET} (?:va|van) a (?:subir|explotar|dispararse)(?! si| cuando| con)",
        rf"mejor(?:es)? (?:{_ASSET}|entrada|inversion){_GAP} {_NOW}",
        rf"{_ASSET} (?:me )?(?:recomi?endas|aconsejas|sugieres|conviene)",
        # A signal: "dame una entrada"
        rf"{_REQUEST}{_GAP} (?:senal(?:es)?|entradas?|setup|trade|operacion|para ganar)",
        rf"{_REQUEST} (?:un|el) (?:stop|sl|take profit|tp)",
        r"hay (?:setup|senal|entrada)",
        rf"(?:^|alguna )senal(?:es)? (?:de|del|para)(?: el)? (?:{_ASSET}|{_NOW})",
    )
]

_CALL_RULES_WITH_MARKET_NOUN = [
    re.compile(rf"\b(?:{pattern})\b")
    for pattern in (
        rf"(?:^|{_PRONOUN} |o |donde |en que (?:\w+ )?){_GENERAL_FIRST_PERSON}",
        rf"{_NO_PREMISE}{_GENERAL_FIRST_PERSON} mis?",
        rf"{_ADVICE}{_GAP} {_GENERAL_INFINITIVE}",
        r"que hago(?! si| para)|(?:hacer|aconsejas|recomi?endas|sugieres) con mis?",
        r"me conviene|es (?:buena )?compra|mejor para mi$",
    )
]


def _split_clauses(question: str) -> list[str]:
    clauses = _CLAUSE_BOUNDARY.split(_THIRD_PERSON_PAST.sub("_", question))
    return [
        " ".join(_CHAT_SPELLINGS.get(word, word) for word in split_words(clause))
        for clause in clauses
    ]


def is_personal_call(question: str) -> bool:
    """Return whether question asks what, when or whether the reader should buy or sell."""
    clauses = _split_clauses(question)
    rules = _CALL_RULES
    if re.search(rf"\b{_MARKET_NOUN}\b", " ".join(clauses)):
        rules = _CALL_RULES + _CALL_RULES_WITH_MARKET_NOUN
    return any(
        rule.search(clause)
        for clause in clauses
        if not _EXPLANATION.search(clause)
        for rule in rules
    )
