"""How gold moved in the hour after each earlier release of an indicator."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.models import EconomicEvent
from garita.calendar.schedule import EventTiming
from garita.calendar.service import get_event, list_earlier_releases
from garita.markets.instruments import GOLD
from garita.markets.models import Candle
from garita.markets.price_change import calculate_change_pct
from garita.markets.schemas import GoldReaction
from garita.markets.timeframes import DURATIONS, Timeframe

RELEASE_COUNT = 6
REACTION_WINDOW = timedelta(hours=1)
# Quotes are not continuous, so the first and last may fall this far inside the window.
COVERAGE_TOLERANCE = timedelta(minutes=1)
USABLE_TIMEFRAMES = [Timeframe.M1, Timeframe.M5, Timeframe.M15, Timeframe.H1]


async def list_gold_reactions(session: AsyncSession, event_id: UUID) -> list[GoldReaction]:
    event = await get_event(session, event_id)
    releases = await list_earlier_releases(session, event, RELEASE_COUNT)
    candles = await _list_window_candles(session, [release.datetime_utc for release in releases])
    return [_to_reaction(release, candles) for release in releases]


async def _list_window_candles(
    session: AsyncSession, release_times: list[datetime]
) -> Sequence[Candle]:
    windows = [Candle.start_time.between(time, time + REACTION_WINDOW) for time in release_times]
    candles = await session.scalars(
        select(Candle)
        .where(
            Candle.symbol == GOLD.symbol,
            Candle.timeframe.in_(USABLE_TIMEFRAMES),
            or_(false(), *windows),
        )
        .order_by(Candle.start_time)
    )
    return candles.all()


def _to_reaction(release: EconomicEvent, candles: Sequence[Candle]) -> GoldReaction:
    has_exact_time = release.timing is EventTiming.EXACT
    prices = _get_window_prices(candles, release.datetime_utc) if has_exact_time else []
    return GoldReaction(
        event_id=release.id,
        datetime_utc=release.datetime_utc,
        actual=release.actual,
        consensus=release.consensus,
        surprise=release.surprise,
        change_pct=calculate_change_pct(prices[0], prices[-1]) if prices else None,
        sparkline=prices,
    )


def _get_window_prices(candles: Sequence[Candle], start_time: datetime) -> list[Decimal]:
    """Return the window's open and closes from the finest timeframe that covers both its ends."""
    end_time = start_time + REACTION_WINDOW
    for timeframe in USABLE_TIMEFRAMES:
        window = [
            candle
            for candle in candles
            if candle.timeframe is timeframe
            and start_time <= candle.start_time <= end_time - DURATIONS[timeframe]
        ]
        if (
            window
            and window[0].open_time - start_time < COVERAGE_TOLERANCE
            and end_time - window[-1].close_time < COVERAGE_TOLERANCE
        ):
            return [window[0].open, *(candle.close for candle in window)]
    return []
