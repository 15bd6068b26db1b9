from datetime import UTC, datetime

import time_machine
from sqlalchemy import select

from dev.seed.articles import seed_articles
from dev.seed.articles.demo_articles import load_demo_articles
from garita.articles.content import clean_content, find_content_errors
from garita.articles.models import Article, ArticleCategory, ArticleKind


def test_demo_articles_cover_every_category_and_kind():
    contents = [demo.content for demo in load_demo_articles()]

    assert {content.category for content in contents} == set(ArticleCategory)
    assert {content.kind for content in contents} == set(ArticleKind)


def test_demo_articles_are_publishable():
    for demo in load_demo_articles():
        assert find_content_errors(clean_content(demo.content), is_draft=False) == {}


def test_latest_premarket_is_dated_in_the_last_trading_session():
    latest = next(demo for demo in load_demo_articles() if demo.content.kind == "premarket")
    holiday_monday = datetime(2027, 1, 18, 18, tzinfo=UTC)

    assert latest.get_published_at(holiday_monday) == datetime(2027, 1, 15, 12, 45, tzinfo=UTC)


async def test_seeding_again_moves_the_dates_and_adds_no_article(session, settings):
    with time_machine.travel(datetime(2027, 1, 13, tzinfo=UTC)):
        await seed_articles(session, settings)
    with time_machine.travel(datetime(2027, 3, 17, tzinfo=UTC)):
        await seed_articles(session, settings)

    dates = (await session.scalars(select(Article.published_at))).all()
    assert len(dates) == len(load_demo_articles())
    assert {date.month for date in dates} == {3}
