"""Create the Fed and sentiment readings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "fed_readings",
        sa.Column("as_of", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("target_low", sa.Numeric(4, 2), nullable=False),
        sa.Column("target_high", sa.Numeric(4, 2), nullable=False),
        sa.Column("next_meeting", sa.Date(), nullable=False),
        sa.Column("probabilities", postgresql.JSONB(), nullable=False),
        sa.Column("is_derived", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "sentiment_readings",
        sa.Column("as_of", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("value", sa.SmallInteger(), nullable=False),
    )
