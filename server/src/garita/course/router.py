from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from garita.accounts.access import CurrentUser
from garita.billing.access import PremiumUser
from garita.core.dependencies import AppSettings, DatabaseSession
from garita.core.schemas import Page
from garita.course import community, lessons, progress, videos
from garita.course.schemas import (
    CourseContent,
    Invite,
    ProgressChanges,
    ProgressEntry,
    ScheduledMentorship,
)

router = APIRouter(tags=["course"])


@router.get("/course")
async def get_course(_user: PremiumUser, session: DatabaseSession) -> CourseContent:
    """Includes every lesson's text, so that one request makes the course readable offline."""
    return CourseContent.model_validate(await lessons.get_course(session))


@router.get("/course/progress")
async def list_lesson_progress(user: CurrentUser, session: DatabaseSession) -> Page[ProgressEntry]:
    rows = await progress.list_progress(session, user)
    return Page(items=[ProgressEntry.model_validate(row) for row in rows])


@router.patch("/course/progress")
async def record_lesson_progress(
    changes: ProgressChanges, user: CurrentUser, session: DatabaseSession
) -> Page[ProgressEntry]:
    """Needs no entitlement: progress made offline is kept even if it arrives after expiry."""
    await progress.record_progress(session, user, changes.items)
    return await list_lesson_progress(user, session)


@router.get("/course/videos/{id}", response_class=FileResponse)
async def stream_lesson_video(
    video_id: Annotated[UUID, Path(alias="id")],
    _user: PremiumUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> FileResponse:
    """Honours Range requests."""
    path = await videos.get_lesson_video_path(session, settings, video_id)
    return FileResponse(
        path, media_type="video/mp4", headers={"Cache-Control": "private, no-store"}
    )


@router.get("/mentorship-sessions")
async def list_mentorship_sessions(
    _user: PremiumUser, session: DatabaseSession
) -> Page[ScheduledMentorship]:
    rows = await community.list_upcoming_mentorships(session)
    return Page(items=[ScheduledMentorship.model_validate(row) for row in rows])


@router.get("/community/invite")
async def get_community_invite(_user: PremiumUser, session: DatabaseSession) -> Invite:
    return Invite(url=await community.find_invite_url(session))
