"""Reads the demo articles from content/ and dates them relative to the current time."""

import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path

import holidays
from pydantic import BaseModel

from garita.articles.content import ArticleContent
from garita.articles.models import ArticleKind
from garita.core.clock import NEW_YORK_TIME_ZONE

CONTENT_DIRECTORY = Path(__file__).parent / "content"
NEW_YORK_TIME_BY_KIND = {ArticleKind.PREMARKET: time(7, 45), ArticleKind.CLOSE: time(16, 20)}


class DemoCover(BaseModel):
    motif: str
    palette: str


class DemoArticle(BaseModel):
    content: ArticleContent
    cover: DemoCover
    age_minutes: int = 0
    sessions_ago: int = 0

    def get_published_at(self, now: datetime) -> datetime:
        """Date a briefing by New York trading sessions, and any other article by its age."""
        session_time = NEW_YORK_TIME_BY_KIND.get(self.content.kind)
        if session_time is None:
            return now - timedelta(minutes=self.age_minutes)
        exchange_holidays = holidays.financial_holidays("NYSE")
        today = now.astimezone(NEW_YORK_TIME_ZONE).date()
        days = [today - timedelta(days=day_count) for day_count in range(14)]
        instants = [
            datetime.combine(day, session_time, NEW_YORK_TIME_ZONE)
            for day in days
            if exchange_holidays.is_working_day(day)
        ]
        return [instant for instant in instants if instant <= now][self.sessions_ago]


def load_demo_articles() -> list[DemoArticle]:
    return [
        DemoArticle.model_validate({**entry, "content": {"kind": ArticleKind.NEWS, **entry}})
        for path in sorted(CONTENT_DIRECTORY.glob("*.toml"))
        for entry in tomllib.loads(path.read_text(encoding="utf-8"))["articles"]
    ]
