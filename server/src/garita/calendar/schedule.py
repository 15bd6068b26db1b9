"""When an event happens, and the export week that it belongs to."""

from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from typing import NamedTuple

from babel.dates import format_datetime

from garita.core.clock import NEW_YORK_TIME_ZONE, PUERTO_RICO_TIME_ZONE

MIN_YEAR = 1970
MAX_YEAR = 2100
NOON_UTC = time(12, tzinfo=UTC)


class EventTiming(StrEnum):
    """An all-day or tentative event has only a date, which is stored as noon UTC."""

    EXACT = "exact"
    ALL_DAY = "all_day"
    TENTATIVE = "tentative"


TIME_PATTERNS = {
    EventTiming.EXACT: "h:mm a",
    EventTiming.ALL_DAY: "'todo el día'",
    EventTiming.TENTATIVE: "'por confirmar'",
}


class Schedule(NamedTuple):
    datetime_utc: datetime
    timing: EventTiming = EventTiming.EXACT


def create_untimed_schedule(day: date, timing: EventTiming) -> Schedule:
    return Schedule(datetime.combine(day, NOON_UTC), timing)


def get_source_week(instant: datetime) -> date:
    """Return the Sunday that starts the week of instant in New York, as exports count weeks."""
    return get_week_start(instant.astimezone(NEW_YORK_TIME_ZONE).date())


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.isoweekday() % 7)


def format_schedule(schedule: Schedule) -> str:
    """Return "mié 13 ene 2027, 9:30 a.m." in Puerto Rico's time, for editors."""
    return _format_instant(schedule.datetime_utc, f"EEE d MMM y, {TIME_PATTERNS[schedule.timing]}")


def format_time(schedule: Schedule) -> str:
    return _format_instant(schedule.datetime_utc, TIME_PATTERNS[schedule.timing])


def format_day(schedule: Schedule) -> str:
    return _format_instant(schedule.datetime_utc, "EEEE d 'de' MMMM 'de' y").capitalize()


def _format_instant(instant: datetime, pattern: str) -> str:
    return format_datetime(instant, pattern, PUERTO_RICO_TIME_ZONE, "es_PR")
