"""Reads stored candles."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.schemas import Page
from garita.markets.instruments import get_instrument
from garita.markets.models import Candle
from garita.markets.schemas import MarketCandle
from garita.markets.timeframes import Timeframe, get_candle_end


async def list_candles(
    session: AsyncSession,
    symbol: str,
    timeframe: Timeframe,
    *,
    start_time: datetime | None,
    end_time: datetime | None,
    limit: int,
) -> Page[MarketCandle]:
    """Return the newest `limit` candles that start in [start_time, end_time), oldest first.

    The page's cursor is the start of its oldest candle: the end_time of the page before it.
    """
    get_instrument(symbol)
    statement = (
        select(Candle.start_time, Candle.open, Candle.high, Candle.low, Candle.close)
        .where(Candle.symbol == symbol, Candle.timeframe == timeframe)
        .order_by(Candle.start_time.desc())
        .limit(limit + 1)
    )
    if start_time is not None:
        statement = statement.where(Candle.start_time >= start_time)
    if end_time is not None:
        statement = statement.where(Candle.start_time < end_time)
    rows = (await session.execute(statement)).all()

    items = [
        MarketCandle(**row._asdict(), end_time=get_candle_end(row.start_time, timeframe))
        for row in reversed(rows[:limit])
    ]
    next_cursor = f"{items[0].start_time:%Y-%m-%dT%H:%M:%SZ}" if len(rows) > limit else None
    return Page(items=items, next_cursor=next_cursor)
