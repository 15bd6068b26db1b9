from datetime import UTC, datetime, time
from functools import partial
from uuid import UUID

from sqladmin import expose
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.console.context import begin_session, get_console_settings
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


class QuotesPage(ConsolePage):
    name = "Cotizaciones"
    description = "El último precio de cada instrumento. Puedes enviar uno a mano."
    category = "Mercados"
    icon = "ti ti-currency-dollar"

    @expose("/quotes", identity="quotes", methods=["GET", "POST"])
    async def add_quote(self, request: Request) -> Response:
        async with begin_session(request) as session:
            quotes = await list_quotes(session)
        form = QuoteForm()
        return await self.handle_form(
            request, form, partial(_save_quote, form), "markets/quotes.html", quotes=quotes
        )


class CandlePage(ConsolePage):
    name = "Velas"
    description = "Añade o corrige una vela. Las temporalidades mayores se recalculan."
    category = "Mercados"
    icon = "ti ti-chart-candle"

    @expose("/candles", identity="candles", methods=["GET", "POST"])
    async def add_candle(self, request: Request) -> Response:
        form = CandleForm()
        return await self.handle_form(
            request, form, partial(_save_candle, form), "markets/candle.html"
        )


class CandleRemovalPage(ConsolePage):
    name = "Borrar velas"
    description = "Deshace una importación con el instrumento o la zona horaria equivocados."
    category = "Mercados"
    icon = "ti ti-eraser"

    @expose("/candle-removal", identity="candle-removal", methods=["GET", "POST"])
    async def remove_candles(self, request: Request) -> Response:
        form = CandleRemovalForm()
        return await self.handle_form(
            request, form, partial(_delete_candles, form), "markets/candle_removal.html"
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


async def _save_quote(form: QuoteForm, session: AsyncSession) -> None:
    quote = QuoteInput.model_validate({**form.data, "as_of": form.as_of.data or get_current_time()})
    result = await ingest_quotes(session, [quote])
    if result.ignored_count:
        raise ConflictError(
            f"{quote.symbol} has a quote at or after {quote.as_of.isoformat()}",
            fields={"as_of": "Ya hay una cotización más reciente."},
        )


async def _save_candle(form: CandleForm, session: AsyncSession) -> None:
    candle = CandleInput.model_validate(form.data)
    await ingest_candles(session, CandleBatch.model_validate({**form.data, "candles": [candle]}))


async def _delete_candles(form: CandleRemovalForm, session: AsyncSession) -> None:
    first_instant, last_instant = (
        datetime.combine(form.data[name], time(12), UTC) for name in ("first_day", "last_day")
    )
    await delete_candle_weeks(session, form.symbol.data, first_instant, last_instant)


VIEWS: list[type[ConsoleSection]] = [QuotesPage, CandlePage, CandleImportPage, CandleRemovalPage]
