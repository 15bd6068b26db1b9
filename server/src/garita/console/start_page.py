"""The start page, which counts the work that waits for an editor."""

from dataclasses import dataclass

from sqladmin import Admin
from sqladmin.authentication import login_required
from sqlalchemy import ColumnElement, func, select
from starlette.requests import Request
from starlette.responses import Response

from garita.articles.models import Article, ArticleStatus
from garita.assistant.models import AnswerReport
from garita.calendar.models import Indicator
from garita.console.context import begin_session
from garita.support.models import SupportTicket, TicketStatus


@dataclass(frozen=True, eq=False)
class WorkQueue:
    label: str
    path: str
    """The list of its rows, relative to the console."""
    condition: ColumnElement[bool]


WORK_QUEUES = [
    WorkQueue("Borradores", "articles?status=draft", Article.status == ArticleStatus.DRAFT),
    WorkQueue("Indicadores por revisar", "indicator/list", Indicator.needs_review.is_(True)),
    WorkQueue(
        "Solicitudes abiertas",
        "support-ticket/list?status=open",
        SupportTicket.status == TicketStatus.OPEN,
    ),
    WorkQueue("Respuestas por revisar", "answer-reports", AnswerReport.reviewed_at.is_(None)),
]


class AdminWithStartPage(Admin):
    @login_required
    async def index(self, request: Request) -> Response:
        subqueries = [
            select(func.count()).where(queue.condition).scalar_subquery() for queue in WORK_QUEUES
        ]
        async with begin_session(request) as session:
            counts = (await session.execute(select(*subqueries))).one()
        context = {"counts_by_queue": dict(zip(WORK_QUEUES, counts, strict=True))}
        return await self.templates.TemplateResponse(request, "sqladmin/index.html", context)
