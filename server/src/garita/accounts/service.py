"""Creating, changing and deleting accounts, and checking credentials.

A function that checks or hashes a password takes the Database and opens short transactions of its
own, so that no connection is held during the hash.
"""

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts import rate_limits
from garita.accounts.auth_sessions import revoke_user_sessions, rotate_session_token
from garita.accounts.emails import normalize_email, parse_email
from garita.accounts.errors import InvalidCredentialsError, InvalidFieldError
from garita.accounts.models import AuthSession, ResetCode, User
from garita.accounts.passwords import hash_password, verify_password
from garita.core.database import Database
from garita.core.errors import ConflictError, NotFoundError
from garita.core.mail import MailPurpose, cancel_mails
from garita.core.rate_limits import enforce_rate_limit, reset_rate_limit
from garita.core.settings import Settings


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == normalize_email(email)))


async def register_user(
    database: Database, *, email: str, password: str, display_name: str | None, client_address: str
) -> User:
    email = parse_email(email)
    await enforce_rate_limit(database, rate_limits.SIGN_UP_BY_ADDRESS, client_address)
    password_hash = await hash_password(password)
    async with database.begin() as session:
        user = await session.scalar(
            insert(User)
            .values(
                email=email,
                password_hash=password_hash,
                display_name=_normalize_display_name(display_name),
            )
            .on_conflict_do_nothing(index_elements=[User.email])
            .returning(User)
        )
    if user is None:
        message = "Ya existe una cuenta con este correo."
        raise ConflictError(
            "email has an account", code="email_taken", message=message, fields={"email": message}
        )
    return user


async def authenticate_user(
    database: Database, *, email: str, password: str, client_address: str
) -> User:
    """Return the user whose credentials these are. An unknown email fails like a wrong password."""
    email = normalize_email(email)
    await enforce_rate_limit(
        database, rate_limits.SIGN_IN_BY_EMAIL_AND_ADDRESS, f"{client_address} {email}"
    )
    await enforce_rate_limit(database, rate_limits.SIGN_IN_BY_ADDRESS, client_address)
    await enforce_rate_limit(database, rate_limits.SIGN_IN_BY_EMAIL, email)

    async with database.begin() as session:
        user = await find_user_by_email(session, email)
    is_valid = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("email and password match no account")

    async with database.begin() as session:
        await reset_sign_in_limits(session, email=email, client_address=client_address)
    return user


async def reset_sign_in_limits(session: AsyncSession, *, email: str, client_address: str) -> None:
    """Forget the failed sign-ins of a reader who has proved that they own the account."""
    await reset_rate_limit(
        session, rate_limits.SIGN_IN_BY_EMAIL_AND_ADDRESS, f"{client_address} {email}"
    )
    await reset_rate_limit(session, rate_limits.SIGN_IN_BY_EMAIL, email)


async def confirm_password(
    database: Database, user: User, password: str, *, field_name: str
) -> None:
    """Check a signed-in user's password before a sensitive change."""
    await enforce_rate_limit(database, rate_limits.PASSWORD_CHECK_BY_USER, str(user.id))
    if not await verify_password(password, user.password_hash):
        raise InvalidFieldError(
            f"{field_name} is not the account's password",
            code="incorrect_password",
            field_name=field_name,
            message="La contraseña no es correcta.",
        )


async def change_password(
    database: Database,
    settings: Settings,
    auth_session: AuthSession,
    *,
    current_password: str,
    new_password: str,
) -> str:
    """Revoke every token of the user, and return a new one for auth_session."""
    user = auth_session.user
    await confirm_password(database, user, current_password, field_name="current_password")
    password_hash = await hash_password(new_password)
    async with database.begin() as session:
        await replace_password_hash(session, user, password_hash, kept_session=auth_session)
        return await rotate_session_token(session, settings, auth_session)


async def replace_password_hash(
    session: AsyncSession,
    user: User,
    password_hash: str,
    *,
    kept_session: AuthSession | None = None,
) -> None:
    """Store password_hash, and revoke the sessions and the reset code that predate it."""
    await session.execute(
        update(User).where(User.id == user.id).values(password_hash=password_hash)
    )
    await revoke_user_sessions(session, user, kept_session=kept_session)
    await session.execute(delete(ResetCode).where(ResetCode.user_id == user.id))
    await cancel_mails(session, user.id, MailPurpose.RESET_CODE)


async def update_display_name(session: AsyncSession, user: User, display_name: str | None) -> None:
    await session.execute(
        update(User)
        .where(User.id == user.id)
        .values(display_name=_normalize_display_name(display_name))
    )


async def delete_user(session: AsyncSession, user: User) -> None:
    """Delete the account. The foreign keys cascade to everything that it owns."""
    await session.execute(delete(User).where(User.id == user.id))


async def create_editor(session: AsyncSession, *, email: str, password: str) -> User:
    """Make the account of email an editor with this password, creating it when it is new."""
    email = parse_email(email)
    password_hash = await hash_password(password)
    user = await find_user_by_email(session, email)
    if user is None:
        user = User(email=email, password_hash=password_hash)
        session.add(user)
    else:
        # Sign-up does not verify an address, so the existing sessions may be a stranger's.
        await replace_password_hash(session, user, password_hash)
    user.is_editor = True
    await session.flush()
    return user


async def revoke_editor(session: AsyncSession, email: str) -> None:
    """Take console access away. The account remains a reader's."""
    user = await find_user_by_email(session, email)
    if user is None or not user.is_editor:
        raise NotFoundError(f"no editor has the email {email!r}")
    user.is_editor = False


def _normalize_display_name(display_name: str | None) -> str | None:
    return " ".join((display_name or "").split()) or None
