"""Reads and compares published figures such as 0.4%, -32.0K and 2.95T."""

import re
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from garita.core.errors import InvalidInputError

MAX_FIGURE_LENGTH = 24
PERCENTAGE_POINT_TOLERANCE = Decimal("0.5")
RELATIVE_TOLERANCE = Decimal("0.25")


class FigureUnit(StrEnum):
    """The suffix of a figure."""

    NONE = ""
    PERCENT = "%"
    THOUSAND = "K"
    MILLION = "M"
    BILLION = "B"
    TRILLION = "T"


class Surprise(StrEnum):
    ABOVE = "above"
    BELOW = "below"
    IN_LINE = "in_line"


SCALES = {
    FigureUnit.THOUSAND: 10**3,
    FigureUnit.MILLION: 10**6,
    FigureUnit.BILLION: 10**9,
    FigureUnit.TRILLION: 10**12,
}

_NUMBER = r"-?[0-9]+(?:\.[0-9]+)?"
_SINGLE_FIGURE = re.compile(rf"(?P<number>{_NUMBER})(?P<unit>[%KMBT]?)")
# A bound (<0.10%), an auction (3.49|2.4), a vote (0-2-7) or a range (4.25%-4.50%).
_COMPOUND_FIGURE = re.compile(rf"[<>]?{_NUMBER}[%KMBT]?(?:[|-]{_NUMBER}[%KMBT]?)*")
_AMBIGUOUS_COMMA = re.compile(r"[-+]?[1-9][0-9]{0,2},[0-9]{3}[KMBT]?")
# Any space but one between digits that separates no thousands: "0 4" must not become 04.
_IGNORED_SPACE = re.compile(r"(?<![0-9]) | (?![0-9])| (?=[0-9]{3})")
_MISSING_LEADING_ZERO = re.compile(r"(?<![0-9])\.")
_TYPED_CHARACTERS = str.maketrans({",": ".", "−": "-", "–": "-"})


class InvalidFigureError(InvalidInputError):
    code = "invalid_figure"


class Figure(NamedTuple):
    number: Decimal
    unit: FigureUnit

    @property
    def amount(self) -> Decimal:
        return self.number * SCALES.get(self.unit, 1)

    def is_comparable_with(self, other: "Figure") -> bool:
        return self.unit == other.unit or (self.unit in SCALES and other.unit in SCALES)


def parse_figure(text: str | None) -> Figure | None:
    """Return the figure in normalized text, or None unless text holds exactly one number."""
    match = _SINGLE_FIGURE.fullmatch(text or "")
    return Figure(Decimal(match["number"]), FigureUnit(match["unit"])) if match else None


def normalize_figure(text: str, default_unit: FigureUnit = FigureUnit.NONE) -> str:
    """Return typed text as it is stored: "0,4" with default_unit PERCENT gives "0.4%"."""
    compact_text = _IGNORED_SPACE.sub("", " ".join(text.split())).upper()
    if default_unit != FigureUnit.PERCENT and _AMBIGUOUS_COMMA.fullmatch(compact_text):
        raise InvalidFigureError(
            f"the comma in {text!r} may separate thousands or decimals; use a decimal point",
            message=f"No sabemos si la coma de «{text}» separa miles o decimales. "
            "Escribe la cifra sin separador de miles y con punto decimal.",
        )
    figure_text = compact_text.removeprefix("+").translate(_TYPED_CHARACTERS)
    figure_text = _MISSING_LEADING_ZERO.sub("0.", figure_text)
    if len(figure_text) > MAX_FIGURE_LENGTH or not _COMPOUND_FIGURE.fullmatch(figure_text):
        raise InvalidFigureError(
            f"{text!r} is not a figure such as 0.4%, -32.0K or 3.49|2.4",
            message=f"«{text}» no es una cifra. Escríbela como 0.4%, -32.0K o 3.49|2.4.",
        )
    figure = parse_figure(figure_text)
    lacks_unit = figure is not None and figure.unit == FigureUnit.NONE
    return figure_text + default_unit if lacks_unit else figure_text


def find_unit(*texts: str | None) -> FigureUnit | None:
    """Return the unit of the first of texts that holds one number."""
    return next((figure.unit for figure in map(parse_figure, texts) if figure), None)


def compare_with_consensus(actual: str | None, consensus: str | None) -> Surprise | None:
    """Return None when either value is missing or the two cannot be compared."""
    actual_figure, consensus_figure = parse_figure(actual), parse_figure(consensus)
    if not (actual_figure and consensus_figure):
        return None
    if not actual_figure.is_comparable_with(consensus_figure):
        return None
    if actual_figure.amount == consensus_figure.amount:
        return Surprise.IN_LINE
    return Surprise.ABOVE if actual_figure.amount > consensus_figure.amount else Surprise.BELOW


def are_figures_equal(first: str | None, second: str | None) -> bool:
    """Return whether both texts state the same value, as 0.4% and 0.40% do."""
    return first == second or compare_with_consensus(first, second) == Surprise.IN_LINE


def is_far_from_consensus(actual: str, consensus: str | None, previous: str | None) -> bool:
    """Return whether actual looks like a typing error. previous stands in for no consensus."""
    previous_figure = parse_figure(previous)
    expected = parse_figure(consensus) or previous_figure
    if expected is None:
        return False
    figure = parse_figure(actual)
    if figure is None or not figure.is_comparable_with(expected):
        return True

    if expected.unit == FigureUnit.PERCENT:
        tolerance = PERCENTAGE_POINT_TOLERANCE
    else:
        tolerance = abs(expected.amount) * RELATIVE_TOLERANCE
    if previous_figure and previous_figure.is_comparable_with(expected):
        # An indicator that is expected to move a lot may also miss by a lot.
        tolerance = max(tolerance, abs(expected.amount - previous_figure.amount))
    return abs(figure.amount - expected.amount) > tolerance
