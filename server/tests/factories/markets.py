import itertools
from datetime import datetime
from decimal import Decimal

from garita.markets.bars import Bar
from garita.markets.candle_writes import store_bars
from garita.markets.timeframes import DURATIONS, Timeframe


async def create_candles(session, timeframe, start_time, prices, symbol="XAUUSD"):
    """Store consecutive candles, each opening at one of `prices` and closing at the next."""
    timeframe = Timeframe(timeframe)
    start_time = datetime.fromisoformat(start_time)
    prices = [Decimal(price) for price in prices]
    bars = [
        Bar(
            start_time + index * DURATIONS[timeframe],
            first,
            max(first, last),
            min(first, last),
            last,
        )
        for index, (first, last) in enumerate(itertools.pairwise(prices))
    ]
    await store_bars(session, symbol, timeframe, bars)
    await session.commit()
