"""The application's clock. SQL never decides with now(), so tests can fix the time."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

PUERTO_RICO_TIME_ZONE = ZoneInfo("America/Puerto_Rico")
NEW_YORK_TIME_ZONE = ZoneInfo("America/New_York")


def get_current_time() -> datetime:
    return datetime.now(UTC)
