"""Registration and removal of device tokens."""

from collections.abc import Mapping
from datetime import datetime
from functools import cache
from uuid import UUID
from zoneinfo import available_timezones

from sqlalchemy import DateTime, Uuid, column, delete, values
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from garita.accounts.models import AuthSession
from garita.alerts.models import DeviceToken
from garita.alerts.schemas import DeviceRegistration
from garita.core.clock import PUERTO_RICO_TIME_ZONE, get_current_time

_list_time_zones = cache(available_timezones)


async def register_device(
    session: AsyncSession, auth_session: AuthSession, registration: DeviceRegistration
) -> None:
    """Make the token the only one of auth_session, taking it from any other account."""
    await session.execute(
        delete(DeviceToken).where(
            DeviceToken.auth_session_id == auth_session.id, DeviceToken.token != registration.token
        )
    )
    # A phone can know a zone that is newer than the server's tzdata; it still gets its alerts.
    is_known_zone = registration.time_zone in _list_time_zones()
    fields = {
        "user_id": auth_session.user_id,
        "auth_session_id": auth_session.id,
        "platform": registration.platform,
        "time_zone": registration.time_zone if is_known_zone else PUERTO_RICO_TIME_ZONE.key,
        "updated_at": get_current_time(),
    }
    await session.execute(
        insert(DeviceToken)
        .values(token=registration.token, **fields)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=fields)
    )


async def delete_invalid_devices(
    session: AsyncSession, invalidation_times: Mapping[UUID, datetime]
) -> None:
    """Delete each device by id, unless it was registered again after its invalidation time."""
    if not invalidation_times:
        return
    invalidations = values(
        column("id", Uuid), column("invalidated_at", DateTime(timezone=True)), name="invalidations"
    ).data(list(invalidation_times.items()))
    await session.execute(
        delete(DeviceToken).where(
            DeviceToken.id == invalidations.c.id,
            DeviceToken.updated_at <= invalidations.c.invalidated_at,
        )
    )
