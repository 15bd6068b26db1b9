"""Each user's choice of alerts."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.event_types import EventType
from garita.alerts.models import AlertPreference
from garita.alerts.schemas import AlertPreferences

DEFAULT_PREFERENCES = AlertPreferences(
    types=[event_type for event_type in EventType if event_type != EventType.OTHER],
    min_importance=3,
)


async def get_preferences(session: AsyncSession, user_id: UUID) -> AlertPreferences:
    row = await session.get(AlertPreference, user_id)
    return AlertPreferences.model_validate(row) if row else DEFAULT_PREFERENCES


async def save_preferences(
    session: AsyncSession, user_id: UUID, preferences: AlertPreferences
) -> None:
    values = preferences.model_dump(mode="json", by_alias=False)
    await session.execute(
        insert(AlertPreference)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[AlertPreference.user_id], set_=values)
    )
