from fastapi import APIRouter

from garita.accounts.access import RequireApiKey
from garita.core.access import Public
from garita.core.cached_routes import cache_response
from garita.core.dependencies import DatabaseSession
from garita.markets.fed import service
from garita.markets.fed.schemas import FedBatch, FedSnapshot
from garita.markets.snapshots import SNAPSHOTS_TOPIC

router = APIRouter(tags=["markets"])


@router.get("/markets/fed", dependencies=[Public])
@cache_response(SNAPSHOTS_TOPIC)
async def get_fed_snapshot(session: DatabaseSession) -> FedSnapshot | None:
    """The newest reading, or null before the first one."""
    return await service.get_fed_snapshot(session)


@router.post("/ingest/fed")
async def ingest_fed_readings(
    batch: FedBatch, _api_key: RequireApiKey, session: DatabaseSession
) -> FedSnapshot | None:
    """Stores the whole batch or none of it, and returns the resulting snapshot."""
    await service.record_fed_readings(session, batch.readings)
    return await service.get_fed_snapshot(session)
