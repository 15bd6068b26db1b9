"""Reads events."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from garita.calendar.models import (
    RELEASED_STATUSES,
    EconomicEvent,
    EventChange,
    EventStatus,
    Indicator,
)
from garita.core.errors import NotFoundError

# How far a data feed's time may be from the event's. A tentative event is stored at noon UTC.
MAX_SOURCE_TIME_DIFFERENCE = timedelta(hours=18)


class EventNotFoundError(NotFoundError):
    message = "No encontramos este evento."


def select_events() -> Select[EconomicEvent]:
    """Select events by time. The leading row comes first among simultaneous ones."""
    return (
        select(EconomicEvent)
        .join(EconomicEvent.indicator)
        .options(contains_eager(EconomicEvent.indicator))
        .order_by(
            EconomicEvent.datetime_utc,
            EconomicEvent.importance.desc(),
            Indicator.country,
            Indicator.is_headline.desc(),
            Indicator.title,
            EconomicEvent.occurrence_index,
        )
    )


async def list_events(
    session: AsyncSession, start_time: datetime, end_time: datetime
) -> list[EconomicEvent]:
    """Return the events from start_time up to, and not including, end_time."""
    statement = select_events().where(
        EconomicEvent.datetime_utc >= start_time, EconomicEvent.datetime_utc < end_time
    )
    return list(await session.scalars(statement))


async def get_event(session: AsyncSession, event_id: UUID) -> EconomicEvent:
    event = await session.get(EconomicEvent, event_id)
    if event is None:
        raise EventNotFoundError(f"event {event_id} does not exist")
    return event


async def lock_events(session: AsyncSession, event_ids: Collection[UUID]) -> list[EconomicEvent]:
    """Return the current state of the events, locked until the transaction ends."""
    statement = (
        select_events()
        .where(EconomicEvent.id.in_(event_ids))
        .with_for_update(of=EconomicEvent)
        .execution_options(populate_existing=True)
    )
    events = list(await session.scalars(statement))
    if missing_ids := set(event_ids) - {event.id for event in events}:
        raise EventNotFoundError(f"event {missing_ids.pop()} does not exist")
    return events


async def get_event_by_source(
    session: AsyncSession, currency: str, source_title: str, instant: datetime
) -> EconomicEvent:
    """Return the event of an indicator that is nearest to instant."""
    statement = select_events().where(
        Indicator.currency == currency.upper(),
        Indicator.source_title == source_title,
        EconomicEvent.datetime_utc.between(
            instant - MAX_SOURCE_TIME_DIFFERENCE, instant + MAX_SOURCE_TIME_DIFFERENCE
        ),
    )
    events = list(await session.scalars(statement))
    if not events:
        raise EventNotFoundError(
            f"no event has currency {currency!r} and sourceTitle {source_title!r} "
            f"near {instant.isoformat()}"
        )
    return min(events, key=lambda event: abs(event.datetime_utc - instant))


async def list_simultaneous_events(
    session: AsyncSession, event: EconomicEvent
) -> list[EconomicEvent]:
    """Return the events of the same country and instant as event, cancelled ones excluded."""
    statement = select_events().where(
        EconomicEvent.datetime_utc == event.datetime_utc,
        EconomicEvent.timing == event.timing,
        Indicator.country == event.country,
        EconomicEvent.status != EventStatus.CANCELLED,
    )
    return list(await session.scalars(statement))


async def list_earlier_releases(
    session: AsyncSession, event: EconomicEvent, limit: int
) -> list[EconomicEvent]:
    """Return the released events of the same indicator before event, newest first."""
    statement = (
        select(EconomicEvent)
        .where(
            EconomicEvent.indicator_id == event.indicator_id,
            EconomicEvent.datetime_utc < event.datetime_utc,
            EconomicEvent.status.in_(RELEASED_STATUSES),
        )
        .order_by(EconomicEvent.datetime_utc.desc())
        .limit(limit)
    )
    return list(await session.scalars(statement))


async def find_next_release(session: AsyncSession, event: EconomicEvent) -> EconomicEvent | None:
    statement = select_events().where(
        EconomicEvent.indicator_id == event.indicator_id,
        EconomicEvent.datetime_utc > event.datetime_utc,
        EconomicEvent.status != EventStatus.CANCELLED,
    )
    return await session.scalar(statement.limit(1))


async def list_changes(session: AsyncSession, event_ids: Collection[UUID]) -> list[EventChange]:
    """Return the audit log of the events, newest first."""
    statement = (
        select(EventChange)
        .where(EventChange.event_id.in_(event_ids))
        .options(joinedload(EventChange.event))
        .order_by(EventChange.id.desc())
    )
    return list(await session.scalars(statement))
