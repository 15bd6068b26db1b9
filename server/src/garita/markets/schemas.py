from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from garita.calendar.figures import Surprise
from garita.core.schemas import ApiModel, DecimalString, Instant
from garita.markets.instruments import AssetClass
from garita.markets.timeframes import Timeframe

MAX_QUOTES_PER_BATCH = 1000
MAX_CANDLES_PER_BATCH = 5000

Symbol = Annotated[str, Field(max_length=12, examples=["XAUUSD"])]
StoredPrice = Annotated[DecimalString, AfterValidator(Decimal.normalize)]
"""A price without the trailing zeros of its column."""


class QuoteTick(ApiModel):
    symbol: str
    price: StoredPrice
    change_pct: DecimalString = Field(
        description="Change since the previous trading day's close, at 17:00 in New York."
    )
    as_of: datetime


class MarketQuote(QuoteTick):
    name: str
    asset_class: AssetClass
    base_currency: str | None = Field(description="Null unless the instrument is a pair.")
    quote_currency: str
    price_decimals: int = Field(description="Decimal places to display.")
    sparkline: list[StoredPrice] = Field(description="Recent hourly closes, oldest first.")


class MarketQuoteList(ApiModel):
    items: list[MarketQuote] = Field(description="Instruments that have a quote.")


class MarketInstrument(ApiModel):
    symbol: str
    name: str
    asset_class: AssetClass


class MarketInstrumentList(ApiModel):
    items: list[MarketInstrument]


class MarketCandle(ApiModel):
    start_time: datetime
    end_time: datetime = Field(description="Exclusive.")
    open: StoredPrice
    high: StoredPrice
    low: StoredPrice
    close: StoredPrice


class ReleaseMarker(ApiModel):
    event_id: UUID
    datetime_utc: datetime
    label: str = Field(examples=["IPC"])
    title: str
    currency: str


class ReleaseMarkerList(ApiModel):
    items: list[ReleaseMarker] = Field(description="Oldest first.")


class GoldReaction(ApiModel):
    event_id: UUID
    datetime_utc: datetime
    actual: str | None
    consensus: str | None
    surprise: Surprise | None
    change_pct: DecimalString | None = Field(
        description="XAUUSD's move in the hour after the release; null without suitable candles."
    )
    sparkline: list[StoredPrice]


class GoldReactionList(ApiModel):
    items: list[GoldReaction] = Field(description="Newest first.")


class QuoteInput(ApiModel):
    symbol: Symbol
    price: Decimal
    as_of: Instant


class QuoteBatch(ApiModel):
    quotes: list[QuoteInput] = Field(min_length=1, max_length=MAX_QUOTES_PER_BATCH)


class QuoteBatchResult(ApiModel):
    accepted_count: int
    ignored_count: int = Field(description="Quotes that were not newer than the stored one.")


class CandleInput(ApiModel):
    start_time: Instant
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal


class CandleBatch(ApiModel):
    symbol: Symbol
    timeframe: Timeframe
    candles: list[CandleInput] = Field(min_length=1, max_length=MAX_CANDLES_PER_BATCH)


class CandleBatchResult(ApiModel):
    changed_count: int
    unchanged_count: int
