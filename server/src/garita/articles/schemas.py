from datetime import datetime
from uuid import UUID

from pydantic import Field

from garita.articles.models import ArticleCategory, ArticleKind, LevelKind
from garita.core.schemas import ApiModel, DecimalString


class ArticlePreview(ApiModel):
    """The fields of an article that everyone may read."""

    id: UUID
    slug: str
    title: str
    summary: str
    category: ArticleCategory
    kind: ArticleKind
    author_role: str
    is_premium: bool
    symbols: list[str] = Field(description="The article's chart shows the first symbol.")
    reading_minutes: int
    published_at: datetime
    version: int = Field(description="Increases with every save.")
    cover_image_url: str | None = Field(description="Full size, relative to the server's root.")
    cover_thumbnail_url: str | None = Field(description="Feed size, relative to the server's root.")


class ChartLevel(ApiModel):
    label: str
    kind: LevelKind
    price: DecimalString
    upper_price: DecimalString | None = Field(description="Set for a zone, null for a line.")


class BriefingSection(ApiModel):
    heading: str
    text: str


class ArticleDetail(ArticlePreview):
    share_url: str
    is_locked: bool = Field(description="True for a premium article without an entitlement.")
    body: str | None = Field(description="Sanitized HTML. Null when locked.")
    levels: list[ChartLevel] = Field(description="Empty when locked.")
    sections: list[BriefingSection] = Field(description="Empty when locked.")
