from datetime import timedelta
from uuid import uuid4

from garita.core.clock import get_current_time
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.billing import create_premium_user


async def send_progress(client, lesson_id, *, completed=True, age=timedelta(0), **options):
    updated_at = (get_current_time() - age).isoformat()
    entry = {"lessonId": str(lesson_id), "completed": completed, "updatedAt": updated_at}
    response = await client.patch("/course/progress", json={"items": [entry]}, **options)
    return [item["completed"] for item in response.json()["items"]]


async def test_later_change_replaces_an_earlier_one(member_client, lesson):
    await send_progress(member_client, lesson.id, age=timedelta(hours=1))

    assert await send_progress(member_client, lesson.id, completed=False) == [False]


async def test_older_offline_change_does_not_undo_a_newer_one(member_client, lesson):
    await send_progress(member_client, lesson.id)

    assert await send_progress(
        member_client, lesson.id, completed=False, age=timedelta(hours=1)
    ) == [True]


async def test_change_from_a_fast_clock_can_still_be_undone(member_client, lesson):
    await send_progress(member_client, lesson.id, age=timedelta(days=-1))

    assert await send_progress(member_client, lesson.id, completed=False) == [False]


async def test_deleted_lesson_is_skipped(member_client):
    assert await send_progress(member_client, uuid4()) == []


async def test_progress_sent_after_expiry_is_kept(client, session, settings, lesson):
    user = await create_premium_user(session, expires_at=get_current_time() - timedelta(days=1))
    headers = await create_auth_headers(session, settings, user)

    assert await send_progress(client, lesson.id, headers=headers) == [True]


async def test_another_user_does_not_see_the_progress(member_client, session, settings, lesson):
    await send_progress(member_client, lesson.id)
    headers = await create_auth_headers(session, settings, await create_user(session))

    assert (await member_client.get("/course/progress", headers=headers)).json()["items"] == []
