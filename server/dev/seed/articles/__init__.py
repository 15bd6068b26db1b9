"""Demonstration articles. Seeding again moves their dates and keeps an editor's changes."""

import asyncio
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.articles.covers import draw_cover
from dev.seed.articles.demo_articles import DemoArticle, load_demo_articles
from garita.articles.covers import CoverStore
from garita.articles.editing import UNSAVED_VERSION, save_article
from garita.articles.models import Article, ArticleStatus
from garita.core.clock import get_current_time
from garita.core.settings import Settings


async def seed_articles(session: AsyncSession, settings: Settings) -> None:
    cover_store = CoverStore(settings.upload_directory)
    now = get_current_time()
    for demo in load_demo_articles():
        article_id = uuid5(NAMESPACE_URL, demo.content.title)
        article = await session.get(Article, article_id)
        if article is None:
            # A draft that is then dated directly sends no briefing notice.
            article = await save_article(
                session,
                article_id,
                demo.content,
                expected_version=UNSAVED_VERSION,
                status=ArticleStatus.DRAFT,
            )
            article.cover_id = await asyncio.to_thread(_save_demo_cover, cover_store, demo)
        elif article.status is not ArticleStatus.PUBLISHED:
            continue
        elif article.cover_id and not cover_store.has_cover(article.cover_id):
            article.cover_id = await asyncio.to_thread(_save_demo_cover, cover_store, demo)
        published_at = demo.get_published_at(now)
        article.status = ArticleStatus.PUBLISHED
        article.published_at = article.first_published_at = article.updated_at = published_at
        article.version += 1


def _save_demo_cover(cover_store: CoverStore, demo: DemoArticle) -> str:
    image = draw_cover(demo.cover.motif, demo.cover.palette, seed=demo.content.title)
    return cover_store.save_cover(image)
