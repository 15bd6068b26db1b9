"""`python -m dev`: the server for development and for the end-to-end checks."""

import asyncio

import click
import uvicorn
from alembic import command

from dev.databases import create_database, create_temporary_database, drop_database
from dev.entry import run_dev_worker
from dev.seed import seed_database
from dev.settings import DevSettings
from garita.core.commands import report_errors
from garita.core.database import Database
from garita.core.migrations import run_alembic
from garita.core.settings import load_settings

cli = click.Group()


@cli.command("prepare")
@click.option("--drop", is_flag=True, help="Drop the database instead.")
def prepare_database(drop: bool) -> None:
    """Create, migrate and seed the database."""
    with report_errors():
        settings = load_settings(DevSettings)
        if drop:
            asyncio.run(drop_database(settings.database_url))
        else:
            asyncio.run(create_database(settings.database_url))
            asyncio.run(seed_database(settings))


@cli.command("api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--reload", is_flag=True, help="Restart when a source file changes.")
def start_api(host: str, port: int, reload: bool) -> None:
    """Serve the API and the console."""
    uvicorn.run(
        "dev.entry:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        log_config=None,
        timeout_graceful_shutdown=1,
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the worker and the simulated quote feed."""
    asyncio.run(run_dev_worker())


@cli.command("check-migrations")
def check_migrations() -> None:
    """Run `alembic check` on a new database built from the migrations."""

    async def run_check() -> None:
        server_url = load_settings(DevSettings).database_url
        async with create_temporary_database(server_url, "garita_check") as database_url:
            database = Database(database_url)
            await run_alembic(database, command.check)
            await database.close()

    with report_errors():
        asyncio.run(run_check())


cli()
