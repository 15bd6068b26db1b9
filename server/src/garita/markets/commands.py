from pathlib import Path

import click

from garita.core.commands import run_with_database
from garita.core.tabular import FileFormatError
from garita.markets.instruments import INSTRUMENTS
from garita.markets.metatrader.broker_zone import NEW_YORK_PLUS_7, parse_broker_zone
from garita.markets.metatrader.history import HistoryFile
from garita.markets.metatrader.importer import ImportProgress, import_history

PROGRESS_INTERVAL_ROWS = 50_000


@click.command("import-candles")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--symbol",
    required=True,
    type=click.Choice(list(INSTRUMENTS), case_sensitive=False),
    metavar="SYMBOL",
    help=f"One of {', '.join(INSTRUMENTS)}.",
)
@click.option(
    "--time-zone",
    required=True,
    metavar="ZONE",
    help=f"The broker's zone: an IANA name, or {NEW_YORK_PLUS_7}.",
)
def import_candles(file: Path, symbol: str, time_zone: str) -> None:
    """Import a MetaTrader 4 or 5 history FILE. Its timeframe is detected."""
    try:
        zone = parse_broker_zone(time_zone)
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="--time-zone") from None

    with file.open("rb") as binary_file:
        history = HistoryFile(binary_file, INSTRUMENTS[symbol], zone)
        try:
            result = run_with_database(
                lambda database: import_history(database, history, _print_progress)
            )
        except FileFormatError as error:
            raise click.ClickException(f"{error.detail}. Nothing was imported.") from None

    click.echo(
        f"Imported {result.stored_count} {symbol} {result.timeframe} candles: "
        f"{result.changed_count} new or changed, "
        f"{result.stored_count - result.changed_count} unchanged."
    )


async def _print_progress(progress: ImportProgress) -> None:
    if (progress.stored_count or progress.validated_count) % PROGRESS_INTERVAL_ROWS:
        return
    if progress.stored_count:
        click.echo(f"Stored {progress.stored_count} of {progress.validated_count}", err=True)
    else:
        click.echo(f"Validated {progress.validated_count}", err=True)


COMMANDS = [import_candles]
