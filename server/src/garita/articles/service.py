"""Lists articles, and decides what readers may see of them."""

from collections.abc import Sequence
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from garita.articles.body import extract_sections
from garita.articles.models import Article, ArticleCategory, ArticleKind, ArticleStatus
from garita.articles.schemas import ArticleDetail, ArticlePreview
from garita.articles.search import fetch_article_page
from garita.core.clock import get_current_time
from garita.core.errors import NotFoundError

ARTICLES_TOPIC = "articles"


class ArticleNotFoundError(NotFoundError):
    code = "article_not_found"
    message = "Este artículo ya no está disponible."


class ArticleList(Enum):
    FEED = auto()
    """The published articles, newest first."""
    CONSOLE = auto()
    """The articles in any status, last saved first."""


def create_published_condition() -> ColumnElement[bool]:
    return and_(
        Article.status == ArticleStatus.PUBLISHED, Article.published_at <= get_current_time()
    )


async def list_articles(
    session: AsyncSession,
    article_list: ArticleList,
    *,
    status: ArticleStatus | None = None,
    category: ArticleCategory | None = None,
    kind: ArticleKind | None = None,
    query: str | None,
    cursor: str | None,
    limit: int,
) -> tuple[Sequence[Article], str | None]:
    """Return a page of articles without their bodies, and the next cursor."""
    filters = {"status": status, "category": category, "kind": kind}
    statement = select(Article).filter_by(
        **{name: value for name, value in filters.items() if value is not None}
    )
    is_feed = article_list is ArticleList.FEED
    return await fetch_article_page(
        session,
        statement.where(create_published_condition()) if is_feed else statement,
        query=query,
        time_column=Article.published_at if is_feed else Article.updated_at,
        cursor=cursor,
        limit=limit,
    )


async def get_published_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await _find_published_article(session, Article.id == article_id)
    if article is None:
        raise ArticleNotFoundError(f"no published article has id {article_id}")
    return article


async def get_published_article_by_slug(session: AsyncSession, slug: str) -> Article:
    article = await _find_published_article(session, Article.slug == slug)
    if article is None:
        raise ArticleNotFoundError(f"no published article has slug {slug!r}")
    return article


def serialize_article(article: Article, *, has_premium: bool, public_url: str) -> ArticleDetail:
    """Build the only response that carries a body. A locked article keeps just its preview."""
    is_locked = article.is_premium and not has_premium
    return ArticleDetail.model_validate(
        {
            **dict(ArticlePreview.model_validate(article)),
            "share_url": f"{public_url}{article.share_path}",
            "is_locked": is_locked,
            "body": None if is_locked else article.body,
            "levels": [] if is_locked else article.levels,
            "sections": [] if is_locked else extract_sections(article.body),
        }
    )


async def _find_published_article(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Article | None:
    statement = (
        select(Article)
        .options(joinedload(Article.levels))
        .where(condition, create_published_condition())
    )
    return (await session.scalars(statement)).unique().one_or_none()
