from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from garita.core.models import Base, CreatedAt, OwnerId, PrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str | None]
    locale: Mapped[str] = mapped_column(default="es")
    is_editor: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)


class AuthSession(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class ApiKey(Base):
    """A data feed's credential for /ingest. Only the hash of its secret is stored."""

    __tablename__ = "api_keys"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
