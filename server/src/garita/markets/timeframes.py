"""Candle boundaries. The trading day starts at 17:00 in New York, and the week on Sunday.

"Trading time" is New York's wall clock plus seven hours, as a naive datetime. A trading day runs
from midnight to midnight on that clock, and a trading week starts on its Monday.
"""

from datetime import UTC, datetime, timedelta
from enum import StrEnum

from garita.core.clock import NEW_YORK_TIME_ZONE

TRADING_TIME_OFFSET = timedelta(hours=7)
_REFERENCE_MONDAY = datetime(2001, 1, 1)  # noqa: DTZ001
_REFERENCE_MONDAY_UTC = _REFERENCE_MONDAY.replace(tzinfo=UTC)


class Timeframe(StrEnum):
    """In ascending order. The candles of each timeframe tile those of the next one."""

    M1 = "1m"
    M5 = "5m"
    M15 = "15m"
    H1 = "1h"
    H4 = "4h"
    D1 = "1d"
    W1 = "1w"


DURATIONS = {
    Timeframe.M1: timedelta(minutes=1),
    Timeframe.M5: timedelta(minutes=5),
    Timeframe.M15: timedelta(minutes=15),
    Timeframe.H1: timedelta(hours=1),
    Timeframe.H4: timedelta(hours=4),
    Timeframe.D1: timedelta(days=1),
    Timeframe.W1: timedelta(weeks=1),
}
"""Nominal durations: a 4h, 1d or 1w candle that spans a clock change differs by one hour."""

_WALL_CLOCK_TIMEFRAMES = {Timeframe.H4, Timeframe.D1, Timeframe.W1}


def convert_to_trading_time(instant: datetime) -> datetime:
    return instant.astimezone(NEW_YORK_TIME_ZONE).replace(tzinfo=None) + TRADING_TIME_OFFSET


def convert_from_trading_time(trading_time: datetime) -> datetime:
    """Return the UTC instant of `trading_time`; the first one if the clock repeats it."""
    return (trading_time - TRADING_TIME_OFFSET).replace(tzinfo=NEW_YORK_TIME_ZONE).astimezone(UTC)


def get_candle_start(instant: datetime, timeframe: Timeframe) -> datetime:
    """Return the UTC start of the candle that contains `instant`."""
    duration = DURATIONS[timeframe]
    if timeframe not in _WALL_CLOCK_TIMEFRAMES:
        return instant.astimezone(UTC) - (instant - _REFERENCE_MONDAY_UTC) % duration
    trading_time = convert_to_trading_time(instant)
    return convert_from_trading_time(trading_time - (trading_time - _REFERENCE_MONDAY) % duration)


def get_candle_end(start_time: datetime, timeframe: Timeframe) -> datetime:
    """Return the exclusive end of the candle that starts at `start_time`."""
    duration = DURATIONS[timeframe]
    if timeframe not in _WALL_CLOCK_TIMEFRAMES:
        return start_time.astimezone(UTC) + duration
    return convert_from_trading_time(convert_to_trading_time(start_time) + duration)
