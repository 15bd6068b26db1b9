from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.models import Base, OwnerId

DEFAULT_MINUTES_BEFORE = 15


class EventReminder(Base):
    __tablename__ = "event_reminders"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("economic_events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    minutes_before: Mapped[int] = mapped_column(default=DEFAULT_MINUTES_BEFORE)
