import pytest

from tests.factories.course import MP4_BYTES
from tests.helpers.console import parse_page


@pytest.fixture
def save_lesson(console, session, lesson):
    async def submit_form(video=None, **changes):
        values = {
            "title": "Pips",
            "module_id": str(lesson.module_id),
            "order": 2,
            "duration_min": 5,
        }
        response = await console.submit(
            f"/lesson/edit/{lesson.id}",
            {**values, "body": "<p>Texto</p>", **changes},
            files={"video": ("video.mp4", video)} if video else None,
        )
        await session.refresh(lesson)
        return response

    return submit_form


async def test_lesson_body_is_sanitized(save_lesson, lesson):
    await save_lesson(body="<p>Pip<script>alert(1)</script></p>")

    assert lesson.body == "<p>Pip</p>"


async def test_uploaded_video_reaches_members(save_lesson, lesson, member_client):
    video = MP4_BYTES + bytes(2 * 1024 * 1024)

    await save_lesson(video=video)

    assert (await member_client.get(lesson.video_url)).content == video


async def test_save_without_a_file_keeps_the_video(save_lesson, lesson):
    await save_lesson(video=MP4_BYTES)
    expected_video_id = lesson.video_id

    await save_lesson(title="Otro título")

    assert (lesson.title, lesson.video_id) == ("Otro título", expected_video_id)


async def test_video_can_be_removed(save_lesson, lesson):
    await save_lesson(video=MP4_BYTES)

    await save_lesson(remove_video="y")

    assert lesson.video_id is None


async def test_file_that_is_not_mp4_is_refused_and_the_text_is_kept(save_lesson):
    page = parse_page(await save_lesson(video=b"<html>not a video", title="Título nuevo"))

    assert "MP4" in page.css_first("#video-error").text()
    assert page.css_first("#title").attributes["value"] == "Título nuevo"


async def test_save_over_a_newer_one_is_refused(console, save_lesson, lesson):
    stale_values = await console.read_hidden_values(f"/lesson/edit/{lesson.id}")
    await save_lesson(title="Primero")

    response = await save_lesson(title="Segundo", record_version=stale_values["record_version"])

    assert "versión más reciente" in response.text
    assert lesson.title == "Primero"


async def test_new_lesson_joins_its_module(console, member_client, lesson):
    values = {
        "module_id": str(lesson.module_id),
        "order": 9,
        "duration_min": 5,
        "body": "<p>Texto</p>",
    }

    await console.submit("/lesson/create", {"title": "Nueva", **values})

    first_module = (await member_client.get("/course")).json()["modules"][0]
    assert first_module["lessons"][-1]["title"] == "Nueva"


async def test_module_with_lessons_is_not_deleted(console, lesson):
    response = await console.post(f"/course-module/remove/{lesson.module_id}")

    assert "tiene lecciones" in response.text


async def test_mentorship_time_is_read_in_puerto_rico(console, member_client):
    values = {"topic": "Riesgo", "duration_min": 60, "join_url": "https://example.com/sesion"}

    await console.submit("/mentorship-session/create", {"starts_at": "2099-01-14T19:00", **values})

    [mentorship] = (await member_client.get("/mentorship-sessions")).json()["items"]
    assert mentorship["startsAt"] == "2099-01-14T23:00:00Z"


async def test_invite_link_reaches_members(console, member_client, shipped_content):
    await console.submit("/hub", {"course_title": "Forex", "url": " https://example.com/unete "})

    invite = (await member_client.get("/community/invite")).json()
    assert invite == {"url": "https://example.com/unete"}


@pytest.mark.parametrize("url", ["javascript:alert(1)", "example.com/unete"])
async def test_invite_link_must_be_https(console, shipped_content, url):
    response = await console.submit("/hub", {"course_title": "Forex", "url": url})

    assert "https://" in parse_page(response).css_first("#url-error").text()


async def test_stale_hub_form_does_not_restore_a_replaced_invite_link(
    console, member_client, shipped_content
):
    stale_values = await console.read_hidden_values("/hub")
    await console.submit("/hub", {"course_title": "Forex", "url": "https://example.com/nuevo"})

    response = await console.post("/hub", {**stale_values, "course_title": "Oro", "url": ""})

    assert "versión más reciente" in response.text
    invite = (await member_client.get("/community/invite")).json()
    assert invite == {"url": "https://example.com/nuevo"}
