from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from dev.quote_feed import move_quotes
from dev.seed.markets import seed_markets
from garita.calendar.models import EventStatus
from garita.markets.instruments import INSTRUMENTS
from garita.markets.models import Candle
from garita.markets.quotes import list_quotes
from garita.markets.reactions import list_gold_reactions
from garita.markets.timeframes import Timeframe
from tests.factories.calendar import create_event


@pytest.mark.parametrize("current_time", ["2025-01-15T15:00:20Z", "2024-11-03T06:30:00Z"])
async def test_seed_fills_every_timeframe_of_every_instrument(
    session, settings, time_machine, current_time
):
    time_machine.move_to(datetime.fromisoformat(current_time), tick=False)

    await seed_markets(session, settings)

    counts = list(
        await session.scalars(
            select(func.count(Candle.start_time)).group_by(Candle.symbol, Candle.timeframe)
        )
    )
    assert len(counts) == len(INSTRUMENTS) * len(Timeframe)
    assert min(counts) >= 50


async def test_seed_gives_a_reaction_to_an_earlier_release(session, settings):
    event = await create_event(session)
    await create_event(
        session,
        indicator=event.indicator,
        datetime_utc=datetime(2024, 7, 11, 12, 30, tzinfo=UTC),
        status=EventStatus.RELEASED,
    )

    await seed_markets(session, settings)

    [reaction] = await list_gold_reactions(session, event.id)
    assert reaction.change_pct is not None


async def test_feed_advances_every_quote(session, settings, time_machine):
    await seed_markets(session, settings)
    time_machine.shift(2)

    await move_quotes(session)

    times = [quote.as_of for quote in await list_quotes(session)]
    assert times == [datetime(2025, 1, 15, 15, 0, 2, tzinfo=UTC)] * len(INSTRUMENTS)
