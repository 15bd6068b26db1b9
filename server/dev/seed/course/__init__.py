"""A lesson video, the coming mentorships, an invite link and one answered ticket."""

from datetime import datetime, time, timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import LOGINS
from garita.accounts.service import find_user_by_email
from garita.core.clock import PUERTO_RICO_TIME_ZONE, get_current_time
from garita.core.settings import Settings
from garita.course.community import find_invite_url, set_invite_url
from garita.course.models import Lesson, MentorshipSession
from garita.course.videos import store_video
from garita.support.models import SupportTicket, TicketStatus

# Eight seconds of a price counting up, drawn with FFmpeg's drawtext filter.
VIDEO_PATH = Path(__file__).parent / "pips.mp4"
VIDEO_LESSON_TITLE = "Pips, lotes y spread"
MENTORSHIP_TOPICS = (
    "Gestión del riesgo",
    "Estructura del oro en vivo",
    "Cómo preparar una semana de datos",
    "Revisión de diarios de trading",
)
THURSDAY = 3


async def seed_course(session: AsyncSession, settings: Settings) -> None:
    await _seed_video(session, settings)
    await _seed_mentorships(session)
    await _seed_ticket(session)
    if await find_invite_url(session) is None:
        await set_invite_url(session, "https://example.com/comunidad")


async def _seed_video(session: AsyncSession, settings: Settings) -> None:
    lesson = await session.scalar(select(Lesson).where(Lesson.title == VIDEO_LESSON_TITLE))
    if lesson is not None and lesson.video_id is None:
        with VIDEO_PATH.open("rb") as file:
            lesson.video_id = await store_video(settings, file)


async def _seed_mentorships(session: AsyncSession) -> None:
    today = get_current_time().astimezone(PUERTO_RICO_TIME_ZONE).date()
    next_thursday = today + timedelta(days=(THURSDAY - today.weekday()) % 7 or 7)
    first_start_time = datetime.combine(next_thursday, time(19), PUERTO_RICO_TIME_ZONE)
    for index, topic in enumerate(MENTORSHIP_TOPICS):
        await session.merge(
            MentorshipSession(
                id=uuid5(NAMESPACE_URL, topic),
                topic=topic,
                starts_at=first_start_time + timedelta(weeks=index),
                duration_min=60,
                join_url="https://example.com/mentoria",
            )
        )


async def _seed_ticket(session: AsyncSession) -> None:
    member = await find_user_by_email(session, LOGINS["premium"]["email"])
    if member is None:
        return
    now = get_current_time()
    await session.merge(
        SupportTicket(
            id=uuid5(NAMESPACE_URL, "demo ticket"),
            user_id=member.id,
            subject="Valor del pip en USDJPY",
            message="¿Por qué la calculadora me da más lotes en USDJPY que en EURUSD?",
            status=TicketStatus.ANSWERED,
            reply=(
                "Un pip de USDJPY vale 1,000 yenes por lote, menos de 10 dólares. "
                "Con el mismo riesgo y el mismo stop cabe una posición mayor."
            ),
            created_at=now - timedelta(days=1),
            replied_at=now - timedelta(hours=3),
        )
    )
