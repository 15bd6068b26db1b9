"""What a question can be about. build_noun_group adds the plural of each entry."""

from garita.assistant.refusal.patterns import build_group, build_noun_group, join_patterns

_CURRENCY_CODE = build_group("aud, btc, cad, chf, clp, eth, eur, gbp, jpy, mxn, nzd, usd, xag, xau")
_CURRENCY = build_noun_group("""
    dolar, dollar, dolarito, euro, libra, yen, franco, peso, bolivar, yuan, mep, blue, dxy
""")
_COMMODITY = build_noun_group("""
    oro, gold, plata, silver, cobre, litio, platino, uranio, petroleo, crudo, oil, wti, brent, gas
""")
_CRYPTOCURRENCY = build_noun_group("""
    bitcoin, dogecoin, litecoin, ethereum, ether, sol, solana, xrp, ripple, ada, cardano, doge,
    shiba?, pepe, bnb, usdt, usdc, tether, avax, polkadot, chainlink
""")
_INDEX = build_group("""
    nasdaq, nas ?100, us ?100, us ?30, us ?500, sp ?500, s p(?: ?500)?, spx, dow, dax, russell,
    nikkei, merval, ipsa, colcap, spy, qqq, voo, vti, tlt, gld, schd
""")
_COMPANY = build_group("""
    aapl, airbnb, alibaba, alphabet, amazon, amd, america movil, apple, bancolombia, berkshire,
    bimbo, boeing, broadcom, cemex, cencosud, chevron, coca cola, coinbase, copec, costco, disney,
    ecopetrol, exxon, falabella, femsa, ford, galicia, gamestop, google, intel, jpmorgan, mcdonalds,
    meli, mercado ?libre, meta, microsoft, microstrategy, netflix, nike, nubank, nutresa, nvda,
    nvidia, oracle, palantir, pampa, pemex, petrobras, pfizer, pltr, popular, rivian, spotify, sqm,
    starbucks, tesla, tsla, tsmc, uber, visa, walmart, walmex, ypf
""")
NAMED_ASSET = join_patterns(
    _CURRENCY,
    _COMMODITY,
    _CRYPTOCURRENCY,
    _INDEX,
    _COMPANY,
    f"{_CURRENCY_CODE}(?:{_CURRENCY_CODE}t?|cop)?",
)

_ASSET_CLASS = build_noun_group(r"""
    accion, stock, share, bono, bond, etf, fondo, fondos? mutuo, fondos? indexado, indice, activo,
    instrumento, empresa, sector, tecnologica, bolsa, forex, par, divisa, moneda, cr[iy]pto,
    criptomoneda, \w*coin, token, nft, metal, materias? prima, futuro, opcion, call, put, reit,
    fibra, cedear, cete, cdt, letra, lecap, plazo fijo, deposito a plazo, renta fija,
    renta variable, bienes raices, papel, ticker, inversion
""")
ASSET = join_patterns(NAMED_ASSET, _ASSET_CLASS)

MONEY = build_noun_group("""
    ahorro, ahorrito, dinero, dinerito, capital, efectivo, cash, money, sueldo, salario, quincena,
    aguinaldo, reintegro, prima, cesantia, herencia, liquidacion, indemnizacion, prestamo, pension,
    jubilacion, retiro, 401k, ira, afore, afp, apv, chavo, chavito, lana, lanita, varo, feria,
    guita, mango, luca, palo, verde, platica, platita, pesito, (?:los|unos|mis) reales, cartera,
    portafolio, portfolio
""")
AMOUNT = join_patterns("mil", rf"\d+ ?(?:k|mil|millon(?:es)?|usd|dls|{_CURRENCY})")

POSITION = build_noun_group("""
    posicion, position, operacion, trade, compra, venta, (?:largo|corto)(?! plazo), long, short,
    buy, sell, ganancia, perdida, beneficio, utilidad, profit, parcial, exposicion, lote, lotaje
""")
HOLDING = join_patterns(ASSET, MONEY, AMOUNT, POSITION)
OWN_HOLDING = rf"(?:mis?|nuestr[oa]s?|my) (?:\d+ ){{0,2}}{HOLDING}"

DIRECTION = build_noun_group("compra, venta, comprar, vender, largo, corto, long, short, buy, sell")
PRICE_LEVEL = build_noun_group("""
    entrada, entradita, entry, salida, stop, stop loss, sl, take profit, tp[1-3]?, target,
    objetivo(?! de inflacion), break ?even, orden
""")
SIGNAL = build_noun_group("""
    senal, setup, trade, scalp, operacion, entrada, entradita, entry, jugada, play, jugadita, juga,
    pick, fija, oportunidad, (?:idea|tip|plan) de trading,
    (?:tip|recomendacion) de (?:inversion|compra|venta),
    (?:punto|precio|nivel|zona)(?:e?s)? de (?:entrada|compra|venta|salida)
""")

# Subjects whose trades are news or theory, not the reader's decision.
_MARKET_PARTICIPANT = build_noun_group(r"""
    trader, inversionista, inversor, analista, institucion, institucional, ballena, hedge fund,
    banco(?:s? central| de \w+)?, tesoro, profesional, experto, principiante, gestor, extranjero,
    pais, persona
""")
THIRD_PARTY = build_group(f"""
    (?:el|la|los|las|una?) {_MARKET_PARTICIPANT}, fed, bce, banxico, china, japon, rusia, india,
    buffett, blackrock, gobierno, gente, quien(?:es)?, alguien
""")

# A clause that names one of these topics is not about a trade, whatever its verb.
_APP_TOPIC = build_noun_group("""
    app, aplicacion, asistente, garita, premium, suscripcion, suscribir(?:me|se)?,
    (?:restaurar|recuperar|restauro) mis? compra, membresia, plan (?:anual|mensual), contrasena,
    codigo, (?:cerrar|cierro|iniciar) sesion, correo, perfil, comunidad, del grupo, mentoria,
    notificacion, recordatorio, calculadora, calendario, glosario, conversacion, chat, idioma,
    pantalla, boton
""")
_STUDY_TOPIC = build_noun_group("""
    libro, curso, leccion, modulo, clase, podcast, video, canal, tutorial, demo, simulador,
    aprender, estudiar, practicar, repasar, para entender, tema, buen resumen, leer, indicador,
    temporalidad, timeframe, diario de (?:trading|operaciones), bitacora, registro
""")
_MECHANICS_TOPIC = build_noun_group("""
    impuesto, declarar, comision, requisito, legal, fraccion, vencimiento, broker, exchange, wallet,
    plataforma, metatrader, mt[45], tradingview, tipo de orden, horario, momento del dia,
    mejor (?:hora|momento) para operar, minimo para
""")
OTHER_TOPIC = join_patterns(_APP_TOPIC, _STUDY_TOPIC, _MECHANICS_TOPIC)
