from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from garita.alerts.event_types import EventType
from garita.calendar.figures import MAX_FIGURE_LENGTH, Surprise
from garita.calendar.models import MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH, EventStatus
from garita.calendar.schedule import EventTiming
from garita.core.schemas import ApiModel, Instant

MAX_RESULTS_PER_REQUEST = 50


class CalendarEvent(ApiModel):
    id: UUID
    datetime_utc: datetime = Field(
        description="Noon UTC of the event's date when timing is all_day or tentative."
    )
    timing: EventTiming
    country: str = Field(description="ISO 3166 code, EU for the euro area or UN for the world.")
    currency: str
    title: str
    subject: str = Field(description='The name where no flag is shown: "IPC de EE. UU.".')
    explanation: str = Field(description="Empty until an editor has described the indicator.")
    type: EventType
    importance: int = Field(ge=1, le=3)
    consensus: str | None
    previous: str | None
    actual: str | None
    summary: str | None = Field(description="The outcome in one line, written at the release.")
    surprise: Surprise | None = Field(
        description="actual against consensus, or null when the two cannot be compared."
    )
    status: EventStatus


class CalendarEventList(ApiModel):
    items: list[CalendarEvent]


class CalendarEventDetail(ApiModel):
    event: CalendarEvent
    earlier_releases: list[CalendarEvent] = Field(description="At most six, newest first.")
    next_release: CalendarEvent | None


class CalendarResult(ApiModel):
    """Names its event by eventId, or by currency, sourceTitle and datetimeUtc."""

    event_id: UUID | None = None
    currency: str | None = Field(default=None, max_length=3)
    source_title: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    datetime_utc: Instant | None = None
    actual: str | None = Field(default=None, max_length=MAX_FIGURE_LENGTH)
    summary: str | None = Field(default=None, max_length=MAX_SUMMARY_LENGTH)

    @model_validator(mode="after")
    def require_outcome(self) -> Self:
        if not ((self.actual or "").strip() or (self.summary or "").strip()):
            raise ValueError("actual or summary is required")
        return self


class CalendarResultsRequest(ApiModel):
    results: list[CalendarResult] = Field(min_length=1, max_length=MAX_RESULTS_PER_REQUEST)
    is_confirmed: bool = Field(
        default=False, description="Accept results that answer confirmation_required otherwise."
    )
