import asyncio

from garita.core.response_cache import RenderedResponse, ResponseCache
from garita.markets.sentiment.schemas import SentimentInput
from garita.markets.sentiment.service import record_sentiment_readings
from tests.helpers.database import record_statements
from tests.helpers.server import wait_until


def create_connected_cache(**options):
    cache = ResponseCache(**options)
    cache.set_connected(True)
    return cache


async def read_body(cache, body, key="key", status_code=200):
    """Return the cached body, or body when the cache has to render."""

    async def render():
        return RenderedResponse(status_code, [], body, b"")

    return (await cache.get_or_render(key, ("topic",), render)).body


async def test_invalidation_of_another_topic_keeps_the_entry():
    cache = create_connected_cache()
    await read_body(cache, b"old")

    cache.invalidate(("other",))

    assert await read_body(cache, b"new") == b"old"


async def test_render_that_began_before_an_invalidation_is_not_reused():
    cache = create_connected_cache()
    render_started, render_released = asyncio.Event(), asyncio.Event()

    async def render_slowly():
        render_started.set()
        await render_released.wait()
        return RenderedResponse(200, [], b"old", b"")

    slow_read = asyncio.create_task(cache.get_or_render("key", ("topic",), render_slowly))
    await render_started.wait()
    cache.invalidate(("topic",))
    body_during_render = await read_body(cache, b"new")
    render_released.set()
    await slow_read

    assert (body_during_render, await read_body(cache, b"new")) == (b"new", b"new")


async def test_nothing_is_cached_while_the_listener_is_disconnected():
    cache = ResponseCache()
    await read_body(cache, b"old")

    assert await read_body(cache, b"new") == b"new"


async def test_entries_do_not_outlive_a_reconnection():
    cache = create_connected_cache()
    await read_body(cache, b"old")

    cache.set_connected(False)
    cache.set_connected(True)

    assert await read_body(cache, b"new") == b"new"


async def test_error_is_not_cached():
    cache = create_connected_cache()
    await read_body(cache, b"error", status_code=503)

    assert await read_body(cache, b"new") == b"new"


async def test_oldest_entry_is_evicted_at_the_size_limit():
    cache = create_connected_cache(max_bytes=10_000)
    await read_body(cache, b"a" * 5000, key="first")
    await read_body(cache, b"b" * 5000, key="second")

    assert await read_body(cache, b"new", key="first") == b"new"


async def test_hit_runs_no_sql_even_with_a_bearer_header(client, database):
    await client.get("/markets/fed")

    with record_statements(database) as statements:
        response = await client.get("/markets/fed", headers={"Authorization": "Bearer anything"})

    assert (response.status_code, statements) == (200, [])


async def test_500_simultaneous_misses_run_one_query(client, database):
    with record_statements(database) as statements:
        responses = await asyncio.gather(*(client.get("/markets/fed") for _ in range(500)))

    assert {response.status_code for response in responses} == {200}
    assert len(statements) == 1


async def test_matching_etag_gives_304(client):
    etag = (await client.get("/markets/fed")).headers["etag"]

    response = await client.get("/markets/fed", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_write_of_another_process_invalidates_the_cache(client, migrated_database):
    await client.get("/markets/sentiment")

    async with migrated_database.begin() as session:
        await record_sentiment_readings(session, [SentimentInput(value=62)])

    async def read_snapshot():
        return (await client.get("/markets/sentiment")).json()

    assert (await wait_until(read_snapshot))["value"] == 62
