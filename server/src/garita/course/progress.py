"""Which lessons a user has completed."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import User
from garita.core.clock import get_current_time
from garita.course.models import Lesson, LessonProgress
from garita.course.schemas import ProgressEntry


async def list_progress(session: AsyncSession, user: User) -> Sequence[LessonProgress]:
    statement = select(LessonProgress).where(LessonProgress.user_id == user.id)
    return (await session.scalars(statement)).all()


async def record_progress(session: AsyncSession, user: User, entries: list[ProgressEntry]) -> None:
    """Keep the latest change of each lesson, whichever phone sends it last.

    An entry for a deleted lesson is skipped, so that it cannot block a phone's queue.
    """
    lesson_ids = set(await session.scalars(select(Lesson.id)))
    now = get_current_time()
    rows_by_lesson_id = {
        entry.lesson_id: {
            "user_id": user.id,
            "lesson_id": entry.lesson_id,
            "completed": entry.completed,
            # A phone with a fast clock must not outrank every later change.
            "updated_at": min(entry.updated_at, now),
        }
        for entry in sorted(entries, key=lambda entry: entry.updated_at)
        if entry.lesson_id in lesson_ids
    }
    if not rows_by_lesson_id:
        return
    statement = insert(LessonProgress).values(list(rows_by_lesson_id.values()))
    new_row = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LessonProgress.user_id, LessonProgress.lesson_id],
            set_={"completed": new_row.completed, "updated_at": new_row.updated_at},
            where=LessonProgress.updated_at <= new_row.updated_at,
        )
    )
