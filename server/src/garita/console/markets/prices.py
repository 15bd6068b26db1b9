"""Prices that an editor enters or deletes in a form."""

from datetime import UTC, datetime, time
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from garita.console.form_page import FormPage
from garita.console.markets.forms import (
    CandleForm,
    CandleRemovalForm,
    QuoteForm,
)
from garita.core.clock import get_current_time
from garita.core.errors import ConflictError
from garita.markets.candle_writes import delete_candle_weeks, ingest_candles
from garita.markets.quotes import ingest_quotes, list_quotes
from garita.markets.schemas import CandleBatch, CandleInput, QuoteInput


class QuotesPage(FormPage[QuoteForm]):
    identity = "quotes"
    name = "Cotizaciones"
    description = "El último precio de cada instrumento. Puedes enviar uno a mano."
    category = "Mercados"
    icon = "ti ti-currency-dollar"

    form_class = QuoteForm
    template_name = "markets/quotes.html"
    saved_message = "Cotización publicada."

    async def load_context(self, session: AsyncSession) -> dict[str, Any]:
        return {"quotes": await list_quotes(session)}

    async def save_form(self, session: AsyncSession, form: QuoteForm) -> None:
        as_of = form.as_of.data or get_current_time()
        quote = QuoteInput.model_validate({**form.data, "as_of": as_of})
        result = await ingest_quotes(session, [quote])
        if result.ignored_count:
            raise ConflictError(
                f"{quote.symbol} has a quote at or after {quote.as_of.isoformat()}",
                fields={"as_of": "Ya hay una cotización más reciente."},
            )


class CandlePage(FormPage[CandleForm]):
    identity = "candles"
    name = "Velas"
    description = "Añade o corrige una vela. Las temporalidades mayores se recalculan."
    category = "Mercados"
    icon = "ti ti-chart-candle"

    form_class = CandleForm
    template_name = "markets/candle.html"
    saved_message = "Vela guardada."

    async def save_form(self, session: AsyncSession, form: CandleForm) -> None:
        candle = CandleInput.model_validate(form.data)
        batch = CandleBatch.model_validate({**form.data, "candles": [candle]})
        await ingest_candles(session, batch)


class CandleRemovalPage(FormPage[CandleRemovalForm]):
    identity = "candle-removal"
    name = "Borrar velas"
    description = "Deshace una importación con el instrumento o la zona horaria equivocados."
    category = "Mercados"
    icon = "ti ti-eraser"

    form_class = CandleRemovalForm
    template_name = "markets/candle_removal.html"
    saved_message = "Velas borradas."

    async def save_form(self, session: AsyncSession, form: CandleRemovalForm) -> None:
        first_instant, last_instant = (
            datetime.combine(form.data[name], time(12), UTC) for name in ("first_day", "last_day")
        )
        await delete_candle_weeks(session, form.symbol.data, first_instant, last_instant)
