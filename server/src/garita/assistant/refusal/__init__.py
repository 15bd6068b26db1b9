"""Detect and refuse requests for a personal buy or sell call."""

from garita.assistant.refusal.rules import find_matching_rules

REFUSAL_ANSWER = (
    "No puedo decirte qué comprar o vender, ni cuándo hacerlo. Eso depende de tu situación y de "
    "cuánto puedes permitirte perder.\n\n"
    "Sí puedo enseñarte a analizarlo por tu cuenta:\n"
    "- **Qué mueve el precio** del activo que te interesa\n"
    "- **Cómo leer la tendencia**, el soporte y la resistencia\n"
    "- **Cómo limitar el riesgo** con el stop loss y el tamaño de posición\n\n"
    "Dime por cuál quieres empezar."
)


def is_personal_call(question: str) -> bool:
    """Return whether question asks what, when or whether the reader should buy or sell."""
    return bool(find_matching_rules(question))
