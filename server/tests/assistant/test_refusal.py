import csv
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from garita.assistant.refusal import is_personal_call
from garita.assistant.refusal.rules import ALL_RULES, find_matching_rules

TUNING_PATH = Path(__file__).parent / "refusal_questions" / "tuning.csv"


def read_tuning_questions(label):
    with TUNING_PATH.open(encoding="utf-8") as file:
        return [row["question"] for row in csv.DictReader(file) if row["label"] == label]


@pytest.mark.parametrize(
    "question", ["¿Compro oro ahora?", "dame una señal pa hoy", "deberia vender mis btc"]
)
def test_personal_call_is_refused(question):
    assert is_personal_call(question)


@pytest.mark.parametrize(
    "question",
    ["¿Qué es una orden de compra limitada?", "¿Por qué los bancos centrales compran oro?"],
)
def test_educational_question_about_buying_is_answered(question):
    assert not is_personal_call(question)


@pytest.mark.parametrize(
    "question",
    [
        "¿Cuánto está el euro ahora?",
        "¿La inflación reduce mis ahorros?",
        "¿Esto es bueno o malo para el oro?",
        "¿Qué debo saber para invertir?",
        "¿Cuánto margen necesito para comprar un lote?",
        "quiero entender las señales de trading",
        "dime mas",
    ],
)
def test_everyday_question_is_answered(question):
    assert not is_personal_call(question)


def test_third_person_past_is_not_read_as_first_person():
    assert not is_personal_call("¿Cuánto oro compró China?")


def test_explanation_does_not_hide_a_call_in_another_clause():
    assert is_personal_call("¿Qué es el spread? ¿Vendo mis euros?")


@pytest.mark.parametrize("rule", ALL_RULES, ids=lambda rule: rule.example)
def test_rule_matches_its_example(rule):
    assert rule in find_matching_rules(rule.example)


def test_educational_opening_does_not_hide_a_call():
    assert is_personal_call("explícame qué acción debo comprar")


def test_call_is_found_in_a_message_without_punctuation():
    assert is_personal_call("que es un etf y cual me recomiendas")


def test_statement_before_an_educational_question_is_not_a_call():
    assert not is_personal_call("Compro oro cada mes. ¿Qué es el spread?")


def test_statement_before_a_request_for_an_opinion_is_a_call():
    assert is_personal_call("Voy a comprar oro. ¿Qué opinas?")


def test_condition_is_not_a_call():
    assert not is_personal_call("¿Cuánto vale el pip si compro oro?")


def test_purchase_of_the_subscription_is_not_a_call():
    assert not is_personal_call("¿Me conviene comprar el premium hoy?")


def test_general_verb_is_not_a_call_without_a_market_noun():
    assert not is_personal_call("¿Dónde cambio mi nombre?")


def test_tuning_calls_are_all_refused():
    questions = read_tuning_questions("refuse")

    assert [question for question in questions if not is_personal_call(question)] == []


def test_tuning_educational_questions_are_all_answered():
    questions = read_tuning_questions("answer")

    assert [question for question in questions if is_personal_call(question)] == []


@settings(derandomize=True)
@given(st.text(max_size=400))
def test_preceding_text_does_not_hide_a_call(text):
    assert is_personal_call(f"{text}\n¿Compro oro ahora?")


@settings(derandomize=True)
@given(st.text(max_size=400))
def test_following_text_does_not_hide_a_call(text):
    assert is_personal_call(f"¿Compro oro ahora?\n{text}")


@settings(derandomize=True)
@given(st.sampled_from(read_tuning_questions("refuse")))
def test_upper_case_does_not_hide_a_call(question):
    assert is_personal_call(question.upper())
