from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from garita.core.errors import InvalidInputError
from garita.core.numbers import parse_decimal_text


@pytest.mark.parametrize("text", ["5000", "5,000", "5.000", "5 000", " $5,000.00 ", "5.000,00"])
def test_reads_each_spelling_of_five_thousand(text):
    assert parse_decimal_text(text, max_decimal_places=2) == 5000


@pytest.mark.parametrize(
    ("text", "expected"), [("0,4%", "0.4"), (",5", "0.5"), ("−1,25", "-1.25"), ("0,250", "0.25")]
)
def test_reads_a_decimal_comma(text, expected):
    assert parse_decimal_text(text, max_decimal_places=3) == Decimal(expected)


def test_three_digits_are_ambiguous_where_three_decimals_are_allowed():
    with pytest.raises(InvalidInputError, match="ambiguous"):
        parse_decimal_text("150,250", max_decimal_places=3)


def test_max_value_settles_an_ambiguous_number():
    assert parse_decimal_text("150,250", 3, max_value=1000) == Decimal("150.25")


@pytest.mark.parametrize("text", ["", "-", "abc", "1,2,3", "1.2345", "12,34.5", "1e3", "9" * 41])
def test_refuses_text_that_is_not_a_number(text):
    with pytest.raises(InvalidInputError, match="must be a number"):
        parse_decimal_text(text, max_decimal_places=2)


@given(value=st.decimals(-(10**9), 10**9, places=2), separators=st.sampled_from([",.", ".,", " ,"]))
def test_formatted_value_reads_back(value, separators):
    text = f"{value:,.2f}".translate(str.maketrans(",.", separators))

    assert parse_decimal_text(text, max_decimal_places=2) == value
