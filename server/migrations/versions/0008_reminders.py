"""Create the event reminders."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "event_reminders",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "event_id",
            sa.Uuid(),
            sa.ForeignKey("economic_events.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("minutes_before", sa.Integer(), nullable=False),
    )
