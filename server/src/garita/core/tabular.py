"""Streams the rows of a delimited text file, as exported or as a spreadsheet saves it again."""

import csv
import io
import itertools
from collections.abc import Iterable, Iterator
from typing import BinaryIO, NamedTuple

import charset_normalizer

ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "cp1252"]
ENCODING_SAMPLE_BYTES = 1024 * 1024
# In order of preference: a semicolon file with decimal commas also splits on commas.
DELIMITERS = ["\t", ";", ","]
DELIMITER_SAMPLE_LINES = 50
MAX_LINE_LENGTH = 1024 * 1024
BYTE_ORDER_MARK = "\ufeff"


class FileFormatError(Exception):
    """A file, or one of its lines, cannot be imported.

    `detail` is technical English for the command line; `message` is Spanish for the console.
    """

    def __init__(self, detail: str, message: str, line_number: int | None = None) -> None:
        self.line_number = line_number
        self.detail = detail if line_number is None else f"line {line_number}: {detail}"
        self.message = message if line_number is None else f"Línea {line_number}: {message}"
        super().__init__(self.detail)


class Row(NamedTuple):
    line_number: int
    cells: list[str]


def read_lines(file: BinaryIO) -> Iterator[str]:
    """Yield the decoded lines of a seekable `file`, with their line endings."""
    sample = file.read(ENCODING_SAMPLE_BYTES)
    file.seek(0)
    match = charset_normalizer.from_bytes(sample, cp_isolation=ENCODINGS).best()
    if match is None:
        raise _create_not_text_error()

    stream = io.TextIOWrapper(file, encoding=match.encoding, newline="")
    try:
        while line := stream.readline(MAX_LINE_LENGTH):
            if "\0" in line:
                raise _create_not_text_error()
            yield line.removeprefix(BYTE_ORDER_MARK)
    except UnicodeError as error:
        raise _create_not_text_error() from error
    finally:
        # The caller owns `file`; a collected wrapper would close it.
        if not file.closed:
            stream.detach()


def parse_rows(lines: Iterable[str], min_column_count: int) -> Iterator[Row]:
    """Yield the rows of `lines` that are not blank, with their cells stripped.

    The delimiter is the one that splits the most leading lines into at least `min_column_count`
    cells. Title and header rows are yielded too, since only the caller can recognize them.
    """
    remaining_lines = iter(lines)
    sample_lines = list(itertools.islice(remaining_lines, DELIMITER_SAMPLE_LINES))
    delimiter = max(
        DELIMITERS,
        key=lambda candidate: sum(
            line.count(candidate) + 1 >= min_column_count for line in sample_lines
        ),
    )
    reader = csv.reader(
        itertools.chain(sample_lines, remaining_lines),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=True,
    )
    line_number = 1
    try:
        for raw_cells in reader:
            cells = [cell.strip() for cell in raw_cells]
            if any(cells):
                yield Row(line_number, cells)
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise FileFormatError(
            f"malformed CSV: {error}",
            "hay comillas sin cerrar o una celda demasiado larga.",
            line_number,
        ) from error


def read_rows(file: BinaryIO, min_column_count: int) -> Iterator[Row]:
    """Yield the rows of a seekable `file` that are not blank, in bounded memory."""
    return parse_rows(read_lines(file), min_column_count)


def _create_not_text_error() -> FileFormatError:
    return FileFormatError(
        "file is not UTF-8, UTF-16 or Windows-1252 text",
        "El archivo no es de texto. Si es un libro de Excel, guárdalo como CSV.",
    )
