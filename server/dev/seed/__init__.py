"""Demonstration data, relative to today. Seeding again refreshes it and keeps what users made."""

from dev.seed.accounts import seed_accounts
from dev.seed.alerts import seed_alerts
from dev.seed.articles import seed_articles
from dev.seed.billing import seed_billing
from dev.seed.calendar import seed_calendar
from dev.seed.course import seed_course
from dev.seed.markets import seed_markets
from dev.seed.snapshots import seed_snapshots
from garita.core.database import Database
from garita.core.settings import Settings

SEEDS = (
    seed_accounts,
    seed_billing,
    seed_alerts,
    seed_calendar,
    seed_markets,
    seed_snapshots,
    seed_articles,
    seed_course,
)


async def seed_database(settings: Settings) -> None:
    database = Database(settings.database_url)
    for seed in SEEDS:
        async with database.begin() as session:
            await seed(session, settings)
    await database.close()
