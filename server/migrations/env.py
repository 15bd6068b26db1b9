"""Alembic's entry point. It migrates the connection that it is given, or DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection

import garita.cli  # noqa: F401 (imports every model)
from garita.core.commands import run_with_database
from garita.core.database import Database
from garita.core.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations(database: Database) -> None:
    async with database.engine.begin() as connection:
        await connection.run_sync(run_migrations)


if given_connection := context.config.attributes.get("connection"):
    run_migrations(given_connection)
else:
    run_with_database(connect_and_run_migrations)
