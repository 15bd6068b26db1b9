"""The indicator catalogue."""

import re
from collections.abc import Mapping
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.event_types import EventType
from garita.calendar.currencies import ISSUERS_BY_CURRENCY
from garita.calendar.figures import FigureUnit
from garita.calendar.models import Indicator
from garita.calendar.updates import publish_calendar_change
from garita.core.errors import InvalidInputError

COUNTRIES_BY_TITLE_PREFIX = {"German": "DE", "French": "FR", "Italian": "IT", "Spanish": "ES"}

_SPEECH_TITLE = re.compile(r".+ (?P<surname>\S+) Speaks")


async def list_indicators(session: AsyncSession) -> list[Indicator]:
    statement = select(Indicator).order_by(Indicator.country, Indicator.title)
    return list(await session.scalars(statement))


async def count_unreviewed_indicators(session: AsyncSession) -> int:
    return (await session.execute(select(func.count()).where(Indicator.needs_review))).scalar_one()


async def save_indicator(
    session: AsyncSession, indicator: Indicator, values: Mapping[str, Any]
) -> None:
    """Store an editor's values in a new or existing indicator, which counts as its review."""
    duplicate_id = await session.scalar(
        select(Indicator.id).where(
            Indicator.currency == values["currency"],
            func.lower(Indicator.source_title) == values["source_title"].lower(),
            Indicator.id != indicator.id,
        )
    )
    if duplicate_id:
        raise InvalidInputError(
            f"indicator {duplicate_id} has the same currency and source_title",
            fields={"source_title": "Ya hay un indicador con este título y esta moneda."},
        )
    for name, value in values.items():
        setattr(indicator, name, value)
    indicator.needs_review = False
    session.add(indicator)
    await publish_calendar_change(session)


def create_unreviewed_indicator(
    currency: str, source_title: str, unit: FigureUnit | None
) -> Indicator:
    """Return a provisional entry for a title that the catalogue lacks."""
    # Speakers change every week, so the catalogue cannot list them all.
    speech = _SPEECH_TITLE.fullmatch(source_title)
    title = f"Discurso de {speech['surname']}" if speech else source_title
    prefix = source_title.split()[0]
    return Indicator(
        currency=currency,
        source_title=source_title,
        country=COUNTRIES_BY_TITLE_PREFIX.get(prefix, ISSUERS_BY_CURRENCY[currency].country),
        title=title,
        subject=title,
        type=EventType.OTHER,
        unit=unit or FigureUnit.NONE,
        needs_review=True,
    )
