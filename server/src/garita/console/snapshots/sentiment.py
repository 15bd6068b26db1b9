from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import IntegerField
from wtforms.validators import InputRequired, NumberRange, Optional

from garita.console.fields import InstantField
from garita.console.form_page import FormPage
from garita.console.forms import ConsoleForm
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


class SentimentPage(FormPage[SentimentForm]):
    identity = "sentiment"
    name = "Miedo y codicia"
    description = "Lecturas del índice de sentimiento."
    category = "Mercados"
    icon = "ti ti-gauge"

    form_class = SentimentForm
    template_name = "snapshots/sentiment.html"

    async def load_context(self, session: AsyncSession) -> dict[str, Any]:
        return {"snapshot": await get_sentiment_snapshot(session)}

    async def save_form(self, session: AsyncSession, form: SentimentForm) -> None:
        await record_sentiment_readings(session, [SentimentInput.model_validate(form.data)])
