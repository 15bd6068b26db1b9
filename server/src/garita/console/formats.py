"""How the console writes values. Editors read and type every time in Puerto Rico's zone."""

from datetime import date, datetime
from decimal import Decimal

from babel import dates
from markupsafe import Markup

from garita.core.clock import PUERTO_RICO_TIME_ZONE

LOCALE = "es_PR"


def format_instant(instant: datetime) -> str:
    return dates.format_datetime(instant, "d MMM y, h:mm a", PUERTO_RICO_TIME_ZONE, LOCALE)


def format_date(day: date) -> str:
    return dates.format_date(day, "d MMM y", LOCALE)


def format_decimal(value: Decimal) -> str:
    return f"{value.normalize():f}"


def format_boolean(value: bool) -> str:
    return "Sí" if value else "No"


def format_count(count: int) -> str:
    return f"{count:,}"


def format_badge(label: str, tone: str | None = None) -> Markup:
    """tone is "positive", "warning" or "danger". None is neutral."""
    return Markup('<span class="badge badge-{}">{}</span>').format(tone or "neutral", label)
