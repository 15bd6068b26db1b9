from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from garita.core.models import Base, OwnerId, PrimaryKey


class Course(Base):
    """The migration creates the only course."""

    __tablename__ = "courses"

    id: Mapped[PrimaryKey]
    title: Mapped[str]

    modules: Mapped[list["CourseModule"]] = relationship(
        order_by=lambda: (CourseModule.order, CourseModule.id), lazy="raise", viewonly=True
    )


class CourseModule(Base):
    __tablename__ = "course_modules"

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"))
    order: Mapped[int]
    title: Mapped[str]

    lessons: Mapped[list["Lesson"]] = relationship(
        order_by=lambda: (Lesson.order, Lesson.id), lazy="raise", viewonly=True
    )


class Lesson(Base):
    __tablename__ = "lessons"

    id: Mapped[PrimaryKey]
    module_id: Mapped[UUID] = mapped_column(ForeignKey("course_modules.id"))
    order: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]
    duration_min: Mapped[int]
    video_id: Mapped[UUID | None] = mapped_column(unique=True)

    module: Mapped[CourseModule] = relationship(lazy="raise", viewonly=True)

    @property
    def video_url(self) -> str | None:
        return f"/course/videos/{self.video_id}" if self.video_id else None


class LessonProgress(Base):
    __tablename__ = "lesson_progress"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    completed: Mapped[bool]
    updated_at: Mapped[datetime]


class MentorshipSession(Base):
    __tablename__ = "mentorship_sessions"

    id: Mapped[PrimaryKey]
    starts_at: Mapped[datetime] = mapped_column(index=True)
    duration_min: Mapped[int]
    topic: Mapped[str]
    join_url: Mapped[str]

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_min)


class CommunityInvite(Base):
    """Holds one row at most."""

    __tablename__ = "community_invites"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True)
    url: Mapped[str]
