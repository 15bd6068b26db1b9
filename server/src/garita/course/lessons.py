"""The course's modules and lessons."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from garita.core.errors import ConflictError, InvalidInputError, NotFoundError
from garita.core.html import extract_text, sanitize_html
from garita.course.models import Course, CourseModule, Lesson


async def get_course(session: AsyncSession) -> Course:
    course = await session.scalar(
        select(Course).options(selectinload(Course.modules).selectinload(CourseModule.lessons))
    )
    if course is None:
        raise NotFoundError("the courses table is empty")
    return course


async def lock_course_title(session: AsyncSession) -> str | None:
    """Return the title, and make another caller wait until the transaction ends."""
    return await session.scalar(select(Course.title).with_for_update(key_share=True))


async def rename_course(session: AsyncSession, title: str) -> None:
    await session.execute(update(Course).values(title=title))


async def save_module(
    session: AsyncSession, module: CourseModule, *, title: str, order: int
) -> CourseModule:
    module.course_id = (await get_course(session)).id
    module.title = title
    module.order = order
    session.add(module)
    await session.flush()
    return module


async def delete_module(session: AsyncSession, module: CourseModule) -> None:
    if await session.scalar(select(exists().where(Lesson.module_id == module.id))):
        raise ConflictError(
            f"module {module.id} still has lessons",
            message="Este módulo tiene lecciones. Muévelas o elimínalas primero.",
        )
    await session.delete(module)


async def save_lesson(
    session: AsyncSession,
    lesson: Lesson,
    *,
    module_id: UUID,
    order: int,
    title: str,
    body: str,
    duration_min: int,
    video_id: UUID | None,
) -> Lesson:
    sanitized_body = sanitize_html(body)
    if not extract_text(sanitized_body):
        raise InvalidInputError(
            "body must contain text", fields={"body": "Escribe el texto de la lección."}
        )
    lesson.module_id = module_id
    lesson.order = order
    lesson.title = title
    lesson.body = sanitized_body
    lesson.duration_min = duration_min
    lesson.video_id = video_id
    session.add(lesson)
    await session.flush()
    return lesson


async def delete_lesson(session: AsyncSession, lesson: Lesson) -> None:
    await session.delete(lesson)
