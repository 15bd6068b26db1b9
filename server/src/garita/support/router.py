from fastapi import APIRouter

from garita.accounts.access import CurrentUser
from garita.billing.access import PremiumUser
from garita.core.dependencies import DatabaseSession
from garita.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from garita.core.schemas import Page
from garita.support import service
from garita.support.schemas import Ticket, TicketCreate

router = APIRouter(tags=["support"])


@router.get("/support/tickets")
async def list_tickets(
    user: CurrentUser,
    session: DatabaseSession,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[Ticket]:
    """Needs no entitlement: a former member still reads the answers to their own tickets."""
    tickets, next_cursor = await service.list_tickets(session, user, cursor, limit)
    return Page(items=[Ticket.model_validate(row) for row in tickets], next_cursor=next_cursor)


@router.post("/support/tickets", status_code=201)
async def create_ticket(
    values: TicketCreate, user: PremiumUser, session: DatabaseSession
) -> Ticket:
    return Ticket.model_validate(await service.create_ticket(session, user, values))
