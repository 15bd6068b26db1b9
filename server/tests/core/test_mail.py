from sqlalchemy import select

from garita.core.mail import Mail, enqueue_mail
from garita.core.outbox import OutboxMessage
from garita.worker import create_worker
from tests.factories.accounts import create_user


async def test_mail_is_discarded_without_a_mailer(settings, services, session):
    user = await create_user(session)
    mail = Mail(recipient=user.email, subject="Soporte", text="Hola")
    await enqueue_mail(session, mail, user_id=user.id)
    await session.commit()
    services.mailer = None
    worker = create_worker(settings, services)

    await worker.drain_outbox()
    await worker.database.close()

    assert await session.scalar(select(OutboxMessage.completed_at)) is not None
