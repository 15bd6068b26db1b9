from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import IntegerField
from wtforms.validators import DataRequired, InputRequired, Length, NumberRange

from garita.console.fields import InstantField, TrimmedTextField
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.course.community import MAX_DURATION_MIN, delete_mentorship, save_mentorship
from garita.course.models import MentorshipSession


class MentorshipForm(ConsoleForm):
    topic = TrimmedTextField("Tema", validators=[DataRequired(), Length(max=120)])
    starts_at = InstantField("Inicio", validators=[InputRequired()])
    duration_min = IntegerField(
        "Duración en minutos",
        validators=[InputRequired(), NumberRange(1, MAX_DURATION_MIN)],
        default=60,
    )
    join_url = TrimmedTextField(
        "Enlace de la sesión", validators=[DataRequired()], description="Solo lo ven los miembros."
    )


class MentorshipView(ServiceModelView, model=MentorshipSession):
    name = "Mentoría"
    name_plural = "Mentorías"
    description = "La agenda de las sesiones grupales en vivo."
    category = "Miembros"
    icon = "ti ti-video"

    column_list = [
        MentorshipSession.topic,
        MentorshipSession.starts_at,
        MentorshipSession.duration_min,
    ]
    column_labels = {
        MentorshipSession.topic: "Tema",
        MentorshipSession.starts_at: "Inicio",
        MentorshipSession.duration_min: "Minutos",
    }
    column_default_sort = (MentorshipSession.starts_at, True)

    form = MentorshipForm
    create_label = "Nueva mentoría"
    remove_label = "Eliminar"
    empty_message = "Todavía no hay mentorías en la agenda."

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> MentorshipSession:
        return await save_mentorship(session, MentorshipSession(), **values)

    async def update_record(
        self,
        request: Request,
        session: AsyncSession,
        record: MentorshipSession,
        values: dict[str, Any],
    ) -> None:
        await save_mentorship(session, record, **values)

    async def remove_record(
        self, request: Request, session: AsyncSession, record: MentorshipSession
    ) -> None:
        await delete_mentorship(session, record)
