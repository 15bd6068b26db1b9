from uuid import uuid4

from sqlalchemy import func, select

from garita.alerts.event_types import EventType
from garita.calendar.figures import FigureUnit
from garita.calendar.models import EconomicEvent, Indicator
from garita.calendar.schedule import get_source_week
from garita.core.clock import get_current_time

CSV_HEADER = "Title,Country,Date,Time,Impact,Forecast,Previous"
INDICATOR_DEFAULTS = {
    "currency": "USD",
    "country": "US",
    "title": "IPC mensual",
    "subject": "IPC de EE. UU.",
    "explanation": "Mide cuánto cambian los precios.",
    "type": EventType.CPI,
    "unit": FigureUnit.PERCENT,
    "is_headline": False,
}


def build_csv(*lines):
    return "\n".join([CSV_HEADER, *lines]).encode()


async def create_indicator(session, **fields):
    indicator = Indicator(**{**INDICATOR_DEFAULTS, "source_title": f"CPI {uuid4()}", **fields})
    session.add(indicator)
    await session.commit()
    return indicator


async def create_event(session, *, indicator=None, **fields):
    """Create a high-importance event that is due now.

    Without indicator, it gets a new one: US CPI, changed by the indicator's own fields in fields.
    """
    indicator_fields = {
        name: fields.pop(name) for name in [*INDICATOR_DEFAULTS, "source_title"] if name in fields
    }
    indicator = indicator or await create_indicator(session, **indicator_fields)
    fields = {"datetime_utc": get_current_time(), "importance": 3, **fields}
    occurrence_index = await session.scalar(
        select(func.count()).where(EconomicEvent.indicator_id == indicator.id)
    )
    event = EconomicEvent(
        indicator=indicator,
        source_week=get_source_week(fields["datetime_utc"]),
        occurrence_index=occurrence_index,
        **fields,
    )
    session.add(event)
    await session.commit()
    return event
