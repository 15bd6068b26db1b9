from io import BytesIO

import pytest
import time_machine

from garita.core.clock import get_current_time
from garita.course.videos import (
    UNUSED_VIDEO_RETENTION,
    delete_unused_videos,
    get_video_path,
    store_video,
)
from tests.factories.course import MP4_BYTES


@pytest.fixture
async def video_lesson(session, settings, lesson):
    lesson.video_id = await store_video(settings, BytesIO(MP4_BYTES))
    await session.commit()
    return lesson


async def test_range_request_returns_those_bytes(member_client, video_lesson):
    response = await member_client.get(video_lesson.video_url, headers={"Range": "bytes=4-11"})

    assert (response.status_code, response.content) == (206, b"ftypmp42")


async def test_video_of_no_lesson_is_not_served(member_client, settings):
    video_id = await store_video(settings, BytesIO(MP4_BYTES))

    assert (await member_client.get(f"/course/videos/{video_id}")).status_code == 404


async def test_cleanup_deletes_only_the_unused_video(session, settings, video_lesson):
    unused_path = get_video_path(settings, await store_video(settings, BytesIO(MP4_BYTES)))

    with time_machine.travel(get_current_time() + UNUSED_VIDEO_RETENTION * 2):
        await delete_unused_videos(settings, session)

    assert list(unused_path.parent.iterdir()) == [get_video_path(settings, video_lesson.video_id)]


async def test_cleanup_keeps_a_video_whose_save_may_be_in_progress(session, settings):
    video_id = await store_video(settings, BytesIO(MP4_BYTES))

    await delete_unused_videos(settings, session)

    assert get_video_path(settings, video_id).exists()
