import click

from garita.accounts.service import create_editor, revoke_editor
from garita.core.commands import run_with_database
from garita.core.database import Database


@click.command("create-editor")
@click.argument("email")
@click.password_option()
def create_editor_command(email: str, password: str) -> None:
    """Give EMAIL access to the console, creating the account when it is new."""

    async def store_editor(database: Database) -> None:
        async with database.begin() as session:
            await create_editor(session, email=email, password=password)

    run_with_database(store_editor)
    click.echo(f"{email} is an editor.")


@click.command("revoke-editor")
@click.argument("email")
def revoke_editor_command(email: str) -> None:
    """Take console access away from EMAIL, keeping the account."""

    async def store_reader(database: Database) -> None:
        async with database.begin() as session:
            await revoke_editor(session, email)

    run_with_database(store_reader)
    click.echo(f"{email} is no longer an editor.")


COMMANDS = [create_editor_command, revoke_editor_command]
