"""Splits a calendar export, JSON or CSV, into records of text fields."""

import io
import json
from collections.abc import Iterator
from dataclasses import dataclass

from garita.core.tabular import FileFormatError, parse_rows, read_lines

MAX_FILE_BYTES = 512 * 1024
REQUIRED_COLUMNS = ("title", "country", "date", "impact", "forecast", "previous")


@dataclass(frozen=True)
class Record:
    """One event as the file spells it. fields is keyed by lower-case column name."""

    fields: dict[str, str]
    # A JSON export is a single line, so its records have an item number instead.
    line_number: int | None = None
    item_number: int | None = None

    def create_error(self, detail: str, message: str) -> FileFormatError:
        if self.item_number is None:
            return FileFormatError(detail, message, self.line_number)
        return FileFormatError(
            f"item {self.item_number}: {detail}", f"Evento {self.item_number}: {message}"
        )


def read_records(content: bytes) -> list[Record]:
    if len(content) > MAX_FILE_BYTES:
        raise FileFormatError(
            f"file is larger than {MAX_FILE_BYTES} bytes",
            "El archivo pesa más de 512 KB. Importa menos semanas a la vez.",
        )
    lines = list(read_lines(io.BytesIO(content)))
    text = "".join(lines)
    is_json = text.lstrip().startswith(("[", "{"))
    records = list(_read_json_records(text) if is_json else _read_csv_records(lines))
    if not records:
        raise FileFormatError("file has no events", "El archivo no tiene eventos.")
    return records


def _read_json_records(text: str) -> Iterator[Record]:
    try:
        items = json.loads(text, parse_float=str, parse_int=str)
    except json.JSONDecodeError as error:
        raise FileFormatError(
            f"invalid JSON at column {error.colno}: {error.msg}",
            f"el JSON está incompleto o dañado en la columna {error.colno}.",
            error.lineno,
        ) from error
    except RecursionError:
        items = None
    if not (isinstance(items, list) and all(isinstance(item, dict) for item in items)):
        raise FileFormatError(
            "JSON must be an array of event objects", "El JSON debe ser una lista de eventos."
        )
    for item_number, item in enumerate(items, start=1):
        fields = {name.lower(): _convert_to_text(value) for name, value in item.items()}
        record = Record(fields, item_number=item_number)
        if missing_names := _list_missing_columns(list(fields)):
            raise record.create_error(
                f"missing fields: {missing_names}", f"faltan los campos {missing_names}."
            )
        yield record


def _convert_to_text(value: object) -> str:
    # A JSON escape can hold a lone surrogate, which no page or message could encode.
    return str(value or "").encode(errors="replace").decode().strip()


def _read_csv_records(lines: list[str]) -> Iterator[Record]:
    header: list[str] | None = None
    for line_number, cells in parse_rows(lines, min_column_count=len(REQUIRED_COLUMNS)):
        names = [cell.lower() for cell in cells]
        if sum(name in REQUIRED_COLUMNS for name in names) >= len(REQUIRED_COLUMNS) / 2:
            header = _check_header(names, line_number)
        elif header is not None:
            yield _create_csv_record(header, cells, line_number)
    if header is None:
        columns = "Title, Country, Date, Time, Impact, Forecast, Previous"
        raise FileFormatError(
            f"no header row with the columns {columns}",
            f"No encontramos la fila de encabezados: {columns}.",
        )


def _check_header(names: list[str], line_number: int) -> list[str]:
    if missing_names := _list_missing_columns(names):
        raise FileFormatError(
            f"missing columns: {missing_names}",
            f"faltan las columnas {missing_names}.",
            line_number,
        )
    return names


def _create_csv_record(header: list[str], cells: list[str], line_number: int) -> Record:
    if any(cells[len(header) :]):
        raise FileFormatError(
            f"row has {len(cells)} cells and the header has {len(header)}; "
            "quote values that contain the delimiter",
            f"tiene {len(cells)} celdas y el encabezado tiene {len(header)}. "
            "Pon entre comillas los valores que lleven coma.",
            line_number,
        )
    # Some spreadsheets omit a row's trailing empty cells.
    fields = dict.fromkeys(header, "") | dict(zip(header, cells, strict=False))
    return Record(fields, line_number=line_number)


def _list_missing_columns(names: list[str]) -> str:
    return ", ".join(column.title() for column in REQUIRED_COLUMNS if column not in names)
