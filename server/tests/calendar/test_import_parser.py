import json
from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from garita.calendar.editing import EventDetails
from garita.calendar.imports.parser import CalendarFileError, parse_calendar
from garita.calendar.schedule import EventTiming, Schedule
from tests.factories.calendar import CSV_HEADER, build_csv

CPI_LINE = "CPI m/m,USD,01-13-2027,1:30pm,High,0.3%,0.2%"
CPI_ITEM = {
    "title": "CPI m/m",
    "country": "USD",
    "date": "2027-01-13T08:30:00-05:00",
    "impact": "High",
    "forecast": "0.3%",
    "previous": "0.2%",
}
CPI_DETAILS = EventDetails(Schedule(datetime(2027, 1, 13, 13, 30, tzinfo=UTC)), 3, "0.3%", "0.2%")


def parse_details(content):
    return [row.details for row in parse_calendar(content)]


def parse_days(*date_texts):
    content = build_csv(*(f"CPI m/m,USD,{text},1:30pm,High,," for text in date_texts))
    return [details.schedule.datetime_utc.date() for details in parse_details(content)]


def test_parse_calendar_reads_csv_times_as_utc():
    assert parse_details(build_csv(CPI_LINE)) == [CPI_DETAILS]


def test_parse_calendar_gives_equal_rows_for_json_and_csv():
    assert parse_calendar(json.dumps([CPI_ITEM]).encode()) == parse_calendar(build_csv(CPI_LINE))


@pytest.mark.parametrize(
    "text",
    [
        f"{CSV_HEADER},URL\n{CPI_LINE},https://example.com/cpi",
        f"Calendario de la semana,,,,,,\n\n{CSV_HEADER}\n,,,,,,\n{CPI_LINE}\n\n",
        f"sep=,\n{CSV_HEADER.upper()}\n{CPI_LINE}",
        f"{CSV_HEADER}\n{CPI_LINE}\n{CSV_HEADER}\n{CPI_LINE}",
        f"{CSV_HEADER.replace(',', ';')}\nCPI m/m;USD;13/01/2027;13:30;High;0,3%;0,2 %",
        f"{CSV_HEADER}\nCPI m/m,USD,1/13/27,1:30:00 PM,High,0.3%,0.2%",
        f'{CSV_HEADER}\nCPI m/m,usd,2027-01-13,1:30 p. m.,high,"0,3%","0,2%"',
        f"{CSV_HEADER}\nCPI m/m,USD,2027-01-13 00:00:00,13:30:00,High,0.3%,0.2%",
        f"{CSV_HEADER}\nCPI m/m,USD,13-Jan-27,13:30,High,0.3%,0.2%",
    ],
)
def test_parse_calendar_reads_a_file_saved_by_a_spreadsheet(text):
    assert parse_details(text.encode()) == [CPI_DETAILS]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_parse_calendar_decodes_accented_titles(encoding):
    text = f"{CSV_HEADER}\nÍndice de inflación,USD,01-13-2027,1:30pm,Low,,"

    assert parse_calendar(text.encode(encoding))[0].source_title == "Índice de inflación"


def test_parse_calendar_reads_the_exports_own_dates_month_first():
    assert parse_days("02-03-2027") == [date(2027, 2, 3)]


@pytest.mark.parametrize("date_texts", [("02/03/2027", "02/04/2027"), ("3/2/2027", "4/2/2027")])
def test_parse_calendar_chooses_the_date_order_that_gives_one_week(date_texts):
    assert parse_days(*date_texts) == [date(2027, 2, 3), date(2027, 2, 4)]


def test_parse_calendar_rejects_a_date_that_reads_both_ways():
    with pytest.raises(CalendarFileError, match="line 2: date '02/03/2027' may start with"):
        parse_days("02/03/2027")


@given(
    first_day=st.dates(date(2000, 1, 1), date(2060, 1, 1)),
    date_format=st.sampled_from(["%m-%d-%Y", "%m/%d/%Y", "%d/%m/%Y", "%d.%m.%y", "%Y-%m-%d"]),
)
def test_parse_calendar_reads_any_week_in_any_date_format(first_day, date_format):
    days = [first_day + timedelta(days=offset) for offset in range(6)]

    assert parse_days(*(day.strftime(date_format) for day in days)) == days


@pytest.mark.parametrize(
    ("line", "expected_timing"),
    [
        ("OPEC Meetings,All,02-06-2027,All Day,Medium,,", EventTiming.ALL_DAY),
        ("G20 Meetings,All,02-06-2027,Day 2,Low,,", EventTiming.ALL_DAY),
        ("BOJ Policy Rate,JPY,02-06-2027,Tentative,High,,", EventTiming.TENTATIVE),
        # 20:00 UTC on the 5th is already the 6th in New Zealand.
        ("Bank Holiday,NZD,02-05-2027,8:00pm,Holiday,,", EventTiming.ALL_DAY),
    ],
)
def test_parse_calendar_stores_an_untimed_event_at_noon_utc(line, expected_timing):
    [details] = parse_details(build_csv(line))

    assert details.schedule == (datetime(2027, 2, 6, 12, tzinfo=UTC), expected_timing)


@pytest.mark.parametrize(
    ("line", "expected_detail"),
    [
        (",USD,01-13-2027,1:30pm,High,,", "title must have"),
        ("CPI m/m,US,01-13-2027,1:30pm,High,,", "country 'US'"),
        ("CPI m/m,USD,46400,1:30pm,High,,", "date '46400'"),
        ("CPI m/m,USD,01-13-0001,1:30pm,High,,", "date '01-13-0001'"),
        ("CPI m/m,USD,01-13-2027,25:00,High,,", "time '25:00'"),
        ("CPI m/m,USD,01-13-2027,1:30pm,Alto,,", "impact 'Alto'"),
        ("CPI m/m,USD,01-13-2027,1:30pm,High,#VALUE!,", "forecast: '#VALUE!'"),
        ("CPI m/m,USD,01-13-2027,1:30pm,High,0,3%,0,2%", "row has 9 cells"),
    ],
)
def test_parse_calendar_names_the_line_and_cause_of_a_bad_row(line, expected_detail):
    with pytest.raises(CalendarFileError, match=f"line 3: {expected_detail}"):
        parse_calendar(build_csv(CPI_LINE, line))


def test_parse_calendar_names_the_bad_item_of_a_json_file():
    content = json.dumps([CPI_ITEM, {**CPI_ITEM, "date": "soon"}]).encode()

    with pytest.raises(CalendarFileError, match="item 2: date 'soon'"):
        parse_calendar(content)


def test_parse_calendar_reports_twenty_bad_rows_and_counts_the_rest():
    with pytest.raises(CalendarFileError) as raised:
        parse_calendar(build_csv(*["CPI m/m,USD,01-13-2027,1:30pm,Alto,,"] * 25))

    assert raised.value.row_messages[20:] == ["Y 5 más."]


@pytest.mark.parametrize(
    ("content", "expected_detail"),
    [
        (b"", "no header row"),
        (CSV_HEADER.encode(), "no events"),
        (b"Title,Country,Date,Time,Forecast,Previous", "missing columns: Impact"),
        (b'[{"title": "CPI', "invalid JSON"),
        (b'{"events": []}', "array of event objects"),
        (b"[" * 100_000, "array of event objects"),
        (b'[{"title": "CPI m/m"}]', "item 1: missing fields: Country"),
        (b"x" * (1024 * 1024 + 1), "larger than"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_parse_calendar_names_the_cause_of_an_unreadable_file(content, expected_detail):
    with pytest.raises(CalendarFileError, match=expected_detail):
        parse_calendar(content)
