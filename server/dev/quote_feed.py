"""Simulated quotes, sent through the same service function as POST /ingest/quotes."""

import asyncio
import random
from datetime import timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_prices import get_anchor_price, get_volatility, round_price
from garita.core.clock import get_current_time
from garita.core.database import Database
from garita.core.settings import Settings
from garita.markets.instruments import INSTRUMENTS
from garita.markets.quotes import ingest_quotes, list_quotes
from garita.markets.schemas import MarketQuote, QuoteInput

TICK_INTERVAL = timedelta(seconds=2)
# Keeps prices near the levels that the demonstration articles mention.
REVERSION_PER_TICK = TICK_INTERVAL / timedelta(hours=2)

logger = structlog.get_logger()


async def run_quote_feed(settings: Settings) -> None:
    """Move every stored quote until cancelled."""
    database = Database(settings.database_url)
    try:
        while True:
            try:
                async with database.begin() as session:
                    await move_quotes(session)
            except Exception as error:
                logger.warning("quote_feed_tick_failed", error=repr(error))
            await asyncio.sleep(TICK_INTERVAL.total_seconds())
    finally:
        await database.close()


async def move_quotes(session: AsyncSession) -> None:
    await ingest_quotes(
        session, [_create_next_quote(quote) for quote in await list_quotes(session)]
    )


def _create_next_quote(quote: MarketQuote) -> QuoteInput:
    instrument = INSTRUMENTS[quote.symbol]
    price = float(quote.price)
    price += (get_anchor_price(instrument) - price) * REVERSION_PER_TICK
    price *= 1 + random.gauss(0, get_volatility(instrument, TICK_INTERVAL))
    return QuoteInput(
        symbol=quote.symbol, price=round_price(instrument, price), as_of=get_current_time()
    )
