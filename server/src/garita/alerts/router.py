from http import HTTPStatus

from fastapi import APIRouter

from garita.accounts.access import CurrentAuthSession, CurrentUser
from garita.alerts.devices import register_device
from garita.alerts.preferences import get_preferences, save_preferences
from garita.alerts.schemas import AlertPreferences, DeviceRegistration
from garita.core.deferrable_routes import Deferrable
from garita.core.dependencies import DatabaseSession

router = APIRouter(tags=["alerts"])


@router.get("/me/alert-preferences")
async def get_alert_preferences(user: CurrentUser, session: DatabaseSession) -> AlertPreferences:
    return await get_preferences(session, user.id)


@router.put("/me/alert-preferences")
async def replace_alert_preferences(
    preferences: AlertPreferences, user: CurrentUser, session: DatabaseSession
) -> AlertPreferences:
    await save_preferences(session, user.id, preferences)
    return preferences


@router.post("/me/devices", status_code=HTTPStatus.NO_CONTENT, dependencies=[Deferrable])
async def register_device_token(
    registration: DeviceRegistration, auth_session: CurrentAuthSession, session: DatabaseSession
) -> None:
    """Send this account's pushes to the token until the caller's session ends."""
    await register_device(session, auth_session, registration)
