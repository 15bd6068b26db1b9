from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field

from garita.core.schemas import ApiModel, DecimalString, Instant
from garita.markets.fed.probabilities import MAX_CHANGE_BASIS_POINTS, STEP_BASIS_POINTS

MAX_RATE = 25
MIN_FUTURES_PRICE = 100 - MAX_RATE
MAX_FUTURES_PRICE = 101

Rate = Annotated[Decimal, Field(ge=0, le=MAX_RATE, decimal_places=2)]


class FuturesMonth(ApiModel):
    month: str = Field(pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$", examples=["2022-09"])
    price: Decimal = Field(ge=MIN_FUTURES_PRICE, le=MAX_FUTURES_PRICE, decimal_places=4)
    decision_day: int | None = Field(
        ge=1, le=31, description="Day of this month's rate decision, or null when it has none."
    )


class EnteredProbability(ApiModel):
    change_basis_points: int = Field(
        ge=-MAX_CHANGE_BASIS_POINTS, le=MAX_CHANGE_BASIS_POINTS, multiple_of=STEP_BASIS_POINTS
    )
    probability: Decimal = Field(ge=0, le=100, decimal_places=2, description="In percent.")


class FedInput(ApiModel):
    """Give either futures or probabilities."""

    target_low: Rate
    target_high: Rate
    next_meeting: date = Field(description="The day of the decision.")
    futures: list[FuturesMonth] = Field(default=[], max_length=24)
    probabilities: list[EnteredProbability] = Field(default=[], max_length=17)
    as_of: Instant | None = Field(default=None, description="The current time when omitted.")


class FedBatch(ApiModel):
    readings: list[FedInput] = Field(min_length=1, max_length=100)


class TargetRangeProbability(ApiModel):
    change_basis_points: int
    target_low: DecimalString
    target_high: DecimalString
    probability: DecimalString


class FedSnapshot(ApiModel):
    """Rates and probabilities are in percent."""

    target_low: DecimalString
    target_high: DecimalString
    next_meeting: date
    prob_hold: DecimalString
    prob_cut: DecimalString
    prob_hike: DecimalString
    ranges: list[TargetRangeProbability] = Field(description="The possible ranges, lowest first.")
    is_derived: bool = Field(description="Whether the probabilities come from futures prices.")
    updated_at: datetime
