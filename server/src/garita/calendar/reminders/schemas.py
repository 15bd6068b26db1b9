from uuid import UUID

from pydantic import Field

from garita.calendar.schemas import CalendarEvent
from garita.core.schemas import ApiModel

MAX_EVENT_ID_COUNT = 1000


class Reminder(ApiModel):
    event: CalendarEvent
    minutes_before: int


class ReminderList(ApiModel):
    items: list[Reminder]


class ReminderChanges(ApiModel):
    added_event_ids: list[UUID] = Field(default=[], max_length=MAX_EVENT_ID_COUNT)
    removed_event_ids: list[UUID] = Field(default=[], max_length=MAX_EVENT_ID_COUNT)


class GuestReminders(ApiModel):
    event_ids: list[UUID] = Field(max_length=MAX_EVENT_ID_COUNT)
