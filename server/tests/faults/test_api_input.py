"""No input to an operation of the OpenAPI file produces a server error."""

import pytest

from tests.faults.api_requests import (
    OPENAPI,
    OPERATIONS,
    ApiRequest,
    build_valid_requests,
    create_conversation,
    send_request,
)
from tests.faults.bad_requests import find_server_errors, list_bad_requests

SESSION_ENDING_OPERATIONS = {"PUT /me/password", "DELETE /me", "POST /auth/reset-password"}


@pytest.fixture
async def valid_requests(api_client, records):
    return build_valid_requests(records, await create_conversation(api_client))


def list_read_operations():
    return [
        f"GET {path}"
        for path, methods in OPENAPI["paths"].items()
        if "get" in methods and path != "/updates/stream"
    ]


@pytest.mark.parametrize("operation", OPERATIONS)
async def test_bad_input_is_no_server_error(api_client, valid_requests, operation):
    requests = list_bad_requests(operation, valid_requests[operation])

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
