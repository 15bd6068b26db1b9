"""Create the glossary and insert its first terms."""

import json
from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"

CONTENT_PATH = Path(__file__).parent.parent / "content" / "glossary.json"


def upgrade() -> None:
    glossary_terms = op.create_table(
        "glossary_terms",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False, unique=True),
        sa.Column("aliases", ARRAY(sa.Text()), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("definition", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    terms = json.loads(CONTENT_PATH.read_text(encoding="utf-8"))
    op.bulk_insert(
        glossary_terms, [{"id": uuid4(), "updated_at": datetime.now(UTC), **term} for term in terms]
    )
