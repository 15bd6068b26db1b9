import pytest
from sqlalchemy import func, select

from garita.alerts.delivery import BATCH_KINDS
from garita.alerts.fan_out import FAN_OUT_KIND, PAGE_SIZE, fan_out_page
from garita.alerts.gateway import DevicePlatform
from garita.core.outbox import OutboxMessage, process_next_message
from tests.factories.accounts import create_user
from tests.factories.alerts import create_device, create_devices, enqueue_cpi_alert


@pytest.mark.parametrize(
    ("preferences", "expected_push_count"),
    [
        (None, 1),
        ({"types": ["CPI"], "min_importance": 2}, 1),
        ({"types": ["NFP"]}, 0),
        ({"types": []}, 0),
        ({"countries": ["PR", "US"]}, 1),
        ({"countries": ["PR"]}, 0),
    ],
)
async def test_alert_follows_the_preferences(
    session, worker, services, preferences, expected_push_count
):
    await create_device(session, preferences=preferences)
    await enqueue_cpi_alert(session)

    await worker.drain_outbox()

    assert len(services.push_gateway.sent_pushes) == expected_push_count


async def test_alert_reaches_every_device_of_a_user(session, worker, services):
    user = await create_user(session)
    await create_device(session, user=user, token="phone")
    await create_device(session, user=user, token="tablet")
    await enqueue_cpi_alert(session)

    await worker.drain_outbox()

    assert sorted(push.token for push in services.push_gateway.sent_pushes) == ["phone", "tablet"]


@pytest.mark.parametrize("device_count", [PAGE_SIZE, PAGE_SIZE + 1])
async def test_each_device_gets_one_push_across_pages(session, worker, services, device_count):
    tokens = await create_devices(session, device_count, DevicePlatform.ANDROID)
    await enqueue_cpi_alert(session)

    await worker.drain_outbox()

    assert sorted(push.token for push in services.push_gateway.sent_pushes) == sorted(tokens)


async def test_first_page_is_ready_for_delivery_before_the_next_is_read(session):
    await create_devices(session, 2 * PAGE_SIZE, DevicePlatform.IOS)
    await enqueue_cpi_alert(session)

    await process_next_message(session, FAN_OUT_KIND, fan_out_page)

    pending_counts = await session.execute(
        select(OutboxMessage.kind, func.count())
        .where(OutboxMessage.completed_at.is_(None))
        .group_by(OutboxMessage.kind)
    )
    assert dict(pending_counts.all()) == {BATCH_KINDS[DevicePlatform.IOS]: 4, FAN_OUT_KIND: 1}
