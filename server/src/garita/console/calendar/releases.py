"""The release desk: one form for all the events of a country and instant."""

import json
from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqladmin import expose
from sqladmin.flash import Flash
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.calendar import service
from garita.calendar.models import MAX_SUMMARY_LENGTH, EconomicEvent, EventStatus
from garita.calendar.releases import (
    ConfirmationRequiredError,
    EventResult,
    RejectedResultsError,
    release_events,
)
from garita.calendar.schedule import EventTiming
from garita.console.calendar.labels import TEMPLATE_HELPERS
from garita.console.context import begin_session, get_editor
from garita.console.sections import ConsolePage
from garita.core.clock import get_current_time
from garita.core.errors import DomainError, InvalidInputError

LISTED_PAST = timedelta(hours=12)
LISTED_FUTURE = timedelta(days=7)

EventGroup = list[EconomicEvent]


class ReleasePage(ConsolePage):
    name = "Publicar resultados"
    description = "Escribe el dato cuando salga. Los lectores lo ven al instante."
    category = "Calendario"
    icon = "ti ti-bolt"

    @expose("/releases", identity="releases")
    async def list_groups(self, request: Request) -> Response:
        now = get_current_time()
        async with begin_session(request) as session:
            events = await service.list_events(session, now - LISTED_PAST, now + LISTED_FUTURE)
        groups = _group_simultaneous_events(events)
        return await self.render_page(
            request,
            "calendar/releases.html",
            groups=groups,
            due_group=_find_due_group(groups, now),
            **TEMPLATE_HELPERS,
        )

    @expose("/releases/{event_id:uuid}", methods=["GET", "POST"], identity="release")
    async def release_group(self, request: Request) -> Response:
        async with begin_session(request) as session:
            event = await service.get_event(session, request.path_params["event_id"])
            events = await service.list_simultaneous_events(session, event) or [event]
        if request.method != "POST":
            return await self._render_form(request, events, results={})

        form_data = await request.form()
        results = {
            event.id: EventResult(
                actual=str(form_data.get(f"actual-{event.id}", "")).strip(),
                summary=str(form_data.get(f"summary-{event.id}", "")).strip(),
            )
            for event in events
        }
        # A confirmation holds only for the values that the editor was asked about.
        is_confirmed = form_data.get("confirmed_results") == _serialize_results(results)
        try:
            await _publish_results(request, results, is_confirmed)
        except DomainError as error:
            return await self._render_form(request, events, results, error)
        return RedirectResponse(request.url.path, 303)

    async def _render_form(
        self,
        request: Request,
        events: EventGroup,
        results: dict[UUID, EventResult],
        error: DomainError | None = None,
    ) -> Response:
        async with begin_session(request) as session:
            changes = await service.list_changes(session, [event.id for event in events])
        needs_confirmation = isinstance(error, ConfirmationRequiredError)
        row_errors = error.messages_by_event_id if isinstance(error, RejectedResultsError) else {}
        return await self.render_page(
            request,
            "calendar/release_form.html",
            error.status_code if error else 200,
            events=events,
            results=results,
            error=error,
            row_errors=row_errors,
            focused_event=_find_focused_event(events, row_errors),
            confirmed_results=_serialize_results(results) if needs_confirmation else "",
            changes=changes,
            max_summary_length=MAX_SUMMARY_LENGTH,
            **TEMPLATE_HELPERS,
        )


async def _publish_results(
    request: Request, results: dict[UUID, EventResult], is_confirmed: bool
) -> None:
    typed_results = {event_id: result for event_id, result in results.items() if any(result)}
    if not typed_results:
        raise InvalidInputError("every field is blank", message="Escribe un dato o un resumen.")
    async with begin_session(request) as session:
        events = await release_events(
            session, typed_results, get_editor(request).email, is_confirmed=is_confirmed
        )
    outcomes = ", ".join(f"{event.title} {event.actual or ''}".strip() for event in events)
    Flash.success(request, f"Publicado: {outcomes}.")


def _serialize_results(results: dict[UUID, EventResult]) -> str:
    return json.dumps({str(event_id): result for event_id, result in results.items()})


def _group_simultaneous_events(events: list[EconomicEvent]) -> list[EventGroup]:
    groups = defaultdict(list)
    for event in events:
        if event.status != EventStatus.CANCELLED:
            groups[event.schedule, event.country].append(event)
    return list(groups.values())


def _find_due_group(groups: list[EventGroup], now: datetime) -> EventGroup | None:
    """Return the timed group nearest to now that still lacks a result."""
    pending_groups = [
        group
        for group in groups
        if any(event.timing == EventTiming.EXACT and not event.is_released for event in group)
    ]
    return min(pending_groups, key=lambda group: abs(group[0].datetime_utc - now), default=None)


def _find_focused_event(events: EventGroup, row_errors: dict[UUID, str]) -> EconomicEvent:
    rejected_events = [event for event in events if event.id in row_errors]
    pending_events = [event for event in events if not event.is_released]
    return (rejected_events or pending_events or events)[0]
