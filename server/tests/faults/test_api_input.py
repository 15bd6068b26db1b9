"""No input to an operation of the OpenAPI file produces a server error."""

import re
from dataclasses import asdict

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from tests.faults import bad_values
from tests.faults.api_requests import (
    OPENAPI,
    OPERATIONS,
    ApiRequest,
    build_valid_requests,
    create_conversation,
    send_request,
)
from tests.faults.bad_values import is_server_error

EXAMPLE_COUNT = 8
SESSION_ENDING_OPERATIONS = {"PUT /me/password", "DELETE /me", "POST /auth/reset-password"}
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)

BAD_VALUES_BY_PATTERN = {
    r"\d{4}-\d\d-\d\dT.*": bad_values.BAD_INSTANTS,
    r"\d{4}-\d\d-\d\d": bad_values.BAD_DATES,
    r"\d{4}-\d\d": [date[:7] for date in bad_values.BAD_DATES],
    r"[\d.]+": bad_values.BAD_NUMBERS,
    r"[\da-f-]{36}": [bad_values.UNKNOWN_ID, bad_values.NUL_TEXT],
}
BAD_JSON_VALUES = [None, {bad_values.SURROGATE_TEXT: []}, float("inf")]


@pytest.fixture
async def valid_requests(api_client, records):
    return build_valid_requests(records, await create_conversation(api_client))


async def find_server_errors(client, operation, requests):
    return [
        f"{operation} {request!r:.400}"
        for request in requests
        if is_server_error(await send_request(client, operation, request))
    ]


def list_read_operations():
    return [
        f"GET {path}"
        for path, methods in OPENAPI["paths"].items()
        if "get" in methods and path != "/updates/stream"
    ]


def generate_requests(operation, mode, valid_request):
    method, path = operation.split()
    requests = []

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(SCHEMA[path][method].as_strategy(mode))
    def collect_request(case):
        body = case.body if isinstance(case.body, dict | list | str | int | float) else None
        requests.append(ApiRequest(case.path_parameters or {}, case.query or {}, body))
        if valid_request.path and body:
            requests.append(ApiRequest(valid_request.path, body=body))

    collect_request()
    return requests


def list_bad_values(name, valid_value):
    if name == "cursor":
        return bad_values.BAD_CURSORS
    for pattern, values in BAD_VALUES_BY_PATTERN.items():
        if re.fullmatch(pattern, str(valid_value)):
            return values
    return bad_values.BAD_TEXTS


def list_variants(value, name=""):
    """Yield copies of value that each have one scalar replaced with a bad one."""
    if isinstance(value, dict):
        for key, member in value.items():
            yield from ({**value, key: variant} for variant in list_variants(member, key))
    elif isinstance(value, list):
        yield value * 2
        for index, item in enumerate(value):
            for variant in list_variants(item, name):
                yield [*value[:index], variant, *value[index + 1 :]]
    elif value is not None:
        yield from [*list_bad_values(name, value), *BAD_JSON_VALUES]


@pytest.mark.parametrize("operation", OPERATIONS)
async def test_bad_input_is_no_server_error(api_client, valid_requests, operation):
    valid_request = valid_requests[operation]
    requests = [ApiRequest(**parts) for parts in list_variants(asdict(valid_request))]
    for mode in GenerationMode:
        requests += generate_requests(operation, mode, valid_request)

    errors = await find_server_errors(api_client, operation, requests)
    # A stored value can break a later read.
    for read_operation in [] if operation.startswith("GET") else list_read_operations():
        read_request = valid_requests.get(read_operation, ApiRequest())
        errors += await find_server_errors(api_client, read_operation, [read_request])

    assert errors == []


async def test_base_requests_are_valid(api_client, valid_requests):
    """An invalid base request would stop every variant at validation."""
    responses = {
        operation: await send_request(api_client, operation, valid_requests[operation])
        for operation in sorted(OPERATIONS, key=lambda name: name.startswith("DELETE"))
        if operation not in SESSION_ENDING_OPERATIONS
    }

    assert {name: item.text for name, item in responses.items() if not item.is_success} == {}
