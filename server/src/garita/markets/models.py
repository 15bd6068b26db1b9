from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from sqlalchemy import Numeric
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.models import Base, CreatedAt, PrimaryKey
from garita.markets.bars import PRICE_DECIMALS, PRICE_DIGITS
from garita.markets.timeframes import Timeframe

Price = Annotated[Decimal, mapped_column(Numeric(PRICE_DIGITS, PRICE_DECIMALS))]


class Quote(Base):
    """The latest price of a symbol. Its day's change is read from the daily candles."""

    __tablename__ = "quotes"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    price: Mapped[Price]
    as_of: Mapped[datetime]


class Candle(Base):
    """open_time and close_time bound the part of the period that the source data covers."""

    __tablename__ = "candles"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    timeframe: Mapped[Timeframe] = mapped_column(primary_key=True)
    start_time: Mapped[datetime] = mapped_column(primary_key=True)
    open: Mapped[Price]
    high: Mapped[Price]
    low: Mapped[Price]
    close: Mapped[Price]
    open_time: Mapped[datetime]
    close_time: Mapped[datetime]


class CandleImportStatus(StrEnum):
    QUEUED = "queued"
    VALIDATING = "validating"
    STORING = "storing"
    COMPLETED = "completed"
    FAILED = "failed"


class CandleImport(Base):
    """A MetaTrader file uploaded in the console, and the worker's progress on it."""

    __tablename__ = "candle_imports"

    id: Mapped[PrimaryKey]
    file_name: Mapped[str]
    symbol: Mapped[str]
    time_zone: Mapped[str]
    status: Mapped[CandleImportStatus] = mapped_column(default=CandleImportStatus.QUEUED)
    timeframe: Mapped[Timeframe | None]
    validated_count: Mapped[int] = mapped_column(default=0)
    stored_count: Mapped[int] = mapped_column(default=0)
    changed_count: Mapped[int] = mapped_column(default=0)
    error_message: Mapped[str | None]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)

    @property
    def is_finished(self) -> bool:
        return self.status in (CandleImportStatus.COMPLETED, CandleImportStatus.FAILED)
