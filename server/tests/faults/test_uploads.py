"""Each console form with a file input refuses an oversized body before reading it whole."""

import pytest

from garita.core.body_limit import MEGABYTE
from tests.faults.bad_values import is_server_error
from tests.faults.web_pages import crawl_console, read_forms
from tests.helpers.console import parse_page

CHUNK = bytes(MEGABYTE)
HEADERS = {"Content-Type": "multipart/form-data; boundary=b", "Accept": "text/html"}


class EndlessUpload:
    """A multipart body with one file that never ends."""

    def __init__(self):
        self.sent_size = 0

    async def __aiter__(self):
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n'
        while True:
            self.sent_size += len(CHUNK)
            yield CHUNK


@pytest.fixture
async def max_file_sizes(console, records):
    """The limit that each upload form announces, by path."""
    sizes = {
        page.url.path: int(node.attrs["data-max-size"])
        for page in await crawl_console(console)
        for node in parse_page(page).css("input[type=file]")
    }
    assert sizes
    return sizes


async def test_declared_oversized_upload_is_not_read(console, max_file_sizes):
    for path, max_size in max_file_sizes.items():
        upload = EndlessUpload()
        headers = {**HEADERS, "Content-Length": str(max_size + 2 * MEGABYTE)}

        response = await console.client.post(path, content=upload, headers=headers)

        assert (path, response.status_code, upload.sent_size) == (path, 413, 0)


async def test_upload_of_the_announced_size_is_not_refused(console, max_file_sizes):
    for path, max_size in max_file_sizes.items():
        headers = {**HEADERS, "Content-Length": str(max_size + 1000)}

        response = await console.client.post(path, content=b"--b--\r\n", headers=headers)

        # 403 is the CSRF check, which runs after the size check.
        assert (path, response.status_code) == (path, 403)


async def test_upload_without_a_length_stops_at_the_limit(console, max_file_sizes):
    """The larger limits share the code, and would write hundreds of megabytes."""
    for path, max_size in max_file_sizes.items():
        if max_size > 20 * MEGABYTE:
            continue
        upload = EndlessUpload()

        response = await console.client.post(path, content=upload, headers=HEADERS)

        assert (path, response.status_code) == (path, 413)
        assert upload.sent_size <= max_size + 2 * MEGABYTE


async def test_upload_without_a_session_is_not_read(client, max_file_sizes):
    for path in max_file_sizes:
        upload = EndlessUpload()

        response = await client.post(path, content=upload, headers=HEADERS)

        assert (path, response.is_redirect, upload.sent_size) == (path, True, 0)


async def test_sign_in_form_has_the_default_limit(client):
    upload = EndlessUpload()

    response = await client.post("/console/login", content=upload, headers=HEADERS)

    assert (response.status_code, upload.sent_size) == (413, MEGABYTE)


async def test_file_in_place_of_any_input_is_no_server_error(console, records):
    failed_inputs = []
    for page in await crawl_console(console):
        for form in read_forms(page, records.member.email):
            for name in form.values if form.method == "POST" and len(form.values) > 1 else ():
                values = {key: value for key, value in form.values.items() if key != name}
                response = await console.client.post(form.url, data=values, files={name: b"x"})
                if is_server_error(response):
                    failed_inputs.append((form.url.path, name))

    assert failed_inputs == []
