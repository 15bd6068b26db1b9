from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.jobs import Worker
from garita.markets.metatrader.uploads import CANDLE_IMPORT_MESSAGE, run_candle_import


def register_jobs(worker: Worker) -> None:
    async def handle_candle_import(_session: AsyncSession, payload: dict[str, Any]) -> None:
        import_id = UUID(payload["import_id"])
        await run_candle_import(worker.database, worker.settings.upload_directory, import_id)

    worker.add_outbox_consumer(CANDLE_IMPORT_MESSAGE, handle_candle_import)
