"""Stands in for APNs and FCM.

The worker and the API are separate processes, so the gateway leaves each notification in a table
of its own schema, and the app's FakePush collects it through `router`.
"""

from collections.abc import Sequence
from typing import NamedTuple

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import Column, Integer, MetaData, Table, Text, delete, func, insert, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateSchema, CreateTable

from garita.alerts.gateway import Accepted, DevicePlatform, PushNotification, PushResult
from garita.core.database import Database
from garita.core.dependencies import DatabaseSession

SCHEMA_NAME = "dev"

pending_pushes = Table(
    "pending_pushes",
    MetaData(schema=SCHEMA_NAME),
    Column("id", Integer, primary_key=True),
    Column("token", Text, nullable=False),
    Column("notification", JSONB, nullable=False),
)

router = APIRouter(include_in_schema=False)


class SentPush(NamedTuple):
    token: str
    notification: PushNotification


class CollectRequest(BaseModel):
    token: str


class FakePushGateway:
    """Accepts every notification. Without database_url, it only records them in `sent_pushes`."""

    def __init__(self, database_url: str | None = None) -> None:
        self.sent_pushes: list[SentPush] = []
        self._database = Database(database_url) if database_url else None

    async def send_notification(
        self, notification: PushNotification, platform: DevicePlatform, tokens: Sequence[str]
    ) -> list[PushResult]:
        self.sent_pushes += [SentPush(token, notification) for token in tokens]
        if self._database and tokens:
            content = notification.model_dump(mode="json")
            rows = [{"token": token, "notification": content} for token in tokens]
            async with self._database.begin() as session:
                await _create_table(session)
                await session.execute(insert(pending_pushes), rows)
        return [Accepted()] * len(tokens)

    async def close(self) -> None:
        if self._database:
            await self._database.close()


@router.post("/dev/push/collect")
async def collect_pushes(
    request: CollectRequest, session: DatabaseSession
) -> list[PushNotification]:
    """Remove and return the notifications that wait for the token, oldest first."""
    await _create_table(session)
    rows = await session.execute(
        delete(pending_pushes)
        .where(pending_pushes.c.token == request.token)
        .returning(pending_pushes)
    )
    return [PushNotification(**row.notification) for row in sorted(rows, key=lambda row: row.id)]


async def _create_table(session: AsyncSession) -> None:
    # IF NOT EXISTS fails when two transactions create the same object at once.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(pending_pushes.name))))
    await session.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
    await session.execute(CreateTable(pending_pushes, if_not_exists=True))
