from functools import partial

from garita.articles.cover_cleanup import delete_unused_covers
from garita.articles.covers import CoverStore
from garita.articles.editing import publish_due_articles
from garita.core.jobs import Worker

PUBLISH_INTERVAL_SECONDS = 5
COVER_CLEANUP_INTERVAL_SECONDS = 24 * 60 * 60


def register_jobs(worker: Worker) -> None:
    worker.add_interval_job(publish_due_articles, seconds=PUBLISH_INTERVAL_SECONDS)
    cover_store = CoverStore(worker.settings.upload_directory)
    worker.add_interval_job(
        partial(delete_unused_covers, cover_store), seconds=COVER_CLEANUP_INTERVAL_SECONDS
    )
