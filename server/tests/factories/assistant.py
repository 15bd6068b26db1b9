from garita.assistant.models import AnswerReport, AnswerReportReason, AssistantUsage
from garita.assistant.usage import get_day_start
from tests.factories.accounts import create_user


async def create_usage(session, user, count):
    session.add(AssistantUsage(user_id=user.id, date=get_day_start().date(), count=count))
    await session.commit()


async def create_report(session, **fields):
    defaults = {
        "user_id": (await create_user(session)).id,
        "reason": AnswerReportReason.INCORRECT,
        "question_text": "¿Qué es un pip?",
        "answer_text": "Una fruta.",
    }
    report = AnswerReport(**defaults | fields)
    session.add(report)
    await session.commit()
    return report
