from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from garita.core.schemas import ApiModel
from garita.support.models import TicketStatus


class TicketCreate(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    id: UUID = Field(description="Made by the client, so that a retry creates no duplicate.")
    subject: str = Field(min_length=1, max_length=120)
    message: str = Field(min_length=10, max_length=2000)


class Ticket(ApiModel):
    id: UUID
    subject: str
    message: str
    status: TicketStatus
    reply: str | None
    replied_at: datetime | None
    created_at: datetime
