from uuid import UUID

from sqladmin import expose
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.console.context import begin_session, get_console_settings
from garita.console.markets.forms import (
    MAX_HISTORY_FILE_SIZE,
    CandleImportForm,
)
from garita.console.sections import ConsolePage
from garita.core.body_limit import MEGABYTE
from garita.core.errors import DomainError, NotFoundError
from garita.markets.metatrader.uploads import (
    enqueue_candle_import,
    get_candle_import,
    list_recent_imports,
)


class CandleImportPage(ConsolePage):
    name = "Importar velas"
    description = "Carga el historial de MetaTrader. Importar dos veces no cambia nada."
    category = "Mercados"
    icon = "ti ti-file-upload"
    max_body_size = MAX_HISTORY_FILE_SIZE + MEGABYTE

    @expose("/candle-import", identity="candle-import", methods=["GET", "POST"])
    async def import_candles(self, request: Request) -> Response:
        if "id" in request.query_params:
            return await self._render_progress(request, request.query_params["id"])
        form = CandleImportForm(await request.form() if request.method == "POST" else None)
        if request.method == "POST" and form.validate():
            try:
                import_id = await self._enqueue_import(request, form)
            except DomainError as error:
                form.add_error(error)
            else:
                return RedirectResponse(f"{request.url.path}?id={import_id}", 303)
        async with begin_session(request) as session:
            imports = await list_recent_imports(session)
        return await self.render_page(
            request, "markets/import.html", 400 if form.errors else 200, form=form, imports=imports
        )

    async def _enqueue_import(self, request: Request, form: CandleImportForm) -> UUID:
        upload = form.file.data
        async with begin_session(request) as session:
            candle_import = await enqueue_candle_import(
                session,
                get_console_settings(request).upload_directory,
                upload.file,
                file_name=upload.filename,
                symbol=form.symbol.data,
                time_zone=form.time_zone.data,
            )
        return candle_import.id

    async def _render_progress(self, request: Request, id_text: str) -> Response:
        try:
            import_id = UUID(id_text)
        except ValueError:
            raise NotFoundError(f"id must be a UUID, got {id_text!r}") from None
        async with begin_session(request) as session:
            candle_import = await get_candle_import(session, import_id)
        return await self.render_page(
            request, "markets/import_progress.html", candle_import=candle_import
        )
