from garita.articles.editing import publish_due_articles
from garita.core.jobs import Worker

PUBLISH_INTERVAL_SECONDS = 5


def register_jobs(worker: Worker) -> None:
    worker.add_interval_job(publish_due_articles, seconds=PUBLISH_INTERVAL_SECONDS)
