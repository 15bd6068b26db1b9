from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from garita.articles.covers import CoverSize, get_cover_url
from garita.core.models import Base, CreatedAt, OwnerId, PrimaryKey, UpdatedAt

SHARE_PATH_PREFIX = "/articulos"
SEARCH_CONFIGURATION = "spanish_unaccent"

# A premium body is not indexed, so that no sequence of searches can reconstruct it.
# PostgreSQL's text parser skips HTML tags.
SEARCH_VECTOR_EXPRESSION = (
    f"to_tsvector('{SEARCH_CONFIGURATION}', title || ' ' || summary || ' ' || "
    "coalesce(symbols[1], '') || ' ' || CASE WHEN is_premium THEN '' ELSE body END)"
)


class ArticleCategory(StrEnum):
    MARKETS = "markets"
    FED = "fed"
    PUERTO_RICO = "puerto_rico"
    CRYPTO = "crypto"
    GOLD_FOREX = "gold_forex"
    POLITICS = "politics"


class ArticleKind(StrEnum):
    NEWS = "news"
    PREMARKET = "premarket"
    CLOSE = "close"
    TECHNICAL = "technical"


class ArticleStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"


class LevelKind(StrEnum):
    SUPPORT = "support"
    RESISTANCE = "resistance"
    NEUTRAL = "neutral"


class ArticleLevel(Base):
    """A labelled line on the article's chart, or a zone when it has an upper_price."""

    __tablename__ = "article_levels"

    id: Mapped[PrimaryKey]
    article_id: Mapped[UUID] = mapped_column(
        ForeignKey("articles.id", ondelete="CASCADE"), index=True
    )
    label: Mapped[str]
    kind: Mapped[LevelKind]
    price: Mapped[Decimal]
    upper_price: Mapped[Decimal | None]


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (
        CheckConstraint("(status = 'draft') = (published_at IS NULL)", name="published_at"),
        Index(None, "status", "published_at", "id"),
        Index(None, "status", "category", "published_at", "id"),
        Index(None, "status", "kind", "published_at", "id"),
        Index(None, "status", "category", "kind", "published_at", "id"),
        Index(None, "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    slug: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str]
    category: Mapped[ArticleCategory]
    kind: Mapped[ArticleKind]
    author_role: Mapped[str]
    is_premium: Mapped[bool]
    symbols: Mapped[list[str]]
    cover_id: Mapped[str | None]
    reading_minutes: Mapped[int]
    status: Mapped[ArticleStatus]
    # For a scheduled article, the instant at which the worker publishes it.
    published_at: Mapped[datetime | None]
    # Stays set when the article returns to draft.
    first_published_at: Mapped[datetime | None]
    version: Mapped[int]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_EXPRESSION, persisted=True), deferred=True
    )

    levels: Mapped[list[ArticleLevel]] = relationship(
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=ArticleLevel.price.desc(),
        lazy="raise",
    )

    @property
    def cover_image_url(self) -> str | None:
        return get_cover_url(self.cover_id, CoverSize.FULL)

    @property
    def cover_thumbnail_url(self) -> str | None:
        return get_cover_url(self.cover_id, CoverSize.FEED)

    @property
    def share_path(self) -> str:
        return f"{SHARE_PATH_PREFIX}/{self.slug}"


class Bookmark(Base):
    __tablename__ = "bookmarks"
    __table_args__ = (Index(None, "user_id", "created_at", "article_id"),)

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    article_id: Mapped[UUID] = mapped_column(
        ForeignKey("articles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]

    article: Mapped[Article] = relationship(lazy="raise")
