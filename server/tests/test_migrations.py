"""Migrations that move stored data, run on the rows of the revision before them."""

import json
from datetime import timedelta
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import select, text

from dev.databases import create_temporary_database
from dev.settings import DevSettings
from garita.accounts.models import ResetCode
from garita.core.clock import get_current_time
from garita.core.database import Database
from garita.core.mail import Mail
from garita.core.migrations import run_alembic, upgrade_database
from garita.markets.models import CandleImport, CandleImportStatus
from tests.factories.accounts import create_user


@pytest.fixture
async def migrated_database():
    """A database of this test's own, since the test replaces its schema."""
    async with create_temporary_database(DevSettings().database_url, "garita_test") as url:
        database = Database(url)
        yield database
        await database.close()


@pytest.fixture
async def old_session(settings, migrated_database):
    """A session on an empty database at revision 0013."""
    async with migrated_database.begin() as session:
        await session.execute(text("DROP SCHEMA public CASCADE"))
        await session.execute(text("CREATE SCHEMA public"))
    await run_alembic(migrated_database, lambda config: command.upgrade(config, "0013"))
    async with migrated_database.create_session() as session:
        yield session


async def insert_message(session, kind, payload, user_id=None):
    await session.execute(
        text(
            "INSERT INTO outbox_messages (kind, payload, user_id, available_at, attempt_count) "
            "VALUES (:kind, :payload, :user_id, now(), 0)"
        ),
        {"kind": kind, "payload": json.dumps(payload), "user_id": user_id},
    )
    await session.commit()


async def test_upgrade_keeps_pending_mail_unless_its_code_has_expired(
    old_session, migrated_database, worker, services
):
    user = await create_user(old_session)
    support_mail = Mail(recipient=user.email, subject="Soporte de Garita: Duda", text="Hola")
    reset_mail = Mail(recipient=user.email, subject="Tu código de Garita", text="123456")
    for mail in (support_mail, reset_mail):
        await insert_message(old_session, "mail", mail.model_dump(), user.id)

    await upgrade_database(migrated_database)
    await worker.drain_outbox()

    assert services.mailer.sent_mails == [support_mail]


async def test_upgrade_keeps_a_reset_mail_whose_code_is_valid(
    old_session, migrated_database, worker, services
):
    user = await create_user(old_session)
    expires_at = get_current_time() + timedelta(minutes=10)
    old_session.add(
        ResetCode(user_id=user.id, code_hash="hash", attempt_count=0, expires_at=expires_at)
    )
    reset_mail = Mail(recipient=user.email, subject="Tu código de Garita", text="123456")
    await insert_message(old_session, "mail", reset_mail.model_dump(), user.id)

    await upgrade_database(migrated_database)
    await worker.drain_outbox()

    assert services.mailer.sent_mails == [reset_mail]


async def test_upgrade_fails_the_candle_imports_that_have_no_message(
    old_session, migrated_database
):
    queued_id, abandoned_id = uuid4(), uuid4()
    old_session.add_all(
        CandleImport(id=import_id, file_name="history.csv", symbol="XAUUSD", time_zone="UTC")
        for import_id in (queued_id, abandoned_id)
    )
    await insert_message(old_session, "candle_import", {"import_id": str(queued_id)})

    await upgrade_database(migrated_database)

    rows = await old_session.execute(select(CandleImport.id, CandleImport.status))
    assert dict(rows.all()) == {
        queued_id: CandleImportStatus.QUEUED,
        abandoned_id: CandleImportStatus.FAILED,
    }
