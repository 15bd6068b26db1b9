from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from garita.alerts.event_types import EventType
from garita.alerts.gateway import DevicePlatform
from garita.core.schemas import ApiModel

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]


class BriefingKind(StrEnum):
    PREMARKET = "premarket"
    CLOSE = "close"


class AlertPreferences(ApiModel):
    types: list[EventType] = Field(max_length=len(EventType))
    min_importance: int = Field(ge=1, le=3)
    countries: list[CountryCode] = Field(
        default=[], max_length=250, description="An empty list selects every country."
    )
    briefings: list[BriefingKind] = Field(
        default=[],
        max_length=len(BriefingKind),
        description="The article kinds that send a push when they are published.",
    )


class DeviceRegistration(ApiModel):
    # An APNs token becomes a segment of a URL path, so the pattern excludes `/`, `?` and `.`.
    token: str = Field(
        max_length=1024,
        pattern=r"^[A-Za-z0-9_:-]+$",
        description="The native APNs or FCM token.",
    )
    platform: DevicePlatform
    time_zone: str = Field(
        default="America/Puerto_Rico",
        max_length=64,
        description="IANA name of the zone in which a push states times.",
    )
