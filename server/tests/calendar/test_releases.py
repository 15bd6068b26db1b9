import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
import time_machine

from garita.calendar.figures import FigureUnit
from garita.calendar.models import ChangeKind, EventStatus
from garita.calendar.releases import ConfirmationRequiredError, EventResult, release_events
from garita.calendar.schedule import EventTiming
from garita.calendar.service import list_changes
from garita.core.errors import InvalidInputError
from tests.factories.calendar import create_event

NOW = datetime(2027, 1, 13, 13, 30, 20, tzinfo=UTC)
AUTHOR = "editor@example.com"


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel(NOW, tick=False):
        yield


@pytest.fixture
def enqueue_alerts(monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr("garita.calendar.releases.enqueue_release_alerts", mock)
    return mock


async def release(session, event, actual=None, summary=None, **options):
    await release_events(session, {event.id: EventResult(actual, summary)}, AUTHOR, **options)
    await session.commit()


@pytest.mark.parametrize("typed_actual", ["0,4", "0.4", "0.4%"])
async def test_first_actual_releases_the_event_as_a_percentage(session, typed_actual):
    event = await create_event(session)

    await release(session, event, typed_actual)

    assert (event.actual, event.status) == ("0.4%", EventStatus.RELEASED)


async def test_actual_takes_the_scale_of_the_consensus(session):
    event = await create_event(session, unit=FigureUnit.BILLION, consensus="-700M")

    await release(session, event, "-650")

    assert event.actual == "-650M"


async def test_different_actual_revises_the_event_without_a_second_alert(session, enqueue_alerts):
    event = await create_event(session)
    await release(session, event, "0.4")

    await release(session, event, "0.5")

    assert (event.actual, event.status) == ("0.5%", EventStatus.REVISED)
    assert enqueue_alerts.await_count == 1


async def test_equal_actual_changes_nothing(session):
    event = await create_event(session)
    await release(session, event, "0.4")

    await release(session, event, "0,40")

    assert (event.actual, event.status) == ("0.4%", EventStatus.RELEASED)
    assert len(await list_changes(session, [event.id])) == 1


async def test_summary_releases_and_alerts_an_event_without_a_figure(session, enqueue_alerts):
    event = await create_event(session, unit=FigureUnit.NONE)

    await release(session, event, summary=" La Fed\nmantiene el tono. ")

    assert (event.summary, event.status) == ("La Fed mantiene el tono.", EventStatus.RELEASED)
    enqueue_alerts.assert_awaited_once_with(session, [event])


async def test_later_summary_is_not_a_revision(session):
    event = await create_event(session)
    await release(session, event, "0.4")

    await release(session, event, summary="Subió la vivienda.")

    assert (event.actual, event.status) == ("0.4%", EventStatus.RELEASED)


async def test_simultaneous_rows_alert_together_with_the_headline_first(session, enqueue_alerts):
    yearly = await create_event(session, title="IPC anual")
    monthly = await create_event(session, title="IPC mensual", is_headline=True)

    results = {yearly.id: EventResult("2.9"), monthly.id: EventResult("0.4")}
    await release_events(session, results, AUTHOR)

    enqueue_alerts.assert_awaited_once_with(session, [monthly, yearly])


async def test_concurrent_submissions_alert_once(session, database, enqueue_alerts):
    event = await create_event(session)

    async def submit_result():
        async with database.create_session() as own_session:
            await release(own_session, event, "0.4")

    await asyncio.gather(submit_result(), submit_result())

    assert enqueue_alerts.await_count == 1


async def test_each_change_records_its_author_and_time(session):
    event = await create_event(session)
    await release(session, event, "0.4")
    await release(session, event, "0.5")

    changes = await list_changes(session, [event.id])

    assert [(c.kind, c.description, c.author, c.created_at) for c in changes] == [
        (ChangeKind.REVISED, "0.4% → 0.5%", AUTHOR, NOW),
        (ChangeKind.RELEASED, "0.4%", AUTHOR, NOW),
    ]


async def test_actual_far_from_consensus_requires_confirmation(session):
    event = await create_event(session, consensus="0.3%")

    with pytest.raises(ConfirmationRequiredError) as raised:
        await release(session, event, "4")

    assert raised.value.messages_by_event_id == {event.id: "4% está lejos del consenso de 0.3%."}


async def test_confirmed_actual_far_from_consensus_is_released(session):
    event = await create_event(session, consensus="0.3%")

    await release(session, event, "4", is_confirmed=True)

    assert event.actual == "4%"


async def test_result_for_tomorrows_event_requires_confirmation(session):
    event = await create_event(session, datetime_utc=NOW + timedelta(days=1))

    with pytest.raises(ConfirmationRequiredError, match="not due until"):
        await release(session, event, "0.4")


async def test_one_invalid_actual_releases_no_row(session):
    valid_event, invalid_event = await create_event(session), await create_event(session)
    results = {valid_event.id: EventResult("0.4"), invalid_event.id: EventResult("0.4.1")}

    with pytest.raises(InvalidInputError) as raised:
        await release_events(session, results, AUTHOR)

    assert list(raised.value.messages_by_event_id) == [invalid_event.id]
    assert valid_event.actual is None


async def test_cancelled_event_takes_no_result(session):
    event = await create_event(session, status=EventStatus.CANCELLED)

    with pytest.raises(InvalidInputError, match="cancelled"):
        await release(session, event, "0.4")


async def test_tentative_event_takes_the_time_of_its_release(session):
    noon = NOW.replace(hour=12, minute=0, second=0)
    event = await create_event(session, datetime_utc=noon, timing=EventTiming.TENTATIVE)

    await release(session, event, "0.5")

    assert event.schedule == (NOW.replace(second=0), EventTiming.EXACT)
