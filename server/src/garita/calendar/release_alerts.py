"""Decides which pushes a release sends, and writes their text."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.audiences import ReleaseAudience
from garita.alerts.event_types import EventType
from garita.alerts.fan_out import MAX_ALERT_DELAY, enqueue_notification
from garita.alerts.gateway import PushNotification
from garita.calendar.figures import Surprise
from garita.calendar.models import (
    ChangeKind,
    EconomicEvent,
    EventChange,
    EventStatus,
    Indicator,
)
from garita.calendar.schedule import EventTiming
from garita.calendar.service import get_event, select_events
from garita.core.clock import get_current_time
from garita.core.outbox import enqueue_message

DEFERRED_ALERT_KIND = "deferred_release_alert"

# An all-day or tentative event is stored as noon UTC, and its day ends up to 24 hours later.
UNTIMED_RELEASE_WINDOW = timedelta(hours=24)

# How long a minor row's alert waits for a more important row of its country, instant and type.
MAIN_ROW_TIMEOUT = timedelta(minutes=10)
# The wait ends this long before the alert expires, which leaves time to deliver it.
DELIVERY_MARGIN = timedelta(minutes=2)

SURPRISE_PHRASES = {
    Surprise.ABOVE: "Por encima del consenso",
    Surprise.BELOW: "Por debajo del consenso",
    Surprise.IN_LINE: "En línea con el consenso",
}


class DeferredAlert(BaseModel):
    event_id: UUID


async def enqueue_release_alerts(session: AsyncSession, events: Sequence[EconomicEvent]) -> None:
    """Enqueue the alerts for events, which have just been released for the first time.

    A user gets one push for the events of one country and instant: that of the most important
    event among the types they subscribe to.
    """
    new_event_ids = [event.id for event in events]
    alerted_types: dict[tuple[str, datetime], list[EventType]] = defaultdict(list)
    for event in sorted(events, key=_get_rank, reverse=True):
        earlier_types = alerted_types[event.country, event.datetime_utc]
        if event.type in earlier_types:
            continue
        siblings = await _list_siblings(session, event)
        if any(
            sibling.is_released
            and sibling.id not in new_event_ids
            and sibling.importance >= event.importance
            for sibling in siblings
        ):
            continue
        if any(sibling.importance > event.importance for sibling in siblings):
            await _defer_alert(session, event)
        elif await _enqueue_alert(session, event, earlier_types):
            earlier_types.append(event.type)


async def enqueue_deferred_alert(session: AsyncSession, payload: dict[str, Any]) -> None:
    """Alert for the leading released row, unless one above the deferred row has been released."""
    event = await get_event(session, DeferredAlert.model_validate(payload).event_id)
    siblings = await _list_siblings(session, event)
    leading_event = next((sibling for sibling in siblings if sibling.is_released), None)
    if leading_event and leading_event.importance <= event.importance:
        await _enqueue_alert(session, leading_event, excluded_types=[])


async def _defer_alert(session: AsyncSession, event: EconomicEvent) -> None:
    due_time = min(
        get_current_time() + MAIN_ROW_TIMEOUT, _calculate_expiry(event) - DELIVERY_MARGIN
    )
    await enqueue_message(
        session, DEFERRED_ALERT_KIND, DeferredAlert(event_id=event.id), available_at=due_time
    )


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
    # A more important row, or a release that follows a retraction, alerts again and replaces the
    # earlier push on the phone.
    retraction_count = await _count_retractions(session, event)
    deduplication_key = f"{release_id}-{event.importance}-{retraction_count}"
    return await enqueue_notification(session, notification, audience, deduplication_key)


def _calculate_expiry(event: EconomicEvent) -> datetime:
    latest_release_time = event.datetime_utc
    if event.timing != EventTiming.EXACT:
        latest_release_time += UNTIMED_RELEASE_WINDOW
    return min(latest_release_time, get_current_time()) + MAX_ALERT_DELAY


def _build_sibling_condition(event: EconomicEvent) -> ColumnElement[bool]:
    """Match the events that share one push with event: those of its country, instant and type."""
    return and_(
        EconomicEvent.datetime_utc == event.datetime_utc,
        Indicator.country == event.country,
        Indicator.type == event.type,
    )


async def _list_siblings(session: AsyncSession, event: EconomicEvent) -> list[EconomicEvent]:
    """Return event and its siblings, the leading row first and cancelled ones excluded."""
    statement = select_events().where(
        _build_sibling_condition(event), EconomicEvent.status != EventStatus.CANCELLED
    )
    return list(await session.scalars(statement))


async def _count_retractions(session: AsyncSession, event: EconomicEvent) -> int:
    statement = (
        select(func.count())
        .join_from(EventChange, EconomicEvent)
        .join(Indicator)
        .where(EventChange.kind == ChangeKind.RETRACTED, _build_sibling_condition(event))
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
