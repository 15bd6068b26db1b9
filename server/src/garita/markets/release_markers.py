"""The calendar's high-importance releases, as marked on an instrument's chart."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.event_types import EventType
from garita.calendar.models import EconomicEvent, EventStatus, Indicator
from garita.calendar.schedule import EventTiming
from garita.core.clock import get_current_time
from garita.markets.instruments import get_instrument
from garita.markets.schemas import ReleaseMarker

HIGH_IMPORTANCE = 3
MAX_MARKER_COUNT = 500
# A marker has room for a few letters. Any other event is labelled with its currency.
MARKER_LABELS = {
    EventType.CPI: "IPC",
    EventType.NFP: "NFP",
    EventType.FED: "Fed",
    EventType.GDP: "PIB",
    EventType.FOMC: "FOMC",
    EventType.ECB: "BCE",
}


async def list_release_markers(
    session: AsyncSession, symbol: str, start_time: datetime, end_time: datetime
) -> list[ReleaseMarker]:
    """Return the latest past releases in [start_time, end_time) for the symbol's currencies."""
    rows = await session.execute(
        select(
            EconomicEvent.id,
            EconomicEvent.datetime_utc,
            Indicator.type,
            Indicator.title,
            Indicator.currency,
        )
        .join(EconomicEvent.indicator)
        .where(
            Indicator.currency.in_(get_instrument(symbol).currencies),
            EconomicEvent.importance == HIGH_IMPORTANCE,
            EconomicEvent.timing == EventTiming.EXACT,
            EconomicEvent.status != EventStatus.CANCELLED,
            EconomicEvent.datetime_utc >= start_time,
            EconomicEvent.datetime_utc < end_time,
            EconomicEvent.datetime_utc <= get_current_time(),
        )
        .order_by(EconomicEvent.datetime_utc.desc(), Indicator.title.desc())
        .limit(MAX_MARKER_COUNT)
    )
    return [
        ReleaseMarker(
            event_id=row.id,
            datetime_utc=row.datetime_utc,
            label=MARKER_LABELS.get(row.type, row.currency),
            title=row.title,
            currency=row.currency,
        )
        for row in reversed(rows.all())
    ]
