"""A rule, and the pieces of pattern that several rules share."""

from collections.abc import Sequence

from garita.assistant.refusal.contexts import Context
from garita.assistant.refusal.patterns import compile_phrases
from garita.assistant.refusal.vocabulary.phrases import FILLER

START = rf"^(?:{FILLER} ){{0,4}}"
ARTICLE = "(?:(?:en|el|la|los|las|un|una) ){0,2}"
# Unlike GAP, this stops at a word after which a verb is a purpose: "debo leer antes de invertir".
VERB_GAP = r"(?: (?!(?:antes|despues|para|al|sin|como) )\w+){0,4}"


class Rule:
    """One way to ask for a call. A test checks that the rule refuses its example."""

    def __init__(self, example: str, pattern: str, required_context: Context | None = None) -> None:
        self.example = example
        self._pattern = compile_phrases(pattern)
        self._required_context = required_context

    def matches(self, texts: Sequence[str], contexts: set[Context]) -> bool:
        if self._required_context and self._required_context not in contexts:
            return False
        return any(self._pattern.search(text) for text in texts)
