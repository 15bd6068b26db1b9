import asyncio

import pytest
from click.testing import CliRunner

from garita.accounts.service import find_user_by_email
from garita.cli import cli


@pytest.fixture
def run_command(settings):
    def invoke_in_thread(*arguments):
        environment = {"DATABASE_URL": settings.database_url}
        return asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return invoke_in_thread


async def test_create_editor_creates_the_account(run_command, session):
    await run_command("create-editor", " Eva@Example.com", "--password", "editor password")

    assert (await find_user_by_email(session, "eva@example.com")).is_editor


@pytest.mark.parametrize(
    ("email", "password", "expected_cause"),
    [("eva", "editor password", "email is invalid"), ("eva@example.com", "short", "8 to 256")],
)
async def test_create_editor_names_bad_input(run_command, email, password, expected_cause):
    result = await run_command("create-editor", email, "--password", password)

    assert result.exit_code == 1
    assert expected_cause in result.output


async def test_revoke_editor_closes_the_console(run_command, console, editor):
    await run_command("revoke-editor", editor.email)

    assert (await console.get("/")).url.path == "/console/login"


async def test_revoke_editor_refuses_a_reader(run_command, user):
    result = await run_command("revoke-editor", user.email)

    assert result.exit_code == 1
    assert "no editor has the email" in result.output
