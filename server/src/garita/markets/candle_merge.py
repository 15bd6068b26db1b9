"""The SQL that writes candles. Quotes, ingested candles and imports share its one merge rule."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    Text,
    and_,
    bindparam,
    case,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, aggregate_order_by, insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.markets.models import Candle
from garita.markets.timeframes import Timeframe, get_candle_end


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


async def merge_candle_rows(session: AsyncSession, rows: Sequence[CandleRow]) -> list[datetime]:
    """Merge rows with unique keys into the table; return the start times of those that changed."""
    parameters = {
        f"{name}_values": [row[index] for row in rows]
        for index, name in enumerate(CandleRow._fields)
    }
    connection = await session.connection()
    return list(await connection.scalars(_get_row_merge_statement(), parameters))


async def derive_candles(
    session: AsyncSession,
    symbol: str,
    source: Timeframe,
    target: Timeframe,
    start_times: list[datetime],
) -> None:
    """Aggregate the stored `source` candles into the `target` candles at `start_times`."""
    parameters = {
        "source_symbol": symbol,
        "source_timeframe": source,
        "target_timeframe": target,
        "start_times": start_times,
        "end_times": [get_candle_end(start_time, target) for start_time in start_times],
    }
    connection = await session.connection()
    await connection.execute(_get_derivation_statement(), parameters)


@cache
def _get_row_merge_statement() -> Executable:
    arrays = [
        bindparam(f"{name}_values", type_=ARRAY(Candle.__table__.c[name].type, dimensions=1))
        for name in CandleRow._fields
    ]
    rows = func.unnest(*arrays).table_valued(*CandleRow._fields).render_derived()
    return _create_merge_statement(select(rows)).returning(Candle.start_time)


@cache
def _get_derivation_statement() -> Executable:
    symbol = bindparam("source_symbol", type_=Text)
    arrays = [
        bindparam(name, type_=ARRAY(Candle.start_time.type))
        for name in ("start_times", "end_times")
    ]
    periods = func.unnest(*arrays).table_valued("start_time", "end_time").render_derived()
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
            Candle.timeframe == bindparam("source_timeframe"),
            Candle.start_time >= periods.c.start_time,
            Candle.start_time < periods.c.end_time,
        )
        .lateral()
    )
    rows = select(symbol, bindparam("target_timeframe", type_=Text), periods.c.start_time, totals)
    return _create_merge_statement(rows.join_from(periods, totals, true()))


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
