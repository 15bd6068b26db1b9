from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.models import Base


class FedReading(Base):
    __tablename__ = "fed_readings"

    as_of: Mapped[datetime] = mapped_column(primary_key=True)
    target_low: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    target_high: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    next_meeting: Mapped[date]
    probabilities: Mapped[dict[str, str]] = mapped_column(JSONB)
    """Percent probability by rate change in basis points."""
    is_derived: Mapped[bool]
