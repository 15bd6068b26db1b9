"""The latest price of each instrument, and the candles that incoming quotes build."""

import itertools
from collections.abc import Iterator, Sequence
from dataclasses import asdict
from datetime import timedelta
from decimal import Decimal
from operator import attrgetter

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from garita.core.clock import get_current_time
from garita.core.response_cache import invalidate_responses
from garita.core.update_stream import publish_update
from garita.markets.bars import find_price_violation, find_time_violation
from garita.markets.candle_merge import CandleRow, merge_candle_rows
from garita.markets.instruments import INSTRUMENTS, get_instrument
from garita.markets.models import Candle, Quote
from garita.markets.price_change import calculate_change_pct
from garita.markets.schemas import (
    MarketQuote,
    QuoteBatchResult,
    QuoteInput,
    QuoteTick,
)
from garita.markets.timeframes import Timeframe, get_candle_start
from garita.markets.updates import PRICES_TOPIC, QuotesUpdate

SPARKLINE_POINT_COUNT = 24
# Long enough to reach across a weekend and a holiday.
MAX_CANDLE_AGE = timedelta(days=5)


async def list_quotes(session: AsyncSession) -> list[MarketQuote]:
    """Return the quotes in display order, with one query."""
    rows = await session.execute(
        select(
            Quote,
            _select_recent_prices(Candle.open, Timeframe.D1, 1),
            _select_recent_prices(Candle.close, Timeframe.D1, 2),
            _select_recent_prices(Candle.close, Timeframe.H1, SPARKLINE_POINT_COUNT),
        ).execution_options(populate_existing=True)
    )
    rows_by_symbol = {row.Quote.symbol: row for row in rows}
    return [
        _to_market_quote(*rows_by_symbol[symbol])
        for symbol in INSTRUMENTS
        if symbol in rows_by_symbol
    ]


def _select_recent_prices(
    column: InstrumentedAttribute[Decimal], timeframe: Timeframe, count: int
) -> ColumnElement[list[Decimal]]:
    """Select `column` of the last `count` candles up to each quote's time, newest first."""
    prices = (
        select(column)
        .where(
            Candle.symbol == Quote.symbol,
            Candle.timeframe == timeframe,
            Candle.start_time.between(Quote.as_of - MAX_CANDLE_AGE, Quote.as_of),
        )
        .order_by(Candle.start_time.desc())
        .limit(count)
    )
    return func.array(prices.scalar_subquery())


def _to_market_quote(
    quote: Quote,
    daily_opens: list[Decimal],
    daily_closes: list[Decimal],
    hourly_closes: list[Decimal],
) -> MarketQuote:
    # The previous day's close; failing that, today's open; failing that, no change.
    reference_price = [*daily_closes[1:], *daily_opens, quote.price][0]
    return MarketQuote(
        **asdict(INSTRUMENTS[quote.symbol]),
        price=quote.price,
        change_pct=calculate_change_pct(reference_price, quote.price),
        as_of=quote.as_of,
        sparkline=hourly_closes[::-1],
    )


async def ingest_quotes(session: AsyncSession, quotes: Sequence[QuoteInput]) -> QuoteBatchResult:
    """Apply the quotes that are newer than the stored ones. One invalid quote refuses them all."""
    _validate_quotes(quotes)
    stored_times = dict((await session.execute(select(Quote.symbol, Quote.as_of))).all())
    # Sorted by symbol, so that concurrent batches lock rows in the same order.
    new_quotes = [
        quote
        for quote in sorted(quotes, key=attrgetter("symbol", "as_of"))
        if quote.symbol not in stored_times or quote.as_of > stored_times[quote.symbol]
    ]
    if new_quotes:
        await _store_latest_quotes(session, new_quotes)
        await merge_candle_rows(session, list(_build_candle_rows(new_quotes)))
        await _publish_quotes(session, {quote.symbol for quote in new_quotes})
    return QuoteBatchResult(
        accepted_count=len(new_quotes), ignored_count=len(quotes) - len(new_quotes)
    )


def _validate_quotes(quotes: Sequence[QuoteInput]) -> None:
    current_time = get_current_time()
    for quote in quotes:
        get_instrument(quote.symbol)
        if violation := (
            find_price_violation(quote.price) or find_time_violation(quote.as_of, current_time)
        ):
            raise violation.to_error(quote.symbol)


async def _store_latest_quotes(session: AsyncSession, sorted_quotes: list[QuoteInput]) -> None:
    latest_quotes = {quote.symbol: quote for quote in sorted_quotes}
    statement = insert(Quote).values(
        [quote.model_dump(by_alias=False) for quote in latest_quotes.values()]
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Quote.symbol],
            set_={"price": statement.excluded.price, "as_of": statement.excluded.as_of},
            where=statement.excluded.as_of > Quote.as_of,
        )
    )


def _build_candle_rows(sorted_quotes: list[QuoteInput]) -> Iterator[CandleRow]:
    for timeframe in Timeframe:
        groups = itertools.groupby(
            sorted_quotes,
            key=lambda quote: (quote.symbol, get_candle_start(quote.as_of, timeframe)),
        )
        for (symbol, start_time), group in groups:
            quotes = list(group)
            yield CandleRow(
                symbol,
                timeframe,
                start_time,
                open=quotes[0].price,
                high=max(quote.price for quote in quotes),
                low=min(quote.price for quote in quotes),
                close=quotes[-1].price,
                open_time=quotes[0].as_of,
                close_time=quotes[-1].as_of,
            )


async def _publish_quotes(session: AsyncSession, symbols: set[str]) -> None:
    ticks = [
        QuoteTick.model_validate(quote.model_dump())
        for quote in await list_quotes(session)
        if quote.symbol in symbols
    ]
    await invalidate_responses(session, PRICES_TOPIC)
    await publish_update(session, QuotesUpdate(quotes=ticks))
