from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from garita.core.models import Base, OwnerId


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Entitlement(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    plan: Mapped[Plan | None]
    expires_at: Mapped[datetime]
    source: Mapped[str]
