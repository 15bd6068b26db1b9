"""Follows the links of server-rendered pages and fills in their forms."""

import re
from collections import deque
from dataclasses import dataclass
from urllib.parse import urlencode

from garita.core.clock import get_current_time
from tests.faults.bad_values import encode_text
from tests.helpers.console import parse_page

ID_PATTERN = re.compile(r"[\da-f]{8}-[\da-f-]{27}")

# Valid values that the input's type does not suggest.
VALUES_BY_INPUT_NAME = {
    "actual": "0.4",
    "body": "<p>Texto de prueba</p>",
    "first_day": "2020-03-02",
    "join_url": "https://example.com/sesion",
    "levels-0-label": "Soporte",
    "levels-0-price": "2650",
    "probabilities-3": "100",
    "start_time": "2020-03-02T10:00",
    "summary": "Resumen de prueba",
    "symbol": "XAUUSD",
    "timeframe": "1h",
    "title": "Título de prueba",
}


@dataclass
class PageForm:
    method: str
    url: object
    values: dict
    input_types: dict


async def crawl_console(console):
    """Return a response for each kind of page that links reach from the start page."""
    responses = {}
    pending_urls = deque([console.client.base_url.join("/console/")])
    while pending_urls:
        url = pending_urls.popleft()
        page_kind = get_page_kind(url)
        if page_kind not in responses:
            response = responses[page_kind] = await console.client.get(url, follow_redirects=True)
            links = [url.join(node.attrs["href"]) for node in parse_page(response).css("a[href]")]
            pending_urls += [
                link
                for link in links
                if link.host == url.host and link.path.startswith("/console/")
            ]
    return list(responses.values())


def get_page_kind(url):
    """Pages of one kind differ only in an id or in the values of their query parameters."""
    return ID_PATTERN.sub("{id}", url.path), frozenset(url.params)


def read_forms(response, email):
    """Return the page's forms, with a plausible value in each empty text input."""
    forms = []
    for form in parse_page(response).css("form"):
        inputs = [
            node
            for node in form.css("input[name], select[name], textarea[name], button[name]")
            if node.attrs.get("type") != "file"
        ]
        forms.append(
            PageForm(
                method=form.attrs.get("method", "get").upper(),
                url=response.url.join(form.attrs.get("action") or ""),
                values={node.attrs["name"]: _get_value(node, email) for node in inputs},
                input_types={node.attrs["name"]: _get_input_type(node) for node in inputs},
            )
        )
    return forms


async def submit_form(client, form, changed_values):
    # Without this value, SQLAdmin redirects to the creation form after a save.
    values = {**form.values, "save": "Save", **changed_values}
    content = urlencode({name: encode_text(value) for name, value in values.items()})
    if form.method == "GET":
        return await client.get(form.url.copy_with(query=content.encode()), follow_redirects=True)
    return await client.post(
        form.url,
        content=content,
        headers={"Content-Type": "application/x-www-form-urlencoded"},
        follow_redirects=True,
    )


def _get_input_type(node):
    if node.attrs.get("inputmode") in ("decimal", "numeric"):
        return "number"
    return "select" if node.tag in ("select", "button") else node.attrs.get("type", "text")


def _get_value(node, email):
    if value := {**VALUES_BY_INPUT_NAME, "email": email}.get(node.attrs["name"]):
        return value
    if node.tag == "select":
        option = node.css_first("option[selected]") or node.css("option")[-1]
        return option.attrs.get("value") or ""
    if value := node.text() if node.tag == "textarea" else node.attrs.get("value"):
        return value
    next_year = get_current_time().year + 1
    return {
        "date": f"{next_year}-03-02",
        "datetime-local": f"{next_year}-03-02T10:00",
        "hidden": "",
        "number": "1" if "required" in node.attrs else "",
    }.get(_get_input_type(node), "Texto de prueba" if "required" in node.attrs else "")
