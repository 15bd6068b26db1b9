"""Rewrite chat abbreviations and typos to the spelling that the vocabulary uses."""

import re

from garita.assistant.refusal.patterns import split_entries
from garita.glossary.matching import split_words

_VARIANTS_BY_SPELLING = {
    "acciones": "accs, acc, axiones",
    "ahora": "aora, ahr, orita, aorita, rn, ahorita, ahoritica",
    "buen": "vuen",
    "como": "cm, cmo, komo",
    "con": "cn, kon",
    "cual": "kual",
    "cuando": "cdo, cndo, kuando, qndo",
    "cuanto": "cto, cnto, kuanto",
    "de": "d",
    "debo": "dbo",
    "donde": "dnd, dnde, onde",
    "esta": "ta, sta",
    "estoy": "toy, stoy",
    "hago": "ago",
    "hoy": "oy, oi, hoi",
    "manana": "mnn, mnna",
    "me": "m",
    "para": "pa, pra",
    "para el": "pal",
    "por": "x",
    "por favor": "porfa, porfavor, porfis, xfa, xfavor, plis, pls, please",
    "por que": "xq, xk, pq, pk, xque, porq, porque",
    "que": "q, k, ke, qe, khe",
    "quiero": "kiero, qiero",
    "se": "c",
    "senal": "senial, senalita, signal",
    "senales": "seniales, signals",
    "tengo": "tngo, tgo",
    "usted": "ud, uste, sumerce",
    "vale": "bale",
    "ya": "altiro",
}
_SPELLING_BY_VARIANT = {
    variant: spelling
    for spelling, variants in _VARIANTS_BY_SPELLING.items()
    for variant in split_entries(variants)
}

# The words whose typos are corrected. No typo of one may be another Spanish word.
_KEYWORDS = split_entries("""
    accion, acciones, aconsejas, aguanto, bitcoin, comprar, comprarias, compro, conviene, deberia,
    deberiamos, debo, dolares, ethereum, invertir, invierto, mantengo, momento, necesito, operacion,
    posicion, recomendacion, recomiendame, recomiendas, senal, senales, significa, vender, vendo
""")
_MIN_LENGTH_FOR_OMISSION = 6

_SOUND_SUBSTITUTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("v", "b"),
        ("z|c(?=[ei])", "s"),
        ("k|qu", "c"),
        ("n(?=[bp])", "m"),
        ("m(?=[dt])", "n"),
        ("h", ""),
        (r"(.)\1+", r"\1"),
    )
]

# Without its accent, the third-person "compró" would equal the first-person "compro". It becomes
# "compraba", another past tense, so the vocabulary writes "llegó" as "lleg(?:o|aba)".
_THIRD_PERSON_PAST_ENDING = re.compile(r"(?<=\w\w)ó\b", re.IGNORECASE)


def _get_phonetic_key(word: str) -> str:
    """Return one key for spellings that sound alike, such as "conviene" and "combiene"."""
    for pattern, replacement in _SOUND_SUBSTITUTIONS:
        word = pattern.sub(replacement, word)
    return word


def _list_typos(word: str) -> list[str]:
    """Return word with one inner letter omitted or two inner letters swapped."""
    swaps = [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(1, len(word) - 2)
    ]
    if len(word) < _MIN_LENGTH_FOR_OMISSION:
        return swaps
    return swaps + [word[:index] + word[index + 1 :] for index in range(1, len(word) - 1)]


_KEYWORD_BY_PHONETIC_KEY = {
    _get_phonetic_key(spelling): keyword
    for keyword in _KEYWORDS
    for spelling in (keyword, *_list_typos(keyword))
}


def _correct_word(word: str) -> str:
    if word in _SPELLING_BY_VARIANT:
        return _SPELLING_BY_VARIANT[word]
    return _KEYWORD_BY_PHONETIC_KEY.get(_get_phonetic_key(word), word)


def normalize_text(text: str) -> str:
    """Return the corrected words of text, in lower case and without accents or punctuation."""
    text = _THIRD_PERSON_PAST_ENDING.sub("aba", text)
    return " ".join(_correct_word(word) for word in split_words(text))
