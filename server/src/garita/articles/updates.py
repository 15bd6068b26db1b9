# PENDING(articles)
from typing import Literal

from garita.core.schemas import ApiModel


class ArticlesUpdate(ApiModel):
    type: Literal["articles"] = "articles"
