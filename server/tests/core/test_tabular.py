import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from garita.core.tabular import FileFormatError, Row, read_rows

CELLS = st.sampled_from(["CPI m/m", "1,5", "2.95T", 'Fed "Beige" Book', "inflación", "a;b"])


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


@given(
    rows=st.lists(
        st.lists(CELLS, min_size=4, max_size=4),
        min_size=1,
        max_size=5,
    ),
    delimiter=st.sampled_from(["\t", ";", ","]),
)
def test_read_rows_returns_the_rows_that_csv_writer_wrote(rows, delimiter):
    # Without a header, "x,a;b,a;b,a;b" has four cells under either delimiter.
    table = [["Title", "Country", "Forecast", "Previous"], *rows]
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(table)

    assert read_cells(output.getvalue().encode(), min_column_count=4) == table
