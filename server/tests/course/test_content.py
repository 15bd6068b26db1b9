from datetime import timedelta

from garita.core.html import sanitize_html
from tests.factories.course import create_mentorship


async def test_starter_course_has_four_modules_of_three_lessons(member_client, shipped_content):
    modules = (await member_client.get("/course")).json()["modules"]

    assert [[lesson["order"] for lesson in module["lessons"]] for module in modules] == [
        [1, 2, 3]
    ] * 4


async def test_starter_lessons_hold_only_sanitized_markup(member_client, shipped_content):
    modules = (await member_client.get("/course")).json()["modules"]
    bodies = [lesson["body"] for module in modules for lesson in module["lessons"]]

    assert bodies == [sanitize_html(body) for body in bodies]


async def test_schedule_lists_sessions_that_have_not_ended_in_order(member_client, session):
    await create_mentorship(session, timedelta(days=7), topic="later")
    await create_mentorship(session, timedelta(minutes=-30), topic="in progress")
    await create_mentorship(session, timedelta(minutes=-61), topic="ended")

    sessions = (await member_client.get("/mentorship-sessions")).json()["items"]

    assert [item["topic"] for item in sessions] == ["in progress", "later"]


async def test_invite_is_null_until_an_editor_sets_it(member_client):
    assert (await member_client.get("/community/invite")).json() == {"url": None}
