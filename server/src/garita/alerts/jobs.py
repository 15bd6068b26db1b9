from functools import partial

from garita.alerts.delivery import BATCH_KINDS, deliver_batch
from garita.alerts.fan_out import FAN_OUT_KIND, fan_out_page
from garita.alerts.gateway import PushGateway
from garita.core.jobs import Worker

# With BATCH_SIZE, this keeps up to 1,000 requests in flight for each platform.
BATCH_CONCURRENCY = 4


def register_jobs(worker: Worker, gateway: PushGateway | None) -> None:
    worker.add_outbox_consumer(FAN_OUT_KIND, fan_out_page)
    for kind in BATCH_KINDS.values():
        worker.add_outbox_consumer(kind, partial(deliver_batch, gateway), BATCH_CONCURRENCY)
