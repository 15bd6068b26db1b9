"""The mentorship schedule and the community's invite link."""

from datetime import datetime, timedelta
from typing import Annotated

from pydantic import AnyUrl, TypeAdapter, UrlConstraints, ValidationError
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.clock import get_current_time
from garita.core.errors import InvalidInputError
from garita.course.models import CommunityInvite, MentorshipSession

MAX_DURATION_MIN = 480
MAX_LISTED_SESSIONS = 52

_LINK_ADAPTER: TypeAdapter[AnyUrl] = TypeAdapter(
    Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]
)


async def list_upcoming_mentorships(session: AsyncSession) -> list[MentorshipSession]:
    """Return the sessions that have not ended, earliest first."""
    now = get_current_time()
    mentorships = await session.scalars(
        select(MentorshipSession)
        .where(MentorshipSession.starts_at > now - timedelta(minutes=MAX_DURATION_MIN))
        .order_by(MentorshipSession.starts_at)
        .limit(MAX_LISTED_SESSIONS)
    )
    return [mentorship for mentorship in mentorships if mentorship.ends_at > now]


async def save_mentorship(
    session: AsyncSession,
    mentorship: MentorshipSession,
    *,
    topic: str,
    starts_at: datetime,
    duration_min: int,
    join_url: str,
) -> MentorshipSession:
    mentorship.join_url = _normalize_link(join_url, "join_url")
    mentorship.topic = topic
    mentorship.starts_at = starts_at
    mentorship.duration_min = duration_min
    session.add(mentorship)
    await session.flush()
    return mentorship


async def delete_mentorship(session: AsyncSession, mentorship: MentorshipSession) -> None:
    await session.delete(mentorship)


async def find_invite_url(session: AsyncSession) -> str | None:
    return await session.scalar(select(CommunityInvite.url))


async def set_invite_url(session: AsyncSession, url: str | None) -> None:
    if url is None:
        await session.execute(delete(CommunityInvite))
    else:
        await session.merge(CommunityInvite(id=True, url=_normalize_link(url, "url")))


def _normalize_link(url: str, field_name: str) -> str:
    try:
        return str(_LINK_ADAPTER.validate_python(url))
    except ValidationError:
        raise InvalidInputError(
            f"{field_name} must be an https URL",
            fields={field_name: "Escribe un enlace completo, que empiece por https://."},
        ) from None
