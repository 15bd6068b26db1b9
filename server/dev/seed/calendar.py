"""This week's and next week's events, from calendar_events.csv. Every figure is invented.

In the file, `day` counts from this week's Sunday and `time` is New York's, or `day` is "now" and
`time` is an offset in minutes. `history` holds consensus/actual of earlier months, newest first.
"""

import csv
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.indicators import list_indicators
from garita.calendar.models import EconomicEvent, EventStatus
from garita.calendar.schedule import (
    EventTiming,
    Schedule,
    create_untimed_schedule,
    get_source_week,
    get_week_start,
)
from garita.calendar.updates import publish_calendar_change
from garita.core.clock import NEW_YORK_TIME_ZONE, PUERTO_RICO_TIME_ZONE, get_current_time
from garita.core.settings import Settings

EVENTS_PATH = Path(__file__).with_name("calendar_events.csv")
MINUTE_STEP = 5
MONTHLY_RELEASE_TIME = time(8, 30, tzinfo=NEW_YORK_TIME_ZONE)
FRIDAY = 4

Row = dict[str, str]


async def seed_calendar(session: AsyncSession, _settings: Settings) -> None:
    now = get_current_time()
    indicator_ids = {
        (indicator.currency, indicator.source_title): indicator.id
        for indicator in await list_indicators(session)
    }
    events = []
    with EVENTS_PATH.open(encoding="utf-8", newline="") as file:
        for row_index, row in enumerate(csv.DictReader(file)):
            # An editor may have renamed the indicator.
            if indicator_id := indicator_ids.get((row["currency"], row["source_title"])):
                for release_index, (schedule, release) in enumerate(_iterate_releases(row, now)):
                    event_id = uuid5(NAMESPACE_URL, f"demo-event/{row_index}/{release_index}")
                    events.append(_build_event(event_id, indicator_id, schedule, release, now))

    await session.execute(
        delete(EconomicEvent).where(EconomicEvent.id.in_([event["id"] for event in events]))
    )
    # An imported event of the same week and indicator stays in place of the demonstration's.
    await session.execute(insert(EconomicEvent).values(events).on_conflict_do_nothing())
    await publish_calendar_change(session)


def _iterate_releases(row: Row, now: datetime) -> Iterator[tuple[Schedule, Row]]:
    """Yield the release of row and, when it has a history, next month's and the earlier ones."""
    schedule = _get_schedule(row, now)
    yield schedule, row
    history = [pair.split("/") for pair in row["history"].split()]
    if not history:
        return
    next_release = {**row, "previous": row["actual"], "consensus": "", "actual": ""}
    yield _shift_months(schedule, 1), next_release
    earlier_actuals = [actual for _consensus, actual in history[1:]] + [""]
    for index, (consensus, actual) in enumerate(history):
        figures = {"previous": earlier_actuals[index], "consensus": consensus, "actual": actual}
        yield _shift_months(schedule, -index - 1), {**row, **figures}


def _get_schedule(row: Row, now: datetime) -> Schedule:
    if row["day"] == "now":
        instant = now + timedelta(minutes=int(row["time"]) - now.minute % MINUTE_STEP)
        # Just after midnight, the recent release still belongs to today and to this week.
        midnight = now.astimezone(PUERTO_RICO_TIME_ZONE).replace(hour=0, minute=0)
        return Schedule(max(instant, midnight).replace(second=0, microsecond=0))
    today = now.astimezone(PUERTO_RICO_TIME_ZONE).date()
    day = get_week_start(today) + timedelta(days=int(row["day"]))
    if row["time"] in (EventTiming.ALL_DAY, EventTiming.TENTATIVE):
        return create_untimed_schedule(day, EventTiming(row["time"]))
    return Schedule(datetime.combine(day, time.fromisoformat(row["time"]), NEW_YORK_TIME_ZONE))


def _shift_months(schedule: Schedule, month_count: int) -> Schedule:
    day = schedule.datetime_utc.date() + relativedelta(months=month_count)
    weekday = day - timedelta(days=max(0, day.weekday() - FRIDAY))
    return Schedule(datetime.combine(weekday, MONTHLY_RELEASE_TIME))


def _build_event(
    event_id: UUID, indicator_id: UUID, schedule: Schedule, release: Row, now: datetime
) -> dict[str, Any]:
    is_released = schedule.datetime_utc <= now and bool(release["actual"] or release["summary"])
    default_status = EventStatus.RELEASED if is_released else EventStatus.SCHEDULED
    return {
        "id": event_id,
        "indicator_id": indicator_id,
        "source_week": get_source_week(schedule.datetime_utc),
        **schedule._asdict(),
        "importance": int(release["importance"]),
        "previous": release["previous"] or None,
        "consensus": release["consensus"] or None,
        "actual": (release["actual"] or None) if is_released else None,
        "summary": (release["summary"] or None) if is_released else None,
        "status": EventStatus(release["status"] or default_status),
    }
