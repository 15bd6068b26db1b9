from datetime import UTC, datetime, time
from typing import TypeVar
from uuid import UUID

from sqladmin import expose
from sqladmin.flash import Flash
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.console.context import begin_session, get_console_settings
from garita.console.forms import ConsoleForm
from garita.console.markets.forms import (
    MAX_HISTORY_FILE_SIZE,
    CandleForm,
    CandleImportForm,
    CandleRemovalForm,
    QuoteForm,
)
from garita.console.views import ConsolePage, ConsoleSection
from garita.core.body_limit import MEGABYTE
from garita.core.clock import get_current_time
from garita.core.errors import ConflictError, DomainError, NotFoundError
from garita.markets.candle_writes import delete_candle_weeks, ingest_candles
from garita.markets.metatrader.uploads import (
    enqueue_candle_import,
    get_candle_import,
    list_recent_imports,
)
from garita.markets.quotes import ingest_quotes, list_quotes
from garita.markets.schemas import CandleBatch, CandleInput, QuoteInput

FormT = TypeVar("FormT", bound=ConsoleForm)


async def _read_form(request: Request, form_class: type[FormT]) -> FormT:
    return form_class(await request.form() if request.method == "POST" else None)


def _get_status_code(form: ConsoleForm) -> int:
    return 400 if form.errors else 200


def _redirect_after_save(request: Request, message: str) -> Response:
    Flash.success(request, message)
    return RedirectResponse(request.url.path, 303)


class QuotesPage(ConsolePage):
    name = "Cotizaciones"
    description = "El último precio de cada instrumento. Puedes enviar uno a mano."
    category = "Mercados"
    icon = "ti ti-currency-dollar"

    @expose("/quotes", identity="quotes", methods=["GET", "POST"])
    async def handle_page(self, request: Request) -> Response:
        form = await _read_form(request, QuoteForm)
        if request.method == "POST" and form.validate():
            try:
                await self._save_quote(request, form)
            except DomainError as error:
                form.add_error(error)
            else:
                return _redirect_after_save(request, "Cotización publicada.")
        async with begin_session(request) as session:
            quotes = await list_quotes(session)
        return await self.render_page(
            request, "markets/quotes.html", _get_status_code(form), form=form, quotes=quotes
        )

    async def _save_quote(self, request: Request, form: QuoteForm) -> None:
        quote = QuoteInput.model_validate(
            {**form.data, "as_of": form.as_of.data or get_current_time()}
        )
        async with begin_session(request) as session:
            result = await ingest_quotes(session, [quote])
        if result.ignored_count:
            raise ConflictError(
                f"{quote.symbol} has a quote at or after {quote.as_of.isoformat()}",
                fields={"as_of": "Ya hay una cotización más reciente."},
            )


class CandlePage(ConsolePage):
    name = "Velas"
    description = "Añade o corrige una vela. Las temporalidades mayores se recalculan."
    category = "Mercados"
    icon = "ti ti-chart-candle"

    @expose("/candles", identity="candles", methods=["GET", "POST"])
    async def handle_page(self, request: Request) -> Response:
        form = await _read_form(request, CandleForm)
        if request.method == "POST" and form.validate():
            batch = CandleBatch.model_validate(
                {**form.data, "candles": [CandleInput.model_validate(form.data)]}
            )
            try:
                async with begin_session(request) as session:
                    await ingest_candles(session, batch)
            except DomainError as error:
                form.add_error(error)
            else:
                return _redirect_after_save(request, "Vela guardada.")
        return await self.render_page(
            request, "markets/candle.html", _get_status_code(form), form=form
        )


class CandleRemovalPage(ConsolePage):
    name = "Borrar velas"
    description = "Deshace una importación con el instrumento o la zona horaria equivocados."
    category = "Mercados"
    icon = "ti ti-eraser"

    @expose("/candle-removal", identity="candle-removal", methods=["GET", "POST"])
    async def handle_page(self, request: Request) -> Response:
        form = await _read_form(request, CandleRemovalForm)
        if request.method == "POST" and form.validate():
            first_instant, last_instant = (
                datetime.combine(form.data[name], time(12), UTC)
                for name in ("first_day", "last_day")
            )
            async with begin_session(request) as session:
                await delete_candle_weeks(session, form.symbol.data, first_instant, last_instant)
            return _redirect_after_save(request, "Velas borradas.")
        return await self.render_page(
            request, "markets/candle_removal.html", _get_status_code(form), form=form
        )


class CandleImportPage(ConsolePage):
    name = "Importar velas"
    description = "Carga el historial de MetaTrader. Importar dos veces no cambia nada."
    category = "Mercados"
    icon = "ti ti-file-upload"
    max_body_size = MAX_HISTORY_FILE_SIZE + MEGABYTE

    @expose("/candle-import", identity="candle-import", methods=["GET", "POST"])
    async def handle_page(self, request: Request) -> Response:
        if "id" in request.query_params:
            return await self._render_progress(request, request.query_params["id"])
        form = await _read_form(request, CandleImportForm)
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
            request, "markets/import.html", _get_status_code(form), form=form, imports=imports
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


VIEWS: list[type[ConsoleSection]] = [QuotesPage, CandlePage, CandleImportPage, CandleRemovalPage]
