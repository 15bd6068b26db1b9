from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from garita.core.models import Base, CreatedAt, OwnerId, PrimaryKey, UpdatedAt


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_email_trigrams",
            "email",
            postgresql_using="gin",
            postgresql_ops={"email": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str | None]
    locale: Mapped[str] = mapped_column(default="es")
    is_editor: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt] = mapped_column(index=True)


class AuthSession(Base):
    """One sign-in. Deleting the row or replacing token_id revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    token_id: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class ResetCode(Base):
    """The latest password reset code mailed to a user."""

    __tablename__ = "reset_codes"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class LegalPage(Base):
    __tablename__ = "legal_pages"

    slug: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    body: Mapped[str]
    updated_at: Mapped[UpdatedAt]


class ApiKey(Base):
    """A data feed's credential for /ingest. Only the hash of its secret is stored."""

    __tablename__ = "api_keys"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
