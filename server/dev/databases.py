"""Creates and drops the databases that development, tests and benchmarks use."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import make_url, text

from garita.core.database import Database
from garita.core.migrations import upgrade_database


async def create_database(database_url: str) -> None:
    """Create the database of database_url unless it exists, and migrate it."""
    await _run_on_server(database_url, "CREATE DATABASE {name}", when_exists=False)
    database = Database(database_url)
    await upgrade_database(database)
    await database.close()


async def drop_database(database_url: str) -> None:
    await _run_on_server(database_url, "DROP DATABASE {name} WITH (FORCE)", when_exists=True)


@asynccontextmanager
async def create_temporary_database(server_url: str, name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server of server_url."""
    database_url = _replace_database_name(server_url, f"{name_prefix}_{uuid4().hex[:12]}")
    try:
        await create_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def _run_on_server(database_url: str, statement: str, *, when_exists: bool) -> None:
    name = make_url(database_url).database or ""
    server = Database(_replace_database_name(database_url, "postgres"))
    engine = server.engine.execution_options(isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        exists = await connection.scalar(
            text("SELECT EXISTS (SELECT FROM pg_database WHERE datname = :name)"), {"name": name}
        )
        if exists == when_exists:
            quoted_name = engine.dialect.identifier_preparer.quote(name)
            await connection.exec_driver_sql(statement.format(name=quoted_name))
    await server.close()
