"""Complimentary access, which editors grant without a purchase."""

from datetime import date, datetime, time, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.service import find_user_by_email
from garita.billing.entitlements import refresh_entitlements
from garita.billing.models import ComplimentaryGrant
from garita.core.clock import PUERTO_RICO_TIME_ZONE, get_current_time
from garita.core.errors import InvalidInputError

MAX_GRANT_YEARS = 5
END_OF_DAY = time(23, 59, 59, tzinfo=PUERTO_RICO_TIME_ZONE)


async def create_grant(
    session: AsyncSession, *, email: str, last_day: date, reason: str
) -> ComplimentaryGrant:
    """Give the account of email premium access through last_day in Puerto Rico."""
    today = get_current_time().astimezone(PUERTO_RICO_TIME_ZONE).date()
    if not today <= last_day <= today + timedelta(days=366 * MAX_GRANT_YEARS):
        raise InvalidInputError(
            f"last_day must be within {MAX_GRANT_YEARS} years from {today}, got {last_day}",
            fields={"last_day": f"Elige una fecha entre hoy y dentro de {MAX_GRANT_YEARS} años."},
        )
    user = await find_user_by_email(session, email)
    if user is None:
        raise InvalidInputError(
            "email belongs to no account",
            fields={"email": "No hay ninguna cuenta con ese correo."},
        )

    grant = ComplimentaryGrant(
        user_id=user.id, expires_at=datetime.combine(last_day, END_OF_DAY), reason=reason
    )
    session.add(grant)
    await refresh_entitlements(session, [user.id])
    return grant


async def revoke_grant(session: AsyncSession, grant: ComplimentaryGrant) -> None:
    await session.delete(grant)
    await refresh_entitlements(session, [grant.user_id])
