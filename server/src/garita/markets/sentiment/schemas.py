from datetime import datetime
from enum import StrEnum

from pydantic import Field

from garita.core.schemas import ApiModel, Instant


class SentimentLabel(StrEnum):
    EXTREME_FEAR = "extreme_fear"
    FEAR = "fear"
    NEUTRAL = "neutral"
    GREED = "greed"
    EXTREME_GREED = "extreme_greed"


class SentimentInput(ApiModel):
    value: int = Field(ge=0, le=100)
    as_of: Instant | None = Field(default=None, description="The current time when omitted.")


class SentimentBatch(ApiModel):
    readings: list[SentimentInput] = Field(min_length=1, max_length=1000)


class SentimentSnapshot(ApiModel):
    """A previous value is the last reading of that Puerto Rico day, or null when it has none."""

    value: int
    label: SentimentLabel
    prev_day: int | None
    prev_day_label: SentimentLabel | None
    prev_week: int | None
    prev_week_label: SentimentLabel | None
    prev_month: int | None
    prev_month_label: SentimentLabel | None
    updated_at: datetime
