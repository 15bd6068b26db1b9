from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import BooleanField, IntegerField, SelectField
from wtforms.validators import DataRequired, InputRequired, Length, NumberRange

from garita.console.context import get_console_settings
from garita.console.fields import RichTextField, TrimmedTextField, UploadField
from garita.console.formats import format_boolean
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.core.body_limit import MEGABYTE
from garita.course.lessons import delete_lesson, save_lesson
from garita.course.models import CourseModule, Lesson
from garita.course.videos import MAX_VIDEO_SIZE, store_video


class LessonForm(ConsoleForm):
    title = TrimmedTextField("Título", validators=[DataRequired(), Length(max=120)])
    module_id = SelectField("Módulo", coerce=lambda value: UUID(str(value)))
    order = IntegerField(
        "Posición en el módulo", validators=[InputRequired(), NumberRange(1, 1000)]
    )
    duration_min = IntegerField(
        "Duración en minutos", validators=[InputRequired(), NumberRange(1, 600)]
    )
    body = RichTextField("Texto", validators=[Length(max=50_000)])
    video = UploadField(
        "Video",
        max_size=MAX_VIDEO_SIZE,
        accept="video/mp4",
        description=f"MP4 con H.264 y AAC, de hasta {MAX_VIDEO_SIZE // MEGABYTE} MB. Opcional.",
    )
    remove_video = BooleanField("Quitar el video actual")


class LessonView(ServiceModelView, model=Lesson):
    name = "Lección"
    name_plural = "Lecciones"
    description = "El texto y el video de cada lección del curso."
    category = "Contenido"
    icon = "ti ti-school"
    max_body_size = MAX_VIDEO_SIZE + MEGABYTE

    column_list = [Lesson.title, "module.title", Lesson.order, Lesson.duration_min, Lesson.video_id]
    column_labels = {
        Lesson.title: "Título",
        "module.title": "Módulo",
        Lesson.order: "Posición",
        Lesson.duration_min: "Minutos",
        Lesson.video_id: "Video",
    }
    column_formatters = {
        Lesson.video_id: lambda lesson, _column: format_boolean(bool(lesson.video_id))
    }
    column_searchable_list = [Lesson.title]
    column_default_sort = [("module.order", False), (Lesson.order, False)]

    form = LessonForm
    create_template = edit_template = "course/lesson.html"
    create_label = "Nueva lección"
    remove_label = "Eliminar"
    removal_warning = "También se borra el progreso de los miembros en ella. No se puede deshacer."

    async def scaffold_form(self, rules: object = None) -> type[ConsoleForm]:
        async with self.session_maker() as session:
            modules = await session.scalars(select(CourseModule).order_by(CourseModule.order))
            choices = [(module.id, module.title) for module in modules]

        class LessonFormWithModules(LessonForm):
            def __init__(self, *arguments: Any, **options: Any) -> None:
                super().__init__(*arguments, **options)
                self.module_id.choices = choices

        return LessonFormWithModules

    def get_form_values(self, record: Lesson) -> dict[str, Any]:
        # Not a field, but part of the version: a replaced video is a newer save.
        return {**super().get_form_values(record), "video_id": record.video_id}

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> Lesson:
        lesson = Lesson()
        await self.update_record(request, session, lesson, values)
        return lesson

    async def update_record(
        self, request: Request, session: AsyncSession, record: Lesson, values: dict[str, Any]
    ) -> None:
        video_id = None if values["remove_video"] else record.video_id
        if values["video"] is not None:
            video_id = await store_video(get_console_settings(request), values["video"].file)
        await save_lesson(
            session,
            record,
            module_id=values["module_id"],
            order=values["order"],
            title=values["title"],
            body=values["body"] or "",
            duration_min=values["duration_min"],
            video_id=video_id,
        )

    async def remove_record(self, request: Request, session: AsyncSession, record: Lesson) -> None:
        await delete_lesson(session, record)
