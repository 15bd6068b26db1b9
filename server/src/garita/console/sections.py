"""Base classes of the console's sections."""

from typing import ClassVar

from sqladmin import BaseView
from starlette.requests import Request
from starlette.responses import Response

SAVED_MESSAGE = "Cambios guardados."


class ConsoleSection(BaseView):
    description: ClassVar[str] = ""
    """One sentence under the section's title and on the start page."""

    max_body_size: ClassVar[int | None] = None
    """Limit of requests under /console/<identity>, for a section that takes uploads."""


class ConsolePage(ConsoleSection):
    """A section with its own pages. Its first exposed method is the menu's target."""

    async def render_page(
        self, request: Request, template_name: str, status_code: int = 200, **context: object
    ) -> Response:
        context = {"title": self.name, "subtitle": self.description, **context}
        return await self.templates.TemplateResponse(request, template_name, context, status_code)
