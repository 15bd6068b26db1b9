"""Generated requests for an operation of the OpenAPI file, and variants of its valid request."""

import re
from dataclasses import asdict

import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from tests.faults import bad_values
from tests.faults.api_requests import (
    OPENAPI,
    ApiRequest,
    send_request,
)
from tests.faults.bad_values import is_server_error

EXAMPLE_COUNT = 8
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)

BAD_VALUES_BY_PATTERN = {
    r"\d{4}-\d\d-\d\dT.*": bad_values.BAD_INSTANTS,
    r"\d{4}-\d\d-\d\d": bad_values.BAD_DATES,
    r"\d{4}-\d\d": [date[:7] for date in bad_values.BAD_DATES],
    r"[\d.]+": bad_values.BAD_NUMBERS,
    r"[\da-f-]{36}": [bad_values.UNKNOWN_ID, bad_values.NUL_TEXT],
}
BAD_JSON_VALUES = [None, {bad_values.SURROGATE_TEXT: []}, float("inf")]


async def find_server_errors(client, operation, requests):
    return [
        f"{operation} {request!r:.400}"
        for request in requests
        if is_server_error(await send_request(client, operation, request))
    ]


def list_bad_requests(operation, valid_request):
    requests = [ApiRequest(**parts) for parts in list_variants(asdict(valid_request))]
    for mode in GenerationMode:
        requests += generate_requests(operation, mode, valid_request)
    return requests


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
