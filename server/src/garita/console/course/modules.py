from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import IntegerField
from wtforms.validators import DataRequired, InputRequired, Length, NumberRange

from garita.console.fields import TrimmedTextField
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.course.lessons import delete_module, save_module
from garita.course.models import CourseModule


class ModuleForm(ConsoleForm):
    title = TrimmedTextField("Título", validators=[DataRequired(), Length(max=120)])
    order = IntegerField("Posición en el curso", validators=[InputRequired(), NumberRange(1, 1000)])


class ModuleView(ServiceModelView, model=CourseModule):
    name = "Módulo"
    name_plural = "Módulos"
    description = "Los bloques en que se ordenan las lecciones."
    category = "Contenido"
    icon = "ti ti-stack-2"

    column_list = [CourseModule.title, CourseModule.order]
    column_labels = {CourseModule.title: "Título", CourseModule.order: "Posición"}
    column_default_sort = (CourseModule.order, False)

    form = ModuleForm
    create_label = "Nuevo módulo"
    remove_label = "Eliminar"

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> CourseModule:
        return await save_module(session, CourseModule(), **values)

    async def update_record(
        self, request: Request, session: AsyncSession, record: CourseModule, values: dict[str, Any]
    ) -> None:
        await save_module(session, record, **values)

    async def remove_record(
        self, request: Request, session: AsyncSession, record: CourseModule
    ) -> None:
        await delete_module(session, record)
