"""Quotes, candles and the console's candle imports."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

PRICE = sa.Numeric(18, 8)
INSTANT = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def upgrade() -> None:
    op.create_table(
        "quotes",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("price", PRICE, nullable=False),
        sa.Column("as_of", INSTANT, nullable=False),
    )
    op.create_table(
        "candles",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("timeframe", ENUM, primary_key=True),
        sa.Column("start_time", INSTANT, primary_key=True),
        sa.Column("open", PRICE, nullable=False),
        sa.Column("high", PRICE, nullable=False),
        sa.Column("low", PRICE, nullable=False),
        sa.Column("close", PRICE, nullable=False),
        sa.Column("open_time", INSTANT, nullable=False),
        sa.Column("close_time", INSTANT, nullable=False),
    )
    op.create_table(
        "candle_imports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("symbol", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("timeframe", ENUM),
        sa.Column("validated_count", sa.Integer, nullable=False),
        sa.Column("stored_count", sa.Integer, nullable=False),
        sa.Column("changed_count", sa.Integer, nullable=False),
        sa.Column("error_message", sa.Text),
        sa.Column("created_at", INSTANT, nullable=False, index=True),
    )
