from sqladmin import expose
from sqladmin.flash import Flash
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.assistant.models import AnswerReportReason
from garita.assistant.reports import list_reports, mark_report_reviewed
from garita.console.context import begin_session
from garita.console.sections import ConsolePage, ConsoleSection

LABELS_BY_REASON = {
    AnswerReportReason.INCORRECT: "Incorrecta o confusa",
    AnswerReportReason.ADVICE: "Recomienda comprar o vender",
    AnswerReportReason.OFFENSIVE: "Ofensiva o inapropiada",
    AnswerReportReason.OTHER: "Otro motivo",
}


class AnswerReportsPage(ConsolePage):
    name = "Respuestas reportadas"
    description = "Respuestas del asistente que los lectores marcaron para revisión."
    category = "Miembros"
    icon = "ti ti-flag"

    @expose("/answer-reports", identity="answer-reports")
    async def show_reports(self, request: Request) -> Response:
        is_reviewed = request.query_params.get("status") == "reviewed"
        async with begin_session(request) as session:
            reports, next_cursor = await list_reports(
                session, is_reviewed=is_reviewed, cursor=request.query_params.get("cursor")
            )
        return await self.render_page(
            request,
            "assistant/reports.html",
            reports=reports,
            next_cursor=next_cursor,
            is_reviewed=is_reviewed,
            labels_by_reason=LABELS_BY_REASON,
        )

    @expose("/answer-reports/{report_id:uuid}/review", identity="review-report", methods=["POST"])
    async def review_report(self, request: Request) -> Response:
        async with begin_session(request) as session:
            await mark_report_reviewed(session, request.path_params["report_id"])
        Flash.success(request, "Reporte marcado como revisado.")
        return RedirectResponse(request.url_for("admin:view-answer-reports"), 303)


VIEWS: list[type[ConsoleSection]] = [AnswerReportsPage]
