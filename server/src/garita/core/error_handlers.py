"""Turns every failure of a request into the one error shape, or into a page for a browser."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from garita.core.database import translate_database_error
from garita.core.errors import (
    BodyTooLargeError,
    DomainError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)
from garita.core.pages import render_error_page
from garita.core.schemas import ErrorResponse

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server could not answer."},
}

MAX_REPORTED_ISSUES = 20
MESSAGES_BY_ISSUE_TYPE = {
    "missing": "Este campo es obligatorio.",
    "string_too_short": "Escribe al menos {min_length} caracteres.",
    "string_too_long": "Escribe como máximo {max_length} caracteres.",
    "greater_than": "Debe ser mayor que {gt}.",
    "greater_than_equal": "Debe ser {ge} o más.",
    "less_than": "Debe ser menor que {lt}.",
    "less_than_equal": "Debe ser {le} o menos.",
}
ERRORS_BY_STATUS: dict[int, type[DomainError]] = {404: NotFoundError, 413: BodyTooLargeError}

logger = structlog.get_logger()


def add_error_handlers(app: FastAPI) -> None:
    for error_class in (
        DomainError,
        RequestValidationError,
        HTTPException,
        SQLAlchemyError,
        Exception,
    ):
        app.add_exception_handler(error_class, _handle_error)


def create_error_response(request: Request, error: DomainError) -> Response:
    if "text/html" in request.headers.get("accept", ""):
        return render_error_page(error)
    body = ErrorResponse(
        code=error.code,
        detail=error.detail.encode(errors="backslashreplace").decode(),
        message=error.message,
        fields={to_camel(name): text for name, text in error.fields.items()} or None,
    )
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def convert_to_domain_error(error: Exception) -> DomainError:
    if isinstance(error, DomainError):
        return error
    if isinstance(error, RequestValidationError):
        issues = error.errors()[:MAX_REPORTED_ISSUES]
        return InvalidInputError(
            "; ".join(f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in issues),
            fields={str(issue["loc"][-1]): _describe_issue(issue) for issue in issues},
        )
    if isinstance(error, HTTPException):
        error_class = ERRORS_BY_STATUS.get(error.status_code, DomainError)
        domain_error = error_class(error.detail, headers=error.headers)
        domain_error.status_code = error.status_code
        return domain_error
    if database_error := translate_database_error(error):
        return database_error
    logger.error("unhandled_error", exc_info=error)
    return InternalError("unhandled error; see the server log")


async def _handle_error(request: Request, error: Exception) -> Response:
    domain_error = convert_to_domain_error(error)
    if isinstance(domain_error, UnavailableError):
        logger.warning("service_unavailable", code=domain_error.code, detail=domain_error.detail)
    return create_error_response(request, domain_error)


def _describe_issue(issue: Mapping[str, Any]) -> str:
    context = issue.get("ctx", {})
    issue_type = "missing" if context.get("min_length") == 1 else issue["type"]
    return MESSAGES_BY_ISSUE_TYPE.get(issue_type, "Este valor no es válido.").format_map(context)
