from typing import Literal
from uuid import UUID

from garita.articles.models import ArticleCategory
from garita.core.schemas import ApiModel


class ArticlesUpdate(ApiModel):
    """An article was just published."""

    type: Literal["articles"] = "articles"
    article_id: UUID
    category: ArticleCategory
