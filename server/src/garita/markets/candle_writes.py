"""Stores and deletes candles, and keeps the higher timeframes consistent with them."""

import itertools
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import get_current_time
from garita.core.response_cache import invalidate_responses
from garita.markets.bars import Bar, Violation, find_bar_violation
from garita.markets.candle_merge import CandleRow, derive_candles, merge_candle_rows
from garita.markets.instruments import get_instrument
from garita.markets.models import Candle
from garita.markets.schemas import CandleBatch, CandleBatchResult
from garita.markets.timeframes import Timeframe, get_candle_end, get_candle_start
from garita.markets.updates import PRICES_TOPIC


async def ingest_candles(session: AsyncSession, batch: CandleBatch) -> CandleBatchResult:
    """Store the whole batch, or raise InvalidInputError for its first invalid candle."""
    get_instrument(batch.symbol)
    current_time = get_current_time()
    bars_by_start_time: dict[datetime, Bar] = {}
    for candle in batch.candles:
        bar = Bar(candle.start_time, candle.open, candle.high, candle.low, candle.close)
        violation = find_bar_violation(bar, batch.timeframe, current_time)
        if bar.start_time in bars_by_start_time:
            violation = Violation("startTime occurs twice in the batch", "la vela está repetida.")
        if violation:
            raise violation.to_error(f"{batch.symbol} {bar.start_time:%Y-%m-%d %H:%M} UTC")
        bars_by_start_time[bar.start_time] = bar

    bars = sorted(bars_by_start_time.values())
    changed_count = await store_bars(session, batch.symbol, batch.timeframe, bars)
    return CandleBatchResult(changed_count=changed_count, unchanged_count=len(bars) - changed_count)


async def store_bars(
    session: AsyncSession, symbol: str, timeframe: Timeframe, bars: Sequence[Bar]
) -> int:
    """Store valid bars, derive the higher timeframes, and return how many bars changed."""
    current_time = get_current_time()
    rows = [
        CandleRow(
            symbol,
            timeframe,
            *bar,
            open_time=bar.start_time,
            close_time=min(get_candle_end(bar.start_time, timeframe), current_time),
        )
        for bar in bars
    ]
    changed_start_times = await merge_candle_rows(session, rows)
    if not changed_start_times:
        return 0

    start_times = set(changed_start_times)
    timeframes = list(Timeframe)
    for source, target in itertools.pairwise(timeframes[timeframes.index(timeframe) :]):
        start_times = {get_candle_start(start_time, target) for start_time in start_times}
        await derive_candles(session, symbol, source, target, sorted(start_times))
    await invalidate_responses(session, PRICES_TOPIC)
    return len(changed_start_times)


async def delete_candle_weeks(
    session: AsyncSession, symbol: str, first_instant: datetime, last_instant: datetime
) -> None:
    """Delete every timeframe in the trading weeks of first_instant to last_instant.

    Whole weeks go, so that no higher timeframe keeps a price from the deleted candles.
    """
    last_week_start = get_candle_start(last_instant, Timeframe.W1)
    await session.execute(
        delete(Candle).where(
            Candle.symbol == symbol,
            Candle.start_time >= get_candle_start(first_instant, Timeframe.W1),
            Candle.start_time < get_candle_end(last_week_start, Timeframe.W1),
        )
    )
    await invalidate_responses(session, PRICES_TOPIC)
