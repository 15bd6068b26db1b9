import itertools
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from garita.markets.timeframes import Timeframe, get_candle_end, get_candle_start

CLOCK_CHANGES = [datetime(2024, 3, 10, 7, tzinfo=UTC), datetime(2024, 11, 3, 6, tzinfo=UTC)]
instants_near_clock_changes = st.builds(
    lambda clock_change, minutes: clock_change + timedelta(minutes=minutes),
    st.sampled_from(CLOCK_CHANGES),
    st.integers(-300, 300) | st.integers(-20_000, 20_000),
)


@pytest.mark.parametrize(
    ("timeframe", "instant", "expected_start"),
    [
        ("1m", "2024-03-12T12:34:56Z", "2024-03-12T12:34Z"),
        ("15m", "2024-03-12T08:34-04:00", "2024-03-12T12:30Z"),
        ("4h", "2024-01-10T13:30Z", "2024-01-10T10:00Z"),
        ("4h", "2024-03-12T12:30Z", "2024-03-12T09:00Z"),
        ("1d", "2024-01-10T21:59Z", "2024-01-09T22:00Z"),
        ("1d", "2024-01-10T22:00Z", "2024-01-10T22:00Z"),
        ("1d", "2024-07-10T21:00Z", "2024-07-10T21:00Z"),
        ("1w", "2024-03-15T20:59Z", "2024-03-10T21:00Z"),
        ("1w", "2024-03-10T20:59Z", "2024-03-03T22:00Z"),
    ],
)
def test_candles_align_with_17_00_in_new_york(timeframe, instant, expected_start):
    start_time = get_candle_start(datetime.fromisoformat(instant), Timeframe(timeframe))

    assert start_time == datetime.fromisoformat(expected_start)


@pytest.mark.parametrize(
    ("instant", "expected_hours"), [(CLOCK_CHANGES[0], 23), (CLOCK_CHANGES[1], 25)]
)
def test_trading_day_follows_the_clock_change(instant, expected_hours):
    start_time = get_candle_start(instant, Timeframe.D1)

    assert get_candle_end(start_time, Timeframe.D1) - start_time == timedelta(hours=expected_hours)


@settings(max_examples=300)
@given(instants_near_clock_changes, st.sampled_from(Timeframe))
def test_candles_cover_every_instant_without_overlap(instant, timeframe):
    start_time = get_candle_start(instant, timeframe)
    end_time = get_candle_end(start_time, timeframe)

    assert start_time <= instant < end_time
    assert get_candle_start(end_time, timeframe) == end_time


@settings(max_examples=300)
@given(instants_near_clock_changes, st.sampled_from(list(itertools.pairwise(Timeframe))))
def test_candle_lies_within_one_candle_of_the_next_timeframe(instant, timeframes):
    lower, higher = timeframes
    lower_start, higher_start = get_candle_start(instant, lower), get_candle_start(instant, higher)

    assert higher_start <= lower_start
    assert get_candle_end(lower_start, lower) <= get_candle_end(higher_start, higher)
