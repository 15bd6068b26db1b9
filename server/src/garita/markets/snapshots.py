"""Announces a change of the Fed or sentiment snapshot."""

from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.response_cache import invalidate_responses
from garita.core.schemas import ApiModel
from garita.core.update_stream import publish_update

SNAPSHOTS_TOPIC = "snapshots"


class SnapshotsUpdate(ApiModel):
    type: Literal["snapshots"] = "snapshots"


async def announce_snapshot_change(session: AsyncSession) -> None:
    await invalidate_responses(session, SNAPSHOTS_TOPIC)
    await publish_update(session, SnapshotsUpdate())
