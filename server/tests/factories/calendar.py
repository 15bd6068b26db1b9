from uuid import uuid4

from sqlalchemy import func, select

from garita.calendar.models import EconomicEvent, Indicator
from garita.calendar.schedule import get_source_week
from garita.core.clock import get_current_time

CSV_HEADER = "Title,Country,Date,Time,Impact,Forecast,Previous"


def build_csv(*lines):
    return "\n".join([CSV_HEADER, *lines]).encode()


async def get_indicator(session, source_title="CPI m/m", currency="USD"):
    """Return an entry of the catalogue that the migration inserts."""
    statement = select(Indicator).filter_by(source_title=source_title, currency=currency)
    return (await session.scalars(statement)).one()


async def create_indicator(session, **fields):
    defaults = {
        "currency": "USD",
        "source_title": f"Indicator {uuid4()}",
        "country": "US",
        "title": "Indicador",
        "subject": "Indicador de EE. UU.",
    }
    indicator = Indicator(**defaults | fields)
    session.add(indicator)
    await session.commit()
    return indicator


async def create_event(session, *, source_title="CPI m/m", currency="USD", **fields):
    """Create a high-importance event that is due now, of a catalogue entry or of indicator."""
    fields = {"datetime_utc": get_current_time(), "importance": 3} | fields
    if "indicator" not in fields:
        fields["indicator"] = await get_indicator(session, source_title, currency)
    source_week = get_source_week(fields["datetime_utc"])
    occurrence_index = await session.scalar(
        select(func.count()).where(
            EconomicEvent.indicator_id == fields["indicator"].id,
            EconomicEvent.source_week == source_week,
        )
    )
    event = EconomicEvent(source_week=source_week, occurrence_index=occurrence_index, **fields)
    session.add(event)
    await session.commit()
    return event
