from sqladmin import expose
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import Response
from wtforms.validators import DataRequired, Length

from garita.console.context import begin_session
from garita.console.forms import ConsoleForm, TrimmedTextField
from garita.console.versions import check_version, compute_version
from garita.console.views import ConsolePage
from garita.course.community import find_invite_url, set_invite_url
from garita.course.lessons import lock_course_title, rename_course


class HubForm(ConsoleForm):
    course_title = TrimmedTextField("Nombre del curso", validators=[DataRequired(), Length(max=80)])
    url = TrimmedTextField(
        "Enlace de invitación a la comunidad",
        description="Solo lo reciben los miembros. Vacío, la app dice que aún no está disponible.",
    )


async def _lock_values(session: AsyncSession) -> dict[str, str | None]:
    return {"course_title": await lock_course_title(session), "url": await find_invite_url(session)}


class HubPage(ConsolePage):
    name = "Curso y comunidad"
    description = "El nombre del curso y el enlace de invitación."
    category = "Miembros"
    icon = "ti ti-users-group"

    @expose("/hub", identity="hub", methods=["GET", "POST"])
    async def edit_hub(self, request: Request) -> Response:
        async with begin_session(request) as session:
            values = await _lock_values(session)
        form = HubForm(data=values, record_version=compute_version(values))

        async def save_hub(session: AsyncSession) -> None:
            check_version(form.record_version.data, await _lock_values(session))
            await rename_course(session, form.data["course_title"])
            await set_invite_url(session, form.url.data)

        return await self.handle_form(request, form, save_hub)
