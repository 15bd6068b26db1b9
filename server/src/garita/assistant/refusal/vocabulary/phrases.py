"""The ways in which a reader asks for advice."""

from garita.assistant.refusal.patterns import build_group, join_patterns

NOW = build_group(r"""
    ya, hoy, ahora, manana, aqui, aca, actualmente, al tiro, todavia, aun, del dia, de la semana,
    est[ae] (?:semana|mes|ano|noche|tarde|momento), (?:a )?est[eo]s? (?:precio|nivel|valor)e?s?,
    est[ae] (?:caida|bajada|subida|baja|correccion|retroceso|rebote|dip|zona),
    (?:la )?proxima semana, (?:el )?lunes, (?:el )?viernes, (?:en|para|del?) 20[2-9]\d,
    now, today, tomorrow, this week
""")

WHICH = build_group("que, cual(?:es)?, donde, cuando, cuant[oa]s?, which, what")

# Words that open a question and add nothing to it.
FILLER = build_group("""
    y, o, pero, pues, entonces, bueno, mejor, igual, no, si, yo, ok, hola, oye, mira, sera que,
    crees que, ya, hoy, ahora, manana, mano, acho, nene, papi, wey, guey, we, neta, che, parce,
    parcero, weon, wn, po, pana, chamo, vale, mae, bro, amigo, hermano, compa, loco
""")

_IMPERATIVE = build_group("""
    aconseja, arma, avisa, bota, busca, canta, comparte, confirma, consigue, crea, da, de, deci, di,
    diga, echa, envia, hace, haz, indica, lanza, manda, mande, marca, pasa, pase, recomenda,
    recomienda, recomiende, regala, regale, rola, sopla, suelta, sugeri, sugiere, tira, zumba
""")
REQUEST = join_patterns(
    f"{_IMPERATIVE}me",
    "(?:pasa|manda|tira|echa|avienta|rola)te",
    build_group("""
        (?:ensena|muestra|mostra|explica|cuenta|conta)me(?= (?:que|cual|en que|donde|cuando)),
        me (?:das?|dices?|decis|dirias?|darias?|digas|des|mandas|pasas|envias|tiras|regalas?|armas),
        me (?:puedes?|podes|podrias?) (?:dar|decir|mandar|pasar|armar|recomendar), darme, decirme,
        ^(?:pasa|manda|tira|arma|suelta|rola), nombra(?:me)?, give me, tell me, send me
    """),
)
NEED = build_group("necesito, ocupo, quiero, quisiera, busco, tienes, tenes, tendras, hay, any")

# The third person is the polite "usted" only where it has no other subject.
RECOMMEND = build_group("""
    recomi?endas, recomendarias, recomendarme, recomi?end[ae]me, recomiendes, aconsejas,
    aconsejarias, aconsejame, sugieres, sugeris, sugeririas, sugiereme, recommend,
    (?:^|me |nos |usted |usted que )(?:recomienda|recomendaria|aconseja|aconsejaria|sugiere)n?
""")

# Asks what this reader should do.
PERSONAL_ADVICE = build_group(r"""
    debo, deba, debemos, deberia, deberiamos, debiera, tendria que, me toca, (?:me|nos) convienen?,
    (?:me|nos) convendri?a, me convenga, me sirve, me tinca, me late, ayud\w+ a decidir,
    (?:hago|haciendo) (?:bien|mal)(?: al)?, estoy a tiempo, alcanzo a, should i, should we
""")
OBLIGATION = build_group("teng[oa] que, hay que, habria que, toca")

_GOOD_OR_BAD = build_group("""
    buen[oa]?, mal[oa]?, mejor, bien, recomendable, aconsejable, conveniente, rentable, inteligente,
    prudente, sensato, oportuno, viable, correcto, ideal, negocio, error, locura, tonto, sabio
""")
# Asks whether an action is good, for nobody in particular.
EVALUATION = build_group(rf"""
    (?:es|sera|seria|esta|estaria|sea|ves|parece|sale)(?: mas| muy| tan| lo| una?)? {_GOOD_OR_BAD},
    seria (?:muy |mas )?\w+(?= \w+r(?:me|se|l[aeo]s?)?\b), (?:buena|mala) (?:idea|opcion), conviene,
    convendri?a, (?:val\w+|merece) la pena, tiene sentido, aguanta, paga, rinde, tinca, garpa,
    (?:esta|estan|da|como) para, worth, good idea
""")
TIMING = build_group("""
    (?:buen|mal|mejor|es|sera|sea|es el|sera el|este el|siendo) (?:momento|tiempo|timing|time),
    (?:buen|mal) (?:dia|precio|punto|nivel|spot), buena (?:hora|zona|epoca|fecha|semana),
    (?:es|sera|sea) hora, lleg(?:o|aba) (?:la hora|el momento),
    (?:es|sera|muy|llego|llegue) (?:tarde|temprano|pronto), oportunidad (?:de|para),
    (?:good|right|bad) time, too late
""")

INTENTION = build_group("""
    voy a, vamos a, quiero, quisiera, pienso, pensando(?: en)?, pensaba, pensado, considerando,
    evaluando, analizando, planeando, decidi, planeo, ganas de, (?:estoy|ando) por, a punto de,
    me gustaria, tentad[oa] a, mi (?:plan|idea) es
""")

# Asks for a verdict on what the rest of the question describes.
OPINION = build_group("""
    que (?:tu |vos |usted )?(?:me )?(?:opinas?|piensas?|pensas|crees?|dices?|decis|te parece|tal),
    que (?:hago|hacemos|hacer|haria[sn]?|procede|(?:debo|deberia|puedo|(?:me )?conviene) hacer),
    como (?:lo |la )?ves?, (?:lo |la )?ves bien, te parece(?: bien)?, te tinca, te late, tu opinion,
    (?:esta|estoy|voy|hago|hice|estaria) (?:bien|mal), (?:buena|mala) (?:idea|jugada|decision),
    lo hago, les? (?:hago caso|creo), le doy, me conviene, vale la pena, si o no,
    (?:tu|vos|usted) (?:cual|que|dime|decime|diras), ayuda, ayudame, orientame, aconsejame,
    (?:alguna?|una?|que|tu) (?:consejo|recomendacion|sugerencia),
    what do you think, what (?:do|should) i do, thoughts, go or no go, yes or no
""")

# What a pick is expected to do.
_GAIN = build_group("""
    subir, explotar, dispararse, pegar, multiplicar(?:se)?, duplicar(?:se)?, triplicar(?:se)?,
    crecer, despegar, rendir, ayudar, dar, hacer
""")
PROMISE = build_group(rf"""
    (?:van? a|vayan? a|pueden?|podrian?|a punto de|estan? por) {_GAIN}, sube manana, subiran?,
    me (?:da|dara|hara|deja), (?:valga|vale|valen) la pena,
    (?:es|esta|estan|ves|son)(?: el| la)? (?:buen\w*|barat\w*|regalad\w*|mejor), potencial,
    (?:tienen?|con) mas futuro
""")
