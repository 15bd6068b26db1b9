"""Create the articles, their chart levels and the bookmarks."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

SEARCH_VECTOR_EXPRESSION = (
    "to_tsvector('spanish_unaccent', title || ' ' || summary || ' ' || "
    "coalesce(symbols[1], '') || ' ' || CASE WHEN is_premium THEN '' ELSE body END)"
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE TEXT SEARCH CONFIGURATION spanish_unaccent (COPY = spanish)")
    op.execute(
        "ALTER TEXT SEARCH CONFIGURATION spanish_unaccent "
        "ALTER MAPPING FOR word, hword, hword_part WITH unaccent, spanish_stem"
    )

    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("slug", sa.Text(), nullable=False, unique=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("author_role", sa.Text(), nullable=False),
        sa.Column("is_premium", sa.Boolean(), nullable=False),
        sa.Column("symbols", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cover_id", sa.Text()),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("first_published_at", sa.DateTime(timezone=True)),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(SEARCH_VECTOR_EXPRESSION, persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint("(status = 'draft') = (published_at IS NULL)", name="published_at"),
    )
    op.create_index(None, "articles", ["status", "published_at", "id"])
    op.create_index(None, "articles", ["status", "category", "published_at", "id"])
    op.create_index(None, "articles", ["status", "kind", "published_at", "id"])
    op.create_index(None, "articles", ["status", "category", "kind", "published_at", "id"])
    op.create_index(None, "articles", ["updated_at", "id"])
    op.create_index(None, "articles", ["status", "updated_at", "id"])
    op.create_index(None, "articles", ["search_vector"], postgresql_using="gin")

    op.create_table(
        "article_levels",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "article_id",
            sa.Uuid(),
            sa.ForeignKey("articles.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("upper_price", sa.Numeric()),
    )

    op.create_table(
        "bookmarks",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "article_id",
            sa.Uuid(),
            sa.ForeignKey("articles.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "bookmarks", ["user_id", "created_at", "article_id"])
