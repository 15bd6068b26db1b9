"""Refuses an oversized request body before it is read whole."""

from collections.abc import Mapping

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from garita.core.error_handlers import create_error_response
from garita.core.errors import BodyTooLargeError

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_SIZE = MEGABYTE


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_sizes_by_path_prefix: Mapping[str, int]) -> None:
        self._app = app
        self._max_sizes_by_path_prefix = max_sizes_by_path_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_size = self._get_max_size(scope["path"])
        request = Request(scope)
        if int(request.headers.get("content-length", 0)) <= max_size:
            # Starlette counts the bytes of a body that declares no length.
            await RequestBodyLimitMiddleware(self._app, max_size)(scope, receive, send)
            return
        error = BodyTooLargeError(
            f"the request body must be at most {max_size} bytes",
            message=f"El contenido enviado supera el máximo de {max_size // MEGABYTE} MB.",
        )
        await create_error_response(request, error)(scope, receive, send)

    def _get_max_size(self, path: str) -> int:
        for path_prefix, max_size in self._max_sizes_by_path_prefix.items():
            if path.startswith(path_prefix):
                return max_size
        return DEFAULT_MAX_BODY_SIZE
