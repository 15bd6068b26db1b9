from datetime import datetime
from uuid import UUID

from pydantic import Field

from garita.core.schemas import ApiModel, Instant


class LessonContent(ApiModel):
    id: UUID
    order: int
    title: str
    body: str = Field(description="Sanitized HTML.")
    duration_min: int
    video_url: str | None = Field(description="Server-relative. It needs the bearer header.")


class ModuleContent(ApiModel):
    id: UUID
    title: str
    lessons: list[LessonContent]


class CourseContent(ApiModel):
    id: UUID
    title: str
    modules: list[ModuleContent]


class ProgressEntry(ApiModel):
    lesson_id: UUID
    completed: bool
    updated_at: Instant


class ProgressChanges(ApiModel):
    items: list[ProgressEntry] = Field(max_length=1000)


class ScheduledMentorship(ApiModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    duration_min: int
    topic: str
    join_url: str


class Invite(ApiModel):
    url: str | None = Field(description="Null until an editor sets it.")
