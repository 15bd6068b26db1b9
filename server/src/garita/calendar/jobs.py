from garita.calendar.release_alerts import DEFERRED_ALERT_KIND, enqueue_deferred_alert
from garita.calendar.reminders.notices import NOTICE_KIND, fan_out_notice
from garita.core.jobs import Worker


def register_jobs(worker: Worker) -> None:
    worker.add_outbox_consumer(DEFERRED_ALERT_KIND, enqueue_deferred_alert)
    worker.add_outbox_consumer(NOTICE_KIND, fan_out_notice)
