from datetime import timedelta

from sqlalchemy import select

from garita.core.clock import get_current_time
from garita.course.models import Lesson, MentorshipSession

MP4_BYTES = b"\0\0\0\x18ftypmp42" + bytes(range(256))


async def get_shipped_lesson(session):
    return await session.scalar(select(Lesson).where(Lesson.title == "Pips, lotes y spread"))


async def create_mentorship(session, starts_in=timedelta(days=1), **fields):
    defaults = {"topic": "Riesgo", "duration_min": 60, "join_url": "https://example.com/sesion"}
    mentorship = MentorshipSession(starts_at=get_current_time() + starts_in, **defaults | fields)
    session.add(mentorship)
    await session.commit()
    return mentorship
