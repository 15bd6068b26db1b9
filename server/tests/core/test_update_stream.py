import json

from httpx_sse import aconnect_sse

from garita.core.update_stream import MAX_QUEUED_UPDATES, UpdateStream, publish_update
from garita.markets.snapshots import SnapshotsUpdate


async def open_stream(update_stream):
    events = update_stream.iterate_events()
    await anext(events)
    return events


async def test_committed_update_reaches_an_open_stream(live_client, migrated_database):
    async with aconnect_sse(live_client, "GET", "/updates/stream") as source:
        events = source.aiter_sse()
        first_event = await anext(events)
        async with migrated_database.begin() as session:
            await publish_update(session, SnapshotsUpdate())
        second_event = await anext(events)

    assert json.loads(first_event.data) == {"type": "ready"}
    assert json.loads(second_event.data) == {"type": "snapshots"}


async def test_stalled_stream_is_closed_and_holds_up_no_other():
    update_stream = UpdateStream()
    stalled_events = await open_stream(update_stream)
    active_events = await open_stream(update_stream)

    for index in range(MAX_QUEUED_UPDATES * 2):
        update_stream.receive_broadcast(str(index))
        assert str(index).encode() in await anext(active_events)

    assert len([event async for event in stalled_events]) == MAX_QUEUED_UPDATES


async def test_streams_close_when_the_listener_reconnects():
    update_stream = UpdateStream()
    events = await open_stream(update_stream)

    update_stream.set_connected(True)

    assert [event async for event in events] == []
