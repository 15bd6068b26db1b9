"""A simulated price history that ends at the instrument's anchor price.

It is generated backwards, in ever longer candles. Each period is generated once, in one
timeframe, so the timeframes derived from it agree with each other.
"""

import bisect
import itertools
import math
import random
from collections.abc import Iterator
from datetime import datetime, timedelta

from dev.demo_prices import get_anchor_price, get_volatility, round_price
from garita.markets.bars import Bar
from garita.markets.instruments import AssetClass, Instrument
from garita.markets.reactions import REACTION_WINDOW
from garita.markets.timeframes import (
    DURATIONS,
    Timeframe,
    convert_to_trading_time,
    get_candle_start,
)

HISTORY_DURATION = timedelta(weeks=104)
# A phone shows about 50 candles. The instruments with a trend get enough to scroll through.
CANDLES_PER_TIMEFRAME = 50
FEATURED_CANDLES_PER_TIMEFRAME = 240
RELEASE_TIMEFRAME = Timeframe.M5
RELEASE_VOLATILITY_FACTOR = 2.5
SATURDAY = 5
ONE_SECOND = timedelta(seconds=1)

# The path that the price follows loosely: (trading hours ago, price relative to the anchor).
FLAT_TREND = [(0, 1.0), (20_000, 1.0)]
TRENDS = {
    "XAUUSD": [(0, 1.0), (11, 0.993), (24, 1.003), (50, 0.990), (900, 0.96), (20_000, 0.6)],
    "EURUSD": [(0, 1.0), (24, 1.003), (60, 0.998), (900, 1.03), (20_000, 1.08)],
    "BTCUSD": [(0, 1.0), (24, 0.98), (900, 1.03), (3000, 0.66), (20_000, 0.3)],
}


def generate_history(
    instrument: Instrument, current_time: datetime, release_times: list[datetime]
) -> Iterator[tuple[Timeframe, Bar]]:
    """Yield bars newest first. The hour after each of the sorted release_times has fine ones."""
    generator = random.Random(instrument.symbol)
    close_price = anchor_price = get_anchor_price(instrument)
    age = timedelta(0)
    deviation = 0.0
    for timeframe, start_time in _list_periods(instrument, current_time, release_times):
        duration = DURATIONS[timeframe]
        volatility = get_volatility(instrument, duration)
        if _overlaps_release(start_time, start_time + duration, release_times):
            volatility *= RELEASE_VOLATILITY_FACTOR
        age += duration
        reversion = duration / max(age / 4, timedelta(hours=3))
        deviation = deviation * math.exp(-reversion) + generator.gauss(0, volatility)
        open_price = anchor_price * _get_trend(instrument, age) * math.exp(deviation)
        high = max(open_price, close_price) * (1 + abs(generator.gauss(0, volatility / 2)))
        low = min(open_price, close_price) * (1 - abs(generator.gauss(0, volatility / 2)))
        prices = [round_price(instrument, price) for price in (open_price, high, low, close_price)]
        yield timeframe, Bar(start_time, *prices)
        close_price = open_price


def _list_periods(
    instrument: Instrument, current_time: datetime, release_times: list[datetime]
) -> Iterator[tuple[Timeframe, datetime]]:
    timeframes = list(Timeframe)
    candle_count = (
        FEATURED_CANDLES_PER_TIMEFRAME if instrument.symbol in TRENDS else CANDLES_PER_TIMEFRAME
    )
    # The simulated feed also runs on weekends, so the current week is never closed.
    current_week_start = get_candle_start(current_time, Timeframe.W1)
    end_time = get_candle_start(current_time, Timeframe.M1) + DURATIONS[Timeframe.M1]
    period_count = 0
    while end_time > current_time - HISTORY_DURATION:
        allowed_timeframes = timeframes[: period_count // candle_count + 1]
        timeframe, start_time = _fit_period(end_time, allowed_timeframes, release_times)
        if start_time < current_week_start and _is_closed(instrument, start_time):
            timeframe, start_time = _fit_period(end_time, timeframes[:-1], release_times)
            if _overlaps_release(start_time, end_time, release_times):
                yield timeframe, start_time
        else:
            period_count += timeframe is allowed_timeframes[-1]
            yield timeframe, start_time
        end_time = start_time


def _fit_period(
    end_time: datetime, timeframes: list[Timeframe], release_times: list[datetime]
) -> tuple[Timeframe, datetime]:
    """Return the longest candle that ends at end_time and is fine enough for any release in it."""
    for timeframe in reversed(timeframes):
        start_time = get_candle_start(end_time - ONE_SECOND, timeframe)
        is_fine = DURATIONS[timeframe] <= DURATIONS[RELEASE_TIMEFRAME]
        if get_candle_start(end_time, timeframe) == end_time and (
            is_fine or not _overlaps_release(start_time, end_time, release_times)
        ):
            return timeframe, start_time
    raise ValueError(f"end_time must be a whole minute, got {end_time}")


def _overlaps_release(
    start_time: datetime, end_time: datetime, release_times: list[datetime]
) -> bool:
    index = bisect.bisect_right(release_times, start_time - REACTION_WINDOW)
    return index < len(release_times) and release_times[index] < end_time


def _is_closed(instrument: Instrument, instant: datetime) -> bool:
    is_weekend = convert_to_trading_time(instant).weekday() >= SATURDAY
    return is_weekend and instrument.asset_class is not AssetClass.CRYPTO


def _get_trend(instrument: Instrument, age: timedelta) -> float:
    hours = age / timedelta(hours=1)
    points = TRENDS.get(instrument.symbol, FLAT_TREND)
    for (first_hours, first_ratio), (last_hours, last_ratio) in itertools.pairwise(points):
        if hours <= last_hours:
            fraction = (hours - first_hours) / (last_hours - first_hours)
            return first_ratio + (last_ratio - first_ratio) * fraction
    return points[-1][1]
