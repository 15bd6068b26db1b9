"""The SQL conditions that decide, from a user's preferences, whether a push is for them."""

from typing import TypeVar

from pydantic import BaseModel
from sqlalchemy import ColumnElement, and_, func, literal, or_
from sqlalchemy.orm import InstrumentedAttribute

from garita.alerts.event_types import EventType
from garita.alerts.models import AlertPreference
from garita.alerts.preferences import DEFAULT_PREFERENCES
from garita.alerts.schemas import BriefingKind

ValueT = TypeVar("ValueT")


def _apply_default(column: InstrumentedAttribute[ValueT]) -> ColumnElement[ValueT]:
    """Replace the NULL that an outer join yields for a user who saved no preferences."""
    return func.coalesce(column, literal(getattr(DEFAULT_PREFERENCES, column.key), column.type))


class ReleaseAudience(BaseModel):
    event_type: EventType
    importance: int
    country: str
    excluded_types: list[EventType] = []
    """The subscribers of these types get another push for the same release."""

    def build_condition(self) -> ColumnElement[bool]:
        types = _apply_default(AlertPreference.types)
        countries = _apply_default(AlertPreference.countries)
        return and_(
            types.contains([self.event_type]),
            *(~types.contains([excluded_type]) for excluded_type in self.excluded_types),
            _apply_default(AlertPreference.min_importance) <= self.importance,
            or_(func.cardinality(countries) == 0, countries.contains([self.country])),
        )


class BriefingAudience(BaseModel):
    briefing_kind: BriefingKind

    def build_condition(self) -> ColumnElement[bool]:
        return _apply_default(AlertPreference.briefings).contains([self.briefing_kind])


Audience = ReleaseAudience | BriefingAudience
