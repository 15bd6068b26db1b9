"""Index the answer reports that wait for a review."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_index(
        "ix_answer_reports_pending",
        "answer_reports",
        ["created_at", "id"],
        postgresql_where=sa.text("reviewed_at IS NULL"),
    )
