import pytest

from garita.calendar.service import select_events
from tests.factories.calendar import build_csv
from tests.helpers.console import parse_page

pytestmark = pytest.mark.usefixtures("shipped_content")

CPI_LINE = "CPI m/m,USD,01-13-2027,1:30pm,High,0.3%,0.2%"


async def upload_lines(console, *lines):
    return await console.submit("/calendar-import", files={"file": ("week.csv", build_csv(*lines))})


async def confirm_preview(console, preview):
    content = parse_page(preview).css_first("[name=encoded_content]").attributes["value"]
    return await console.post("/calendar-import/confirm", {"encoded_content": content})


async def test_preview_shows_the_events_and_stores_none(console, session):
    preview = await upload_lines(console, CPI_LINE)

    assert "IPC mensual" in preview.text
    assert await session.scalar(select_events()) is None


async def test_confirmation_imports_the_file_and_opens_its_week(console):
    response = await confirm_preview(console, await upload_lines(console, CPI_LINE))

    assert [link.text() for link in parse_page(response).css(".row-link")] == ["IPC mensual"]


async def test_preview_describes_a_changed_consensus(console):
    await confirm_preview(console, await upload_lines(console, CPI_LINE))

    preview = await upload_lines(console, CPI_LINE.replace("0.3%", "0.4%"))

    assert "Consenso: 0.3% → 0.4%" in preview.text


async def test_preview_flags_an_unknown_title_as_text(console):
    preview = await upload_lines(console, "<i>New</i> Index,USD,01-13-2027,1:30pm,Low,,")

    assert "<i>New</i> Index (USD)" in parse_page(preview).css_first(".notice-warning").text()


async def test_bad_row_is_reported_with_its_line_and_cause(console):
    response = await upload_lines(console, CPI_LINE, CPI_LINE.replace("1:30pm", "tarde"))

    assert response.status_code == 422
    assert "Línea 3: «tarde» no es una hora." in response.text


async def test_missing_file_asks_for_one(console):
    assert "Elige un archivo." in (await console.submit("/calendar-import")).text


async def test_json_with_a_lone_surrogate_is_rejected_with_its_item(console):
    content = (
        rb'[{"title": "A", "country": "\ud800", "date": "2022-08-14T10:00:00-04:00",'
        rb' "impact": "Low", "forecast": "", "previous": ""}]'
    )

    response = await console.submit("/calendar-import", {}, {"file": ("week.json", content)})

    assert "Evento 1: Country dice" in response.text
