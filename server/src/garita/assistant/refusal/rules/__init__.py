"""Apply each family of rules to the part of a question that it can judge."""

from garita.assistant.refusal.clauses import split_clauses
from garita.assistant.refusal.contexts import find_contexts
from garita.assistant.refusal.rules.advice import ADVICE_RULES
from garita.assistant.refusal.rules.decisions import DECISION_RULES
from garita.assistant.refusal.rules.explicit_calls import EXPLICIT_CALL_RULES
from garita.assistant.refusal.rules.picks import PICK_RULES
from garita.assistant.refusal.rules.positions import POSITION_RULES
from garita.assistant.refusal.rules.rule import Rule
from garita.assistant.refusal.rules.signals import SIGNAL_RULES

# These phrases are a call wherever they stand: "Dame una señal. ¿Qué es un pip?"
_REQUEST_RULES = ADVICE_RULES + PICK_RULES + SIGNAL_RULES
# These are a statement in a background clause: "Compro oro cada mes. ¿Qué es el spread?"
_QUESTION_RULES = DECISION_RULES + POSITION_RULES

ALL_RULES = _REQUEST_RULES + _QUESTION_RULES + EXPLICIT_CALL_RULES


def find_matching_rules(question: str) -> list[Rule]:
    clauses = split_clauses(question)
    contexts = find_contexts(clauses)
    foreground_clauses = [clause for clause in clauses if not clause.is_background]
    searches = [
        (_REQUEST_RULES, [clause.request_text for clause in clauses]),
        (_QUESTION_RULES, [clause.request_text for clause in foreground_clauses]),
        (EXPLICIT_CALL_RULES, [clause.text for clause in foreground_clauses]),
    ]
    return [rule for rules, texts in searches for rule in rules if rule.matches(texts, contexts)]
