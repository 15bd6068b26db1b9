"""Imports uploaded in the console: the API saves the file and the worker imports it."""

import asyncio
import shutil
from contextlib import suppress
from dataclasses import asdict
from pathlib import Path
from typing import Any, BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.database import Database
from garita.core.errors import InvalidInputError, NotFoundError
from garita.core.outbox import enqueue_message
from garita.core.tabular import FileFormatError
from garita.markets.instruments import INSTRUMENTS, get_instrument
from garita.markets.metatrader.broker_zone import parse_broker_zone
from garita.markets.metatrader.history import HistoryFile
from garita.markets.metatrader.importer import ImportProgress, import_history
from garita.markets.models import CandleImport, CandleImportStatus

CANDLE_IMPORT_KIND = "candle_import"
IMPORT_DIRECTORY_NAME = "candle-imports"
RECENT_IMPORT_COUNT = 10


async def enqueue_candle_import(
    session: AsyncSession,
    upload_directory: Path,
    file: BinaryIO,
    *,
    file_name: str,
    symbol: str,
    time_zone: str,
) -> CandleImport:
    _check_file_name(file_name, symbol)
    candle_import = CandleImport(
        id=uuid4(), file_name=file_name, symbol=symbol, time_zone=time_zone
    )
    session.add(candle_import)
    await enqueue_message(session, CANDLE_IMPORT_KIND, {"import_id": str(candle_import.id)})
    await asyncio.to_thread(_save_file, file, _get_file_path(upload_directory, candle_import.id))
    return candle_import


async def get_candle_import(session: AsyncSession, import_id: UUID) -> CandleImport:
    candle_import = await session.get(CandleImport, import_id)
    if candle_import is None:
        raise NotFoundError(f"candle import {import_id} does not exist")
    return candle_import


async def list_recent_imports(session: AsyncSession) -> list[CandleImport]:
    statement = select(CandleImport).order_by(CandleImport.created_at.desc())
    return list(await session.scalars(statement.limit(RECENT_IMPORT_COUNT)))


async def run_candle_import(
    database: Database, upload_directory: Path, _session: AsyncSession, payload: dict[str, Any]
) -> None:
    """Import the uploaded file, record the outcome on its CandleImport and delete the file.

    It uses transactions of its own, so that the console sees the progress.
    """
    import_id = UUID(payload["import_id"])
    async with database.begin() as session:
        candle_import = await get_candle_import(session, import_id)
    if candle_import.is_finished:
        return

    async def update_import(**values: Any) -> None:
        async with database.begin() as session:
            await session.execute(update(CandleImport).filter_by(id=import_id).values(values))

    async def report_progress(progress: ImportProgress) -> None:
        status = (
            CandleImportStatus.STORING if progress.stored_count else CandleImportStatus.VALIDATING
        )
        await update_import(status=status, **asdict(progress))

    path = _get_file_path(upload_directory, import_id)
    instrument = get_instrument(candle_import.symbol)
    zone = parse_broker_zone(candle_import.time_zone)
    try:
        with path.open("rb") as file:
            await import_history(database, HistoryFile(file, instrument, zone), report_progress)
    except FileFormatError as error:
        await update_import(status=CandleImportStatus.FAILED, error_message=error.message)
    except FileNotFoundError:
        message = "El archivo ya no está en el servidor. Súbelo de nuevo."
        await update_import(status=CandleImportStatus.FAILED, error_message=message)
    else:
        await update_import(status=CandleImportStatus.COMPLETED)
    path.unlink(missing_ok=True)


async def abandon_candle_import(
    upload_directory: Path, session: AsyncSession, payload: dict[str, Any]
) -> None:
    candle_import = await get_candle_import(session, UUID(payload["import_id"]))
    if not candle_import.is_finished:
        candle_import.status = CandleImportStatus.FAILED
        candle_import.error_message = "La importación se interrumpió. Sube el archivo de nuevo."
    # The file system may be the cause of the failure, which must be recorded regardless.
    with suppress(OSError):
        _get_file_path(upload_directory, candle_import.id).unlink()


def _check_file_name(file_name: str, symbol: str) -> None:
    """MetaTrader names its exports after the symbol, which exposes a wrong selection."""
    named_symbols = [candidate for candidate in INSTRUMENTS if candidate in file_name.upper()]
    if named_symbols and symbol not in named_symbols:
        raise InvalidInputError(
            f"file_name {file_name!r} names {named_symbols[0]}, but symbol is {symbol}",
            fields={"symbol": f"El nombre del archivo indica {named_symbols[0]}, no {symbol}."},
        )


def _get_file_path(upload_directory: Path, import_id: UUID) -> Path:
    return upload_directory / IMPORT_DIRECTORY_NAME / f"{import_id}.csv"


def _save_file(file: BinaryIO, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as output_file:
        shutil.copyfileobj(file, output_file)
