"""Opts the `premium` test account in to the pre-market and close notices."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import LOGINS
from garita.accounts.service import find_user_by_email
from garita.alerts.models import AlertPreference
from garita.alerts.preferences import DEFAULT_PREFERENCES, save_preferences
from garita.alerts.schemas import BriefingKind
from garita.core.settings import Settings


async def seed_alerts(session: AsyncSession, _settings: Settings) -> None:
    user = await find_user_by_email(session, LOGINS["premium"]["email"])
    if user and await session.get(AlertPreference, user.id) is None:
        preferences = DEFAULT_PREFERENCES.model_copy(update={"briefings": list(BriefingKind)})
        await save_preferences(session, user.id, preferences)
