"""Two years of simulated candles and a current quote for every instrument."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_prices import get_anchor_price, round_price
from dev.seed.markets_history import HISTORY_DURATION, generate_history
from garita.calendar.models import RELEASED_STATUSES, EconomicEvent
from garita.core.clock import get_current_time
from garita.core.settings import Settings
from garita.markets.candle_writes import delete_candle_weeks, store_bars
from garita.markets.instruments import GOLD, INSTRUMENTS, Instrument
from garita.markets.models import Quote
from garita.markets.quotes import ingest_quotes
from garita.markets.schemas import QuoteInput
from garita.markets.timeframes import Timeframe


async def seed_markets(session: AsyncSession, _settings: Settings) -> None:
    """Replace the last two years of candles. Older imported history stays."""
    current_time = get_current_time()
    release_times = await session.scalars(
        select(EconomicEvent.datetime_utc)
        .where(EconomicEvent.status.in_(RELEASED_STATUSES))
        .order_by(EconomicEvent.datetime_utc)
    )
    gold_release_times = list(release_times)
    for instrument in INSTRUMENTS.values():
        await _seed_candles(
            session, instrument, current_time, gold_release_times if instrument is GOLD else []
        )

    await session.execute(delete(Quote))
    quotes = [
        QuoteInput(
            symbol=instrument.symbol,
            price=round_price(instrument, get_anchor_price(instrument)),
            as_of=current_time,
        )
        for instrument in INSTRUMENTS.values()
    ]
    await ingest_quotes(session, quotes)


async def _seed_candles(
    session: AsyncSession,
    instrument: Instrument,
    current_time: datetime,
    release_times: list[datetime],
) -> None:
    symbol = instrument.symbol
    await delete_candle_weeks(session, symbol, current_time - HISTORY_DURATION, current_time)
    history = list(generate_history(instrument, current_time, release_times))
    for timeframe in Timeframe:
        bars = [bar for bar_timeframe, bar in history if bar_timeframe is timeframe]
        await store_bars(session, symbol, timeframe, bars)
