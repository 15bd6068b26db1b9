# PENDING(markets)
from typing import Literal

from garita.core.schemas import ApiModel


class QuotesUpdate(ApiModel):
    type: Literal["quotes"] = "quotes"
