from typing import Any

from markupsafe import Markup
from sqladmin.filters import StaticValuesFilter
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import BooleanField, TextAreaField
from wtforms.validators import Length

from garita.console.formats import format_badge
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.console.sections import ConsoleSection
from garita.support.models import SupportTicket, TicketStatus
from garita.support.service import answer_ticket

STATUS_LABELS = {
    TicketStatus.OPEN: "Abierta",
    TicketStatus.ANSWERED: "Respondida",
    TicketStatus.CLOSED: "Cerrada",
}
STATUS_TONES = {TicketStatus.OPEN: "warning", TicketStatus.ANSWERED: "positive"}


def _format_status(ticket: Any, _column: object) -> Markup:
    return format_badge(STATUS_LABELS[ticket.status], STATUS_TONES.get(ticket.status))


class AnswerForm(ConsoleForm):
    reply = TextAreaField(
        "Respuesta",
        validators=[Length(max=5000)],
        description="El miembro la recibe por correo y en la app.",
        render_kw={"rows": 8},
    )
    is_closed = BooleanField("Cerrar la solicitud")


class TicketView(ServiceModelView, model=SupportTicket):
    name = "Solicitud de soporte"
    name_plural = "Soporte"
    description = "Las solicitudes de los miembros, con su respuesta."
    category = "Miembros"
    icon = "ti ti-lifebuoy"

    column_list = [
        SupportTicket.subject,
        "user.email",
        SupportTicket.status,
        SupportTicket.created_at,
    ]
    column_labels = {
        SupportTicket.subject: "Asunto",
        "user.email": "Miembro",
        SupportTicket.status: "Estado",
        SupportTicket.created_at: "Recibida",
    }
    column_formatters = {SupportTicket.status: _format_status}
    column_searchable_list = [SupportTicket.subject]
    column_filters = [StaticValuesFilter(SupportTicket.status, [*STATUS_LABELS.items()], "Estado")]
    column_default_sort = (SupportTicket.created_at, True)

    form = AnswerForm
    can_create = False
    edit_template = "support/ticket.html"
    empty_message = "Ningún miembro ha escrito todavía."

    def get_form_values(self, record: SupportTicket) -> dict[str, Any]:
        return {"reply": record.reply, "is_closed": record.status is TicketStatus.CLOSED}

    async def update_record(
        self, request: Request, session: AsyncSession, record: SupportTicket, values: dict[str, Any]
    ) -> None:
        reply = "\n".join((values["reply"] or "").strip().splitlines())
        await answer_ticket(session, record, reply=reply or None, is_closed=values["is_closed"])


VIEWS: list[type[ConsoleSection]] = [TicketView]
