from fastapi import APIRouter

from garita.accounts.access import CurrentUser
from garita.calendar.reminders import service
from garita.calendar.reminders.schemas import GuestReminders, ReminderChanges, ReminderList
from garita.core.access import Public
from garita.core.deferrable_routes import Deferrable
from garita.core.dependencies import DatabaseSession

router = APIRouter(tags=["reminders"])


@router.get("/me/reminders", dependencies=[Deferrable])
async def list_reminders(user: CurrentUser, session: DatabaseSession) -> ReminderList:
    """List the reminders whose event is upcoming or less than a day old, earliest first."""
    return ReminderList(items=await service.list_reminders(session, user.id))


@router.patch("/me/reminders")
async def update_reminders(
    changes: ReminderChanges, user: CurrentUser, session: DatabaseSession
) -> ReminderList:
    """Add and remove reminders, and return the resulting list. Repeating a request is safe."""
    await service.update_reminders(session, user.id, changes)
    return ReminderList(items=await service.list_reminders(session, user.id))


@router.post("/calendar/guest-reminders", dependencies=[Public, Deferrable])
async def list_guest_reminders(reminders: GuestReminders, session: DatabaseSession) -> ReminderList:
    """Return the current state of a guest's reminders. Nothing is stored."""
    return ReminderList(items=await service.list_guest_reminders(session, reminders.event_ids))
