from typing import Literal

from garita.core.schemas import ApiModel
from garita.markets.schemas import QuoteTick

PRICES_TOPIC = "prices"


class QuotesUpdate(ApiModel):
    """The quotes that a batch changed."""

    type: Literal["quotes"] = "quotes"
    quotes: list[QuoteTick]
