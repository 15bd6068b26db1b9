"""Parses the rows of a MetaTrader 4 or 5 history export, as written, in the broker's time."""

import re
from collections.abc import Iterator
from datetime import datetime
from decimal import Decimal
from typing import BinaryIO, NamedTuple

from garita.core.tabular import FileFormatError, Row, read_rows
from garita.markets.instruments import Instrument

MIN_COLUMN_COUNT = 5
MAX_QUOTED_LENGTH = 40
TIME_COLUMNS = ["date", "time"]
PRICE_COLUMNS = ["open", "high", "low", "close"]
COLUMN_ALIASES = {
    "datetime": "date",
    "fecha": "date",
    "hora": "time",
    "apertura": "open",
    "máximo": "high",
    "mínimo": "low",
    "cierre": "close",
}
TIME_PATTERN = re.compile(
    r"(?P<year>(?:19|20)\d\d)[./-](?P<month>\d\d?)[./-](?P<day>\d\d?)"
    r"(?:[ T]+(?P<hour>\d\d?):(?P<minute>\d\d)(?::00)?"
    r"(?:\s*(?P<meridiem>[AaPp])\.?\s?[Mm]\.?)?)?"
)
PRICE_PATTERN = re.compile(r"-?\d{1,20}(?:[.,]\d{1,20})?(?:[Ee][-+]?\d\d?)?")
GROUPED_PRICE_PATTERN = re.compile(
    r"[1-9]\d{0,2}(?P<group>[.,\s])\d{3}(?:(?P=group)\d{3})?(?:(?!(?P=group))[.,]\d{1,20})?"
)
# The prices that are plausible both as thousands and with three decimals, such as 94.210.
AMBIGUOUS_PRICE_PATTERNS = {
    "XAUUSD": re.compile(r"[1-9]\d?[.,]\d{3}"),
    "ETHUSD": re.compile(r"[1-9]\d?[.,]\d{3}"),
    "BTCUSD": re.compile(r"[1-9]\d{0,2}[.,]\d{3}"),
}


class HistoryRow(NamedTuple):
    line_number: int
    broker_time: datetime
    prices: list[Decimal]
    """Open, high, low and close."""


class ColumnLayout(NamedTuple):
    time_indexes: list[int]
    price_indexes: list[int]


def read_history_rows(file: BinaryIO, instrument: Instrument) -> Iterator[HistoryRow]:
    """Yield the data rows of `file`. Title rows above the header or first candle are skipped."""
    rows = read_rows(file, MIN_COLUMN_COUNT)
    first_row = next((row for row in rows if not _is_title(row)), None)
    if first_row is None:
        raise FileFormatError(
            "no row has a date and open, high, low and close prices",
            "El archivo no tiene filas con fecha, apertura, máximo, mínimo y cierre.",
        )
    if _is_header(first_row):
        layout = _get_header_layout(first_row)
    else:
        layout = _get_positional_layout(first_row)
        yield _parse_row(first_row, layout, instrument)
    for row in rows:
        yield _parse_row(row, layout, instrument)


def _is_title(row: Row) -> bool:
    filled_cells = [cell for cell in row.cells if cell]
    starts_with_date = len(filled_cells) > 1 and TIME_PATTERN.fullmatch(filled_cells[0])
    return len(filled_cells) < MIN_COLUMN_COUNT and not starts_with_date


def _is_header(row: Row) -> bool:
    return not any(cell[:1].isdigit() for cell in row.cells)


def _get_header_layout(row: Row) -> ColumnLayout:
    labels = [cell.strip("<>").lower() for cell in row.cells]
    names = [COLUMN_ALIASES.get(label, label) for label in labels]
    time_indexes = [names.index(name) for name in TIME_COLUMNS if name in names]
    missing_names = [name for name in PRICE_COLUMNS if name not in names]
    if not time_indexes:
        missing_names.insert(0, "date")
    if missing_names:
        columns = ", ".join(f"<{name.upper()}>" for name in missing_names)
        raise FileFormatError(
            f"header lacks the columns {columns}",
            f"faltan las columnas {columns}. Exporta barras de MetaTrader, no ticks.",
            row.line_number,
        )
    return ColumnLayout(time_indexes, [names.index(name) for name in PRICE_COLUMNS])


def _get_positional_layout(row: Row) -> ColumnLayout:
    date_index = next(index for index, cell in enumerate(row.cells) if cell)
    has_time_column = ":" in row.cells[date_index + 1]
    open_index = date_index + (2 if has_time_column else 1)
    return ColumnLayout(
        list(range(date_index, open_index)),
        list(range(open_index, open_index + len(PRICE_COLUMNS))),
    )


def _parse_row(row: Row, layout: ColumnLayout, instrument: Instrument) -> HistoryRow:
    line_number, cells = row
    try:
        time_text = " ".join([cells[index] for index in layout.time_indexes])
        price_texts = [cells[index] for index in layout.price_indexes]
    except IndexError:
        raise FileFormatError(
            f"row has only {len(cells)} columns; expected a date and four prices",
            "faltan columnas: se esperan la fecha y cuatro precios.",
            line_number,
        ) from None
    return HistoryRow(
        line_number,
        _parse_time(time_text, line_number),
        [_parse_price(text, instrument, line_number) for text in price_texts],
    )


def _parse_time(text: str, line_number: int) -> datetime:
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise _create_time_error(text, line_number)
    year, month, day, hour_text, minute, meridiem = match.groups(default="0")
    hour = int(hour_text)
    if meridiem in "AaPp":
        hour = hour % 12 + (12 if meridiem in "Pp" else 0)
    try:
        return datetime(int(year), int(month), int(day), hour, int(minute))  # noqa: DTZ001
    except ValueError:
        raise _create_time_error(text, line_number) from None


def _create_time_error(text: str, line_number: int) -> FileFormatError:
    excerpt = text.strip()[:MAX_QUOTED_LENGTH]
    return FileFormatError(
        f"invalid date or time {excerpt!r}; write the year first, as in '2024.03.12 15:00'",
        f"no se entiende la fecha «{excerpt}». Escribe primero el año, como en 2024.03.12 15:00.",
        line_number,
    )


def _parse_price(text: str, instrument: Instrument, line_number: int) -> Decimal:
    ambiguous_pattern = AMBIGUOUS_PRICE_PATTERNS.get(instrument.symbol)
    if ambiguous_pattern and ambiguous_pattern.fullmatch(text):
        separator, separator_label = ("comma", "la coma") if "," in text else ("point", "el punto")
        raise FileFormatError(
            f"the {separator} in price {text!r} may be a decimal or a thousands separator; "
            "save the prices with two or four decimals",
            f"{separator_label} de «{text}» puede ser decimal o de miles. "
            "Guarda los precios con dos o cuatro decimales.",
            line_number,
        )
    if PRICE_PATTERN.fullmatch(text):
        return Decimal(text.replace(",", "."))
    if match := GROUPED_PRICE_PATTERN.fullmatch(text):
        return Decimal(text.replace(match["group"], "").replace(",", "."))
    excerpt = text.strip()[:MAX_QUOTED_LENGTH]
    raise FileFormatError(
        f"price {excerpt!r} is not a number",
        f"el precio «{excerpt}» no es un número." if text else "falta un precio.",
        line_number,
    )
