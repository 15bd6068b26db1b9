"""Members' support tickets and the editors' answers."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import User
from garita.core.clock import get_current_time
from garita.core.errors import ConflictError, RateLimitError
from garita.core.mail import Mail, MailPurpose, enqueue_mail
from garita.core.pagination import fetch_page
from garita.support.models import SupportTicket, TicketStatus
from garita.support.schemas import TicketCreate

MAX_TICKETS_PER_DAY = 20


async def create_ticket(session: AsyncSession, user: User, values: TicketCreate) -> SupportTicket:
    """Create the ticket, or return it when this request has been made before."""
    await session.execute(
        insert(SupportTicket)
        .values(**values.model_dump(), user_id=user.id, status=TicketStatus.OPEN)
        .on_conflict_do_nothing()
    )
    ticket = await session.get_one(SupportTicket, values.id)
    if (ticket.user_id, ticket.subject, ticket.message) != (
        user.id,
        values.subject,
        values.message,
    ):
        raise ConflictError(f"id {values.id} belongs to a different ticket")
    await _enforce_daily_limit(session, user)
    return ticket


async def list_tickets(
    session: AsyncSession, user: User, cursor: str | None, limit: int
) -> tuple[Sequence[SupportTicket], str | None]:
    return await fetch_page(
        session,
        select(SupportTicket).where(SupportTicket.user_id == user.id),
        time_column=SupportTicket.created_at,
        id_column=SupportTicket.id,
        cursor=cursor,
        limit=limit,
    )


async def answer_ticket(
    session: AsyncSession, ticket: SupportTicket, *, reply: str | None, is_closed: bool
) -> None:
    """Store reply and the status. The member gets one mail for a new reply or a closing."""
    has_new_reply = reply is not None and reply != ticket.reply
    is_closing = is_closed and ticket.status is not TicketStatus.CLOSED
    if reply != ticket.reply:
        ticket.reply = reply
        ticket.replied_at = get_current_time() if reply else None
    if is_closed:
        ticket.status = TicketStatus.CLOSED
    else:
        ticket.status = TicketStatus.ANSWERED if reply else TicketStatus.OPEN
    if has_new_reply or is_closing:
        mail = _create_mail(ticket, has_new_reply)
        await enqueue_mail(session, mail, user_id=ticket.user_id, purpose=MailPurpose.SUPPORT)


async def _enforce_daily_limit(session: AsyncSession, user: User) -> None:
    start_time = get_current_time() - timedelta(days=1)
    ticket_count = await session.scalar(
        select(func.count()).where(
            SupportTicket.user_id == user.id, SupportTicket.created_at > start_time
        )
    )
    if (ticket_count or 0) > MAX_TICKETS_PER_DAY:
        raise RateLimitError(
            f"a member may create {MAX_TICKETS_PER_DAY} tickets in 24 hours",
            message="Ya recibimos varias solicitudes tuyas hoy. Espera nuestra respuesta.",
        )


def _create_mail(ticket: SupportTicket, has_new_reply: bool) -> Mail:
    paragraphs = []
    if has_new_reply:
        paragraphs += [f"Respondimos a tu solicitud «{ticket.subject}»:", ticket.reply or ""]
    if ticket.status is TicketStatus.CLOSED:
        paragraphs.append(f"Cerramos la solicitud «{ticket.subject}».")
    paragraphs.append("Puedes verla o escribirnos de nuevo en la app, en Perfil > Soporte.")
    return Mail(
        recipient=ticket.user.email,
        subject=f"Soporte de Garita: {ticket.subject}",
        text="\n\n".join(paragraphs),
    )
