from functools import partial

from garita.core.jobs import Worker
from garita.markets.metatrader.uploads import (
    CANDLE_IMPORT_KIND,
    abandon_candle_import,
    run_candle_import,
)


def register_jobs(worker: Worker) -> None:
    upload_directory = worker.settings.upload_directory
    worker.add_outbox_consumer(
        CANDLE_IMPORT_KIND,
        partial(run_candle_import, worker.database, upload_directory),
        on_abandoned=partial(abandon_candle_import, upload_directory),
    )
