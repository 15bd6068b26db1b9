from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from garita.alerts.event_types import EventType
from garita.calendar.figures import FigureUnit, Surprise, compare_with_consensus, find_unit
from garita.calendar.schedule import EventTiming, Schedule
from garita.core.models import Base, CreatedAt, PrimaryKey

MAX_TITLE_LENGTH = 120
MAX_EXPLANATION_LENGTH = 600
MAX_SUMMARY_LENGTH = 160


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    RELEASED = "released"
    REVISED = "revised"
    CANCELLED = "cancelled"


RELEASED_STATUSES = (EventStatus.RELEASED, EventStatus.REVISED)


class ChangeKind(StrEnum):
    CREATED = "created"
    MOVED = "moved"
    EDITED = "edited"
    RELEASED = "released"
    REVISED = "revised"
    RETRACTED = "retracted"
    CANCELLED = "cancelled"
    RESTORED = "restored"


class Indicator(Base):
    """A catalogue entry: what every release of one series is called and what it means."""

    __tablename__ = "indicators"
    __table_args__ = (UniqueConstraint("currency", "source_title"),)

    id: Mapped[PrimaryKey]
    currency: Mapped[str]
    # The English title in calendar exports and data feeds.
    source_title: Mapped[str]
    country: Mapped[str]
    title: Mapped[str]
    # The name where no flag is shown, as in a push: "IPC de EE. UU.".
    subject: Mapped[str]
    type: Mapped[EventType] = mapped_column(default=EventType.OTHER)
    unit: Mapped[FigureUnit] = mapped_column(default=FigureUnit.NONE)
    explanation: Mapped[str] = mapped_column(default="")
    # Leads among simultaneous events of equal importance.
    is_headline: Mapped[bool] = mapped_column(default=False)
    # Added by an import that did not know source_title, and not saved by an editor since.
    needs_review: Mapped[bool] = mapped_column(default=False)


class EventDetailColumns:
    """What an export says about an event."""

    datetime_utc: Mapped[datetime]
    timing: Mapped[EventTiming] = mapped_column(default=EventTiming.EXACT)
    importance: Mapped[int]
    consensus: Mapped[str | None]
    previous: Mapped[str | None]

    @property
    def schedule(self) -> Schedule:
        return Schedule(self.datetime_utc, self.timing)


class EconomicEvent(EventDetailColumns, Base):
    __tablename__ = "economic_events"
    __table_args__ = (
        UniqueConstraint("source_week", "indicator_id", "occurrence_index"),
        Index(None, "datetime_utc"),
        Index(None, "indicator_id", "datetime_utc"),
        CheckConstraint("importance BETWEEN 1 AND 3", name="importance"),
    )

    id: Mapped[PrimaryKey]
    indicator_id: Mapped[UUID] = mapped_column(ForeignKey("indicators.id"))
    # An import matches by these two and the indicator until the event has an ImportedRow.
    source_week: Mapped[date]
    occurrence_index: Mapped[int] = mapped_column(default=0)
    actual: Mapped[str | None]
    summary: Mapped[str | None]
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.SCHEDULED)
    # The datetime_utc of a tentative event before its release set the time, for a retraction.
    tentative_datetime_utc: Mapped[datetime | None]

    indicator: Mapped[Indicator] = relationship(lazy="joined", innerjoin=True)

    @property
    def title(self) -> str:
        return self.indicator.title

    @property
    def subject(self) -> str:
        return self.indicator.subject

    @property
    def country(self) -> str:
        return self.indicator.country

    @property
    def currency(self) -> str:
        return self.indicator.currency

    @property
    def type(self) -> EventType:
        return self.indicator.type

    @property
    def explanation(self) -> str:
        return self.indicator.explanation

    @property
    def unit(self) -> FigureUnit:
        """The unit of an actual that is typed without one. A balance may go from M to B."""
        return find_unit(self.consensus, self.previous) or self.indicator.unit

    @property
    def surprise(self) -> Surprise | None:
        return compare_with_consensus(self.actual, self.consensus)

    @property
    def is_released(self) -> bool:
        return self.status in RELEASED_STATUSES


class ImportedRow(EventDetailColumns, Base):
    """An export's row as last imported. It tells the source's changes from an editor's."""

    __tablename__ = "imported_rows"

    source_week: Mapped[date] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("economic_events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    occurrence_index: Mapped[int]

    event: Mapped[EconomicEvent] = relationship(lazy="raise")


class EventChange(Base):
    """One entry of an event's audit log."""

    __tablename__ = "event_changes"

    id: Mapped[int] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("economic_events.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ChangeKind]
    description: Mapped[str]
    # An editor's email, an API key's name or a command. Text, so that it outlives them.
    author: Mapped[str]
    created_at: Mapped[CreatedAt]

    event: Mapped[EconomicEvent] = relationship(lazy="raise")
