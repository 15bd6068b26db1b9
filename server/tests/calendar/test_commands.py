import asyncio

import pytest
from click.testing import CliRunner

from garita.cli import cli
from tests.factories.calendar import build_csv

CPI_LINE = "CPI m/m,USD,01-13-2027,1:30pm,High,0.3%,0.2%"


@pytest.fixture
def run_import(settings, shipped_content, tmp_path):
    async def run_command(content, *options):
        path = tmp_path / "week.csv"
        path.write_bytes(content)
        arguments = ["import-calendar", str(path), *options]
        environment = {"DATABASE_URL": settings.database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


async def test_import_calendar_reports_counts_and_unknown_titles(run_import):
    await run_import(build_csv(CPI_LINE))

    result = await run_import(build_csv(CPI_LINE, "New Index,USD,01-14-2027,1:30pm,Low,,"))

    assert result.output.splitlines() == [
        "2 events: 1 new, 0 changed, 1 unchanged.",
        "Review in the console: USD New Index",
    ]


async def test_dry_run_stores_nothing(run_import):
    await run_import(build_csv(CPI_LINE), "--dry-run")

    assert "1 new" in (await run_import(build_csv(CPI_LINE))).output


async def test_import_calendar_fails_with_the_line_and_cause(run_import):
    result = await run_import(build_csv(CPI_LINE.replace("High", "Alto")))

    assert result.exit_code == 1
    assert "line 2: impact 'Alto'" in result.output
