"""Spanish names and formatters that the calendar's templates use."""

from typing import Any

from garita.calendar.models import ChangeKind, EventStatus
from garita.calendar.schedule import format_day, format_schedule, format_time
from garita.core.countries import get_country_name

IMPORTANCE_LABELS = {3: "Alta", 2: "Media", 1: "Baja"}

STATUS_LABELS = {
    EventStatus.SCHEDULED: "Programado",
    EventStatus.RELEASED: "Publicado",
    EventStatus.REVISED: "Revisado",
    EventStatus.CANCELLED: "Cancelado",
}

CHANGE_LABELS = {
    ChangeKind.CREATED: "Creado",
    ChangeKind.MOVED: "Movido",
    ChangeKind.EDITED: "Editado",
    ChangeKind.RELEASED: "Publicado",
    ChangeKind.REVISED: "Revisado",
    ChangeKind.RETRACTED: "Retirado",
    ChangeKind.CANCELLED: "Cancelado",
    ChangeKind.RESTORED: "Restablecido",
}

TEMPLATE_HELPERS: dict[str, Any] = {
    "importance_labels": IMPORTANCE_LABELS,
    "status_labels": STATUS_LABELS,
    "change_labels": CHANGE_LABELS,
    "format_day": format_day,
    "format_time": format_time,
    "format_schedule": format_schedule,
    "get_country_name": get_country_name,
}
