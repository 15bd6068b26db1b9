from datetime import datetime
from enum import StrEnum

from garita.core.schemas import ApiModel


class TradingCenter(StrEnum):
    TOKYO = "tokyo"
    LONDON = "london"
    NEW_YORK = "new_york"


class TradingHours(ApiModel):
    opens_at: datetime
    closes_at: datetime


class ForexSession(TradingHours):
    center: TradingCenter


class ExchangeHoliday(ApiModel):
    starts_at: datetime
    ends_at: datetime


class TradingSchedule(ApiModel):
    """From two days ago to a month ahead, earliest first."""

    forex_sessions: list[ForexSession]
    exchange_sessions: list[TradingHours]
    exchange_holidays: list[ExchangeHoliday]
