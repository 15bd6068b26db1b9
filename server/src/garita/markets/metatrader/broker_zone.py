"""The time zone of a broker's server, which MetaTrader exports do not record."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo, available_timezones

from garita.core.clock import NEW_YORK_TIME_ZONE
from garita.markets.timeframes import TRADING_TIME_OFFSET

NEW_YORK_PLUS_7 = "new-york-plus-7"


@dataclass(frozen=True)
class BrokerZone:
    zone: ZoneInfo
    offset: timedelta = timedelta(0)

    def convert_to_utc(self, broker_time: datetime, previous_instant: datetime | None) -> datetime:
        """Convert a naive `broker_time`; `previous_instant` resolves an hour that repeats."""
        local_time = (broker_time - self.offset).replace(tzinfo=self.zone)
        instant = local_time.astimezone(UTC)
        if previous_instant is not None and instant <= previous_instant:
            return local_time.replace(fold=1).astimezone(UTC)
        return instant

    def is_skipped(self, broker_time: datetime) -> bool:
        """Return whether the zone's clock jumps over `broker_time` in spring."""
        local_time = (broker_time - self.offset).replace(tzinfo=self.zone)
        return local_time.astimezone(UTC).astimezone(self.zone) != local_time


def parse_broker_zone(name: str) -> BrokerZone:
    if name == NEW_YORK_PLUS_7:
        return BrokerZone(NEW_YORK_TIME_ZONE, TRADING_TIME_OFFSET)
    if name not in available_timezones():
        raise ValueError(f"time zone must be an IANA name or {NEW_YORK_PLUS_7!r}, got {name!r}")
    return BrokerZone(ZoneInfo(name))
