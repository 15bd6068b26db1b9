"""When an event happens, and the export week that it belongs to."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from babel.dates import format_datetime

from garita.calendar.models import EconomicEvent, EventTiming
from garita.core.clock import NEW_YORK_TIME_ZONE, PUERTO_RICO_TIME_ZONE

MIN_YEAR = 1970
MAX_YEAR = 2100
NOON_UTC = time(12, tzinfo=UTC)

TIME_PATTERNS = {
    EventTiming.EXACT: "HH:mm",
    EventTiming.ALL_DAY: "'todo el día'",
    EventTiming.TENTATIVE: "'hora por confirmar'",
}


class Schedule(NamedTuple):
    datetime_utc: datetime
    timing: EventTiming = EventTiming.EXACT


def get_schedule(event: EconomicEvent) -> Schedule:
    return Schedule(event.datetime_utc, event.timing)


def create_untimed_schedule(day: date, timing: EventTiming) -> Schedule:
    return Schedule(datetime.combine(day, NOON_UTC), timing)


def get_source_week(instant: datetime) -> date:
    """Return the Sunday that starts the week of instant in New York, as exports count weeks."""
    day = instant.astimezone(NEW_YORK_TIME_ZONE).date()
    return day - timedelta(days=day.isoweekday() % 7)


def format_schedule(schedule: Schedule) -> str:
    """Return "mié 13 ene 2027, 09:30" in Puerto Rico's time, for editors."""
    pattern = f"EEE d MMM y, {TIME_PATTERNS[schedule.timing]}"
    return format_datetime(schedule.datetime_utc, pattern, PUERTO_RICO_TIME_ZONE, "es")
