import base64

from sqladmin import expose
from sqladmin.flash import Flash
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from wtforms.validators import DataRequired

from garita.calendar.imports.parser import CalendarFileError
from garita.calendar.imports.records import MAX_FILE_BYTES
from garita.calendar.imports.service import import_calendar, plan_import
from garita.calendar.schedule import get_source_week
from garita.console.calendar.labels import TEMPLATE_HELPERS
from garita.console.context import begin_session, get_editor
from garita.console.fields import UploadField
from garita.console.forms import ConsoleForm
from garita.console.sections import ConsolePage
from garita.core.errors import InvalidInputError


class CalendarUploadForm(ConsoleForm):
    file = UploadField(
        "Archivo de la semana",
        max_size=MAX_FILE_BYTES,
        accept=".json,.csv,.tsv,.txt",
        validators=[DataRequired("Elige un archivo.")],
        description="La exportación semanal de Forex Factory, en JSON o CSV. "
        "Las horas del CSV se leen en UTC.",
    )


class CalendarImportPage(ConsolePage):
    name = "Importar semana"
    description = "Sube el calendario de la semana y revisa los cambios antes de guardarlos."
    category = "Calendario"
    icon = "ti ti-calendar-up"
    # The preview sends the file back in base64.
    max_body_size = 2 * MAX_FILE_BYTES

    @expose("/calendar-import", methods=["GET", "POST"], identity="calendar-import")
    async def preview_import(self, request: Request) -> Response:
        if request.method != "POST":
            return await self._render_upload(request, CalendarUploadForm())
        form = CalendarUploadForm(await request.form())
        if not form.validate():
            return await self._render_upload(request, form, 400)

        content = await form.file.data.read()
        try:
            async with begin_session(request) as session:
                plan = await plan_import(session, content)
        except CalendarFileError as error:
            return await self._render_upload(request, form, error.status_code, error)
        return await self.render_page(
            request,
            "calendar/import_preview.html",
            plan=plan,
            filename=form.file.data.filename,
            encoded_content=base64.urlsafe_b64encode(content).decode(),
            **TEMPLATE_HELPERS,
        )

    @expose("/calendar-import/confirm", methods=["POST"], identity="calendar-import-confirm")
    async def confirm_import(self, request: Request) -> Response:
        content = _decode_content(str((await request.form()).get("encoded_content", "")))
        try:
            async with begin_session(request) as session:
                plan = await import_calendar(session, content, get_editor(request).email)
        except CalendarFileError as error:
            return await self._render_upload(
                request, CalendarUploadForm(), error.status_code, error
            )
        Flash.success(
            request,
            f"Semana importada. Nuevos: {len(plan.new_events)}. "
            f"Con cambios: {len(plan.changed_events)}. Sin cambios: {plan.unchanged_count}.",
        )
        week = get_source_week(plan.events[0].details.schedule.datetime_utc)
        events_url = request.url_for("admin:list", identity="economic-event")
        return RedirectResponse(events_url.include_query_params(week=week), 303)

    async def _render_upload(
        self,
        request: Request,
        form: CalendarUploadForm,
        status_code: int = 200,
        error: CalendarFileError | None = None,
    ) -> Response:
        return await self.render_page(
            request,
            "calendar/import_upload.html",
            status_code,
            form=form,
            error=error,
            submit_label="Ver vista previa",
        )


def _decode_content(encoded_content: str) -> bytes:
    try:
        return base64.urlsafe_b64decode(encoded_content)
    except ValueError:
        raise InvalidInputError(
            "encoded_content is not base64", message="Sube el archivo de nuevo."
        ) from None
