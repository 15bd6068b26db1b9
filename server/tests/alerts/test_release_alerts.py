from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from garita.alerts.event_types import EventType
from garita.calendar.models import EventStatus
from garita.calendar.release_alerts import MAIN_ROW_TIMEOUT
from garita.calendar.releases import EventResult, release_events, retract_release
from garita.calendar.schedule import EventTiming
from tests.factories.accounts import create_api_key_headers
from tests.factories.alerts import create_device
from tests.factories.calendar import create_event

RELEASE_TIME = datetime(2027, 1, 13, 13, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel(RELEASE_TIME, tick=False) as clock:
        yield clock


@pytest.fixture
def pushes(services):
    return services.push_gateway.sent_pushes


@pytest.fixture
def release(session, worker):
    async def release(*events, actual="0.4%", summary=None):
        results = {event.id: EventResult(actual, summary) for event in events}
        await release_events(session, results, "editor", is_confirmed=True)
        await session.commit()
        await worker.drain_outbox()

    return release


@pytest.fixture
def reach_timeout(fixed_clock, worker):
    async def reach_timeout():
        fixed_clock.shift(MAIN_ROW_TIMEOUT)
        await worker.drain_outbox()

    return reach_timeout


@pytest.fixture
async def main_row(session):
    """An unreleased row of importance 3, and a device that takes every importance."""
    await create_device(session, token="all", preferences={"min_importance": 1})
    return await create_event(session)


def list_targets(pushes):
    return sorted((push.token, push.notification.target["eventId"]) for push in pushes)


@pytest.mark.parametrize(
    ("figures", "expected_body"),
    [
        ({"consensus": "0.3%"}, "Por encima del consenso de 0.3%"),
        ({"consensus": "0.5%"}, "Por debajo del consenso de 0.5%"),
        ({"consensus": "0.4%"}, "En línea con el consenso de 0.4%"),
        ({"previous": "0.2%"}, "Dato anterior: 0.2%"),
        ({}, "El dato ya está en el calendario."),
    ],
)
async def test_push_states_the_actual_and_compares_it(
    session, release, pushes, figures, expected_body
):
    await create_device(session)

    await release(await create_event(session, **figures))

    [(_token, notification)] = pushes
    assert (notification.title, notification.body) == ("IPC de EE. UU.: 0.4%", expected_body)


async def test_event_without_a_figure_alerts_with_its_summary(session, release, pushes):
    await create_device(session)
    event = await create_event(session, subject="Minutas del FOMC", type=EventType.FOMC)

    await release(event, actual=None, summary="La Fed no tiene prisa.")

    [(_token, notification)] = pushes
    assert (notification.title, notification.body) == ("Minutas del FOMC", "La Fed no tiene prisa.")


async def test_alert_skips_users_whose_minimum_importance_is_higher(session, release, pushes):
    for importance in (1, 2, 3):
        await create_device(
            session, token=f"minimum-{importance}", preferences={"min_importance": importance}
        )

    await release(await create_event(session, importance=2))

    assert sorted(push.token for push in pushes) == ["minimum-1", "minimum-2"]


async def test_rows_released_together_send_one_push_led_by_the_headline(session, release, pushes):
    await create_device(session, token="phone", preferences={"min_importance": 1})
    minor = await create_event(session, importance=1)
    yearly = await create_event(session)
    headline = await create_event(session, is_headline=True)

    await release(minor, yearly, headline)

    assert list_targets(pushes) == [("phone", str(headline.id))]


async def test_types_released_together_send_each_user_their_most_important_row(
    session, release, pushes
):
    await create_device(
        session, token="both", preferences={"types": ["FED", "FOMC"], "min_importance": 1}
    )
    await create_device(session, token="fomc", preferences={"types": ["FOMC"], "min_importance": 1})
    statement = await create_event(session, type=EventType.FOMC, importance=2)
    decision = await create_event(session, type=EventType.FED, importance=3)

    await release(statement, decision)

    assert list_targets(pushes) == [("both", str(decision.id)), ("fomc", str(statement.id))]


@pytest.mark.parametrize("importance_order", [(1, 3), (3, 1)])
async def test_rows_released_separately_send_only_the_main_one(
    session, release, pushes, importance_order
):
    await create_device(session, token="all", preferences={"min_importance": 1})
    await create_device(session, token="high")
    events = {
        importance: await create_event(session, importance=importance)
        for importance in importance_order
    }

    for event in events.values():
        await release(event)

    assert list_targets(pushes) == [("all", str(events[3].id)), ("high", str(events[3].id))]


async def test_equally_important_rows_released_separately_send_one_push(session, release, pushes):
    await create_device(session)
    first, second = await create_event(session), await create_event(session)

    await release(first)
    await release(second)

    assert len(pushes) == 1


async def test_cancelled_main_row_does_not_withhold_the_alert(session, release, pushes):
    await create_device(session, preferences={"min_importance": 1})
    await create_event(session, status=EventStatus.CANCELLED)

    await release(await create_event(session, importance=1))

    assert len(pushes) == 1


async def test_minor_row_alerts_when_the_main_row_stays_unreleased(
    session, main_row, release, reach_timeout, pushes
):
    await create_device(session, token="high")
    minor = await create_event(session, importance=1)
    await release(minor)

    await reach_timeout()

    assert list_targets(pushes) == [("all", str(minor.id))]


async def test_minor_row_never_alerts_once_the_main_row_is_released(
    session, main_row, release, reach_timeout, pushes
):
    await release(await create_event(session, importance=1))
    await release(main_row)

    await reach_timeout()

    assert list_targets(pushes) == [("all", str(main_row.id))]


@pytest.mark.parametrize("importances", [(1, 2), (2, 1), (2, 2)])
async def test_deferred_rows_send_one_push(
    session, main_row, release, reach_timeout, pushes, importances
):
    for importance in importances:
        await release(await create_event(session, importance=importance), actual=f"0.{importance}%")

    await reach_timeout()

    assert [push.notification.title for push in pushes] == ["IPC de EE. UU.: 0.2%"]


async def test_main_row_released_after_the_timeout_replaces_the_minor_push(
    session, main_row, release, reach_timeout, pushes
):
    await release(await create_event(session, importance=1))
    await reach_timeout()

    await release(main_row)

    [(_, minor_notification), (_, notification)] = pushes
    assert notification.target == {"eventId": str(main_row.id)}
    assert notification.collapse_id == minor_notification.collapse_id


async def test_minor_push_does_not_suppress_a_main_row_that_is_added_later(
    session, release, pushes
):
    await create_device(session)
    await release(await create_event(session, importance=1))

    await release(await create_event(session))

    assert len(pushes) == 1


async def test_retracted_minor_row_sends_no_deferred_push(
    session, main_row, release, reach_timeout, pushes
):
    minor = await create_event(session, importance=1)
    await release(minor)
    await retract_release(session, minor.id, "editor")
    await session.commit()

    await reach_timeout()

    assert pushes == []


async def test_late_minor_row_alerts_before_it_expires(
    session, main_row, release, fixed_clock, pushes
):
    fixed_clock.shift(timedelta(minutes=29))

    await release(await create_event(session, importance=1, datetime_utc=RELEASE_TIME))

    assert len(pushes) == 1


async def test_countries_released_together_send_one_push_each(session, release, pushes):
    await create_device(session)

    await release(await create_event(session), await create_event(session, country="CA"))

    assert len({push.notification.collapse_id for push in pushes}) == 2


@pytest.mark.parametrize("second_actual", ["0.4%", "0.5%"])
async def test_repeated_or_revised_release_sends_no_second_push(
    session, release, pushes, second_actual
):
    await create_device(session)
    event = await create_event(session)

    await release(event)
    await release(event, actual=second_actual)

    assert len(pushes) == 1


async def test_release_after_a_retraction_replaces_the_wrong_push(session, release, pushes):
    await create_device(session)
    event = await create_event(session)
    await release(event, actual="9.9%")
    await retract_release(session, event.id, "editor")

    await release(event)

    [(_, wrong_notification), (_, notification)] = pushes
    assert notification.title == "IPC de EE. UU.: 0.4%"
    assert notification.collapse_id == wrong_notification.collapse_id


async def test_retracted_tentative_event_alerts_at_its_real_release(session, release, pushes):
    await create_device(session)
    event = await create_event(session, timing=EventTiming.TENTATIVE)
    await release(event, actual="9.9%")
    await retract_release(session, event.id, "editor")

    with time_machine.travel(RELEASE_TIME + timedelta(hours=3)):
        await release(event)

    assert len(pushes) == 2


async def test_retracted_row_sends_no_push_while_an_equal_row_stays_released(
    session, release, pushes
):
    await create_device(session)
    headline, yearly = await create_event(session, is_headline=True), await create_event(session)
    await release(headline, yearly)
    await retract_release(session, yearly.id, "editor")

    await release(yearly)

    assert len(pushes) == 1


@pytest.mark.parametrize(
    ("timing", "event_age", "expected_push_count"),
    [
        (EventTiming.EXACT, timedelta(minutes=-10), 1),
        (EventTiming.EXACT, timedelta(minutes=30), 1),
        (EventTiming.EXACT, timedelta(minutes=31), 0),
        (EventTiming.TENTATIVE, timedelta(hours=10), 1),
        (EventTiming.TENTATIVE, timedelta(days=2), 0),
    ],
)
async def test_late_or_backfilled_release_sends_no_push(
    session, release, pushes, timing, event_age, expected_push_count
):
    await create_device(session)

    await release(await create_event(session, timing=timing, datetime_utc=RELEASE_TIME - event_age))

    assert len(pushes) == expected_push_count


async def test_release_request_returns_before_any_delivery(client, session, worker, pushes):
    await create_device(session)
    event = await create_event(session)

    response = await client.post(
        "/ingest/calendar-results",
        headers=await create_api_key_headers(session),
        json={"results": [{"eventId": str(event.id), "actual": "0.4%"}]},
    )

    assert (response.status_code, pushes) == (200, [])
    await worker.drain_outbox()
    assert len(pushes) == 1
