from sqlalchemy.ext.asyncio import AsyncSession

from garita.calendar.models import ChangeKind, EconomicEvent, EventChange


def record_change(
    session: AsyncSession,
    event: EconomicEvent,
    kind: ChangeKind,
    author: str,
    description: str = "",
) -> None:
    """Add an entry to the audit log of event. description is Spanish, for editors."""
    session.add(EventChange(event=event, kind=kind, author=author, description=description))
