from typing import BinaryIO

import click

from garita.calendar.imports.records import MAX_FILE_BYTES
from garita.calendar.imports.service import ImportPlan, import_calendar, plan_import
from garita.core.commands import run_with_database
from garita.core.database import Database

COMMAND_AUTHOR = "garita import-calendar"


@click.command("import-calendar")
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", is_flag=True, help="Report what would change and write nothing.")
def import_calendar_command(file: BinaryIO, dry_run: bool) -> None:
    """Import a weekly calendar export, JSON or CSV, from FILE."""
    content = file.read(MAX_FILE_BYTES + 1)

    async def run_import(database: Database) -> ImportPlan:
        async with database.begin() as session:
            if dry_run:
                return await plan_import(session, content)
            return await import_calendar(session, content, COMMAND_AUTHOR)

    plan = run_with_database(run_import)
    click.echo(
        f"{len(plan.events)} events: {len(plan.new_events)} new, "
        f"{len(plan.changed_events)} changed, {plan.unchanged_count} unchanged."
    )
    for indicator in plan.unreviewed_indicators:
        click.echo(f"Review in the console: {indicator.currency} {indicator.source_title}")
    if dry_run:
        click.echo("Dry run: nothing was written.")


COMMANDS = [import_calendar_command]
