"""Records the results of events, for the console and the ingest API alike."""

from collections.abc import Mapping
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.audit import record_change
from garita.calendar.figures import (
    are_figures_equal,
    is_far_from_consensus,
    normalize_figure,
)
from garita.calendar.models import MAX_SUMMARY_LENGTH, ChangeKind, EconomicEvent, EventStatus
from garita.calendar.release_alerts import enqueue_release_alerts
from garita.calendar.schedule import EventTiming, format_schedule
from garita.calendar.service import lock_events
from garita.calendar.updates import publish_calendar_change
from garita.core.clock import get_current_time
from garita.core.errors import DomainError, InvalidInputError

# A result entered earlier than this is probably meant for another day's event.
MAX_UNCONFIRMED_ADVANCE = timedelta(hours=12)
# A tentative event is stored at noon UTC, which is at most this far from any hour of its day.
MAX_TENTATIVE_OFFSET = timedelta(hours=18)


class EventResult(NamedTuple):
    """A blank field keeps the event's current value."""

    actual: str | None = None
    summary: str | None = None


class RejectedResultsError(InvalidInputError):
    """Holds the cause for each event whose result was rejected."""

    code = "invalid_result"
    message = "No se publicó nada. Revisa los campos marcados."

    def __init__(self, errors: Mapping[EconomicEvent, DomainError]) -> None:
        super().__init__(
            "; ".join(
                f"event {event.id} ({event.indicator.source_title}): {error.detail}"
                for event, error in errors.items()
            )
        )
        self.messages_by_event_id = {event.id: error.message for event, error in errors.items()}


class ConfirmationRequiredError(RejectedResultsError):
    code = "confirmation_required"
    message = "Todavía no se publicó nada. Corrige el dato o, si es correcto, confírmalo."


async def release_events(
    session: AsyncSession,
    results: Mapping[UUID, EventResult],
    author: str,
    *,
    is_confirmed: bool = False,
) -> list[EconomicEvent]:
    """Apply all of results or none, and return their events, the leading row first."""
    events = await lock_events(session, results.keys())
    new_results = _normalize_results(events, results)
    if not is_confirmed:
        _require_plausible_results(new_results)

    first_releases = [event for event in new_results if not event.is_released]
    for event, result in new_results.items():
        _apply_result(session, event, result, author)
    if first_releases:
        await enqueue_release_alerts(session, first_releases)
    if new_results:
        await publish_calendar_change(session)
    return events


async def retract_release(session: AsyncSession, event_id: UUID, author: str) -> None:
    """Undo a result that was entered for the wrong event. An alert that was sent stays sent."""
    [event] = await lock_events(session, [event_id])
    if event.is_released:
        description = _describe_result(EventResult(event.actual, event.summary))
        record_change(session, event, ChangeKind.RETRACTED, author, description)
        event.status = EventStatus.SCHEDULED
        event.actual = event.summary = None
        if event.tentative_datetime_utc:
            event.datetime_utc, event.timing = event.tentative_datetime_utc, EventTiming.TENTATIVE
            event.tentative_datetime_utc = None
        await publish_calendar_change(session)


def _describe_result(result: EventResult) -> str:
    return " · ".join(filter(None, result))


def _normalize_results(
    events: list[EconomicEvent], results: Mapping[UUID, EventResult]
) -> dict[EconomicEvent, EventResult]:
    """Return the complete, normalized result of each event that results changes."""
    new_results = {}
    errors: dict[EconomicEvent, DomainError] = {}
    for event in events:
        try:
            result = _normalize_result(event, results[event.id])
        except InvalidInputError as error:
            errors[event] = error
            continue
        if result == EventResult(event.actual, event.summary):
            continue
        if event.status == EventStatus.CANCELLED:
            errors[event] = InvalidInputError(
                "the event is cancelled", message="Este evento está cancelado."
            )
        new_results[event] = result
    if errors:
        raise RejectedResultsError(errors)
    return new_results


def _normalize_result(event: EconomicEvent, result: EventResult) -> EventResult:
    typed_actual = (result.actual or "").strip()
    actual = normalize_figure(typed_actual, event.unit) if typed_actual else event.actual
    summary = " ".join((result.summary or "").split())
    if len(summary) > MAX_SUMMARY_LENGTH:
        raise InvalidInputError(
            f"summary must have at most {MAX_SUMMARY_LENGTH} characters, got {len(summary)}",
            message=f"El resumen admite {MAX_SUMMARY_LENGTH} caracteres como máximo.",
        )
    return EventResult(
        actual=event.actual if are_figures_equal(actual, event.actual) else actual,
        summary=summary or event.summary,
    )


def _require_plausible_results(new_results: Mapping[EconomicEvent, EventResult]) -> None:
    errors: dict[EconomicEvent, DomainError] = {}
    for event, (actual, _summary) in new_results.items():
        is_new_actual = actual != event.actual
        if event.datetime_utc - get_current_time() > MAX_UNCONFIRMED_ADVANCE:
            errors[event] = InvalidInputError(
                f"the event is not due until {event.datetime_utc.isoformat()}",
                message=f"Aún no es la hora: sale el {format_schedule(event.schedule)}.",
            )
        elif (
            actual
            and is_new_actual
            and is_far_from_consensus(actual, event.consensus, event.previous)
        ):
            reference_name = "consenso" if event.consensus else "dato anterior"
            errors[event] = InvalidInputError(
                f"actual {actual} is far from consensus {event.consensus} "
                f"(previous {event.previous})",
                message=f"{actual} está lejos del {reference_name} de "
                f"{event.consensus or event.previous}.",
            )
    if errors:
        raise ConfirmationRequiredError(errors)


def _apply_result(
    session: AsyncSession, event: EconomicEvent, result: EventResult, author: str
) -> None:
    description = _describe_result(result)
    if not event.is_released:
        _mark_released(event)
        record_change(session, event, ChangeKind.RELEASED, author, description)
    elif event.actual not in (None, result.actual):
        event.status = EventStatus.REVISED
        record_change(session, event, ChangeKind.REVISED, author, f"{event.actual} → {description}")
    else:
        record_change(session, event, ChangeKind.EDITED, author, description)
    event.actual, event.summary = result


def _mark_released(event: EconomicEvent) -> None:
    current_time = get_current_time()
    event.status = EventStatus.RELEASED
    is_event_day = abs(current_time - event.datetime_utc) <= MAX_TENTATIVE_OFFSET
    if event.timing == EventTiming.TENTATIVE and is_event_day:
        event.tentative_datetime_utc = event.datetime_utc
        event.datetime_utc = current_time.replace(second=0, microsecond=0)
        event.timing = EventTiming.EXACT
