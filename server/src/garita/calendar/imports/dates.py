"""Reads an export's dates and times, also as spreadsheets rewrite them."""

import re
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta

from garita.calendar.imports.records import Record
from garita.calendar.schedule import (
    MAX_YEAR,
    MIN_YEAR,
    EventTiming,
    Schedule,
    create_untimed_schedule,
)

MONTH_FIRST_FORMATS = ("%m-%d-%Y", "%m-%d-%y")
DAY_FIRST_FORMATS = ("%d-%m-%Y", "%d-%m-%y")
UNAMBIGUOUS_DATE_FORMATS = ("%Y-%m-%d", "%d-%b-%Y", "%d-%b-%y", "%b-%d-%Y", "%B-%d-%Y", "%d-%B-%Y")
TIME_FORMATS = ("%I:%M%p", "%I:%M:%S%p", "%H:%M", "%H:%M:%S")
WEEK_SPAN = timedelta(days=7)

_EXPORT_DATE = re.compile(r"\d\d-\d\d-\d{4}")
_DATE_SEPARATOR = re.compile(r"[-/., ]+")
_TIME_PUNCTUATION = re.compile(r"[\s.]")
_UNTIMED_LABELS = re.compile(r"(?P<all_day>all day|day \d+)|tentative", re.IGNORECASE)

DateFormats = tuple[str, ...]


def choose_date_formats(records: Sequence[Record]) -> DateFormats:
    """Decide once for the whole file whether the day or the month comes first."""
    texts = [record.fields["date"] for record in records]
    month_first = [_parse_date(text, MONTH_FIRST_FORMATS) for text in texts]
    day_first = [_parse_date(text, DAY_FIRST_FORMATS) for text in texts]
    if month_first.count(None) > day_first.count(None):
        return DAY_FIRST_FORMATS
    if month_first.count(None) < day_first.count(None):
        return MONTH_FIRST_FORMATS

    ambiguous_records = [
        record
        for record, first, second in zip(records, month_first, day_first, strict=True)
        if first != second and not _EXPORT_DATE.fullmatch(record.fields["date"])
    ]
    if not ambiguous_records:
        return MONTH_FIRST_FORMATS
    if _is_within_one_week(month_first) != _is_within_one_week(day_first):
        return MONTH_FIRST_FORMATS if _is_within_one_week(month_first) else DAY_FIRST_FORMATS
    text = ambiguous_records[0].fields["date"]
    raise ambiguous_records[0].create_error(
        f"date {text!r} may start with the day or the month; write dates as YYYY-MM-DD",
        f"no sabemos si «{text}» empieza por el día o por el mes. "
        "Escribe las fechas como AAAA-MM-DD.",
    )


def parse_schedule(record: Record, date_formats: DateFormats) -> Schedule:
    """Read the record's date and time. A time without an offset is UTC, as in CSV exports."""
    date_text, time_text = record.fields["date"], record.fields.get("time", "")
    instant = _parse_instant(date_text)
    day = instant.date() if instant else _parse_date(date_text, date_formats)
    if day is None or not MIN_YEAR <= day.year <= MAX_YEAR:
        raise record.create_error(
            f"date {date_text!r} is not a date such as 08-14-2022 or 2022-08-14",
            f"«{date_text}» no es una fecha. Escríbela como 2022-08-14.",
        )
    if label := _UNTIMED_LABELS.fullmatch(time_text):
        timing = EventTiming.ALL_DAY if label["all_day"] else EventTiming.TENTATIVE
        return create_untimed_schedule(day, timing)
    if instant and (instant.tzinfo or not time_text):
        return Schedule(instant.replace(tzinfo=instant.tzinfo or UTC).astimezone(UTC))
    time_of_day = _parse_time(time_text)
    if time_of_day is None:
        raise record.create_error(
            f"time {time_text!r} is not a time such as 10:30pm, 22:30, All Day or Tentative",
            f"«{time_text}» no es una hora. Escríbela como 10:30pm, 22:30, All Day o Tentative.",
        )
    return Schedule(datetime.combine(day, time_of_day, UTC))


def _parse_instant(text: str) -> datetime | None:
    try:
        return datetime.fromisoformat(text) if ":" in text else None
    except ValueError:
        return None


def _parse_date(text: str, date_formats: DateFormats) -> date | None:
    formats = (*UNAMBIGUOUS_DATE_FORMATS, *date_formats)
    parsed = _parse_with_formats(_DATE_SEPARATOR.sub("-", text), formats)
    return parsed.date() if parsed else None


def _parse_time(text: str) -> time | None:
    parsed = _parse_with_formats(_TIME_PUNCTUATION.sub("", text), TIME_FORMATS)
    return parsed.time() if parsed else None


def _parse_with_formats(text: str, formats: Sequence[str]) -> datetime | None:
    for candidate_format in formats:
        try:
            return datetime.strptime(text, candidate_format).replace(tzinfo=UTC)
        except ValueError:
            continue
    return None


def _is_within_one_week(days: Sequence[date | None]) -> bool:
    valid_days = [day for day in days if day]
    return max(valid_days) - min(valid_days) <= WEEK_SPAN
