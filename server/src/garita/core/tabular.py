"""Streams the rows of a delimited text file, as exported or as a spreadsheet saves it again."""

import csv
import io
import itertools
import re
from collections import Counter
from collections.abc import Iterable, Iterator
from typing import BinaryIO, NamedTuple

import charset_normalizer

ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "cp1252"]
ENCODING_SAMPLE_BYTES = 1024 * 1024
DELIMITER_SAMPLE_LINES = 50
MAX_LINE_LENGTH = 1024 * 1024
BYTE_ORDER_MARK = "\ufeff"
QUOTED_TEXT_PATTERN = re.compile(r'"[^"]*"')
NUMBER_COMMA_PATTERN = re.compile(r"(?<=\d),(?=\d)")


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

    Title and header rows are yielded too, since only the caller can recognize them.
    """
    remaining_lines = iter(lines)
    sample_lines = list(itertools.islice(remaining_lines, DELIMITER_SAMPLE_LINES))
    reader = csv.reader(
        itertools.chain(sample_lines, remaining_lines),
        delimiter=_detect_delimiter(sample_lines, min_column_count),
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


def _detect_delimiter(lines: list[str], min_column_count: int) -> str:
    """Return the delimiter that splits the most `lines` into at least `min_column_count` cells."""
    line_counts = Counter(
        delimiter for line in lines for delimiter in _list_line_delimiters(line, min_column_count)
    )
    max_count = max(line_counts.values(), default=0)
    delimiters = [delimiter for delimiter, count in line_counts.items() if count == max_count]
    if len(delimiters) > 1:
        raise FileFormatError(
            f"the delimiter is ambiguous: as many rows split on {delimiters[0]!r} as on "
            f"{delimiters[1]!r}; add a header row",
            "No sabemos qué carácter separa las columnas. Añade una fila de encabezados.",
        )
    # Without any, every row is too short, which the caller reports.
    return delimiters[0] if delimiters else "\t"


def _list_line_delimiters(line: str, min_column_count: int) -> list[str]:
    """Return the delimiters that `line` may have been written with."""
    unquoted_text = QUOTED_TEXT_PATTERN.sub('""', line)
    min_count = min_column_count - 1
    if unquoted_text.count("\t") >= min_count:
        return ["\t"]
    if unquoted_text.count(";") >= min_count:
        # Among semicolons, a comma between digits is part of a number.
        comma_count = NUMBER_COMMA_PATTERN.sub("", unquoted_text).count(",")
        return [";", ","] if comma_count >= min_count else [";"]
    return [","] if unquoted_text.count(",") >= min_count else []


def _create_not_text_error() -> FileFormatError:
    return FileFormatError(
        "file is not UTF-8, UTF-16 or Windows-1252 text",
        "El archivo no es de texto. Si es un libro de Excel, guárdalo como CSV.",
    )
