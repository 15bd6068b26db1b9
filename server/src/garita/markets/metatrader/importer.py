"""Imports a MetaTrader file in bounded memory."""

import asyncio
import itertools
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from dataclasses import dataclass

from garita.core.clock import get_current_time
from garita.core.database import Database
from garita.markets.bars import Bar
from garita.markets.candle_writes import store_bars
from garita.markets.metatrader.history import HistoryFile
from garita.markets.timeframes import Timeframe

BATCH_SIZE = 5000


@dataclass
class ImportProgress:
    timeframe: Timeframe
    validated_count: int = 0
    stored_count: int = 0
    changed_count: int = 0


async def import_history(
    database: Database,
    history: HistoryFile,
    report_progress: Callable[[ImportProgress], Awaitable[None]],
) -> ImportProgress:
    """Validate the whole file, then store it. A FileFormatError means that nothing was stored.

    Each batch commits on its own, so a long import never holds a lock that incoming quotes need.
    Storing is idempotent: an interrupted import is completed by running it again.
    """
    current_time = get_current_time()
    timeframe = await asyncio.to_thread(history.detect_timeframe)
    progress = ImportProgress(timeframe)

    async for bars in _read_batches(history.read_bars(timeframe, current_time)):
        progress.validated_count += len(bars)
        await report_progress(progress)

    async for bars in _read_batches(history.read_bars(timeframe, current_time)):
        async with database.begin() as session:
            changed_count = await store_bars(session, history.instrument.symbol, timeframe, bars)
        progress.stored_count += len(bars)
        progress.changed_count += changed_count
        await report_progress(progress)
    return progress


async def _read_batches(bars: Iterator[Bar]) -> AsyncIterator[list[Bar]]:
    """Parse in a thread, so that the worker keeps sending alerts during an import."""
    while batch := await asyncio.to_thread(lambda: list(itertools.islice(bars, BATCH_SIZE))):
        yield batch
