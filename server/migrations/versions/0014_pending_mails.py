"""Move the content of mails out of the outbox, and fail the candle imports that it abandoned."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "pending_mails",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
    )
    _move_pending_mails()
    op.drop_column("outbox_messages", "user_id")
    _fail_abandoned_imports()


def _move_pending_mails() -> None:
    op.execute("""
        WITH mails AS MATERIALIZED (
            SELECT id AS message_id, gen_random_uuid() AS mail_id, user_id, payload,
                payload ->> 'subject' = 'Tu código de Garita' AS is_reset_code
            FROM outbox_messages
            WHERE kind = 'mail' AND completed_at IS NULL
        ), inserted_mails AS (
            INSERT INTO pending_mails (id, user_id, purpose, recipient, subject, text, expires_at)
            SELECT mail_id, user_id, CASE WHEN is_reset_code THEN 'reset_code' ELSE 'support' END,
                payload ->> 'recipient', payload ->> 'subject', payload ->> 'text',
                CASE WHEN is_reset_code THEN coalesce(reset_codes.expires_at, now()) END
            FROM mails LEFT JOIN reset_codes USING (user_id)
        )
        UPDATE outbox_messages SET payload = jsonb_build_object('mail_id', mail_id)
        FROM mails WHERE id = message_id
    """)


def _fail_abandoned_imports() -> None:
    op.execute("""
        UPDATE candle_imports
        SET status = 'failed',
            error_message = 'La importación se interrumpió. Sube el archivo de nuevo.'
        WHERE status NOT IN ('completed', 'failed') AND NOT EXISTS (
            SELECT FROM outbox_messages WHERE payload ->> 'import_id' = candle_imports.id::text
        )
    """)
