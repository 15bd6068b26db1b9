from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.access import RequireApiKey
from garita.calendar import service
from garita.calendar.releases import EventResult, release_events
from garita.calendar.schemas import (
    CalendarEventDetail,
    CalendarEventList,
    CalendarResult,
    CalendarResultsRequest,
)
from garita.calendar.updates import CALENDAR_TOPIC
from garita.core.access import Public
from garita.core.cached_routes import cache_response
from garita.core.dependencies import DatabaseSession
from garita.core.errors import InvalidInputError
from garita.core.schemas import Instant

MAX_RANGE = timedelta(days=31)
EARLIER_RELEASE_COUNT = 6

router = APIRouter(tags=["calendar"])


@router.get("/calendar/events", dependencies=[Public])
@cache_response(CALENDAR_TOPIC)
async def list_calendar_events(
    session: DatabaseSession,
    start_time: Annotated[Instant, Query(alias="startTime")],
    end_time: Annotated[Instant, Query(alias="endTime", description="Exclusive.")],
) -> CalendarEventList:
    """List the events of at most 31 days by time."""
    if not timedelta(0) < end_time - start_time <= MAX_RANGE:
        raise InvalidInputError(
            f"endTime must be after startTime by at most {MAX_RANGE.days} days",
            code="invalid_range",
        )
    events = await service.list_events(session, start_time, end_time)
    return CalendarEventList.model_validate({"items": events})


@router.get("/calendar/events/{id}", dependencies=[Public])
@cache_response(CALENDAR_TOPIC)
async def get_calendar_event(
    session: DatabaseSession, event_id: Annotated[UUID, Path(alias="id")]
) -> CalendarEventDetail:
    event = await service.get_event(session, event_id)
    earlier_releases = await service.list_earlier_releases(session, event, EARLIER_RELEASE_COUNT)
    return CalendarEventDetail.model_validate(
        {
            "event": event,
            "earlier_releases": earlier_releases,
            "next_release": await service.find_next_release(session, event),
        }
    )


@router.post("/ingest/calendar-results")
async def ingest_calendar_results(
    body: CalendarResultsRequest, api_key: RequireApiKey, session: DatabaseSession
) -> CalendarEventList:
    """Release or revise events. Either every result is applied or none is."""
    results = {
        await _resolve_event_id(session, result): EventResult(result.actual, result.summary)
        for result in body.results
    }
    if len(results) < len(body.results):
        raise InvalidInputError("results names the same event twice", code="duplicate_result")
    events = await release_events(
        session, results, f"API: {api_key.name}", is_confirmed=body.is_confirmed
    )
    return CalendarEventList.model_validate({"items": events})


async def _resolve_event_id(session: AsyncSession, result: CalendarResult) -> UUID:
    if result.event_id:
        return result.event_id
    if not (result.currency and result.source_title and result.datetime_utc):
        raise InvalidInputError("a result needs eventId, or currency, sourceTitle and datetimeUtc")
    event = await service.get_event_by_source(
        session, result.currency, result.source_title, result.datetime_utc
    )
    return event.id
