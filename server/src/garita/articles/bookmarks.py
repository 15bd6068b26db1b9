from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from garita.articles.models import Article, Bookmark
from garita.articles.service import create_published_condition, get_published_article
from garita.core.errors import ConflictError
from garita.core.pagination import fetch_page

# The app keeps the whole list and its bodies on the device.
MAX_BOOKMARK_COUNT = 100


async def list_bookmarked_articles(
    session: AsyncSession, user_id: UUID, *, cursor: str | None, limit: int
) -> tuple[list[Article], str | None]:
    """Return a page of the user's published bookmarks, last saved first, and the next cursor."""
    statement = (
        select(Bookmark)
        .join(Bookmark.article)
        .options(contains_eager(Bookmark.article).defer(Article.body, raiseload=True))
        .where(Bookmark.user_id == user_id, create_published_condition())
    )
    bookmarks, next_cursor = await fetch_page(
        session,
        statement,
        time_column=Bookmark.created_at,
        id_column=Bookmark.article_id,
        cursor=cursor,
        limit=limit,
    )
    return [bookmark.article for bookmark in bookmarks], next_cursor


async def add_bookmark(session: AsyncSession, user_id: UUID, article_id: UUID) -> None:
    await get_published_article(session, article_id)
    other_bookmark_count = await session.execute(
        select(func.count())
        .select_from(Bookmark)
        .join(Bookmark.article)
        .where(Bookmark.user_id == user_id, Article.id != article_id, create_published_condition())
    )
    if other_bookmark_count.scalar_one() >= MAX_BOOKMARK_COUNT:
        raise ConflictError(
            f"a user may have at most {MAX_BOOKMARK_COUNT} bookmarks",
            code="bookmark_limit_reached",
            message=f"Ya tienes {MAX_BOOKMARK_COUNT} artículos guardados. Quita alguno primero.",
        )
    await session.execute(
        insert(Bookmark).values(user_id=user_id, article_id=article_id).on_conflict_do_nothing()
    )


async def remove_bookmark(session: AsyncSession, user_id: UUID, article_id: UUID) -> None:
    await session.execute(
        delete(Bookmark).where(Bookmark.user_id == user_id, Bookmark.article_id == article_id)
    )
