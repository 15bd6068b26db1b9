from garita.core.pagination import DEFAULT_PAGE_SIZE
from tests.factories.assistant import create_report
from tests.helpers.console import parse_page


def list_answers(response):
    return [node.text() for node in parse_page(response).css(".report-answer")]


async def test_reported_markup_stays_text(console, session):
    await create_report(session, answer_text="<script>alert(1)</script>")

    assert list_answers(await console.get("/answer-reports")) == ["<script>alert(1)</script>"]


async def test_reviewed_report_moves_to_the_reviewed_list(console, session):
    report = await create_report(session)

    pending_response = await console.post(f"/answer-reports/{report.id}/review")

    assert list_answers(pending_response) == []
    assert list_answers(await console.get("/answer-reports?status=reviewed")) == ["Una fruta."]


async def test_older_reports_are_on_the_next_page(console, session):
    for index in range(DEFAULT_PAGE_SIZE + 1):
        await create_report(session, answer_text=str(index))
    first_page = parse_page(await console.get("/answer-reports"))

    response = await console.client.get(first_page.css_first(".pagination a").attributes["href"])

    assert list_answers(response) == ["0"]


async def test_reports_need_an_editor_session(client, session):
    await create_report(session)

    response = await client.get("/console/answer-reports", follow_redirects=True)

    assert response.url.path == "/console/login"
