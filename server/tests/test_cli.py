import pytest
from click.testing import CliRunner

from garita.cli import cli

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "GARITA_SECRET_KEY",
    "GARITA_PUBLIC_URL",
    "GARITA_UPLOAD_DIRECTORY",
]


@pytest.mark.parametrize("command", ["api", "worker"])
def test_process_refuses_to_start_without_configuration(command, monkeypatch):
    monkeypatch.setattr("garita.cli.configure_logging", lambda: None)

    result = CliRunner().invoke(cli, [command], env=dict.fromkeys(REQUIRED_VARIABLES))

    assert result.exit_code == 1
    assert [name for name in REQUIRED_VARIABLES if name in result.output] == REQUIRED_VARIABLES


def test_unreachable_database_gives_one_line(unused_tcp_port):
    database_url = f"postgresql://garita:hunter2@127.0.0.1:{unused_tcp_port}/garita"

    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": database_url})

    [line] = result.output.splitlines()
    assert line.startswith("Error: cannot connect to PostgreSQL at DATABASE_URL")
    assert "hunter2" not in line


def test_malformed_database_url_is_named_without_its_password():
    database_url = "postgresql://garita:hunter/2@127.0.0.1/garita"

    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": database_url})

    assert "DATABASE_URL: the URL is malformed" in result.output
    assert "hunter" not in result.output
