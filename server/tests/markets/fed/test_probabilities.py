from calendar import monthrange
from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from garita.core.errors import InvalidInputError
from garita.markets.fed.probabilities import (
    Contract,
    derive_probabilities,
    normalize_probabilities,
)

OCTOBER, NOVEMBER, DECEMBER = (date(2022, month, 1) for month in (10, 11, 12))
JANUARY = date(2023, 1, 1)


def create_contract(month, start_rate, end_rate, decision_day):
    """Price a month whose rate moves from start_rate to end_rate after decision_day."""
    day_count = monthrange(month.year, month.month)[1]
    rate_sum = Decimal(start_rate) * decision_day + Decimal(end_rate) * (day_count - decision_day)
    return Contract(100 - rate_sum / day_count, decision_day)


def test_september_2022_meeting_gives_the_published_split():
    september = date(2022, 9, 1)
    contracts = {september: Contract(Decimal("97.4475"), 21), OCTOBER: Contract(Decimal("96.9400"))}

    assert derive_probabilities(september, contracts) == {50: 10, 75: 90}


def test_partial_cut_is_split_between_cut_and_hold():
    contracts = {
        NOVEMBER: create_contract(NOVEMBER, "3.63", "3.575", 15),
        DECEMBER: Contract(Decimal("96.425")),
    }

    assert derive_probabilities(NOVEMBER, contracts) == {-25: 22, 0: 78}


def test_meeting_on_the_last_day_compares_the_two_monthly_averages():
    contracts = {OCTOBER: Contract(Decimal("96.00"), 31), NOVEMBER: Contract(Decimal("96.20"))}

    assert derive_probabilities(OCTOBER, contracts) == {-25: 80, 0: 20}


def test_consecutive_meetings_take_the_start_rate_from_the_previous_month():
    contracts = {
        OCTOBER: Contract(Decimal("96.92")),
        NOVEMBER: create_contract(NOVEMBER, "3.08", "3.78", 2),
        DECEMBER: Contract(Decimal("95.90"), 14),
    }

    assert derive_probabilities(NOVEMBER, contracts) == {50: 20, 75: 80}


def test_consecutive_meetings_work_back_from_the_next_month_without_one():
    contracts = {
        NOVEMBER: create_contract(NOVEMBER, "3.08", "3.78", 2),
        DECEMBER: create_contract(DECEMBER, "3.78", "4.28", 14),
        JANUARY: Contract(Decimal("95.72")),
    }

    assert derive_probabilities(NOVEMBER, contracts) == {50: 20, 75: 80}


def test_last_day_meeting_before_another_meeting_ignores_the_previous_month():
    contracts = {
        OCTOBER: Contract(Decimal("96.00")),
        NOVEMBER: Contract(Decimal("96.00"), 30),
        DECEMBER: create_contract(DECEMBER, "4.10", "4.35", 14),
        JANUARY: Contract(Decimal("95.65")),
    }

    assert derive_probabilities(NOVEMBER, contracts) == {0: 60, 25: 40}


def test_missing_month_is_named():
    contracts = {NOVEMBER: Contract(Decimal(96), 2), DECEMBER: Contract(Decimal(96), 14)}

    with pytest.raises(InvalidInputError, match="2023-01"):
        derive_probabilities(NOVEMBER, contracts)


def test_implausible_change_is_refused():
    contracts = {NOVEMBER: Contract(Decimal(96), 15), DECEMBER: Contract(Decimal(86))}

    with pytest.raises(InvalidInputError, match="over the limit"):
        derive_probabilities(NOVEMBER, contracts)


@given(change_basis_points=st.integers(-199, 199), decision_day=st.integers(1, 30))
def test_expected_change_equals_the_priced_change(change_basis_points, decision_day):
    end_rate = 4 + Decimal(change_basis_points) / 100
    contracts = {
        NOVEMBER: create_contract(NOVEMBER, 4, end_rate, decision_day),
        DECEMBER: Contract(100 - end_rate),
    }

    probabilities = derive_probabilities(NOVEMBER, contracts)

    assert sum(probabilities.values()) == 100
    assert sum(key * value for key, value in probabilities.items()) == change_basis_points * 100


def test_rounding_gap_goes_to_the_most_likely_change():
    probabilities = normalize_probabilities({0: Decimal("77.9"), -25: Decimal("22.0")})

    assert probabilities == {0: 78, -25: 22}


def test_entered_probabilities_far_from_100_are_refused():
    with pytest.raises(InvalidInputError, match="got 90"):
        normalize_probabilities({0: Decimal(70), -25: Decimal(20)})
