from sqladmin import expose
from starlette.requests import Request
from starlette.responses import Response
from wtforms import IntegerField
from wtforms.validators import InputRequired, NumberRange, Optional

from garita.console.context import begin_session
from garita.console.forms import ConsoleForm, InstantField
from garita.console.views import ConsolePage
from garita.markets.sentiment.schemas import SentimentInput
from garita.markets.sentiment.service import get_sentiment_snapshot, record_sentiment_readings


class SentimentForm(ConsoleForm):
    value = IntegerField(
        "Valor",
        validators=[InputRequired(), NumberRange(0, 100)],
        description="De 0 (miedo extremo) a 100 (codicia extrema).",
    )
    as_of = InstantField(
        "Fecha y hora",
        validators=[Optional()],
        description="Hora de Puerto Rico. Déjala vacía para usar la hora actual.",
    )


class SentimentPage(ConsolePage):
    name = "Miedo y codicia"
    description = "Lecturas del índice de sentimiento."
    category = "Mercados"
    icon = "ti ti-gauge"

    @expose("/sentiment", identity="sentiment", methods=["GET", "POST"])
    async def add_reading(self, request: Request) -> Response:
        async with begin_session(request) as session:
            snapshot = await get_sentiment_snapshot(session)
        form = SentimentForm()
        return await self.handle_form(
            request,
            form,
            lambda session: record_sentiment_readings(
                session, [SentimentInput.model_validate(form.data)]
            ),
            "snapshots/sentiment.html",
            snapshot=snapshot,
        )
