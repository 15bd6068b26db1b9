from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.response_cache import invalidate_responses
from garita.core.schemas import ApiModel
from garita.core.update_stream import publish_update

CALENDAR_TOPIC = "calendar"


class CalendarUpdate(ApiModel):
    """An event or an indicator changed. Clients refetch the calendar queries that they show."""

    type: Literal["calendar"] = "calendar"


async def publish_calendar_change(session: AsyncSession) -> None:
    # Broadcasts arrive in order, so a process drops its cache before its clients refetch.
    await invalidate_responses(session, CALENDAR_TOPIC)
    await publish_update(session, CalendarUpdate())
