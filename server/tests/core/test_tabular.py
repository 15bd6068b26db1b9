import csv
import io

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from garita.core.tabular import FileFormatError, Row, read_rows

CELLS = st.sampled_from(["CPI m/m", "1,5", "2.95T", 'Fed "Beige" Book', "inflación", "a;b"])
ROWS = st.lists(st.lists(CELLS, min_size=4, max_size=4), min_size=1, max_size=5)
DELIMITERS = st.sampled_from(["\t", ";", ","])


def write_rows(rows, delimiter):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode()


def read_cells(content, min_column_count=3):
    return [row.cells for row in read_rows(io.BytesIO(content), min_column_count)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
def test_read_rows_decodes_supported_encodings(encoding):
    content = "Title,Country,Previous\r\nÍndice de inflación,México,0.4%\r\n".encode(encoding)

    assert read_cells(content) == [
        ["Title", "Country", "Previous"],
        ["Índice de inflación", "México", "0.4%"],
    ]


def test_read_rows_prefers_semicolons_to_decimal_commas():
    assert read_cells(b"1,5;2,5;3,5\n") == [["1,5", "2,5", "3,5"]]


def test_read_rows_refuses_a_file_that_splits_on_two_delimiters():
    with pytest.raises(FileFormatError, match="delimiter is ambiguous"):
        read_cells(b"x,a;b,a;b\n")


def test_read_rows_ignores_delimiters_inside_quotes():
    assert read_cells(b'"a;b","c;d",e\n') == [["a;b", "c;d", "e"]]


def test_read_rows_prefers_semicolons_under_a_title_with_commas():
    assert read_cells(b"Oro, H1, 2024\n1,5;2,5;3,5\n4,5;5,5;6,5\n")[1] == ["1,5", "2,5", "3,5"]


def test_read_rows_ignores_the_delimiter_of_a_title_row():
    assert read_cells(b"Export; week 33\na,b,c\n")[1] == ["a", "b", "c"]


@pytest.mark.parametrize("line_ending", ["\n", "\r\n", "\r"])
def test_read_rows_skips_blank_rows_and_keeps_line_numbers(line_ending):
    content = line_ending.join(["a,b,c", "", ",,", " d , e , f "]).encode()

    rows = list(read_rows(io.BytesIO(content), 3))

    assert rows == [Row(1, ["a", "b", "c"]), Row(4, ["d", "e", "f"])]


def test_read_rows_yields_nothing_for_an_empty_file():
    assert read_cells(b"") == []


def test_read_rows_rejects_a_binary_file():
    with pytest.raises(FileFormatError, match="not UTF-8"):
        read_cells(b"PK\x03\x04\x14\x00\x06\x00\x08\x00\x00\x00!\x00\x9d")


def test_read_rows_reports_the_line_of_an_unclosed_quote():
    with pytest.raises(FileFormatError, match="line 2: malformed CSV"):
        read_cells(b'a,b,c\nd,"e,f\ng,h,i\n')


def test_read_rows_yields_the_first_row_before_reading_the_whole_file():
    file = io.BytesIO(b"2024.03.01,01:00,2043.36\n" * 100_000)

    rows = read_rows(file, 3)
    next(rows)

    assert file.tell() < 100_000


def test_read_rows_leaves_the_file_open():
    file = io.BytesIO(b"a,b,c\n")

    list(read_rows(file, 3))

    assert not file.closed


@given(rows=ROWS, delimiter=DELIMITERS)
@example(rows=[["x", "a;b", "a;b", "a;b"]], delimiter=",")
def test_read_rows_returns_the_written_rows_or_reports_an_ambiguous_delimiter(rows, delimiter):
    try:
        result = read_cells(write_rows(rows, delimiter), min_column_count=4)
    except FileFormatError as error:
        result = error.detail

    assert result == rows or result.startswith("the delimiter is ambiguous")


@given(rows=ROWS, delimiter=DELIMITERS)
def test_read_rows_returns_the_written_rows_under_a_header(rows, delimiter):
    table = [["Title", "Country", "Forecast", "Previous"], *rows]

    assert read_cells(write_rows(table, delimiter), min_column_count=4) == table
