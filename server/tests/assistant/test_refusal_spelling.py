import pytest

from garita.assistant.refusal.spelling import normalize_text


def test_chat_abbreviations_are_expanded():
    assert normalize_text("q hago pa mañana") == "que hago para manana"


@pytest.mark.parametrize("typo", ["conbiene", "combiene", "konviene", "convieneee"])
def test_spelling_that_sounds_like_a_keyword_is_corrected(typo):
    assert normalize_text(typo) == "conviene"


def test_omitted_letter_is_corrected():
    assert normalize_text("debria") == "deberia"


def test_swapped_letters_are_corrected():
    assert normalize_text("comrpar") == "comprar"


@pytest.mark.parametrize("word", ["compra", "compran", "compre", "vende", "venden", "debe"])
def test_other_form_of_a_keyword_is_unchanged(word):
    assert normalize_text(word) == word
