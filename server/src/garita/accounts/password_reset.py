"""Resetting a forgotten password with a mailed, single-use code."""

import hmac
import secrets
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts import rate_limits
from garita.accounts.emails import normalize_email, parse_email
from garita.accounts.errors import InvalidFieldError
from garita.accounts.models import ResetCode, User
from garita.accounts.passwords import hash_password, validate_password
from garita.accounts.service import replace_password_hash, reset_sign_in_limits
from garita.core.clock import get_current_time
from garita.core.database import Database
from garita.core.errors import UnavailableError
from garita.core.mail import Mail, Mailer, MailPurpose, cancel_mails, enqueue_mail
from garita.core.outbox import enqueue_message
from garita.core.rate_limits import enforce_rate_limit
from garita.core.settings import Settings

RESET_REQUEST_KIND = "reset_request"
CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

MAIL_TEXT = """\
Tu código para cambiar la contraseña de Garita es:

{code}

Vence en {minutes} minutos y sirve una sola vez. No lo compartas con nadie.

Si no lo pediste, ignora este correo. Tu contraseña sigue igual.
"""


async def request_reset_code(
    database: Database, mailer: Mailer | None, *, email: str, client_address: str
) -> None:
    """Ask the worker to mail a code.

    The worker looks the account up, so neither the answer nor its timing tells whether one exists.
    """
    if mailer is None:
        raise UnavailableError(
            "no SMTP server is configured",
            code="mail_unavailable",
            message="Por ahora no podemos enviar códigos por correo.",
        )
    email = parse_email(email)
    await enforce_rate_limit(database, rate_limits.RESET_BY_ADDRESS, client_address)
    await enforce_rate_limit(database, rate_limits.RESET_CODE_BY_EMAIL, email)
    await enforce_rate_limit(database, rate_limits.RESET_CODE_BY_EMAIL_DAILY, email)
    async with database.begin() as session:
        await enqueue_message(session, RESET_REQUEST_KIND, {"email": email})


async def issue_reset_code(
    settings: Settings, session: AsyncSession, payload: dict[str, Any]
) -> None:
    """Handle a reset request: replace the account's code, if there is an account, and mail it."""
    user = await _lock_user(session, payload["email"])
    if user is None:
        return
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    await session.merge(
        ResetCode(
            user_id=user.id,
            code_hash=_hash_code(settings, code),
            attempt_count=0,
            expires_at=expires_at,
        )
    )
    await cancel_mails(session, user.id, MailPurpose.RESET_CODE)
    text = MAIL_TEXT.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    mail = Mail(recipient=user.email, subject="Tu código de Garita", text=text)
    await enqueue_mail(
        session, mail, user_id=user.id, purpose=MailPurpose.RESET_CODE, expires_at=expires_at
    )


async def reset_password(
    database: Database,
    settings: Settings,
    *,
    email: str,
    code: str,
    password: str,
    client_address: str,
) -> User:
    """Set password when code is the account's current one, and revoke every session."""
    validate_password(password)
    await enforce_rate_limit(database, rate_limits.RESET_BY_ADDRESS, client_address)
    # Hashing first makes every outcome take the same time.
    password_hash = await hash_password(password)

    async with database.begin() as session:
        user = await _lock_user(session, email)
        if user is not None and await _attempt_code(session, user, _hash_code(settings, code)):
            await replace_password_hash(session, user, password_hash)
            await reset_sign_in_limits(session, email=user.email, client_address=client_address)
            return user
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidFieldError(
        "code is wrong, expired, used or out of attempts",
        code="invalid_reset_code",
        field_name="code",
        message="El código no es correcto o ya venció. Revísalo o pide otro.",
    )


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(ResetCode).where(ResetCode.expires_at <= get_current_time()))


async def _lock_user(session: AsyncSession, email: str) -> User | None:
    """Serialize the issuing and the use of one account's codes."""
    return await session.scalar(
        select(User).where(User.email == normalize_email(email)).with_for_update(key_share=True)
    )


async def _attempt_code(session: AsyncSession, user: User, code_hash: str) -> bool:
    """Count one attempt, and return whether code_hash matches a code that is still usable."""
    stored_hash = await session.scalar(
        update(ResetCode)
        .where(
            ResetCode.user_id == user.id,
            ResetCode.attempt_count < MAX_ATTEMPT_COUNT,
            ResetCode.expires_at > get_current_time(),
        )
        .values(attempt_count=ResetCode.attempt_count + 1)
        .returning(ResetCode.code_hash)
    )
    return stored_hash is not None and hmac.compare_digest(stored_hash, code_hash)


def _hash_code(settings: Settings, code: str) -> str:
    """Use a keyed hash, since a million codes are too few to resist a plain one."""
    key = settings.secret_key.get_secret_value().encode()
    digits = "".join(code.split())
    return hmac.new(key, f"reset_code:{digits}".encode(), "sha256").hexdigest()
