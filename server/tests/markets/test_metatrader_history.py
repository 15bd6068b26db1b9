import io
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from garita.core.tabular import FileFormatError
from garita.markets.bars import Bar
from garita.markets.instruments import INSTRUMENTS
from garita.markets.metatrader.broker_zone import parse_broker_zone
from garita.markets.metatrader.history import HistoryFile
from garita.markets.timeframes import Timeframe

CURRENT_TIME = datetime(2025, 1, 15, tzinfo=UTC)
MT5_HEADER = "<DATE>\t<TIME>\t<OPEN>\t<HIGH>\t<LOW>\t<CLOSE>\t<TICKVOL>\t<VOL>\t<SPREAD>\r\n"
MT5_TEXT = (
    MT5_HEADER
    + "2024.03.12\t15:00:00\t2100.50\t2110.25\t2090.75\t2105.10\t900\t0\t12\r\n"
    + "2024.03.12\t16:00:00\t2105.10\t2106.00\t2101.00\t2102.40\t800\t0\t12\r\n"
)
MT5_BARS = [
    Bar(datetime(2024, 3, 12, hour, tzinfo=UTC), *map(Decimal, prices.split()))
    for hour, prices in [(12, "2100.50 2110.25 2090.75 2105.10"), (13, "2105.1 2106 2101 2102.4")]
]
SEMICOLON_TEXT = MT5_TEXT.replace("\t", ";").replace(".", ",").replace("2024,03,12", "2024.03.12")


def read_history(content, symbol="XAUUSD", zone="new-york-plus-7"):
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    history = HistoryFile(file, INSTRUMENTS[symbol], parse_broker_zone(zone))
    timeframe = history.detect_timeframe()
    return timeframe, list(history.read_bars(timeframe, CURRENT_TIME))


def create_mt4_text(*times):
    return "".join(f"{time.replace(' ', ',')},1.1,1.3,1.0,1.2,50\n" for time in times)


def read_start_times(content, **options):
    return [f"{bar.start_time:%Y-%m-%d %H:%M}" for bar in read_history(content, **options)[1]]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(MT5_TEXT, id="metatrader 5"),
        pytest.param(MT5_TEXT.removeprefix(MT5_HEADER).replace("\t", ","), id="metatrader 4"),
        pytest.param(SEMICOLON_TEXT, id="semicolons and decimal commas"),
        pytest.param(MT5_TEXT.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(MT5_TEXT.encode("utf-16"), id="utf-16"),
        pytest.param(f"Histórico del año\r\n{MT5_TEXT}".encode("cp1252"), id="windows-1252"),
        pytest.param(f"XAUUSD;H1;;;;;;;\r\n\r\n{SEMICOLON_TEXT}", id="title rows"),
        pytest.param(MT5_TEXT.replace("\r\n", "\r\n\t\t\t\r\n\r\n"), id="blank rows"),
        pytest.param(MT5_TEXT.replace("\t2", "\t2,"), id="thousands commas"),
        pytest.param(SEMICOLON_TEXT.replace(";2", ";2."), id="thousands points"),
        pytest.param(MT5_TEXT.replace("2100.50", "2.1005E+03"), id="exponent"),
        pytest.param(MT5_TEXT.replace("2024.03.12", "2024-3-12"), id="dashes in dates"),
        pytest.param(
            MT5_TEXT.replace("15:00:00", "3:00 p. m.").replace("16:00:00", "4:00:00 PM"),
            id="12-hour clock",
        ),
        pytest.param(
            MT5_TEXT.removeprefix(MT5_HEADER).replace("03.12\t", "03.12 "),
            id="date and time in one column",
        ),
        pytest.param(
            "Cierre,Fecha,Hora,Apertura,Máximo,Mínimo\n"
            "2105.1,2024.03.12,15:00,2100.5,2110.25,2090.75\n"
            "2102.4,2024.03.12,16:00,2105.1,2106,2101\n",
            id="reordered columns",
        ),
    ],
)
def test_file_variants_give_the_same_bars(content):
    assert read_history(content) == (Timeframe.H1, MT5_BARS)


def create_constant_price_text(price):
    return "".join(f"2024.03.12;{hour}:00{f';{price}' * 4}\n" for hour in (15, 16))


@pytest.mark.parametrize(
    ("symbol", "price"),
    [("BTCUSD", "94.210"), ("BTCUSD", "104.210"), ("ETHUSD", "3.286"), ("XAUUSD", "2.684")],
)
def test_price_whose_point_may_separate_thousands_is_rejected(symbol, price):
    with pytest.raises(FileFormatError, match=f"line 1: the point in price '{price}' may be"):
        read_history(create_constant_price_text(price), symbol)


@pytest.mark.parametrize(
    ("symbol", "price"),
    [("USDJPY", "157.125"), ("EURUSD", "1.034"), ("XAUUSD", "950.125"), ("XAUUSD", "950,125")],
)
def test_three_decimals_are_read_where_thousands_are_implausible(symbol, price):
    _, bars = read_history(create_constant_price_text(price), symbol)

    assert bars[0].close == Decimal(price.replace(",", "."))


def test_new_york_plus_7_follows_the_clock_change_of_the_united_states():
    text = create_mt4_text("2024.03.08 22:00", "2024.03.08 23:00", "2024.03.11 01:00")

    assert read_start_times(text) == ["2024-03-08 20:00", "2024-03-08 21:00", "2024-03-10 22:00"]


def test_repeated_hour_of_an_iana_zone_gives_two_bars():
    text = create_mt4_text("2024.10.27 01:00", "2024.10.27 02:00", "2024.10.27 02:00")

    assert read_start_times(text, symbol="BTCUSD", zone="Europe/Madrid") == [
        "2024-10-26 23:00",
        "2024-10-27 00:00",
        "2024-10-27 01:00",
    ]


def test_daily_bars_without_a_time_column_start_at_17_00_in_new_york_the_day_before():
    text = (
        "<DATE>\t<OPEN>\t<HIGH>\t<LOW>\t<CLOSE>\n2024.03.07\t2\t3\t1\t2\n2024.03.08\t2\t3\t1\t2\n"
    )

    assert read_start_times(text) == ["2024-03-06 22:00", "2024-03-07 22:00"]


@pytest.mark.parametrize("zone", ["new-york-plus-7", "UTC", "Asia/Tokyo"])
def test_weekly_bars_start_on_sunday_at_17_00_in_new_york(zone):
    text = create_mt4_text("2024.03.03 00:00", "2024.03.10 00:00")

    assert read_start_times(text, zone=zone) == ["2024-03-03 22:00", "2024-03-10 21:00"]


def test_timeframe_detection_ignores_a_leading_weekend_gap():
    text = create_mt4_text("2024.03.08 23:55", "2024.03.11 00:00", "2024.03.11 00:05")

    assert read_history(text)[0] is Timeframe.M5


@pytest.mark.parametrize(
    ("content", "expected_detail"),
    [
        ("", "no row has a date"),
        (MT5_HEADER, "at least two candles"),
        ("<DATE>\t<TIME>\t<BID>\t<ASK>\t<LAST>\n", "line 1: header lacks the columns <OPEN>"),
        (MT5_TEXT.replace("2102.40", "n/a"), "line 3: price 'n/a' is not a number"),
        (MT5_TEXT.replace("2102.40", "2,102"), "line 3: the comma in price '2,102' may be"),
        (MT5_TEXT.replace("2090.75", "0"), "line 2: price must be positive"),
        (MT5_TEXT.replace("2110.25", "2100"), "line 2: open 2100.50 and close 2105.10 must be"),
        (MT5_TEXT.replace("2024.03.12", "12/03/2024"), "line 2: invalid date or time"),
        (MT5_TEXT.replace("2024.03.12", "2024.02.30"), "line 2: invalid date or time"),
        (MT5_TEXT.replace("2024", "2026"), "line 2: time .* is in the future"),
        (MT5_TEXT + "2024.03.12\t17:00:00\t2102", "line 4: row has only 3 columns"),
        ("2024.03.11,00:00,1.1\n" + create_mt4_text("2024.03.12 00:00"), "line 1: row has only"),
        (create_mt4_text("2024.03.12 15:00", "2024.03.12 15:30"), "30 minutes apart"),
        (create_mt4_text("2024.03.12 16:00", "2024.03.12 15:00"), "line 2: .* oldest first"),
        (create_mt4_text("2024.03.10 09:00", "2024.03.10 10:00"), "line 1: .* does not exist in"),
        (create_mt4_text("2024.03.12 01:00", "2024.03.12 05:00"), "not the start of a 4h candle"),
        (create_mt4_text("2024.03.10 00:00", "2024.03.11 00:00"), "line 1: daily candle on Sunday"),
    ],
)
def test_invalid_file_is_rejected_with_its_cause(content, expected_detail):
    with pytest.raises(FileFormatError, match=expected_detail):
        read_history(content)


@settings(max_examples=200)
@given(
    st.integers(0, len(MT5_TEXT)), st.integers(0, 12), st.text('0123456789.,:;-\t\n"e ', max_size=8)
)
def test_corrupted_file_gives_valid_bars_or_a_format_error(index, removed_length, inserted_text):
    try:
        _, bars = read_history(
            MT5_TEXT[:index] + inserted_text + MT5_TEXT[index + removed_length :]
        )
    except FileFormatError as error:
        assert error.message  # noqa: PT017
    else:
        assert all(0 < bar.low <= bar.close <= bar.high for bar in bars)


@pytest.mark.parametrize("name", ["Mars/Olympus", "America", "", "../UTC"])
def test_parse_broker_zone_rejects_an_unknown_name(name):
    with pytest.raises(ValueError, match="IANA name"):
        parse_broker_zone(name)
