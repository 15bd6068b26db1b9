"""A Fed snapshot and five weeks of sentiment."""

import math
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import get_current_time
from garita.core.settings import Settings
from garita.markets.fed.schemas import EnteredProbability, FedInput
from garita.markets.fed.service import record_fed_readings
from garita.markets.sentiment.models import SentimentReading
from garita.markets.sentiment.schemas import SentimentInput
from garita.markets.sentiment.service import record_sentiment_readings

WEDNESDAY = 2
HISTORY_DAY_COUNT = 35


async def seed_snapshots(session: AsyncSession, _settings: Settings) -> None:
    now = get_current_time()
    fed_input = FedInput(
        target_low=Decimal("3.50"),
        target_high=Decimal("3.75"),
        next_meeting=_get_meeting_date(now.date()),
        probabilities=[
            EnteredProbability(change_basis_points=0, probability=Decimal(78)),
            EnteredProbability(change_basis_points=-25, probability=Decimal(22)),
        ],
    )
    await record_fed_readings(session, [fed_input])

    await session.execute(delete(SentimentReading))
    readings = [
        SentimentInput(value=round(62 - age - 5 * math.sin(age)), as_of=now - timedelta(days=age))
        for age in range(HISTORY_DAY_COUNT)
    ]
    await record_sentiment_readings(session, readings)


def _get_meeting_date(today: date) -> date:
    return today + timedelta(days=(WEDNESDAY - today.weekday()) % 7, weeks=2)
