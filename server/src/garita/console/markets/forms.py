from zoneinfo import available_timezones

from wtforms import DateField, SelectField
from wtforms.validators import DataRequired, InputRequired, Optional, ValidationError

from garita.console.fields import (
    INSTRUMENT_CHOICES,
    MAX_PRICE_DECIMALS,
    InstantField,
    NumberField,
    UploadField,
)
from garita.console.forms import ConsoleForm
from garita.core.body_limit import MEGABYTE
from garita.core.clock import get_current_time
from garita.markets.bars import MIN_TIME
from garita.markets.chart_page import TIMEFRAME_LABELS
from garita.markets.metatrader.broker_zone import NEW_YORK_PLUS_7

MAX_HISTORY_FILE_SIZE = 200 * MEGABYTE


def _create_symbol_field() -> SelectField:
    return SelectField("Instrumento", choices=INSTRUMENT_CHOICES)


def _require_number(_form: ConsoleForm, field: NumberField) -> None:
    """InputRequired accepts a value of only spaces."""
    if field.data is None and not field.errors:
        raise ValidationError("Escribe un precio.")


def _create_price_field(label: str) -> NumberField:
    return NumberField(
        label,
        max_decimal_places=MAX_PRICE_DECIMALS,
        validators=[InputRequired(), _require_number],
    )


class QuoteForm(ConsoleForm):
    symbol = _create_symbol_field()
    price = _create_price_field("Precio")
    as_of = InstantField(
        "Hora", validators=[Optional()], description="Hora de Puerto Rico. Vacía significa ahora."
    )


class CandleForm(ConsoleForm):
    symbol = _create_symbol_field()
    timeframe = SelectField(
        "Temporalidad",
        choices=[(value.value, label.description) for value, label in TIMEFRAME_LABELS.items()],
    )
    start_time = InstantField("Inicio de la vela", validators=[InputRequired()])
    open = _create_price_field("Apertura")
    high = _create_price_field("Máximo")
    low = _create_price_field("Mínimo")
    close = _create_price_field("Cierre")


class CandleImportForm(ConsoleForm):
    file = UploadField(
        "Archivo de MetaTrader 4 o 5",
        max_size=MAX_HISTORY_FILE_SIZE,
        accept=".csv,.txt,.tsv",
        validators=[DataRequired("Elige un archivo.")],
        description=(
            f"Barras M1, M5, M15, H1, H4, D1 o W1, hasta {MAX_HISTORY_FILE_SIZE // MEGABYTE} MB. "
            "La temporalidad se detecta sola."
        ),
    )
    symbol = _create_symbol_field()
    time_zone = SelectField(
        "Zona horaria del bróker",
        choices=[
            (NEW_YORK_PLUS_7, "Nueva York + 7 horas (la más común)"),
            *((name, name) for name in sorted(available_timezones())),
        ],
        description="Es la hora que muestra MetaTrader, no la de tu computadora.",
    )


def _validate_history_date(_form: ConsoleForm, field: DateField) -> None:
    if field.data and not MIN_TIME.year <= field.data.year <= get_current_time().year:
        raise ValidationError("Revisa el año.")


class CandleRemovalForm(ConsoleForm):
    symbol = _create_symbol_field()
    first_day = DateField("Desde", validators=[InputRequired(), _validate_history_date])
    last_day = DateField("Hasta", validators=[InputRequired(), _validate_history_date])

    def validate_last_day(self, field: DateField) -> None:
        if field.data and self.first_day.data and field.data < self.first_day.data:
            raise ValidationError("Debe ser igual o posterior a la fecha inicial.")
