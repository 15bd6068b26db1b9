"""No input to a console page or a public web page produces a server error."""

import re
from urllib.parse import quote

import pytest

from garita.console.app import VIEWS
from tests.faults import bad_values
from tests.faults.bad_values import NUL_TEXT, encode_text, is_server_error
from tests.faults.web_pages import (
    ID_PATTERN,
    PageForm,
    crawl_console,
    get_page_kind,
    read_forms,
    submit_form,
)
from tests.helpers.console import ConsoleClient
from tests.helpers.routes import list_api_routes

BAD_VALUES_BY_INPUT_TYPE = {
    "checkbox": [NUL_TEXT],
    "date": bad_values.BAD_DATES,
    "datetime-local": [instant[:16] for instant in bad_values.BAD_INSTANTS],
    "hidden": [NUL_TEXT],
    "number": bad_values.BAD_NUMBERS,
    "select": ["", NUL_TEXT],
}
# The entries of a list of fields share their parser, so only the first is tried.
LATER_LIST_ENTRY_PATTERN = re.compile(r"-[1-9]")
BAD_PARAMETER_VALUES = [NUL_TEXT, "-1", "9" * 30, "0001-01-01", "9999-12-31"]
BAD_PATH_VALUES = [NUL_TEXT, bad_values.SURROGATE_TEXT, bad_values.UNKNOWN_ID, "ñ" * 900]
STATE_INPUT_NAMES = {"record_version", "version", "article_id"}
SQLADMIN_LIST_PARAMETERS = ["page", "pageSize", "search", "sortBy", "sort"]
SQLADMIN_PATHS = ["details/1", "export/csv", "import", "ajax/lookup", "delete", "create", "edit/1"]


@pytest.fixture
async def console_pages(console, records):

    return await crawl_console(console)


def describe_request(response):
    request = response.history[0].request if response.history else response.request
    return f"{request.method} {request.url!s:.200}"


async def find_form_errors(client, page_url, form_index, email):
    """Submit the form once for each bad value of each input."""

    async def load_form():
        return read_forms(await client.get(page_url), email)[form_index]

    errors = []
    form = await load_form()
    for name, input_type in form.input_types.items():
        if LATER_LIST_ENTRY_PATTERN.search(name):
            continue
        for value in BAD_VALUES_BY_INPUT_TYPE.get(input_type, bad_values.BAD_TEXTS):
            response = await submit_form(client, form, {name: value})
            if is_server_error(response):
                errors.append(f"{describe_request(response)} {name}={value!r:.40}")
            if response.history:
                # A save changes the version and the id that a form carries.
                saved_values = (await load_form()).values
                form.values |= {
                    key: saved_values[key] for key in STATE_INPUT_NAMES & {*form.values}
                }
    return errors


async def test_crawl_reaches_every_console_section(console_pages):
    paths = {page.url.path for page in console_pages if page.is_success}

    assert [
        view.identity
        for view in VIEWS
        if not {f"/console/{view.identity}", f"/console/{view.identity}/list"} & paths
    ] == []


async def test_bad_value_in_a_console_form(console, console_pages, records):
    email = records.member.email
    form_locations = {
        (form.method, get_page_kind(form.url)[0], *form.values): (page.url, index)
        for page in console_pages
        for index, form in enumerate(read_forms(page, email))
        # A form with only the CSRF token is a button that removes a record or signs out.
        if set(form.values) != {"csrf_token"}
    }

    errors = []
    for page_url, form_index in form_locations.values():
        errors += await find_form_errors(console.client, page_url, form_index, email)

    assert errors == []


async def test_bad_query_parameter_in_the_console(console, console_pages):
    parameters = {(page.url.path, name) for page in console_pages for name in page.url.params}
    parameters |= {
        (page.url.path, name)
        for page in console_pages
        for name in SQLADMIN_LIST_PARAMETERS
        if page.url.path.endswith("/list")
    }

    responses = [
        await console.client.get(path, params={name: value}, follow_redirects=True)
        for path, name in sorted(parameters)
        for value in BAD_PARAMETER_VALUES
    ]

    assert [describe_request(item) for item in responses if is_server_error(item)] == []


async def test_bad_id_in_a_console_path(console, console_pages, records):
    requests = {("GET", page.url.path) for page in console_pages} | {
        (form.method, form.url.path)
        for page in console_pages
        for form in read_forms(page, records.member.email)
    }
    templates = {
        (method, ID_PATTERN.sub("{}", path)) for method, path in requests if ID_PATTERN.search(path)
    }
    values = await console.read_hidden_values("/")

    responses = [
        await console.client.request(
            method, template.format(quote(encode_text(value))), data=values, follow_redirects=True
        )
        for method, template in sorted(templates)
        for value in BAD_PATH_VALUES
    ]

    assert [describe_request(item) for item in responses if is_server_error(item)] == []


async def test_sqladmin_route_that_the_console_does_not_link(console, console_pages):
    list_paths = {page.url.path for page in console_pages if page.url.path.endswith("/list")}

    responses = [
        await console.client.get(list_path.removesuffix("list") + path)
        for list_path in sorted(list_paths)
        for path in SQLADMIN_PATHS
    ]

    assert [describe_request(item) for item in responses if is_server_error(item)] == []


async def test_bad_value_in_a_public_path(app, api_client):
    templates = [
        route.path
        for route in list_api_routes(app)
        if not route.include_in_schema and "{" in route.path
    ]

    responses = [
        await api_client.get(re.sub(r"\{\w+\}", quote(encode_text(value)), template))
        for template in [*templates, "/static/{path}", "/console/statics/{path}"]
        for value in BAD_PATH_VALUES
    ]

    assert [describe_request(item) for item in responses if is_server_error(item)] == []


async def test_bad_value_in_a_public_form(app, api_client, records):
    values = {"email": records.member.email, "password": "wrong password", "code": "123456"}
    values |= await ConsoleClient(api_client).read_hidden_values("/login")
    paths = [
        route.path
        for route in list_api_routes(app)
        if not route.include_in_schema and "POST" in route.methods
    ]

    responses = [
        await submit_form(api_client, PageForm("POST", path, values, {}), {name: value})
        for path in [*paths, "/console/login"]
        for name in values
        for value in bad_values.BAD_TEXTS
    ]

    assert [describe_request(item) for item in responses if is_server_error(item)] == []


@pytest.mark.parametrize(
    "header_name", ["Authorization", "X-API-Key", "Cookie", "If-None-Match", "Range"]
)
async def test_bad_header(api_client, records, header_name):
    value = {"Authorization": b"Bearer \xff", "Cookie": b"garita_console=\xff"}.get(
        header_name, b"\xff"
    )
    headers = {header_name: value}

    responses = [
        await api_client.get("/articles", headers=headers),
        await api_client.get(f"/course/videos/{records.lesson.video_id}", headers=headers),
        await api_client.get("/console/", headers=headers),
        await api_client.post("/ingest/sentiment", json={}, headers=headers),
    ]

    assert [describe_request(item) for item in responses if is_server_error(item)] == []
