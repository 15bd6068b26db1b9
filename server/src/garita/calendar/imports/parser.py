"""Turns a calendar export into validated rows, without touching the database."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from garita.calendar.currencies import ISSUERS_BY_CURRENCY
from garita.calendar.editing import EventDetails
from garita.calendar.figures import InvalidFigureError, normalize_figure
from garita.calendar.imports.dates import DateFormats, choose_date_formats, parse_schedule
from garita.calendar.imports.records import Record, read_records
from garita.calendar.models import MAX_TITLE_LENGTH
from garita.calendar.schedule import EventTiming, create_untimed_schedule
from garita.core.errors import InvalidInputError
from garita.core.tabular import FileFormatError

MAX_REPORTED_ERRORS = 20
IMPORTANCE_BY_IMPACT = {"high": 3, "medium": 2, "low": 1, "holiday": 1, "non-economic": 1}


@dataclass(frozen=True)
class CalendarRow:
    currency: str
    source_title: str
    details: EventDetails
    record: Record = field(compare=False)


class CalendarFileError(InvalidInputError):
    """Lists what is wrong with a file, in English in detail and in Spanish in row_messages."""

    code = "invalid_calendar_file"
    message = "No se importó nada. Corrige el archivo y súbelo de nuevo."

    def __init__(self, errors: Sequence[FileFormatError]) -> None:
        details = [error.detail for error in errors[:MAX_REPORTED_ERRORS]]
        self.row_messages = [error.message for error in errors[:MAX_REPORTED_ERRORS]]
        if omitted_count := len(errors) - len(details):
            details.append(f"and {omitted_count} more")
            self.row_messages.append(f"Y {omitted_count} más.")
        super().__init__("\n".join(["nothing was imported", *details]))


def parse_calendar(content: bytes) -> list[CalendarRow]:
    """Return the distinct rows of an export by time, or raise CalendarFileError."""
    try:
        records = read_records(content)
        date_formats = choose_date_formats(records)
    except FileFormatError as error:
        raise CalendarFileError([error]) from error

    rows = []
    errors = []
    for record in records:
        try:
            rows.append(_parse_record(record, date_formats))
        except FileFormatError as error:
            errors.append(error)
    if errors:
        raise CalendarFileError(errors)
    return sorted(dict.fromkeys(rows), key=lambda row: row.details.schedule.datetime_utc)


def _parse_record(record: Record, date_formats: DateFormats) -> CalendarRow:
    source_title = _parse_title(record)
    currency = _parse_currency(record)
    schedule = parse_schedule(record, date_formats)
    if record.fields["impact"].lower() == "holiday" and schedule.timing == EventTiming.EXACT:
        # A holiday's time is a placeholder that falls on the holiday in its own country.
        local_time = schedule.datetime_utc.astimezone(ISSUERS_BY_CURRENCY[currency].time_zone)
        schedule = create_untimed_schedule(local_time.date(), EventTiming.ALL_DAY)
    details = EventDetails(
        schedule=schedule,
        importance=_parse_importance(record),
        consensus=_parse_figure_field(record, "forecast"),
        previous=_parse_figure_field(record, "previous"),
    )
    return CalendarRow(currency, source_title, details, record)


def _parse_title(record: Record) -> str:
    title = " ".join(record.fields["title"].split())
    if not (0 < len(title) <= MAX_TITLE_LENGTH and title.isprintable()):
        raise record.create_error(
            f"title must have 1 to {MAX_TITLE_LENGTH} printable characters",
            f"el título debe tener entre 1 y {MAX_TITLE_LENGTH} caracteres visibles.",
        )
    return title


def _parse_currency(record: Record) -> str:
    text = record.fields["country"]
    if text.upper() not in ISSUERS_BY_CURRENCY:
        currencies = ", ".join(ISSUERS_BY_CURRENCY)
        raise record.create_error(
            f"country {text!r} is not one of the currencies {currencies}",
            f"Country dice «{text}» y debe ser una de estas monedas: {currencies}.",
        )
    return text.upper()


def _parse_importance(record: Record) -> int:
    text = record.fields["impact"]
    if text.lower() not in IMPORTANCE_BY_IMPACT:
        raise record.create_error(
            f"impact {text!r} is not High, Medium, Low or Holiday",
            f"Impact dice «{text}» y debe ser High, Medium, Low o Holiday.",
        )
    return IMPORTANCE_BY_IMPACT[text.lower()]


def _parse_figure_field(record: Record, name: str) -> str | None:
    text = record.fields[name]
    try:
        return normalize_figure(text) if text else None
    except InvalidFigureError as error:
        raise record.create_error(
            f"{name}: {error.detail}", f"{name.title()}: {error.message}"
        ) from error
