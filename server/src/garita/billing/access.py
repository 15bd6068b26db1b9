"""The access rule of routes that are for members only."""

from typing import Annotated

from fastapi import Depends

from garita.accounts.access import CurrentUser
from garita.accounts.models import User
from garita.billing.entitlements import has_premium_access
from garita.core.dependencies import DatabaseSession
from garita.core.errors import ForbiddenError


async def require_premium_user(user: CurrentUser, session: DatabaseSession) -> User:
    if not await has_premium_access(session, user):
        raise ForbiddenError(
            "the account has no active premium entitlement",
            code="premium_required",
            message="Este contenido es para miembros Premium.",
        )
    return user


PremiumUser = Annotated[User, Depends(require_premium_user)]
