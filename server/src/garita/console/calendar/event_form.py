from typing import Any

from wtforms import SelectField
from wtforms.validators import InputRequired

from garita.calendar.editing import EventDetails
from garita.calendar.figures import FigureUnit, InvalidFigureError, normalize_figure
from garita.calendar.models import Indicator
from garita.calendar.schedule import EventTiming, Schedule, create_untimed_schedule
from garita.console.calendar.labels import IMPORTANCE_LABELS
from garita.console.fields import InstantField, TrimmedTextField
from garita.console.forms import ConsoleForm
from garita.core.clock import PUERTO_RICO_TIME_ZONE
from garita.core.countries import get_country_name
from garita.core.errors import InvalidInputError

TIMING_LABELS = {
    EventTiming.EXACT: "A esa hora",
    EventTiming.TENTATIVE: "Ese día, hora por confirmar",
    EventTiming.ALL_DAY: "Todo el día",
}


class EventForm(ConsoleForm):
    datetime_utc = InstantField("Fecha y hora", validators=[InputRequired()])
    timing = SelectField("Cuándo ocurre", choices=list(TIMING_LABELS.items()), coerce=EventTiming)
    importance = SelectField(
        "Importancia", choices=list(IMPORTANCE_LABELS.items()), coerce=int, default=2
    )
    consensus = TrimmedTextField("Consenso")
    previous = TrimmedTextField("Anterior")


def create_new_event_form(indicators: list[Indicator]) -> type[EventForm]:
    """Return EventForm with a choice of indicators, grouped by country."""
    choices: dict[str, list[tuple[str, str]]] = {"": [("", "Elige un indicador")]}
    for indicator in indicators:
        country_choices = choices.setdefault(get_country_name(indicator.country), [])
        country_choices.append((str(indicator.id), f"{indicator.title} ({indicator.country})"))

    class NewEventForm(EventForm):
        indicator_id = SelectField(
            "Indicador",
            choices=dict(sorted(choices.items())),
            validators=[InputRequired()],
            description="Si no está en la lista, créalo primero en Indicadores.",
        )

    return NewEventForm


def read_event_details(values: dict[str, Any], unit: FigureUnit) -> EventDetails:
    """Return the details in the validated values of an EventForm."""
    schedule = Schedule(values["datetime_utc"])
    if values["timing"] != EventTiming.EXACT:
        day = schedule.datetime_utc.astimezone(PUERTO_RICO_TIME_ZONE).date()
        schedule = create_untimed_schedule(day, values["timing"])
    return EventDetails(
        schedule=schedule,
        importance=values["importance"],
        consensus=_read_figure(values, "consensus", unit),
        previous=_read_figure(values, "previous", unit),
    )


def _read_figure(values: dict[str, Any], field_name: str, unit: FigureUnit) -> str | None:
    try:
        return normalize_figure(values[field_name], unit) if values[field_name] else None
    except InvalidFigureError as error:
        raise InvalidInputError(error.detail, fields={field_name: error.message}) from error
