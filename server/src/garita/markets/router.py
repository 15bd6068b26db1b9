from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from garita.accounts.access import RequireApiKey
from garita.calendar.updates import CALENDAR_TOPIC
from garita.core.access import Public
from garita.core.cached_routes import cache_response
from garita.core.dependencies import DatabaseSession
from garita.core.schemas import Instant, Page
from garita.markets import candle_writes, candles, quotes, reactions, release_markers
from garita.markets.chart_page import ChartLayout, ChartTheme, HourCycle, render_chart_page
from garita.markets.instruments import GOLD, INSTRUMENTS
from garita.markets.schemas import (
    CandleBatch,
    CandleBatchResult,
    GoldReactionList,
    MarketCandle,
    MarketInstrument,
    MarketInstrumentList,
    MarketQuoteList,
    QuoteBatch,
    QuoteBatchResult,
    ReleaseMarkerList,
    Symbol,
)
from garita.markets.timeframes import Timeframe
from garita.markets.updates import PRICES_TOPIC

DEFAULT_CANDLE_LIMIT = 500
MAX_CANDLE_LIMIT = 2000

router = APIRouter(tags=["markets"])


@router.get("/markets/instruments", dependencies=[Public])
@cache_response()
async def list_instruments() -> MarketInstrumentList:
    return MarketInstrumentList(
        items=[MarketInstrument.model_validate(instrument) for instrument in INSTRUMENTS.values()]
    )


@router.get("/markets/quotes", dependencies=[Public])
@cache_response(PRICES_TOPIC)
async def list_quotes(session: DatabaseSession) -> MarketQuoteList:
    return MarketQuoteList(items=await quotes.list_quotes(session))


@router.get("/markets/candles", dependencies=[Public])
@cache_response(PRICES_TOPIC)
async def list_candles(
    session: DatabaseSession,
    symbol: Symbol,
    timeframe: Timeframe,
    start_time: Annotated[Instant | None, Query(alias="startTime")] = None,
    end_time: Annotated[Instant | None, Query(alias="endTime")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_CANDLE_LIMIT)] = DEFAULT_CANDLE_LIMIT,
) -> Page[MarketCandle]:
    """The newest candles that start in the range, oldest first.

    Pass nextCursor as endTime for the candles before them.
    """
    return await candles.list_candles(
        session, symbol, timeframe, start_time=start_time, end_time=end_time, limit=limit
    )


@router.get("/markets/releases", dependencies=[Public])
@cache_response(CALENDAR_TOPIC)
async def list_release_markers(
    session: DatabaseSession,
    symbol: Symbol,
    start_time: Annotated[Instant, Query(alias="startTime")],
    end_time: Annotated[Instant, Query(alias="endTime")],
) -> ReleaseMarkerList:
    """Past high-importance events for the symbol's currencies."""
    items = await release_markers.list_release_markers(session, symbol, start_time, end_time)
    return ReleaseMarkerList(items=items)


@router.get("/markets/reactions", dependencies=[Public])
@cache_response(CALENDAR_TOPIC, PRICES_TOPIC)
async def list_gold_reactions(
    session: DatabaseSession, event_id: Annotated[UUID, Query(alias="eventId")]
) -> GoldReactionList:
    """The six releases before the event, with XAUUSD's move over the following hour."""
    return GoldReactionList(items=await reactions.list_gold_reactions(session, event_id))


@router.get("/chart", dependencies=[Public], response_class=HTMLResponse)
async def get_chart_page(
    symbol: Symbol = GOLD.symbol,
    timeframe: Timeframe = Timeframe.H1,
    theme: ChartTheme = ChartTheme.LIGHT,
    layout: ChartLayout = ChartLayout.FULL,
    hour_cycle: Annotated[HourCycle, Query(alias="hourCycle")] = HourCycle.H12,
    font_scale: Annotated[float, Query(alias="fontScale", ge=0.5, le=2)] = 1,
) -> HTMLResponse:
    return render_chart_page(
        symbol, timeframe, theme=theme, layout=layout, hour_cycle=hour_cycle, font_scale=font_scale
    )


@router.post("/ingest/quotes")
async def ingest_quotes(
    _api_key: RequireApiKey, session: DatabaseSession, batch: QuoteBatch
) -> QuoteBatchResult:
    return await quotes.ingest_quotes(session, batch.quotes)


@router.post("/ingest/candles")
async def ingest_candles(
    _api_key: RequireApiKey, session: DatabaseSession, batch: CandleBatch
) -> CandleBatchResult:
    return await candle_writes.ingest_candles(session, batch)
