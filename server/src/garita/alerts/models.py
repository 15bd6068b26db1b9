from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from garita.alerts.gateway import DevicePlatform
from garita.core.models import Base, OwnerId, PrimaryKey, UpdatedAt


class AlertPreference(Base):
    """A user without a row has `preferences.DEFAULT_PREFERENCES`."""

    __tablename__ = "alert_preferences"
    __table_args__ = (CheckConstraint("min_importance BETWEEN 1 AND 3", name="min_importance"),)

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    types: Mapped[list[str]]
    min_importance: Mapped[int]
    countries: Mapped[list[str]]
    briefings: Mapped[list[str]]


class DeviceToken(Base):
    """Deleted with the auth session that registered it, however that session ends."""

    __tablename__ = "device_tokens"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    time_zone: Mapped[str]
    updated_at: Mapped[UpdatedAt]
