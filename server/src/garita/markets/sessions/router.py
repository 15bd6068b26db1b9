from fastapi import APIRouter

from garita.core.access import Public
from garita.core.cached_routes import cache_response
from garita.core.clock import get_current_time
from garita.markets.sessions.schemas import TradingSchedule
from garita.markets.sessions.service import create_trading_schedule

router = APIRouter(tags=["markets"])


@router.get("/markets/sessions", dependencies=[Public])
@cache_response()
async def get_trading_schedule() -> TradingSchedule:
    return create_trading_schedule(get_current_time().date())
