"""Create the indicator catalogue, and the events with their imported rows and audit log."""

import json
from pathlib import Path
from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

CATALOGUE_PATH = Path(__file__).parents[1] / "content" / "indicators.json"


def upgrade() -> None:
    indicators = op.create_table(
        "indicators",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("source_title", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("is_headline", sa.Boolean(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("currency", "source_title"),
    )
    op.create_table(
        "economic_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("indicator_id", sa.Uuid(), sa.ForeignKey("indicators.id"), nullable=False),
        sa.Column("source_week", sa.Date(), nullable=False),
        sa.Column("occurrence_index", sa.Integer(), nullable=False),
        sa.Column("datetime_utc", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("timing", sa.String(32), nullable=False),
        sa.Column("importance", sa.Integer(), nullable=False),
        sa.Column("consensus", sa.Text()),
        sa.Column("previous", sa.Text()),
        sa.Column("actual", sa.Text()),
        sa.Column("summary", sa.Text()),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("tentative_datetime_utc", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("source_week", "indicator_id", "occurrence_index"),
        sa.CheckConstraint("importance BETWEEN 1 AND 3", name="importance"),
        sa.Index("ix_economic_events_indicator_id_datetime_utc", "indicator_id", "datetime_utc"),
    )
    op.create_table(
        "imported_rows",
        sa.Column("source_week", sa.Date(), primary_key=True),
        sa.Column(
            "event_id",
            sa.Uuid(),
            sa.ForeignKey("economic_events.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("occurrence_index", sa.Integer(), nullable=False),
        sa.Column("datetime_utc", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timing", sa.String(32), nullable=False),
        sa.Column("importance", sa.Integer(), nullable=False),
        sa.Column("consensus", sa.Text()),
        sa.Column("previous", sa.Text()),
    )
    op.create_table(
        "event_changes",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column(
            "event_id",
            sa.Uuid(),
            sa.ForeignKey("economic_events.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    # The file groups the indicators that share a type and an explanation.
    groups = json.loads(CATALOGUE_PATH.read_text(encoding="utf-8"))
    op.bulk_insert(
        indicators,
        [
            {
                "id": uuid4(),
                "type": group["type"],
                "explanation": group["explanation"],
                "needs_review": False,
                **indicator,
            }
            for group in groups
            for indicator in group["indicators"]
        ],
    )
