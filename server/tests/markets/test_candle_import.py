import asyncio
import io
from dataclasses import replace

import pytest
from click.testing import CliRunner

from garita.cli import cli
from garita.core.tabular import FileFormatError
from garita.markets.instruments import GOLD
from garita.markets.metatrader import importer
from garita.markets.metatrader.broker_zone import parse_broker_zone
from garita.markets.metatrader.history import HistoryFile

HISTORY_TEXT = (
    "2024.03.12,12:00,10,12,9,11,5\n2024.03.12,13:00,11,15,11,14,5\n2024.03.12,14:00,14,14,8,13,5\n"
)


@pytest.fixture
def progress_reports():
    return []


@pytest.fixture
def import_text(database, progress_reports, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 2)

    async def record_progress(progress):
        progress_reports.append(replace(progress))

    def import_text(text):
        history = HistoryFile(io.BytesIO(text.encode()), GOLD, parse_broker_zone("new-york-plus-7"))
        return importer.import_history(database, history, record_progress)

    return import_text


@pytest.fixture
def run_command(settings, tmp_path):
    def run_command(text, time_zone="new-york-plus-7"):
        path = tmp_path / "history.csv"
        path.write_text(text)
        arguments = ["import-candles", str(path), "--symbol", "xauusd", "--time-zone", time_zone]
        environment = {"DATABASE_URL": settings.database_url}
        return asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


async def test_derived_candle_spans_batches(import_text, read_candles):
    await import_text(HISTORY_TEXT)

    assert await read_candles("4h") == {"2024-03-12T09:00:00Z": "10 15 8 13"}


async def test_importing_twice_changes_nothing(import_text):
    await import_text(HISTORY_TEXT)

    result = await import_text(HISTORY_TEXT)

    assert (result.stored_count, result.changed_count) == (3, 0)


async def test_invalid_last_row_stores_nothing(import_text, read_candles):
    with pytest.raises(FileFormatError, match="line 4"):
        await import_text(f"{HISTORY_TEXT}2024.03.12,15:00,x,14,8,13,5\n")

    assert await read_candles("1h") == {}


async def test_progress_is_reported_after_each_batch(import_text, progress_reports):
    await import_text(HISTORY_TEXT)

    counts = [(report.validated_count, report.stored_count) for report in progress_reports]
    assert counts == [(2, 0), (3, 0), (3, 2), (3, 3)]


async def test_command_prints_the_result(run_command):
    result = await run_command(HISTORY_TEXT)

    assert result.output == "Imported 3 XAUUSD 1h candles: 3 new or changed, 0 unchanged.\n"


async def test_command_names_the_invalid_line(run_command):
    result = await run_command(HISTORY_TEXT.replace(",15,", ",x,"))

    assert result.exit_code == 1
    assert result.output == "Error: line 2: price 'x' is not a number. Nothing was imported.\n"


async def test_command_refuses_an_unknown_time_zone(run_command):
    result = await run_command(HISTORY_TEXT, time_zone="GMT+2h")

    assert result.exit_code == 2
    assert "IANA name" in result.output
