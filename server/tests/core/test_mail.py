import pytest
from sqlalchemy import select

from garita.core.mail import Mail, MailPurpose, PendingMail, enqueue_mail
from garita.core.outbox import OutboxMessage
from tests.factories.accounts import create_user
from tests.helpers.outbox import exhaust_attempts


class FailingMailer:
    async def send_mail(self, _mail):
        raise ConnectionError


@pytest.fixture
def services(services, mailer):
    services.mailer = mailer
    return services


@pytest.fixture(autouse=True)
async def pending_mail(session):
    user = await create_user(session)
    mail = Mail(recipient=user.email, subject="Soporte", text="Hola")
    await enqueue_mail(session, mail, user_id=user.id, purpose=MailPurpose.SUPPORT)
    await session.commit()


@pytest.mark.parametrize("mailer", [None])
async def test_mail_is_discarded_without_a_mailer(session, worker):
    await worker.drain_outbox()

    assert await session.scalar(select(OutboxMessage.completed_at)) is not None


@pytest.mark.parametrize("mailer", [None, FailingMailer()])
async def test_undeliverable_mail_is_deleted(session, worker):
    await exhaust_attempts(worker)

    assert await session.scalar(select(PendingMail)) is None
