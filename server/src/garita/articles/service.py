"""What readers may see of the articles."""

from collections.abc import Sequence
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


def create_published_condition() -> ColumnElement[bool]:
    return and_(
        Article.status == ArticleStatus.PUBLISHED, Article.published_at <= get_current_time()
    )


async def list_published_articles(
    session: AsyncSession,
    *,
    category: ArticleCategory | None,
    kind: ArticleKind | None,
    query: str | None,
    cursor: str | None,
    limit: int,
) -> tuple[Sequence[Article], str | None]:
    """Return a page of articles without their bodies, newest first, and the next cursor."""
    statement = select(Article).where(create_published_condition())
    if category is not None:
        statement = statement.where(Article.category == category)
    if kind is not None:
        statement = statement.where(Article.kind == kind)
    return await fetch_article_page(
        session,
        statement,
        query=query,
        time_column=Article.published_at,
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
