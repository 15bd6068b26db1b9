from fastapi import APIRouter

from garita.accounts.access import RequireApiKey
from garita.core.access import Public
from garita.core.cached_routes import cache_response
from garita.core.dependencies import DatabaseSession
from garita.markets.sentiment import service
from garita.markets.sentiment.schemas import SentimentBatch, SentimentSnapshot
from garita.markets.snapshots import SNAPSHOTS_TOPIC

router = APIRouter(tags=["markets"])


@router.get("/markets/sentiment", dependencies=[Public])
@cache_response(SNAPSHOTS_TOPIC)
async def get_sentiment_snapshot(session: DatabaseSession) -> SentimentSnapshot | None:
    """The newest reading, or null before the first one."""
    return await service.get_sentiment_snapshot(session)


@router.post("/ingest/sentiment")
async def ingest_sentiment_readings(
    batch: SentimentBatch, _api_key: RequireApiKey, session: DatabaseSession
) -> SentimentSnapshot | None:
    """Stores the whole batch or none of it, and returns the resulting snapshot."""
    await service.record_sentiment_readings(session, batch.readings)
    return await service.get_sentiment_snapshot(session)
