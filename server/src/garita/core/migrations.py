"""Runs Alembic on an open database."""

from collections.abc import Callable
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from garita.core.database import Database

ALEMBIC_CONFIG_PATH = Path(__file__).parents[3] / "alembic.ini"


async def upgrade_database(database: Database) -> None:
    await run_alembic(database, lambda config: command.upgrade(config, "head"))


async def run_alembic(database: Database, alembic_command: Callable[[Config], object]) -> None:
    def run_on_connection(connection: Connection) -> None:
        alembic_command(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}))

    async with database.engine.begin() as connection:
        await connection.run_sync(run_on_connection)
