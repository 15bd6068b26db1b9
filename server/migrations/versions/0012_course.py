"""Create the course, the mentorship schedule and the invite, and insert the starter course."""

import json
from pathlib import Path
from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

CONTENT_PATH = Path(__file__).parent.parent / "content" / "course.json"


def upgrade() -> None:
    courses = op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("title", sa.Text(), nullable=False),
    )
    modules = op.create_table(
        "course_modules",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("course_id", sa.Uuid(), sa.ForeignKey("courses.id"), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
    )
    lessons = op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("module_id", sa.Uuid(), sa.ForeignKey("course_modules.id"), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("video_id", sa.Uuid(), unique=True),
    )
    op.create_table(
        "lesson_progress",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "lesson_id",
            sa.Uuid(),
            sa.ForeignKey("lessons.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("completed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "mentorship_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("join_url", sa.Text(), nullable=False),
    )
    op.create_table(
        "community_invites",
        sa.Column("id", sa.Boolean(), primary_key=True),
        sa.Column("url", sa.Text(), nullable=False),
        sa.CheckConstraint("id", name="single_row"),
    )
    insert_starter_course(courses, modules, lessons)


def insert_starter_course(courses: sa.Table, modules: sa.Table, lessons: sa.Table) -> None:
    course = json.loads(CONTENT_PATH.read_text(encoding="utf-8"))
    course_id = uuid4()
    op.bulk_insert(courses, [{"id": course_id, "title": course["title"]}])
    for module_order, module in enumerate(course["modules"], start=1):
        module_id = uuid4()
        module_row = {"id": module_id, "course_id": course_id, "order": module_order}
        op.bulk_insert(modules, [{**module_row, "title": module["title"]}])
        lesson_rows = [
            {
                "id": uuid4(),
                "module_id": module_id,
                "order": order,
                "title": lesson["title"],
                "duration_min": lesson["duration_min"],
                "body": "".join(lesson["blocks"]),
            }
            for order, lesson in enumerate(module["lessons"], start=1)
        ]
        op.bulk_insert(lessons, lesson_rows)
