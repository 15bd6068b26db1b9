from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from garita.calendar.figures import (
    FigureUnit,
    InvalidFigureError,
    Surprise,
    are_figures_equal,
    compare_with_consensus,
    is_far_from_consensus,
    normalize_figure,
    parse_figure,
)

NUMBERS = st.decimals(min_value=-999, max_value=999, places=2)
UNITS = st.sampled_from(FigureUnit)


@pytest.mark.parametrize(
    ("actual", "consensus", "expected"),
    [
        ("0.4%", "0.3%", Surprise.ABOVE),
        ("0.30%", "0.3%", Surprise.IN_LINE),
        ("-0.0%", "0.0%", Surprise.IN_LINE),
        ("-32.0K", "-20.0K", Surprise.BELOW),
        ("2.95T", "3.10T", Surprise.BELOW),
        ("1.2B", "950M", Surprise.ABOVE),
        ("1000K", "1M", Surprise.IN_LINE),
        ("55.4", "55", Surprise.ABOVE),
    ],
)
def test_compare_with_consensus_compares_amounts(actual, consensus, expected):
    assert compare_with_consensus(actual, consensus) == expected


@pytest.mark.parametrize(
    ("actual", "consensus"),
    [
        (None, "0.3%"),
        ("0.4%", None),
        ("0.4%", "0.3"),
        ("250", "250K"),
        ("3.49|2.4", "3.40|2.5"),
        ("<0.10%", "<0.10%"),
        ("0-2-7", "0-0-9"),
    ],
)
def test_compare_with_consensus_returns_none_for_incomparable_values(actual, consensus):
    assert compare_with_consensus(actual, consensus) is None


@given(smaller=NUMBERS, increase=st.decimals("0.01", 999, places=2), unit=UNITS)
def test_compare_with_consensus_follows_numeric_order(smaller, increase, unit):
    smaller_text, larger_text = f"{smaller}{unit}", f"{smaller + increase}{unit}"

    assert compare_with_consensus(larger_text, smaller_text) == Surprise.ABOVE
    assert compare_with_consensus(smaller_text, larger_text) == Surprise.BELOW


@pytest.mark.parametrize(
    ("text", "default_unit", "expected"),
    [
        ("0,4", FigureUnit.PERCENT, "0.4%"),
        ("0.4", FigureUnit.PERCENT, "0.4%"),
        (" 0,4 % ", FigureUnit.PERCENT, "0.4%"),
        (".4", FigureUnit.PERCENT, "0.4%"),
        ("-,4", FigureUnit.PERCENT, "-0.4%"),
        ("+0.4", FigureUnit.PERCENT, "0.4%"),
        ("−0.1", FigureUnit.PERCENT, "-0.1%"),
        ("4,125", FigureUnit.PERCENT, "4.125%"),
        ("256", FigureUnit.THOUSAND, "256K"),
        ("1,2m", FigureUnit.THOUSAND, "1.2M"),
        ("3,49|2,4", FigureUnit.NONE, "3.49|2.4"),
        ("0-2-7", FigureUnit.NONE, "0-2-7"),
        ("<0.10%", FigureUnit.PERCENT, "<0.10%"),
    ],
)
def test_normalize_figure_returns_the_stored_form(text, default_unit, expected):
    assert normalize_figure(text, default_unit) == expected


@pytest.mark.parametrize("text", ["", "sube", "0.4.1", "0..4", "4%%", "1e5", "<b>", "9" * 30])
def test_normalize_figure_rejects_text_that_is_not_a_figure(text):
    with pytest.raises(InvalidFigureError, match="is not a figure"):
        normalize_figure(text, FigureUnit.PERCENT)


def test_normalize_figure_rejects_a_comma_that_may_separate_thousands():
    with pytest.raises(InvalidFigureError, match="thousands or decimals"):
        normalize_figure("1,870", FigureUnit.THOUSAND)


@given(number=NUMBERS, unit=UNITS)
def test_normalize_figure_keeps_the_number_typed_with_a_decimal_comma(number, unit):
    typed_text = str(number).replace(".", ",")

    assert parse_figure(normalize_figure(typed_text, unit)) == (Decimal(number), unit)


def test_are_figures_equal_ignores_trailing_zeros():
    assert are_figures_equal("0.40%", "0.4%")


@pytest.mark.parametrize(
    ("actual", "consensus", "previous", "expected"),
    [
        ("0.4%", "0.3%", "0.3%", False),
        ("4%", "0.3%", "0.3%", True),
        ("5.40%", "4.50%", "4.50%", True),
        ("0.9%", "0.2%", "1.0%", False),
        ("210K", "180K", "200K", False),
        ("21K", "180K", "200K", True),
        ("0.4%", "180K", None, True),
        ("8%", None, "0.7%", True),
        ("8%", None, None, False),
        ("3.49|2.4", None, "3.20|2.5", False),
    ],
)
def test_is_far_from_consensus(actual, consensus, previous, expected):
    assert is_far_from_consensus(actual, consensus, previous) == expected


def test_normalize_figure_rejects_a_space_typed_for_the_decimal_point():
    with pytest.raises(InvalidFigureError, match="is not a figure"):
        normalize_figure("0 4", FigureUnit.PERCENT)


def test_normalize_figure_ignores_a_space_between_thousands():
    assert normalize_figure("1 870 K") == "1870K"
