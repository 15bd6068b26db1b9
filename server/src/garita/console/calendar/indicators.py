from typing import Any

from sqladmin.filters import StaticValuesFilter
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import BooleanField, SelectField, TextAreaField
from wtforms.validators import DataRequired, Length

from garita.alerts.event_types import EventType
from garita.calendar.currencies import COUNTRIES, ISSUERS_BY_CURRENCY
from garita.calendar.figures import FigureUnit
from garita.calendar.indicators import save_indicator
from garita.calendar.models import MAX_EXPLANATION_LENGTH, MAX_TITLE_LENGTH, Indicator
from garita.console.fields import TrimmedTextField
from garita.console.formats import format_badge
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.core.countries import get_country_name

COUNTRY_CHOICES = [(country, get_country_name(country)) for country in COUNTRIES]
TYPE_LABELS = {
    EventType.OTHER: "Otro",
    EventType.CPI: "IPC",
    EventType.NFP: "Empleo de EE. UU. (NFP)",
    EventType.GDP: "PIB",
    EventType.FED: "Fed",
    EventType.FOMC: "FOMC",
    EventType.ECB: "BCE",
}
UNIT_LABELS = {
    FigureUnit.NONE: "Sin unidad o sin cifra",
    FigureUnit.PERCENT: "Porcentaje (%)",
    FigureUnit.THOUSAND: "Miles (K)",
    FigureUnit.MILLION: "Millones (M)",
    FigureUnit.BILLION: "Miles de millones (B)",
    FigureUnit.TRILLION: "Billones (T)",
}
TITLE_VALIDATORS = [DataRequired(), Length(max=MAX_TITLE_LENGTH)]


class IndicatorForm(ConsoleForm):
    title = TrimmedTextField(
        "Título", validators=TITLE_VALIDATORS, description="Junto a la bandera: «IPC mensual»."
    )
    subject = TrimmedTextField(
        "Nombre en las alertas",
        validators=TITLE_VALIDATORS,
        description="Donde no hay bandera: «IPC de EE. UU.».",
    )
    explanation = TextAreaField(
        "Qué significa",
        validators=[DataRequired(), Length(max=MAX_EXPLANATION_LENGTH)],
        description="Dos o tres frases sencillas: qué mide y por qué importa.",
    )
    country = SelectField("País", choices=COUNTRY_CHOICES)
    type = SelectField("Tipo de alerta", choices=list(TYPE_LABELS.items()), coerce=EventType)
    unit = SelectField("Unidad", choices=list(UNIT_LABELS.items()), coerce=FigureUnit)
    is_headline = BooleanField(
        "Dato principal",
        description="Encabeza la alerta cuando sale junto a otros de igual importancia.",
    )
    currency = SelectField("Moneda", choices=[(code, code) for code in ISSUERS_BY_CURRENCY])
    source_title = TrimmedTextField(
        "Título en la fuente",
        validators=TITLE_VALIDATORS,
        description="Tal como viene en los archivos: «CPI m/m». Con la moneda, lo identifica.",
    )


class IndicatorView(ServiceModelView, model=Indicator):
    name = "Indicador"
    name_plural = "Indicadores"
    description = "El nombre en español y la explicación de cada dato. Primero, los pendientes."
    category = "Calendario"
    icon = "ti ti-list-details"

    column_list = ["title", "country", "source_title", "type", "needs_review"]
    column_labels = {
        "title": "Título",
        "country": "País",
        "source_title": "Título en la fuente",
        "type": "Tipo de alerta",
        "needs_review": "Estado",
    }
    column_formatters = {
        "country": lambda indicator, _name: get_country_name(indicator.country),
        "type": lambda indicator, _name: TYPE_LABELS[indicator.type],
        "needs_review": lambda indicator, _name: (
            format_badge("Por revisar", "warning") if indicator.needs_review else "Listo"
        ),
    }
    column_searchable_list = ["title", "source_title", "subject"]
    column_filters = [StaticValuesFilter(Indicator.country, COUNTRY_CHOICES, title="País")]
    column_default_sort = [("needs_review", True), ("title", False), ("country", False)]

    form = IndicatorForm
    create_label = "Nuevo indicador"

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> Indicator:
        indicator = Indicator()
        await save_indicator(session, indicator, values)
        return indicator

    async def update_record(
        self, request: Request, session: AsyncSession, record: Indicator, values: dict[str, Any]
    ) -> None:
        await save_indicator(session, record, values)
