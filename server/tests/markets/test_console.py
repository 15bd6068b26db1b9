import shutil

import pytest

from garita.markets.metatrader import importer
from tests.factories.markets import create_candles
from tests.helpers.console import parse_page
from tests.helpers.outbox import exhaust_attempts

HISTORY = b"2024.03.12,15:00,10,12,9,11,5\n2024.03.12,16:00,11,15,11,14,5\n"
CANDLE_VALUES = {
    "symbol": "XAUUSD",
    "timeframe": "1h",
    "start_time": "2025-01-14T08:00",
    "open": "10",
    "high": "12,5",
    "low": "9",
    "close": "11",
}


def upload_history(console, content=HISTORY, file_name="history.csv"):
    values = {"symbol": "XAUUSD", "time_zone": "new-york-plus-7"}
    return console.submit("/candle-import", values, {"file": (file_name, content)})


async def read_progress_page(console, upload_response):
    return await console.get(f"/candle-import?id={upload_response.url.params['id']}")


async def test_quote_form_publishes_a_price_typed_with_a_decimal_comma(console, client):
    await console.submit("/quotes", {"symbol": "XAUUSD", "price": "2.684,35", "as_of": ""})

    [quote] = (await client.get("/markets/quotes")).json()["items"]
    assert (quote["price"], quote["asOf"]) == ("2684.35", "2025-01-15T15:00:00Z")


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"price": "0"}, "mayor que cero"),
        ({"price": " "}, "Escribe un precio"),
        ({"price": "2,684"}, "dos formas"),
        ({"as_of": "2025-01-15T12:00"}, "en el futuro"),
        ({"as_of": "2025-01-15T10:00"}, "más reciente"),
    ],
)
async def test_quote_form_explains_a_refusal(console, values, expected_message):
    valid_values = {"symbol": "XAUUSD", "price": "2684", "as_of": ""}
    await console.submit("/quotes", valid_values)

    response = await console.submit("/quotes", {**valid_values, **values})

    assert response.status_code == 400
    assert expected_message in response.text


async def test_candle_form_reads_the_time_in_puerto_rico(console, read_candles):
    await console.submit("/candles", CANDLE_VALUES)

    assert await read_candles("1h") == {"2025-01-14T12:00:00Z": "10 12.5 9 11"}


async def test_candle_form_keeps_what_was_typed_after_a_refusal(console):
    response = await console.submit("/candles", {**CANDLE_VALUES, "close": "13"})

    assert "deben estar entre" in response.text
    assert parse_page(response).css_first("#high").attributes["value"] == "12,5"


async def test_upload_refreshes_until_the_worker_has_imported_it(console, worker, read_candles):
    response = await upload_history(console)
    assert parse_page(response).css_first("meta[http-equiv=refresh]") is not None

    await worker.drain_outbox()

    page = await read_progress_page(console, response)
    assert "2 velas importadas" in page.text
    assert parse_page(page).css_first("meta[http-equiv=refresh]") is None
    assert len(await read_candles("1h")) == 2


async def test_rejected_upload_shows_its_line_as_text(console, worker):
    response = await upload_history(console, HISTORY.replace(b",14,", b",<b>,"))

    await worker.drain_outbox()

    page = parse_page(await read_progress_page(console, response))
    assert "Línea 2: el precio «<b>» no es un número." in page.css_first("[role=alert]").text()


async def test_uploaded_file_is_deleted_after_the_import(console, worker, settings):
    await upload_history(console)

    await worker.drain_outbox()

    assert list(settings.upload_directory.rglob("*.csv")) == []


async def test_import_fails_when_the_worker_cannot_find_the_file(console, worker, settings):
    response = await upload_history(console)
    shutil.rmtree(settings.upload_directory)

    await worker.drain_outbox()

    assert "ya no está en el servidor" in (await read_progress_page(console, response)).text


@pytest.fixture
async def abandoned_upload(console, worker, monkeypatch):
    """The response to an upload whose second candle fails to be stored at every attempt."""
    store_bars = importer.store_bars

    async def store_first_bar_only(session, symbol, timeframe, bars):
        if bars[0].open != 10:
            raise OSError("disk full")
        return await store_bars(session, symbol, timeframe, bars)

    monkeypatch.setattr(importer, "BATCH_SIZE", 1)
    monkeypatch.setattr(importer, "store_bars", store_first_bar_only)
    response = await upload_history(console)
    await exhaust_attempts(worker)
    return response


async def test_import_fails_when_its_attempts_run_out(console, abandoned_upload):
    page = await read_progress_page(console, abandoned_upload)

    assert "La importación quedó incompleta." in page.text


async def test_uploaded_file_is_deleted_when_its_attempts_run_out(abandoned_upload, settings):
    assert list(settings.upload_directory.rglob("*.csv")) == []


async def test_upload_named_after_another_symbol_is_refused(console):
    response = await upload_history(console, file_name="EURUSD_H1_2024.csv")

    assert "El nombre del archivo indica EURUSD, no XAUUSD." in response.text


async def test_removal_deletes_whole_weeks_of_one_symbol(console, session, read_candles):
    await create_candles(session, "1h", "2025-01-10T12:00:00Z", [1, 2])
    await create_candles(session, "1h", "2025-01-13T12:00:00Z", [2, 3])
    await create_candles(session, "1h", "2025-01-10T12:00:00Z", [1, 2], symbol="EURUSD")

    await console.submit(
        "/candle-removal", {"symbol": "XAUUSD", "first_day": "2025-01-07", "last_day": "2025-01-07"}
    )

    assert list(await read_candles("1h")) == ["2025-01-13T12:00:00Z"]
    assert list(await read_candles("1w")) == ["2025-01-12T22:00:00Z"]
    assert len(await read_candles("1h", "EURUSD")) == 1
