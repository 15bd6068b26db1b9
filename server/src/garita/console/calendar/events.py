from collections.abc import Awaitable, Callable, Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqladmin import expose
from sqladmin.flash import Flash
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from wtforms import Form

from garita.calendar import editing, service
from garita.calendar.indicators import count_unreviewed_indicators, list_indicators
from garita.calendar.models import EconomicEvent, Indicator
from garita.calendar.releases import retract_release
from garita.calendar.schedule import MAX_YEAR, MIN_YEAR, get_source_week, get_week_start
from garita.console.calendar.event_form import EventForm, create_new_event_form, read_event_details
from garita.console.calendar.labels import TEMPLATE_HELPERS
from garita.console.context import begin_session, get_editor
from garita.console.model_view import ServiceModelView
from garita.core.clock import get_current_time
from garita.core.errors import ConflictError, InvalidInputError

WEEK = timedelta(days=7)


class EventView(ServiceModelView, model=EconomicEvent):
    name = "Evento"
    name_plural = "Eventos"
    description = "La agenda de cada semana. Crea, mueve o cancela eventos."
    category = "Calendario"
    icon = "ti ti-calendar-event"

    list_template = "calendar/events.html"
    create_template = edit_template = "calendar/event_form.html"
    page_size = 1000
    page_size_options = [page_size]

    form = EventForm
    form_create_rules = ["indicator_id"]
    create_label = "Nuevo evento"

    def list_query(self, request: Request) -> Select[Any]:
        return service.select_events().where(EconomicEvent.source_week == _read_week(request))

    async def list_context(self, request: Request) -> dict[str, Any]:
        week = _read_week(request)
        async with begin_session(request) as session:
            unreviewed_count = await count_unreviewed_indicators(session)
        return {
            "week": week,
            "previous_week": week - WEEK,
            "next_week": week + WEEK,
            "unreviewed_count": unreviewed_count,
            **TEMPLATE_HELPERS,
        }

    async def edit_context(self, request: Request) -> dict[str, Any]:
        async with begin_session(request) as session:
            changes = await service.list_changes(session, [UUID(request.path_params["pk"])])
        return {"changes": changes, **TEMPLATE_HELPERS}

    async def scaffold_form(self, rules: Sequence[Any] | None = None) -> type[Form]:
        """Return the create form for form_create_rules, and the edit form otherwise."""
        if not rules:
            return EventForm
        async with self.session_maker() as session:
            return create_new_event_form(await list_indicators(session))

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> EconomicEvent:
        indicator = await session.get_one(Indicator, UUID(values["indicator_id"]))
        details = read_event_details(values, indicator.unit)
        return await editing.create_event(session, indicator, details, get_editor(request).email)

    async def update_record(
        self, request: Request, session: AsyncSession, record: EconomicEvent, values: dict[str, Any]
    ) -> None:
        details = read_event_details(values, record.unit)
        await editing.update_event(session, record.id, details, get_editor(request).email)

    @expose("/cancel/{event_id:uuid}", methods=["POST"])
    async def cancel_event(self, request: Request) -> Response:
        return await self._change_status(request, editing.cancel_event, "Evento cancelado.")

    @expose("/restore/{event_id:uuid}", methods=["POST"])
    async def restore_event(self, request: Request) -> Response:
        return await self._change_status(request, editing.restore_event, "Evento restablecido.")

    @expose("/retract/{event_id:uuid}", methods=["POST"])
    async def retract_result(self, request: Request) -> Response:
        return await self._change_status(request, retract_release, "Resultado retirado.")

    async def _change_status(
        self,
        request: Request,
        change: Callable[[AsyncSession, UUID, str], Awaitable[None]],
        success_message: str,
    ) -> Response:
        event_id = request.path_params["event_id"]
        try:
            async with begin_session(request) as session:
                await change(session, event_id, get_editor(request).email)
        except ConflictError as error:
            Flash.error(request, error.message)
        else:
            Flash.success(request, success_message)
        edit_url = request.url_for("admin:edit", identity=self.identity, pk=event_id)
        return RedirectResponse(edit_url.replace(query=request.url.query), 303)


def _read_week(request: Request) -> date:
    """Return the Sunday of the week parameter's date, or of today."""
    text = request.query_params.get("week")
    if not text:
        return get_source_week(get_current_time())
    try:
        day = date.fromisoformat(text)
    except ValueError:
        day = None
    if day is None or not MIN_YEAR <= day.year <= MAX_YEAR:
        raise InvalidInputError(f"week must be a date, got {text!r}", message="Revisa la fecha.")
    return get_week_start(day)
