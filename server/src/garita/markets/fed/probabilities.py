"""Probabilities of the next rate decision, derived from fed funds futures or checked as entered."""

import math
from calendar import monthrange
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction

from babel.dates import format_date
from dateutil.relativedelta import relativedelta

from garita.core.errors import InvalidInputError

STEP_BASIS_POINTS = 25
MAX_CHANGE_BASIS_POINTS = 200
MAX_ROUNDING_GAP = Decimal("0.3")
ONE_MONTH = relativedelta(months=1)

Probabilities = dict[int, Decimal]
"""Percent probability by rate change in basis points. The values sum to 100."""


@dataclass(frozen=True)
class Contract:
    """One month's futures price, and the day of that month's rate decision if it has one."""

    price: Decimal
    decision_day: int | None = None

    @property
    def average_rate(self) -> Fraction:
        return 100 - Fraction(self.price)


Contracts = Mapping[date, Contract]
"""Contracts by the first day of their month."""


def derive_probabilities(meeting_month: date, contracts: Contracts) -> Probabilities:
    """Split the rate change that contracts imply between the two nearest steps."""
    start_rate, end_rate = _find_meeting_rates(meeting_month, contracts)
    change_basis_points = (end_rate - start_rate) * 100
    if abs(change_basis_points) > MAX_CHANGE_BASIS_POINTS:
        raise InvalidInputError(
            f"futures imply a change of {float(change_basis_points):.0f} basis points, "
            f"over the limit of {MAX_CHANGE_BASIS_POINTS}",
            message="Estos precios implican un cambio de más de 2 puntos. Revísalos.",
        )
    step_count = change_basis_points / STEP_BASIS_POINTS
    lower_step = math.floor(step_count)
    upper_probability = Decimal(round((step_count - lower_step) * 1000)).scaleb(-1)
    return _drop_zeros(
        {
            lower_step * STEP_BASIS_POINTS: 100 - upper_probability,
            (lower_step + 1) * STEP_BASIS_POINTS: upper_probability,
        }
    )


def normalize_probabilities(probabilities: Probabilities) -> Probabilities:
    """Give a rounding gap, as in a published 99.9 total, to the most likely change."""
    total = sum(probabilities.values(), Decimal(0))
    if abs(total - 100) > MAX_ROUNDING_GAP:
        raise InvalidInputError(
            f"probabilities must sum to 100, got {total}",
            message=f"Las probabilidades suman {total}%. Deben sumar 100%.",
        )
    likeliest_change = max(probabilities, key=lambda change: probabilities[change])
    return _drop_zeros(
        {**probabilities, likeliest_change: probabilities[likeliest_change] + 100 - total}
    )


def _find_meeting_rates(month: date, contracts: Contracts) -> tuple[Fraction, Fraction]:
    """Return the rates before and after the decision of month."""
    contract = _get_contract(month, contracts)
    old_rate_share = _get_old_rate_share(month, contract)
    previous_contract = contracts.get(month - ONE_MONTH)
    following_contract = contracts.get(month + ONE_MONTH)
    # The following month is preferred: it does not magnify price noise after a late decision.
    is_following_usable = following_contract is not None and following_contract.decision_day is None
    if (
        not is_following_usable
        and previous_contract is not None
        and previous_contract.decision_day is None
        and old_rate_share < 1
    ):
        start_rate = previous_contract.average_rate
        end_rate = (contract.average_rate - old_rate_share * start_rate) / (1 - old_rate_share)
        return start_rate, end_rate
    return _find_start_rate(month, contracts), _find_start_rate(month + ONE_MONTH, contracts)


def _find_start_rate(month: date, contracts: Contracts) -> Fraction:
    """Work back to the first day of month from the next month that has no decision."""
    contract = _get_contract(month, contracts)
    old_rate_share = _get_old_rate_share(month, contract)
    if old_rate_share == 1:
        return contract.average_rate
    end_rate = _find_start_rate(month + ONE_MONTH, contracts)
    return (contract.average_rate - (1 - old_rate_share) * end_rate) / old_rate_share


def _get_old_rate_share(month: date, contract: Contract) -> Fraction:
    """Return the share of the month's days at its opening rate. Decision day is one of them."""
    _first_weekday, day_count = monthrange(month.year, month.month)
    return Fraction(contract.decision_day or day_count, day_count)


def _get_contract(month: date, contracts: Contracts) -> Contract:
    if month not in contracts:
        month_name = format_date(month, "MMMM 'de' y", locale="es")
        raise InvalidInputError(
            f"futures must include the month {month:%Y-%m}",
            message=f"Falta el precio del futuro de {month_name}.",
        )
    return contracts[month]


def _drop_zeros(probabilities: Probabilities) -> Probabilities:
    return {change: probability for change, probability in probabilities.items() if probability}
