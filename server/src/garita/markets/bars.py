"""A candle before it is stored, and the rules that it must meet whatever its source."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from garita.core.errors import InvalidInputError
from garita.markets.timeframes import Timeframe, get_candle_start

PRICE_DIGITS = 18
PRICE_DECIMALS = 8
MIN_PRICE = Decimal(10) ** -PRICE_DECIMALS
MAX_PRICE = Decimal(10) ** 9
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_CLOCK_SKEW = timedelta(seconds=5)


class Bar(NamedTuple):
    start_time: datetime
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal


class Violation(NamedTuple):
    """A broken rule: `detail` in technical English, `message` in Spanish for editors."""

    detail: str
    message: str

    def to_error(self, subject: str) -> InvalidInputError:
        return InvalidInputError(f"{subject}: {self.detail}", message=f"{subject}: {self.message}")


def find_price_violation(price: Decimal) -> Violation | None:
    if MIN_PRICE <= price <= MAX_PRICE:
        return None
    return Violation(
        f"price must be positive and at most {MAX_PRICE}, got {price}",
        f"el precio debe ser mayor que cero y no superar {MAX_PRICE:,}; se recibió {price}.",
    )


def is_in_future(instant: datetime, current_time: datetime) -> bool:
    return instant > current_time + MAX_CLOCK_SKEW


def find_time_violation(instant: datetime, current_time: datetime) -> Violation | None:
    if is_in_future(instant, current_time):
        return Violation(
            f"time {instant.isoformat()} is in the future",
            "la fecha está en el futuro. Revisa la hora y la zona horaria.",
        )
    if instant < MIN_TIME:
        return Violation(
            f"time {instant.isoformat()} is before {MIN_TIME.year}",
            f"la fecha es anterior a {MIN_TIME.year}.",
        )
    return None


def find_bar_violation(bar: Bar, timeframe: Timeframe, current_time: datetime) -> Violation | None:
    if not (bar.low <= bar.open <= bar.high and bar.low <= bar.close <= bar.high):
        return Violation(
            f"open {bar.open} and close {bar.close} must be between "
            f"low {bar.low} and high {bar.high}",
            f"la apertura ({bar.open}) y el cierre ({bar.close}) deben estar entre "
            f"el mínimo ({bar.low}) y el máximo ({bar.high}).",
        )
    return (
        find_price_violation(bar.low)
        or find_price_violation(bar.high)
        or find_time_violation(bar.start_time, current_time)
        or _find_alignment_violation(bar.start_time, timeframe)
    )


def _find_alignment_violation(start_time: datetime, timeframe: Timeframe) -> Violation | None:
    expected_start = get_candle_start(start_time, timeframe)
    if start_time == expected_start:
        return None
    return Violation(
        f"{start_time.isoformat()} is not the start of a {timeframe} candle; the trading day "
        f"starts at 17:00 in New York, so that candle starts at {expected_start.isoformat()}",
        f"una vela de {timeframe} no empieza a esa hora, sino el "
        f"{expected_start:%Y-%m-%d a las %H:%M} UTC, porque el día empieza a las 17:00 de "
        "Nueva York. Revisa la zona horaria o usa una temporalidad menor.",
    )
