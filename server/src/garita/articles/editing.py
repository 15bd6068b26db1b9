"""Every write to an article: saving, scheduling, publishing and deleting."""

from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from slugify import slugify
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from garita.alerts.briefings import enqueue_briefing_notice
from garita.articles.body import calculate_reading_minutes
from garita.articles.content import ArticleContent, clean_content, find_content_errors
from garita.articles.models import Article, ArticleKind, ArticleLevel, ArticleStatus
from garita.articles.service import ARTICLES_TOPIC, ArticleNotFoundError
from garita.articles.updates import ArticlesUpdate
from garita.core.clock import get_current_time
from garita.core.errors import ConflictError, InvalidInputError
from garita.core.response_cache import invalidate_responses
from garita.core.update_stream import publish_update

UNSAVED_VERSION = 0
MAX_SLUG_TITLE_LENGTH = 80
PUBLISH_BATCH_SIZE = 100
BRIEFING_KINDS = {ArticleKind.PREMARKET, ArticleKind.CLOSE}


class StaleArticleError(ConflictError):
    code = "stale_article"
    message = "Este artículo cambió mientras lo editabas, así que no guardamos tu versión."


async def get_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await session.get(Article, article_id, options=[selectinload(Article.levels)])
    if article is None:
        raise ArticleNotFoundError(f"no article has id {article_id}")
    return article


async def save_article(
    session: AsyncSession,
    article_id: UUID,
    content: ArticleContent,
    *,
    expected_version: int,
    status: ArticleStatus,
    scheduled_at: datetime | None = None,
) -> Article:
    """Replace the article that is at expected_version, or create it for UNSAVED_VERSION.

    The caller chooses article_id, so a form that is sent twice creates one article.
    """
    article = await _lock_article(session, article_id, expected_version)
    content = clean_content(content)
    _validate_article(content, status, scheduled_at)
    was_published = article.status is ArticleStatus.PUBLISHED

    _assign_content(article, content)
    article.version += 1
    if status is not ArticleStatus.PUBLISHED:
        article.status = status
        article.published_at = scheduled_at if status is ArticleStatus.SCHEDULED else None
    elif not was_published:
        await _publish_article(session, article)
    session.add(article)
    await session.flush()

    if was_published or status is ArticleStatus.PUBLISHED:
        await invalidate_responses(session, ARTICLES_TOPIC)
    return article


async def delete_article(session: AsyncSession, article_id: UUID) -> None:
    await session.execute(delete(Article).where(Article.id == article_id))
    await invalidate_responses(session, ARTICLES_TOPIC)


async def publish_due_articles(session: AsyncSession) -> None:
    due_articles = await session.scalars(
        select(Article)
        .where(
            Article.status == ArticleStatus.SCHEDULED, Article.published_at <= get_current_time()
        )
        .order_by(Article.published_at)
        .limit(PUBLISH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for article in due_articles.all():
        article.version += 1
        await _publish_article(session, article)
        await invalidate_responses(session, ARTICLES_TOPIC)


async def _lock_article(session: AsyncSession, article_id: UUID, expected_version: int) -> Article:
    article = await session.get(
        Article,
        article_id,
        options=[selectinload(Article.levels)],
        with_for_update=True,
        populate_existing=True,
    )
    article = article or Article(id=article_id, version=UNSAVED_VERSION)
    if article.version != expected_version:
        raise StaleArticleError(
            f"article {article_id} is at version {article.version}, expected {expected_version}"
        )
    return article


def _validate_article(
    content: ArticleContent, status: ArticleStatus, scheduled_at: datetime | None
) -> None:
    errors = find_content_errors(content, is_draft=status is ArticleStatus.DRAFT)
    is_in_future = scheduled_at is not None and scheduled_at > get_current_time()
    if status is ArticleStatus.SCHEDULED and not is_in_future:
        errors["scheduled_at"] = "Elige una fecha y una hora futuras."
    if errors:
        raise InvalidInputError(f"invalid article fields: {sorted(errors)}", fields=errors)


def _assign_content(article: Article, content: ArticleContent) -> None:
    article.title = content.title
    article.summary = content.summary
    article.body = content.body
    article.category = content.category
    article.kind = content.kind
    article.author_role = content.author_role
    article.is_premium = content.is_premium
    article.symbols = list(content.symbols)
    article.levels = [ArticleLevel(**asdict(level)) for level in content.levels]
    article.cover_id = content.cover_id
    article.reading_minutes = calculate_reading_minutes(content.body)
    # The slug is frozen at the first publication, since shared links contain it.
    if article.first_published_at is None:
        title_slug = slugify(content.title, max_length=MAX_SLUG_TITLE_LENGTH, word_boundary=True)
        article.slug = slugify(f"{title_slug} {article.id.hex[:8]}")


async def _publish_article(session: AsyncSession, article: Article) -> None:
    article.status = ArticleStatus.PUBLISHED
    article.published_at = get_current_time()
    await publish_update(session, ArticlesUpdate(article_id=article.id, category=article.category))
    if article.first_published_at is not None:
        return
    article.first_published_at = article.published_at
    if article.kind in BRIEFING_KINDS:
        await enqueue_briefing_notice(
            session,
            kind=article.kind,
            article_id=article.id,
            title=article.title,
            summary=article.summary,
        )
