from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from garita.calendar.editing import EventDetails, cancel_event, restore_event, update_event
from garita.calendar.models import EventStatus
from garita.calendar.reminders.notices import notify_event_cancelled
from garita.calendar.schedule import EventTiming, Schedule
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.alerts import create_device
from tests.factories.calendar import create_event
from tests.helpers.database import record_statements

CURRENT_TIME = datetime(2027, 1, 13, 12, 0, tzinfo=UTC)
EVENT_TIME = datetime(2027, 1, 13, 13, 30, tzinfo=UTC)
NEW_EVENT_TIME = datetime(2027, 1, 14, 15, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(CURRENT_TIME, tick=False) as clock:
        yield clock


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def headers(session, settings, user):
    return await create_auth_headers(session, settings, user)


@pytest.fixture
async def event(session):
    return await create_event(session, datetime_utc=EVENT_TIME)


@pytest.fixture
def move_event(session, worker, services):
    async def move_event(event, schedule):
        await update_event(session, event.id, EventDetails(schedule, event.importance), "editor")
        await session.commit()
        await worker.drain_outbox()
        return services.push_gateway.sent_pushes

    return move_event


async def add_reminders(client, headers, *event_ids):
    body = {"addedEventIds": [str(event_id) for event_id in event_ids]}
    return await client.patch("/me/reminders", headers=headers, json=body)


def list_event_ids(response):
    return [reminder["event"]["id"] for reminder in response.json()["items"]]


def normalize_spaces(text):
    return " ".join(text.split())


async def test_adding_twice_keeps_one_reminder_15_minutes_before(client, headers, event):
    await add_reminders(client, headers, event.id)
    await add_reminders(client, headers, event.id)

    [reminder] = (await client.get("/me/reminders", headers=headers)).json()["items"]
    assert (reminder["event"]["id"], reminder["minutesBefore"]) == (str(event.id), 15)


async def test_added_reminders_join_the_existing_ones_earliest_first(
    client, session, headers, event
):
    later_event = await create_event(session, datetime_utc=NEW_EVENT_TIME)
    await add_reminders(client, headers, later_event.id)

    response = await add_reminders(client, headers, event.id)

    assert list_event_ids(response) == [str(event.id), str(later_event.id)]


async def test_removing_a_reminder_keeps_that_of_another_account(
    client, session, settings, headers, event
):
    other_headers = await create_auth_headers(session, settings, await create_user(session))
    await add_reminders(client, headers, event.id)
    await add_reminders(client, other_headers, event.id)

    response = await client.patch(
        "/me/reminders", headers=headers, json={"removedEventIds": [str(event.id)]}
    )

    assert list_event_ids(response) == []
    assert len(list_event_ids(await client.get("/me/reminders", headers=other_headers))) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"timing": EventTiming.ALL_DAY},
        {"timing": EventTiming.TENTATIVE},
        {"status": EventStatus.CANCELLED},
        {"status": EventStatus.RELEASED},
    ],
)
async def test_ineligible_event_takes_no_reminder(client, session, headers, fields):
    event = await create_event(session, datetime_utc=EVENT_TIME, **fields)

    assert list_event_ids(await add_reminders(client, headers, event.id)) == []


async def test_unknown_event_does_not_fail_the_other_changes(client, headers, event):
    assert list_event_ids(await add_reminders(client, headers, uuid4(), event.id)) == [
        str(event.id)
    ]


async def test_reminder_leaves_the_list_a_day_after_its_event(client, headers, event, clock):
    await add_reminders(client, headers, event.id)

    clock.move_to(EVENT_TIME + timedelta(days=1))

    assert list_event_ids(await client.get("/me/reminders", headers=headers)) == []


async def test_listing_runs_no_query_per_reminder(client, session, database, headers):
    events = [await create_event(session, datetime_utc=EVENT_TIME) for _ in range(10)]
    await add_reminders(client, headers, *(event.id for event in events))

    with record_statements(database) as statements:
        await client.get("/me/reminders", headers=headers)

    assert len(statements) == 2


async def test_guest_gets_the_current_state_of_the_named_events(client, session, event):
    await create_event(session, datetime_utc=EVENT_TIME)
    await cancel_event(session, event.id, "editor")
    await session.commit()

    response = await client.post(
        "/calendar/guest-reminders", json={"eventIds": [str(event.id), str(uuid4())]}
    )

    assert [reminder["event"]["status"] for reminder in response.json()["items"]] == ["cancelled"]


async def test_moved_event_pushes_the_new_time_in_each_device_zone(
    client, session, user, headers, event, move_event
):
    await create_device(session, user=user, token="san-juan")
    await create_device(session, user=user, token="madrid", time_zone="Europe/Madrid")
    await add_reminders(client, headers, event.id)

    pushes = await move_event(event, Schedule(NEW_EVENT_TIME))

    assert {push.token: normalize_spaces(push.notification.body) for push in pushes} == {
        "san-juan": "Nueva hora: jueves 14 de enero, 11:00 a. m.",
        "madrid": "Nueva hora: jueves 14 de enero, 4:00 p. m.",
    }


async def test_moved_event_pushes_nothing_to_a_user_without_its_reminder(
    client, session, headers, event, move_event
):
    await create_device(session)
    await add_reminders(client, headers, event.id)

    assert await move_event(event, Schedule(NEW_EVENT_TIME)) == []


async def test_event_that_becomes_tentative_pushes_no_time(
    client, session, user, headers, event, move_event
):
    await create_device(session, user=user)
    await add_reminders(client, headers, event.id)

    [push] = await move_event(event, Schedule(NEW_EVENT_TIME, EventTiming.TENTATIVE))

    assert push.notification.body == "Ya no tiene una hora confirmada."


async def test_correcting_the_time_of_an_old_event_pushes_nothing(
    client, session, user, headers, event, move_event, clock
):
    await create_device(session, user=user)
    await add_reminders(client, headers, event.id)
    clock.move_to(CURRENT_TIME + timedelta(days=7))

    assert await move_event(event, Schedule(NEW_EVENT_TIME)) == []


async def test_cancellation_notice_reaches_the_owner_of_a_reminder(
    client, session, worker, services, user, headers, event
):
    await create_device(session, user=user)
    await add_reminders(client, headers, event.id)

    await notify_event_cancelled(session, event)
    await session.commit()
    await worker.drain_outbox()

    [push] = services.push_gateway.sent_pushes
    assert push.notification.title == "IPC de EE. UU.: evento cancelado"


async def test_restored_event_pushes_its_time_to_the_owner_of_a_reminder(
    client, session, worker, services, user, headers, event
):
    await create_device(session, user=user)
    await add_reminders(client, headers, event.id)
    await cancel_event(session, event.id, "editor")

    await restore_event(session, event.id, "editor")
    await session.commit()
    await worker.drain_outbox()

    notification = services.push_gateway.sent_pushes[-1].notification
    assert (notification.title, normalize_spaces(notification.body)) == (
        "IPC de EE. UU.: evento restablecido",
        "Vuelve al calendario: miércoles 13 de enero, 9:30 a. m.",
    )


async def test_cancelling_an_event_reads_no_device(client, session, database, user, headers, event):
    await create_device(session, user=user)
    await add_reminders(client, headers, event.id)

    with record_statements(database) as statements:
        await cancel_event(session, event.id, "editor")

    assert statements
    assert [statement for statement in statements if "device_tokens" in statement] == []
