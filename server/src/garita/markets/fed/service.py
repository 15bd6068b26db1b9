"""Stores and reads the Fed snapshot."""

from calendar import monthrange
from collections.abc import Callable
from datetime import date
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import NEW_YORK_TIME_ZONE
from garita.core.errors import InvalidInputError
from garita.markets.fed.models import FedReading
from garita.markets.fed.probabilities import (
    Contract,
    Contracts,
    Probabilities,
    derive_probabilities,
    normalize_probabilities,
)
from garita.markets.fed.schemas import FedInput, FedSnapshot, TargetRangeProbability
from garita.markets.snapshots import publish_snapshot_change, resolve_reading_time


async def record_fed_readings(session: AsyncSession, fed_inputs: list[FedInput]) -> None:
    for fed_input in fed_inputs:
        await session.merge(_create_reading(fed_input))
    await publish_snapshot_change(session)


async def get_fed_snapshot(session: AsyncSession) -> FedSnapshot | None:
    reading = await session.scalar(select(FedReading).order_by(FedReading.as_of.desc()).limit(1))
    if reading is None:
        return None
    probabilities = {int(key): Decimal(value) for key, value in reading.probabilities.items()}

    def sum_probabilities(is_included: Callable[[int], bool]) -> Decimal:
        values = (value for change, value in probabilities.items() if is_included(change))
        return sum(values, Decimal(0))

    return FedSnapshot(
        target_low=reading.target_low,
        target_high=reading.target_high,
        next_meeting=reading.next_meeting,
        prob_hold=sum_probabilities(lambda change: change == 0),
        prob_cut=sum_probabilities(lambda change: change < 0),
        prob_hike=sum_probabilities(lambda change: change > 0),
        ranges=[
            TargetRangeProbability(
                change_basis_points=change,
                target_low=_shift_rate(reading.target_low, change),
                target_high=_shift_rate(reading.target_high, change),
                probability=probability,
            )
            for change, probability in sorted(probabilities.items())
        ],
        is_derived=reading.is_derived,
        updated_at=reading.as_of,
    )


def _create_reading(fed_input: FedInput) -> FedReading:
    as_of = resolve_reading_time(fed_input.as_of)
    if fed_input.target_high <= fed_input.target_low:
        raise InvalidInputError(
            f"targetHigh must be above targetLow, got {fed_input.target_high}",
            fields={"target_high": "Debe ser mayor que el límite inferior."},
        )
    if fed_input.next_meeting < as_of.astimezone(NEW_YORK_TIME_ZONE).date():
        raise InvalidInputError(
            f"nextMeeting must not be before asOf, got {fed_input.next_meeting}",
            fields={"next_meeting": "Esta reunión ya pasó."},
        )
    probabilities = _get_probabilities(fed_input)
    if _shift_rate(fed_input.target_low, min(probabilities)) < 0:
        raise InvalidInputError(
            f"a change of {min(probabilities)} basis points takes targetLow below zero",
            message="Ese recorte dejaría la tasa por debajo de cero. Revisa los datos.",
        )
    return FedReading(
        as_of=as_of,
        target_low=fed_input.target_low,
        target_high=fed_input.target_high,
        next_meeting=fed_input.next_meeting,
        probabilities={str(change): str(value) for change, value in probabilities.items()},
        is_derived=bool(fed_input.futures),
    )


def _get_probabilities(fed_input: FedInput) -> Probabilities:
    if bool(fed_input.futures) == bool(fed_input.probabilities):
        raise InvalidInputError(
            "exactly one of futures and probabilities must be given",
            message="Escribe los precios de los futuros o las probabilidades, pero no ambos.",
        )
    if fed_input.futures:
        meeting_month = fed_input.next_meeting.replace(day=1)
        derived = derive_probabilities(meeting_month, _index_contracts(fed_input))
        # At the zero bound, price noise implies a share of a cut that cannot happen.
        is_below_zero = _shift_rate(fed_input.target_low, min(derived)) < 0
        return {max(derived): Decimal(100)} if is_below_zero else derived
    entered = {item.change_basis_points: item.probability for item in fed_input.probabilities}
    if len(entered) < len(fed_input.probabilities):
        raise InvalidInputError("probabilities must list each changeBasisPoints once")
    return normalize_probabilities(entered)


def _index_contracts(fed_input: FedInput) -> Contracts:
    meeting = fed_input.next_meeting
    contracts = {}
    for item in fed_input.futures:
        month = date.fromisoformat(f"{item.month}-01")
        if month in contracts:
            raise InvalidInputError(f"futures must list the month {item.month} once")
        if month == meeting.replace(day=1) and item.decision_day != meeting.day:
            raise InvalidInputError(
                f"decisionDay of {item.month} must be {meeting.day}, the day of nextMeeting"
            )
        if (item.decision_day or 1) > monthrange(month.year, month.month)[1]:
            raise InvalidInputError(
                f"{item.month} has no day {item.decision_day}",
                message=f"El mes {item.month} no tiene día {item.decision_day}.",
            )
        contracts[month] = Contract(item.price, item.decision_day)
    return contracts


def _shift_rate(rate: Decimal, basis_points: int) -> Decimal:
    return rate + Decimal(basis_points).scaleb(-2)
