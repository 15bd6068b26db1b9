"""Opening hours of the forex sessions and of the New York Stock Exchange."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import holidays

from garita.core.clock import NEW_YORK_TIME_ZONE
from garita.markets.sessions.schemas import (
    ExchangeHoliday,
    ForexSession,
    TradingCenter,
    TradingHours,
    TradingSchedule,
)

PAST_DAY_COUNT = 2
FUTURE_DAY_COUNT = 30
SATURDAY = 5

FOREX_HOURS = {
    TradingCenter.TOKYO: (ZoneInfo("Asia/Tokyo"), time(9), time(18)),
    TradingCenter.LONDON: (ZoneInfo("Europe/London"), time(8), time(17)),
    TradingCenter.NEW_YORK: (NEW_YORK_TIME_ZONE, time(8), time(17)),
}
# As (month, day): the only weekdays on which brokers close the whole market.
FOREX_HOLIDAYS = ((1, 1), (12, 25))

EXCHANGE_OPEN = time(9, 30)
EXCHANGE_CLOSE = time(16)
EXCHANGE_EARLY_CLOSE = time(13)
EXCHANGE_HOLIDAYS = holidays.financial_holidays("XNYS")
EXCHANGE_HALF_DAYS = holidays.financial_holidays("XNYS", categories=holidays.HALF_DAY)


def create_trading_schedule(today: date) -> TradingSchedule:
    days = (today + timedelta(offset) for offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1))
    weekdays = [day for day in days if day.weekday() < SATURDAY]
    return TradingSchedule(
        forex_sessions=[
            ForexSession(
                center=center,
                opens_at=_convert_to_utc(day, open_time, time_zone),
                closes_at=_convert_to_utc(day, close_time, time_zone),
            )
            for day in weekdays
            if (day.month, day.day) not in FOREX_HOLIDAYS
            for center, (time_zone, open_time, close_time) in FOREX_HOURS.items()
        ],
        exchange_sessions=[
            _create_exchange_session(day) for day in weekdays if day not in EXCHANGE_HOLIDAYS
        ],
        exchange_holidays=[
            ExchangeHoliday(
                starts_at=_convert_to_utc(day, time(), NEW_YORK_TIME_ZONE),
                ends_at=_convert_to_utc(day + timedelta(1), time(), NEW_YORK_TIME_ZONE),
            )
            for day in weekdays
            if day in EXCHANGE_HOLIDAYS
        ],
    )


def _create_exchange_session(day: date) -> TradingHours:
    close_time = EXCHANGE_EARLY_CLOSE if day in EXCHANGE_HALF_DAYS else EXCHANGE_CLOSE
    return TradingHours(
        opens_at=_convert_to_utc(day, EXCHANGE_OPEN, NEW_YORK_TIME_ZONE),
        closes_at=_convert_to_utc(day, close_time, NEW_YORK_TIME_ZONE),
    )


def _convert_to_utc(day: date, local_time: time, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, local_time, time_zone).astimezone(UTC)
