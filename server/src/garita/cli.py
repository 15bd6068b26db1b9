"""The `garita` command."""

import gc

import click
import uvicorn
import uvloop

from garita.accounts.commands import COMMANDS as ACCOUNTS_COMMANDS
from garita.calendar.commands import COMMANDS as CALENDAR_COMMANDS
from garita.core.commands import report_errors, run_with_database
from garita.core.logs import configure_logging
from garita.core.migrations import upgrade_database
from garita.core.pages import STATIC_DIRECTORY
from garita.core.settings import ConfigurationError, Settings, load_settings
from garita.main import create_app
from garita.markets.commands import COMMANDS as MARKETS_COMMANDS
from garita.services import create_production_services
from garita.worker import run_worker

VENDOR_DIRECTORY = STATIC_DIRECTORY / "vendor"
SHUTDOWN_TIMEOUT_SECONDS = 10
# At the default threshold, collection takes a third of the CPU with 1,000 pushes in flight.
WORKER_GC_THRESHOLD = 50_000

cli = click.Group(
    help="Run and operate the Garita server.",
    commands=[*ACCOUNTS_COMMANDS, *CALENDAR_COMMANDS, *MARKETS_COMMANDS],
)


@cli.command("api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
def start_api(host: str, port: int) -> None:
    """Serve the API and the console."""
    configure_logging()
    with report_errors():
        app = create_app(load_settings(Settings), create_production_services())
        if not VENDOR_DIRECTORY.is_dir():
            raise ConfigurationError(f"{VENDOR_DIRECTORY} is missing; run npm run copy:vendor")
    # A full collection over the imported modules would stall every request for 100 ms.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("worker")
def start_worker() -> None:
    """Send alerts and mail, and run the scheduled jobs."""
    gc.set_threshold(WORKER_GC_THRESHOLD)
    configure_logging()
    with report_errors():
        uvloop.run(run_worker(load_settings(Settings), create_production_services()))


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database to the current schema."""
    run_with_database(upgrade_database)
