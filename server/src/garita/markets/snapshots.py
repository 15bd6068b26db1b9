"""What the Fed and sentiment snapshots share."""

from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import get_current_time
from garita.core.errors import InvalidInputError
from garita.core.response_cache import invalidate_responses
from garita.core.schemas import ApiModel
from garita.core.update_stream import publish_update

SNAPSHOTS_TOPIC = "snapshots"
MAX_CLOCK_SKEW = timedelta(minutes=1)


class SnapshotsUpdate(ApiModel):
    type: Literal["snapshots"] = "snapshots"


async def announce_snapshot_change(session: AsyncSession) -> None:
    await invalidate_responses(session, SNAPSHOTS_TOPIC)
    await publish_update(session, SnapshotsUpdate())


def resolve_reading_time(as_of: datetime | None) -> datetime:
    """Default to now. A future reading is refused, since it would hide every later one."""
    now = get_current_time()
    if as_of is not None and as_of > now + MAX_CLOCK_SKEW:
        raise InvalidInputError(
            f"asOf must not be in the future, got {as_of.isoformat()}",
            fields={"as_of": "La fecha no puede estar en el futuro."},
        )
    return as_of or now
