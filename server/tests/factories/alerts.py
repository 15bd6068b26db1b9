from datetime import timedelta
from uuid import uuid4

from sqlalchemy import insert

from garita.accounts.models import AuthSession, User
from garita.alerts.audiences import ReleaseAudience
from garita.alerts.fan_out import enqueue_notification
from garita.alerts.gateway import DevicePlatform, PushNotification
from garita.alerts.models import DeviceToken
from garita.alerts.preferences import DEFAULT_PREFERENCES, save_preferences
from garita.alerts.schemas import AlertPreferences
from garita.core.clock import get_current_time
from tests.factories.accounts import FAST_PASSWORD_HASH, create_user


def build_notification(**fields):
    defaults = {
        "title": "IPC de EE. UU.: 0.4%",
        "body": "Por encima del consenso de 0.3%",
        "target": {"eventId": "42"},
        "collapse_id": "event-42",
        "expires_at": get_current_time() + timedelta(minutes=30),
    }
    return PushNotification(**defaults | fields)


async def create_device(session, *, user=None, preferences=None, **fields):
    """Create a device of user, or of a new user. preferences overrides the default ones."""
    user = user or await create_user(session)
    if preferences is not None:
        values = DEFAULT_PREFERENCES.model_dump(by_alias=False) | preferences
        await save_preferences(session, user.id, AlertPreferences(**values))
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + timedelta(days=90))
    session.add(auth_session)
    await session.flush()
    defaults = {
        "token": uuid4().hex,
        "platform": DevicePlatform.IOS,
        "time_zone": "America/Puerto_Rico",
    }
    device = DeviceToken(user_id=user.id, auth_session_id=auth_session.id, **defaults | fields)
    session.add(device)
    await session.commit()
    return device


async def create_devices(session, device_count, platform):
    """Insert users with the default preferences and one device each, and return the tokens."""
    ids = [uuid4() for _ in range(device_count)]
    expires_at = get_current_time() + timedelta(days=90)
    users = [
        {"id": id_, "email": f"{id_}@example.com", "password_hash": FAST_PASSWORD_HASH}
        for id_ in ids
    ]
    auth_sessions = [{"id": id_, "user_id": id_, "expires_at": expires_at} for id_ in ids]
    devices = [
        {
            "user_id": id_,
            "auth_session_id": id_,
            "token": id_.hex,
            "platform": platform,
            "time_zone": "America/Puerto_Rico",
        }
        for id_ in ids
    ]
    await session.execute(insert(User), users)
    await session.execute(insert(AuthSession), auth_sessions)
    await session.execute(insert(DeviceToken), devices)
    await session.commit()
    return [device["token"] for device in devices]


async def enqueue_cpi_alert(session, **notification_fields):
    """Commit an alert that every user with the default preferences receives."""
    audience = ReleaseAudience(event_type="CPI", importance=3, country="US")
    notification = build_notification(**notification_fields)
    await enqueue_notification(session, notification, audience, uuid4().hex)
    await session.commit()
