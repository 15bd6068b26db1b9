"""What the Fed and sentiment snapshots share."""

from datetime import datetime
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import get_current_time
from garita.core.errors import InvalidInputError
from garita.core.response_cache import invalidate_responses
from garita.core.schemas import ApiModel
from garita.core.update_stream import publish_update
from garita.markets.bars import is_in_future

SNAPSHOTS_TOPIC = "snapshots"


class SnapshotsUpdate(ApiModel):
    type: Literal["snapshots"] = "snapshots"


async def publish_snapshot_change(session: AsyncSession) -> None:
    await invalidate_responses(session, SNAPSHOTS_TOPIC)
    await publish_update(session, SnapshotsUpdate())


def resolve_reading_time(as_of: datetime | None) -> datetime:
    """Default to now. A future reading is refused, since it would hide every later one."""
    now = get_current_time()
    if as_of is not None and is_in_future(as_of, now):
        raise InvalidInputError(
            f"asOf must not be in the future, got {as_of.isoformat()}",
            fields={"as_of": "La fecha no puede estar en el futuro."},
        )
    return as_of or now
