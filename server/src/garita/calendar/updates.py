# PENDING(calendar)
from typing import Literal

from garita.core.schemas import ApiModel


class CalendarUpdate(ApiModel):
    type: Literal["calendar"] = "calendar"
