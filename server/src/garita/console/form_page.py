"""The base class of the sections that consist of one form."""

from typing import Any, ClassVar, Generic, TypeVar

from sqladmin import expose
from sqladmin.flash import Flash
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.console.context import begin_session
from garita.console.forms import ConsoleForm
from garita.console.sections import SAVED_MESSAGE, ConsolePage
from garita.core.error_handlers import convert_to_domain_error
from garita.core.errors import DomainError

FormT = TypeVar("FormT", bound=ConsoleForm)


class FormPage(ConsolePage, Generic[FormT]):
    """Shows a form at /console/<identity>, saves a valid POST and reloads the page.

    A subclass sets `identity` and `form_class`, and implements save_form. A DomainError that it
    raises is shown on the form, which keeps what was typed.
    """

    form_class: type[FormT]
    template_name: ClassVar[str] = "console/form.html"
    saved_message: ClassVar[str] = SAVED_MESSAGE

    def __init_subclass__(cls) -> None:
        """Give each subclass its own route: `expose` stores the path on the function."""
        super().__init_subclass__()

        @expose(f"/{cls.identity}", identity=cls.identity, methods=["GET", "POST"])
        async def handle_request(self: FormPage[FormT], request: Request) -> Response:
            return await self._handle_form(request)

        cls.handle_request = handle_request  # type: ignore[attr-defined]

    async def load_context(self, session: AsyncSession) -> dict[str, Any]:
        """Return the stored values that the template and create_initial_form need."""
        return {}

    def create_initial_form(self, context: dict[str, Any]) -> FormT:
        return self.form_class()

    async def save_form(self, session: AsyncSession, form: FormT) -> None:
        raise NotImplementedError(f"{type(self).__name__} must implement save_form")

    async def _handle_form(self, request: Request) -> Response:
        if request.method != "POST":
            return await self._render_form(request)
        form = self.form_class(await request.form())
        if not form.validate():
            return await self._render_form(request, form)
        try:
            async with begin_session(request) as session:
                await self.save_form(session, form)
        except (DomainError, SQLAlchemyError) as error:
            form.add_error(convert_to_domain_error(error))
            return await self._render_form(request, form)
        Flash.success(request, self.saved_message)
        return RedirectResponse(request.url, 303)

    async def _render_form(self, request: Request, refused_form: FormT | None = None) -> Response:
        async with begin_session(request) as session:
            context = await self.load_context(session)
        form = refused_form or self.create_initial_form(context)
        status_code = 400 if form.errors else 200
        return await self.render_page(
            request, self.template_name, status_code, form=form, **context
        )
