"""Reads numbers as people type them."""

import re
from decimal import Decimal

from garita.core.errors import InvalidInputError

MAX_TEXT_LENGTH = 40

# One pattern for each decimal separator. Groups of three digits use the other one, or a space.
_PATTERNS = [
    re.compile(
        rf"(?P<sign>[-+]?)"
        rf"(?P<whole>\d*|[1-9]\d{{0,2}}(?:(?:\{group_separator}\d{{3}})+|(?: \d{{3}})+))"
        rf"(?:\{decimal_separator}(?P<fraction>\d+))?",
        re.ASCII,
    )
    for decimal_separator, group_separator in (".,", ",.")
]


def parse_decimal_text(
    text: str, max_decimal_places: int, max_value: Decimal | int | None = None
) -> Decimal:
    """Read text with a decimal point or comma, and optional digit groups.

    max_decimal_places settles "5,000": it is 5000 where three decimals are not allowed, and
    ambiguous where they are, unless 5000 is over max_value.
    """
    normalized_text = " ".join(text.replace("−", "-").strip().strip("$%").split())
    values = set()
    for pattern in _PATTERNS if len(normalized_text) <= MAX_TEXT_LENGTH else ():
        match = pattern.fullmatch(normalized_text)
        if match is None or not (match["whole"] or match["fraction"]):
            continue
        fraction = match["fraction"] or ""
        if len(fraction) <= max_decimal_places:
            digits = re.sub(r"\D", "", match["whole"])
            values.add(Decimal(f"{match['sign']}{digits}.{fraction}"))
    if len(values) > 1 and max_value is not None and max(values) > max_value:
        return min(values)
    if len(values) > 1:
        raise InvalidInputError(
            f"text is ambiguous between {min(values)} and {max(values)}, got {text!r}",
            message=(
                f"«{normalized_text}» puede leerse de dos formas. Quita el separador de miles "
                "o añade un cero a los decimales."
            ),
        )
    if not values:
        raise InvalidInputError(
            f"text must be a number with at most {max_decimal_places} decimals, got {text[:50]!r}",
            message=f"Escribe un número con {max_decimal_places} decimales como máximo.",
        )
    return values.pop()
