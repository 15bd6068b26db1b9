"""Turns a MetaTrader history export into validated bars on Garita's candle boundaries."""

import itertools
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import BinaryIO

from garita.core.tabular import FileFormatError
from garita.markets.bars import Bar, find_bar_violation
from garita.markets.instruments import AssetClass, Instrument
from garita.markets.metatrader.broker_zone import BrokerZone
from garita.markets.metatrader.rows import HistoryRow, read_history_rows
from garita.markets.timeframes import (
    DURATIONS,
    Timeframe,
    convert_from_trading_time,
    get_candle_start,
)

TIMEFRAME_SAMPLE_ROWS = 1000
SUNDAY = 6


@dataclass(frozen=True)
class HistoryFile:
    file: BinaryIO
    instrument: Instrument
    zone: BrokerZone

    def detect_timeframe(self) -> Timeframe:
        """Return the timeframe that matches the shortest interval between the leading rows."""
        rows = itertools.islice(self._read_rows(), TIMEFRAME_SAMPLE_ROWS)
        times = sorted({row.broker_time for row in rows})
        if len(times) <= 1:
            raise FileFormatError(
                "at least two candles are needed to detect the timeframe",
                "El archivo necesita al menos dos velas para saber su temporalidad.",
            )
        interval = min(later - earlier for earlier, later in itertools.pairwise(times))
        for timeframe, duration in DURATIONS.items():
            if duration == interval:
                return timeframe
        minutes = interval // timedelta(minutes=1)
        raise FileFormatError(
            f"candles are {minutes} minutes apart; the timeframes are {', '.join(Timeframe)}",
            f"Las velas del archivo son de {minutes:,} minutos. "
            "Exporta M1, M5, M15, H1, H4, D1 o W1.",
        )

    def read_bars(self, timeframe: Timeframe, current_time: datetime) -> Iterator[Bar]:
        """Yield the bars in ascending order; raise FileFormatError at the first invalid row."""
        previous_row: HistoryRow | None = None
        previous_start: datetime | None = None
        for row in self._read_rows():
            bar = Bar(self._get_start_time(row, timeframe, previous_start), *row.prices)
            if violation := find_bar_violation(bar, timeframe, current_time):
                raise FileFormatError(violation.detail, violation.message, row.line_number)
            if previous_row and previous_start and bar.start_time <= previous_start:
                raise self._create_order_error(previous_row, row)
            previous_row, previous_start = row, bar.start_time
            yield bar

    def _create_order_error(self, previous_row: HistoryRow, row: HistoryRow) -> FileFormatError:
        if self.zone.is_skipped(previous_row.broker_time):
            return FileFormatError(
                f"{previous_row.broker_time} does not exist in the given time zone, whose clock "
                "skips that hour; check the broker's zone",
                f"la hora {previous_row.broker_time:%Y.%m.%d %H:%M} no existe en esa zona por el "
                "cambio de horario. Revisa la zona horaria del bróker.",
                previous_row.line_number,
            )
        return FileFormatError(
            f"candle at {row.broker_time} repeats or precedes the previous one; "
            "rows must be unique and sorted oldest first",
            f"la vela de {row.broker_time:%Y.%m.%d %H:%M} está repetida o fuera de orden. "
            "Ordena las filas de la más antigua a la más reciente, sin repetirlas.",
            row.line_number,
        )

    def _read_rows(self) -> Iterator[HistoryRow]:
        self.file.seek(0)
        return read_history_rows(self.file, self.instrument)

    def _get_start_time(
        self, row: HistoryRow, timeframe: Timeframe, previous_start: datetime | None
    ) -> datetime:
        is_labelled_by_date = row.broker_time.time() == time.min
        if timeframe is Timeframe.W1 and is_labelled_by_date:
            # MetaTrader labels a week with the Sunday before its first trading day.
            next_day_start = convert_from_trading_time(row.broker_time + timedelta(days=1))
            return get_candle_start(next_day_start, timeframe)
        if timeframe is Timeframe.D1 and is_labelled_by_date:
            self._check_trading_day(row)
            return convert_from_trading_time(row.broker_time)
        return self.zone.convert_to_utc(row.broker_time, previous_start)

    def _check_trading_day(self, row: HistoryRow) -> None:
        trades_on_weekends = self.instrument.asset_class is AssetClass.CRYPTO
        if row.broker_time.weekday() == SUNDAY and not trades_on_weekends:
            raise FileFormatError(
                f"daily candle on Sunday {row.broker_time.date()}: this broker's day does not "
                "start at 17:00 in New York; export the 1h timeframe instead",
                "hay una vela diaria en domingo, así que el día de este bróker no empieza a las "
                "17:00 de Nueva York. Exporta H1 y Garita calculará las diarias.",
                row.line_number,
            )
