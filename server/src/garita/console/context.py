"""What a console view reads from its request."""

from contextlib import AbstractAsyncContextManager

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from garita.accounts.models import User
from garita.core.database import Database
from garita.core.settings import Settings


def get_console_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


def get_console_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


def begin_session(request: Request) -> AbstractAsyncContextManager[AsyncSession]:
    return get_console_database(request).begin()


def get_editor(request: Request) -> User:
    editor: User = request.state.editor
    return editor
