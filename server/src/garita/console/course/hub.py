from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from wtforms.validators import DataRequired, Length

from garita.console.fields import TrimmedTextField
from garita.console.form_page import FormPage
from garita.console.forms import ConsoleForm
from garita.console.versions import check_version, compute_version
from garita.course.community import find_invite_url, set_invite_url
from garita.course.lessons import lock_course_title, rename_course


class HubForm(ConsoleForm):
    course_title = TrimmedTextField("Nombre del curso", validators=[DataRequired(), Length(max=80)])
    url = TrimmedTextField(
        "Enlace de invitación a la comunidad",
        description="Solo lo reciben los miembros. Vacío, la app dice que aún no está disponible.",
    )


class HubPage(FormPage[HubForm]):
    identity = "hub"
    name = "Curso y comunidad"
    description = "El nombre del curso y el enlace de invitación."
    category = "Miembros"
    icon = "ti ti-users-group"

    form_class = HubForm

    async def load_context(self, session: AsyncSession) -> dict[str, Any]:
        return {
            "course_title": await lock_course_title(session),
            "url": await find_invite_url(session),
        }

    def create_initial_form(self, context: dict[str, Any]) -> HubForm:
        return HubForm(data=context, record_version=compute_version(context))

    async def save_form(self, session: AsyncSession, form: HubForm) -> None:
        check_version(form.record_version.data, await self.load_context(session))
        await rename_course(session, form.data["course_title"])
        await set_invite_url(session, form.url.data)
