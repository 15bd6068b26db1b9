from datetime import timedelta

import pytest
from PIL import Image

from garita.articles.cover_cleanup import delete_unused_covers
from garita.articles.covers import CoverStore
from garita.articles.models import ArticleStatus
from garita.core.clock import get_current_time
from tests.factories.articles import create_article, encode_image


@pytest.fixture
def store(tmp_path):
    return CoverStore(tmp_path)


@pytest.fixture
def cover_id(store):
    return store.save_cover(encode_image(Image.new("RGB", (32, 32))))


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 2), (8, 0)])
async def test_unused_cover_is_deleted_after_a_week(
    session, store, cover_id, tmp_path, time_machine, age_days, expected_file_count
):
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    await delete_unused_covers(store, session)

    assert len(list(tmp_path.rglob(f"{cover_id}*"))) == expected_file_count


@pytest.mark.parametrize("status", list(ArticleStatus))
async def test_cover_of_an_article_is_kept(session, store, cover_id, time_machine, status):
    await create_article(session, status=status, cover_id=cover_id)
    time_machine.move_to(get_current_time() + timedelta(days=8))

    await delete_unused_covers(store, session)

    assert store.has_cover(cover_id)
