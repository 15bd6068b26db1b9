"""Decides which pushes a release sends, and writes their text."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.audiences import ReleaseAudience
from garita.alerts.event_types import EventType
from garita.alerts.fan_out import MAX_ALERT_DELAY, enqueue_notification
from garita.alerts.gateway import PushNotification
from garita.calendar.figures import Surprise
from garita.calendar.models import (
    RELEASED_STATUSES,
    ChangeKind,
    EconomicEvent,
    EventChange,
    EventStatus,
    Indicator,
)
from garita.calendar.schedule import EventTiming
from garita.core.clock import get_current_time

# An all-day or tentative event is stored as noon UTC, and its day ends up to 24 hours later.
UNTIMED_RELEASE_WINDOW = timedelta(hours=24)

SURPRISE_PHRASES = {
    Surprise.ABOVE: "Por encima del consenso",
    Surprise.BELOW: "Por debajo del consenso",
    Surprise.IN_LINE: "En línea con el consenso",
}


async def enqueue_release_alerts(session: AsyncSession, events: Sequence[EconomicEvent]) -> None:
    """Enqueue the alerts for events, which have just been released for the first time.

    A user gets one push for the events of one country and instant: that of the most important
    event among the types they subscribe to.
    """
    new_event_ids = [event.id for event in events]
    alerted_types: dict[tuple[str, datetime], list[EventType]] = defaultdict(list)
    for event in sorted(events, key=_get_rank, reverse=True):
        earlier_types = alerted_types[event.country, event.datetime_utc]
        if event.type in earlier_types or await _has_leading_sibling(session, event, new_event_ids):
            continue
        if await _enqueue_alert(session, event, earlier_types):
            earlier_types.append(event.type)


def _get_rank(event: EconomicEvent) -> tuple[int, bool]:
    return event.importance, event.indicator.is_headline


async def _enqueue_alert(
    session: AsyncSession, event: EconomicEvent, excluded_types: list[EventType]
) -> bool:
    expires_at = _calculate_expiry(event)
    if expires_at < get_current_time():
        return False

    release_id = f"release-{event.country}-{event.type}-{int(event.datetime_utc.timestamp())}"
    notification = PushNotification(
        title=f"{event.subject}: {event.actual}" if event.actual else event.subject,
        body=_format_body(event),
        target={"eventId": str(event.id)},
        collapse_id=release_id,
        expires_at=expires_at,
    )
    audience = ReleaseAudience(
        event_type=event.type,
        importance=event.importance,
        country=event.country,
        excluded_types=excluded_types,
    )
    # A release that follows a retraction alerts again, and replaces the wrong push on the phone.
    deduplication_key = f"{release_id}-{await _count_retractions(session, event)}"
    return await enqueue_notification(session, notification, audience, deduplication_key)


def _calculate_expiry(event: EconomicEvent) -> datetime:
    latest_release_time = event.datetime_utc
    if event.timing != EventTiming.EXACT:
        latest_release_time += UNTIMED_RELEASE_WINDOW
    return min(latest_release_time, get_current_time()) + MAX_ALERT_DELAY


def _select_sibling_ids(event: EconomicEvent) -> Select[UUID]:
    """Select the events that share one push with event: those of its country, instant and type."""
    return (
        select(EconomicEvent.id)
        .join(Indicator)
        .where(
            EconomicEvent.datetime_utc == event.datetime_utc,
            Indicator.country == event.country,
            Indicator.type == event.type,
        )
    )


async def _has_leading_sibling(
    session: AsyncSession, event: EconomicEvent, new_event_ids: list[UUID]
) -> bool:
    """Return whether a sibling is more important, or as important and released earlier."""
    is_released_earlier = and_(
        EconomicEvent.status.in_(RELEASED_STATUSES), EconomicEvent.id.not_in(new_event_ids)
    )
    statement = _select_sibling_ids(event).where(
        EconomicEvent.status != EventStatus.CANCELLED,
        or_(
            EconomicEvent.importance > event.importance,
            and_(EconomicEvent.importance == event.importance, is_released_earlier),
        ),
    )
    return await session.scalar(statement.limit(1)) is not None


async def _count_retractions(session: AsyncSession, event: EconomicEvent) -> int:
    statement = select(func.count()).where(
        EventChange.kind == ChangeKind.RETRACTED,
        EventChange.event_id.in_(_select_sibling_ids(event)),
    )
    return (await session.execute(statement)).scalar_one()


def _format_body(event: EconomicEvent) -> str:
    if event.surprise:
        return f"{SURPRISE_PHRASES[event.surprise]} de {event.consensus}"
    if event.summary:
        return event.summary
    if event.consensus:
        return f"Consenso: {event.consensus}"
    if event.previous:
        return f"Dato anterior: {event.previous}"
    return "El dato ya está en el calendario."
