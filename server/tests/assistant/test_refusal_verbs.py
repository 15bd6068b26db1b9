import re

import pytest

from garita.assistant.refusal.vocabulary.verbs import conjugate_verbs


@pytest.mark.parametrize(
    ("infinitive", "form", "expected"),
    [
        ("vender", "infinitive", "venderlas"),
        ("vender", "first_person", "vendo"),
        ("cerrar", "first_person", "cierro"),
        ("cerrar", "first_person_plural", "cerramos"),
        ("invertir", "subjunctive", "invierta"),
        ("sacar", "subjunctive", "saque"),
        ("comprar", "conditional", "compraria"),
        ("poner", "conditional", "pondria"),
    ],
)
def test_verb_form_matches_its_conjugation(infinitive, form, expected):
    assert re.fullmatch(getattr(conjugate_verbs(infinitive), form), expected)
