"""Deletes the cover files that no article uses."""

import asyncio
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.articles.covers import CoverStore
from garita.articles.models import Article
from garita.core.clock import get_current_time

# A cover is stored before its article is saved, and an editor's form can stay open for days.
MIN_UNUSED_COVER_AGE = timedelta(days=7)


async def delete_unused_covers(cover_store: CoverStore, session: AsyncSession) -> None:
    used_ids = await session.scalars(select(Article.cover_id).distinct())
    await asyncio.to_thread(
        cover_store.delete_covers,
        excluded_ids=set(filter(None, used_ids)),
        saved_before=get_current_time() - MIN_UNUSED_COVER_AGE,
    )
