"""Stores the fear and greed index, and reads it with its history."""

from datetime import date, datetime, time, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import PUERTO_RICO_TIME_ZONE
from garita.markets.sentiment.models import SentimentReading
from garita.markets.sentiment.schemas import SentimentInput, SentimentLabel, SentimentSnapshot
from garita.markets.snapshots import publish_snapshot_change, resolve_reading_time

MAX_VALUES_BY_LABEL = {
    SentimentLabel.EXTREME_FEAR: 24,
    SentimentLabel.FEAR: 44,
    SentimentLabel.NEUTRAL: 55,
    SentimentLabel.GREED: 75,
    SentimentLabel.EXTREME_GREED: 100,
}

NEWEST_FIRST = select(SentimentReading).order_by(SentimentReading.as_of.desc()).limit(1)


def classify_sentiment(value: int) -> SentimentLabel:
    return next(label for label, max_value in MAX_VALUES_BY_LABEL.items() if value <= max_value)


async def record_sentiment_readings(session: AsyncSession, inputs: list[SentimentInput]) -> None:
    """Store inputs. A reading with the time of a stored one corrects it."""
    values_by_time = {resolve_reading_time(item.as_of): item.value for item in inputs}
    statement = insert(SentimentReading).values(
        [{"as_of": as_of, "value": value} for as_of, value in values_by_time.items()]
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[SentimentReading.as_of], set_={"value": statement.excluded.value}
        )
    )
    await publish_snapshot_change(session)


async def get_sentiment_snapshot(session: AsyncSession) -> SentimentSnapshot | None:
    reading = await session.scalar(NEWEST_FIRST)
    if reading is None:
        return None
    day = reading.as_of.astimezone(PUERTO_RICO_TIME_ZONE).date()
    prev_day = await _find_closing_value(session, day - timedelta(days=1))
    prev_week = await _find_closing_value(session, day - timedelta(weeks=1))
    prev_month = await _find_closing_value(session, day - relativedelta(months=1))
    return SentimentSnapshot(
        value=reading.value,
        label=classify_sentiment(reading.value),
        prev_day=prev_day,
        prev_day_label=_classify_optional(prev_day),
        prev_week=prev_week,
        prev_week_label=_classify_optional(prev_week),
        prev_month=prev_month,
        prev_month_label=_classify_optional(prev_month),
        updated_at=reading.as_of,
    )


async def _find_closing_value(session: AsyncSession, day: date) -> int | None:
    start_time = datetime.combine(day, time(), PUERTO_RICO_TIME_ZONE)
    reading = await session.scalar(
        NEWEST_FIRST.where(
            SentimentReading.as_of >= start_time,
            SentimentReading.as_of < start_time + timedelta(days=1),
        )
    )
    return reading.value if reading else None


def _classify_optional(value: int | None) -> SentimentLabel | None:
    return None if value is None else classify_sentiment(value)
