import asyncio
import tempfile
from collections import Counter

import pytest

from dev.databases import create_database
from garita.core.clock import get_current_time
from garita.core.database import Database
from garita.core.mail import Mail, MailPurpose, enqueue_mail
from garita.markets.sentiment.models import SentimentReading
from garita.markets.sentiment.schemas import SentimentInput
from garita.markets.sentiment.service import record_sentiment_readings
from tests.factories.accounts import create_user
from tests.faults.postgres_cluster import PostgresCluster
from tests.helpers.database import record_statements
from tests.helpers.server import wait_until


@pytest.fixture(scope="module")
async def cluster(unused_tcp_port_factory):
    with tempfile.TemporaryDirectory() as directory:
        cluster = PostgresCluster(directory, unused_tcp_port_factory())
        await cluster.initialize()
        await cluster.start()
        await create_database(cluster.url)
        yield cluster
        await cluster.stop()


@pytest.fixture
async def migrated_database(cluster):
    database = Database(cluster.url)
    yield database
    await database.close()


async def restart_cluster(cluster, migrated_database):
    await cluster.stop()
    await migrated_database.close()
    await cluster.start()


async def read_sentiment_value(client):
    return ((await client.get("/markets/sentiment")).json() or {}).get("value")


@pytest.mark.parametrize("stop_mode", ["fast", "immediate"])
async def test_api_under_load_answers_503_and_recovers(cluster, client, stop_mode):
    status_counts = Counter()

    async def send_requests(path):
        while True:
            status_counts[(await client.get(path)).status_code] += 1
            await asyncio.sleep(0)

    async def wait_for_status(status_code):
        expected_count = status_counts[status_code] + 100
        await wait_until(lambda: status_counts[status_code] >= expected_count)

    async with asyncio.TaskGroup() as tasks:
        load = [tasks.create_task(send_requests(path)) for path in ["/health", "/markets/fed"] * 8]
        await wait_for_status(200)
        await cluster.stop(stop_mode)
        await wait_for_status(503)
        await cluster.start()
        await wait_for_status(200)
        for task in load:
            task.cancel()

    assert set(status_counts) == {200, 503}


async def test_write_missed_during_an_outage_is_served(cluster, client, migrated_database):
    await read_sentiment_value(client)
    await restart_cluster(cluster, migrated_database)

    # A direct write sends no invalidation, like one whose broadcast was lost.
    async with migrated_database.begin() as session:
        session.add(SentimentReading(as_of=get_current_time(), value=62))

    assert await wait_until(lambda: read_sentiment_value(client)) == 62


async def test_listener_reconnects_and_invalidates_again(
    cluster, client, database, migrated_database
):
    await restart_cluster(cluster, migrated_database)

    async def is_served_from_cache():
        with record_statements(database) as statements:
            response = await client.get("/markets/sentiment")
        return response.is_success and not statements

    await wait_until(is_served_from_cache)
    async with migrated_database.begin() as session:
        await record_sentiment_readings(session, [SentimentInput(value=40)])

    assert await wait_until(lambda: read_sentiment_value(client)) == 40


async def test_worker_sends_mail_after_a_restart(cluster, worker, services, migrated_database):
    task = asyncio.create_task(worker.run())
    await restart_cluster(cluster, migrated_database)

    async with migrated_database.create_session() as session:
        user = await create_user(session)
        mail = Mail(recipient=user.email, subject="Asunto", text="Texto")
        await enqueue_mail(session, mail, user_id=user.id, purpose=MailPurpose.SUPPORT)
        await session.commit()

    assert await wait_until(lambda: services.mailer.sent_mails) == [mail]
    task.cancel()
    await asyncio.wait([task])
