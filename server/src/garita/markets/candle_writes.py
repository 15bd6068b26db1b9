"""Writes candles from any source under one merge rule, and keeps higher timeframes in step."""

import itertools
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Select,
    TableValuedAlias,
    and_,
    case,
    delete,
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, aggregate_order_by, insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import get_current_time
from garita.core.response_cache import invalidate_responses
from garita.markets.bars import Bar, Violation, find_bar_violation
from garita.markets.instruments import get_instrument
from garita.markets.models import Candle
from garita.markets.schemas import CandleBatch, CandleBatchResult
from garita.markets.timeframes import Timeframe, get_candle_end, get_candle_start
from garita.markets.updates import PRICES_TOPIC


class CandleRow(NamedTuple):
    symbol: str
    timeframe: Timeframe
    start_time: datetime
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal
    open_time: datetime
    close_time: datetime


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
        await _derive_candles(session, symbol, source, target, sorted(start_times))
    await invalidate_responses(session, PRICES_TOPIC)
    return len(changed_start_times)


async def merge_candle_rows(session: AsyncSession, rows: Sequence[CandleRow]) -> list[datetime]:
    """Merge rows with unique keys into the table; return the start times of those that changed."""
    arrays = [
        literal([row[index] for row in rows], ARRAY(Candle.__table__.c[name].type))
        for index, name in enumerate(CandleRow._fields)
    ]
    source = func.unnest(*arrays).table_valued(*CandleRow._fields).render_derived()
    statement = _create_merge_statement(select(source)).returning(Candle.start_time)
    return list(await session.scalars(statement))


async def _derive_candles(
    session: AsyncSession,
    symbol: str,
    source: Timeframe,
    target: Timeframe,
    start_times: list[datetime],
) -> None:
    """Aggregate the stored `source` candles into the `target` candles at `start_times`."""
    periods = _create_period_table(start_times, target)
    totals = (
        select(
            func.array_agg(aggregate_order_by(Candle.open, Candle.start_time))[1],
            func.max(Candle.high),
            func.min(Candle.low),
            func.array_agg(aggregate_order_by(Candle.close, Candle.start_time.desc()))[1],
            func.min(Candle.open_time),
            func.max(Candle.close_time),
        )
        .where(
            Candle.symbol == symbol,
            Candle.timeframe == source,
            Candle.start_time >= periods.c.start_time,
            Candle.start_time < periods.c.end_time,
        )
        .lateral()
    )
    rows = select(literal(symbol), literal(target.value), periods.c.start_time, totals)
    await session.execute(_create_merge_statement(rows.join_from(periods, totals, true())))


def _create_period_table(start_times: list[datetime], timeframe: Timeframe) -> TableValuedAlias:
    array_type = ARRAY(Candle.start_time.type)
    end_times = [get_candle_end(start_time, timeframe) for start_time in start_times]
    periods = func.unnest(literal(start_times, array_type), literal(end_times, array_type))
    return periods.table_valued("start_time", "end_time").render_derived()


def _create_merge_statement(rows: Select[*tuple[Any, ...]]) -> Insert:
    """Insert `rows`, whose columns are CandleRow's.

    A row that covers all of the stored candle's span replaces it, which is how a wrong price is
    corrected. Any other row extends it, so partial data never erases a complete candle.
    """
    statement = insert(Candle).from_select(CandleRow._fields, rows)
    new = statement.excluded
    opens_first = new.open_time <= Candle.open_time
    closes_last = new.close_time >= Candle.close_time
    replaces = and_(opens_first, closes_last)
    merged_values: dict[str, ColumnElement[Any]] = {
        "open": case((opens_first, new.open), else_=Candle.open),
        "high": case((replaces, new.high), else_=func.greatest(new.high, Candle.high)),
        "low": case((replaces, new.low), else_=func.least(new.low, Candle.low)),
        "close": case((closes_last, new.close), else_=Candle.close),
        "open_time": func.least(new.open_time, Candle.open_time),
        "close_time": func.greatest(new.close_time, Candle.close_time),
    }
    stored_values = [Candle.__table__.c[name] for name in merged_values]
    return statement.on_conflict_do_update(
        constraint="pk_candles",
        set_=merged_values,
        where=tuple_(*merged_values.values()) != tuple_(*stored_values),
    )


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
