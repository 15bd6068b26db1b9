"""What every `garita` command needs: configuration, a database and one-line errors."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

import click

from garita.core.database import Database, DatabaseUnavailableError
from garita.core.errors import DomainError
from garita.core.settings import ConfigurationError, DatabaseSettings, load_settings

ResultT = TypeVar("ResultT")


@contextmanager
def report_errors() -> Iterator[None]:
    """Exit with one line, and no traceback, for an error whose cause is known."""
    try:
        yield
    except DatabaseUnavailableError as error:
        cause = error.__cause__
        raise click.ClickException(f"{error.detail} at DATABASE_URL: {cause}") from None
    except (DomainError, ConfigurationError) as error:
        raise click.ClickException(str(error)) from None


def run_with_database(action: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    """Run action against DATABASE_URL."""

    async def run_and_close() -> ResultT:
        database = Database(load_settings(DatabaseSettings).database_url)
        try:
            return await action(database)
        finally:
            await database.close()

    with report_errors():
        return asyncio.run(run_and_close())
