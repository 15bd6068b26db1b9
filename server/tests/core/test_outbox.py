import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select, text

from garita.accounts.models import ApiKey
from garita.core.clock import get_current_time
from garita.core.jobs import Worker
from garita.core.outbox import MAX_ATTEMPT_COUNT, OutboxMessage, enqueue_message
from tests.helpers.outbox import exhaust_attempts


@pytest.fixture
async def worker(settings):
    worker = Worker(settings)
    yield worker
    await worker.database.close()


@pytest.fixture
def handled_payloads(worker):
    payloads = []

    async def record_payload(_session, payload):
        payloads.append(payload)

    worker.add_outbox_consumer("test", record_payload)
    return payloads


async def commit_message(worker, kind="test", **options):
    async with worker.database.begin() as session:
        return await enqueue_message(session, kind, {"code": "123456"}, **options)


async def read_message(worker):
    async with worker.database.begin() as session:
        return await session.scalar(select(OutboxMessage))


def add_failing_consumer(worker, **options):
    async def write_and_fail(session, _payload):
        session.add(ApiKey(name="partial write", secret_hash=""))
        await session.flush()
        raise RuntimeError

    worker.add_outbox_consumer("test", write_and_fail, **options)


async def test_message_is_handled_once(worker, handled_payloads):
    await commit_message(worker)

    await worker.drain_outbox()
    await worker.drain_outbox()

    assert handled_payloads == [{"code": "123456"}]


async def test_message_of_a_rolled_back_write_is_not_handled(worker, handled_payloads):
    async with worker.database.create_session() as session:
        await enqueue_message(session, "test", {})

    await worker.drain_outbox()

    assert handled_payloads == []


async def test_deduplication_key_holds_after_delivery(worker, handled_payloads):
    await commit_message(worker, deduplication_key="key")
    await worker.drain_outbox()

    assert await commit_message(worker, deduplication_key="key") is False


async def test_payload_is_erased_after_delivery(worker, handled_payloads):
    await commit_message(worker)
    await worker.drain_outbox()

    assert (await read_message(worker)).payload == {}


async def test_failed_handler_leaves_no_write(worker):
    add_failing_consumer(worker)
    await commit_message(worker)

    await worker.drain_outbox()

    async with worker.database.begin() as session:
        assert await session.scalar(select(ApiKey)) is None


async def test_failed_message_is_retried_after_a_delay(worker):
    add_failing_consumer(worker)
    with time_machine.travel(get_current_time(), tick=False):
        await commit_message(worker)
        await worker.drain_outbox()

        expected_time = get_current_time() + timedelta(seconds=10)
        assert (await read_message(worker)).available_at == expected_time


async def test_message_is_abandoned_after_its_last_attempt(worker):
    add_failing_consumer(worker)
    await commit_message(worker)

    await exhaust_attempts(worker)

    message = await read_message(worker)
    assert (message.attempt_count, message.completed_at is not None) == (MAX_ATTEMPT_COUNT, True)


async def test_on_abandoned_gets_the_payload_once(worker):
    payloads = []

    async def record_payload(_session, payload):
        payloads.append(payload)

    add_failing_consumer(worker, on_abandoned=record_payload)
    await commit_message(worker)

    await exhaust_attempts(worker)

    assert payloads == [{"code": "123456"}]


async def test_message_is_abandoned_when_on_abandoned_fails(worker):
    async def divide_by_zero(session, _payload):
        await session.execute(text("SELECT 1 / 0"))

    add_failing_consumer(worker, on_abandoned=divide_by_zero)
    await commit_message(worker)

    await exhaust_attempts(worker)

    assert (await read_message(worker)).completed_at is not None


async def test_hanging_kind_does_not_delay_another(worker):
    hang_started, other_handled = asyncio.Event(), asyncio.Event()

    async def hang(_session, _payload):
        hang_started.set()
        await asyncio.Future()

    async def report_handling(_session, _payload):
        other_handled.set()

    worker.add_outbox_consumer("hanging", hang)
    worker.add_outbox_consumer("other", report_handling)
    task = asyncio.create_task(worker.run())
    await commit_message(worker, "hanging")
    await hang_started.wait()
    await commit_message(worker, "other")

    assert await asyncio.wait_for(other_handled.wait(), 30)
    task.cancel()
    await asyncio.wait([task])


async def test_enqueueing_a_duplicate_does_not_wait_for_the_running_handler(worker):
    results = []

    async def enqueue_duplicate(_session, _payload):
        async with worker.database.begin() as session:
            await session.execute(text("SET LOCAL lock_timeout = 1"))
            results.append(await enqueue_message(session, "test", {}, deduplication_key="key"))

    worker.add_outbox_consumer("test", enqueue_duplicate)
    await commit_message(worker, deduplication_key="key")

    await worker.drain_outbox()

    assert results == [False]
