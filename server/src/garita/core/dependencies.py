"""FastAPI dependencies that hand a route the process's resources."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.database import Database
from garita.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def open_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.create_session() as session:
        yield session
        await session.commit()


DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
"""Commits when the route function returns, before the response or its stream is sent."""
