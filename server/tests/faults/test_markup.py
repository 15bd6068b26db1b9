"""Markup in every text column stays text in the console and on the public pages."""

import pytest
from sqlalchemy import Text, update

from garita.core.models import Base
from tests.faults.web_pages import crawl_console, read_forms, submit_form
from tests.helpers.console import parse_page

MARKUP = "'\"></textarea></title></select><img data-injected>"

EXCLUDED_COLUMN_NAMES = {
    # Rich text, which is sanitized when it is saved.
    "body",
    # Identifiers that the server generates or takes from a fixed list.
    "country",
    "cover_id",
    "currency",
    "key",
    "locale",
    "slug",
    "symbol",
    "time_zone",
    # Calendar figures, which are parsed when they are saved.
    "actual",
    "consensus",
    "previous",
}


@pytest.fixture
async def stored_markup(session, console, records):
    for table in Base.metadata.sorted_tables:
        values = {
            column: column + MARKUP
            for column in table.columns
            if isinstance(column.type, Text) and column.name not in EXCLUDED_COLUMN_NAMES
        }
        if values:
            await session.execute(update(table).values(values))
    await session.commit()


def list_injected_paths(responses):
    return [page.url.path for page in responses if parse_page(page).css("[data-injected]")]


async def test_console_shows_markup_as_text(console, stored_markup):
    pages = await crawl_console(console)

    assert list_injected_paths(pages) == []
    assert [page.url.path for page in pages if not page.is_success] == []
    assert any(MARKUP in parse_page(page).text() for page in pages)


async def test_public_pages_show_markup_as_text(client, records, stored_markup):
    pages = [await client.get(path) for path in (records.article.share_path, "/legal/privacy")]

    assert list_injected_paths(pages) == []
    assert all(MARKUP in parse_page(page).text() for page in pages)


async def test_refused_console_form_repeats_markup_as_text(console, records):
    responses = [
        await submit_form(
            console.client,
            form,
            {name: MARKUP for name in form.values if name not in ("csrf_token", "record_version")},
        )
        for page in await crawl_console(console)
        for form in read_forms(page, records.member.email)
        if set(form.values) != {"csrf_token"}
    ]

    assert list_injected_paths(responses) == []


@pytest.mark.parametrize("path", ["/account/delete", "/account/reset-code", "/console/login"])
async def test_public_form_repeats_markup_as_text(client, path):
    response = await client.post(path, data={"email": MARKUP})

    assert parse_page(response).css_first("input[name=email]").attrs["value"] == MARKUP
