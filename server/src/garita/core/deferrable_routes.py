"""Keeps the app's background requests from delaying the screens that readers wait for."""

from collections.abc import AsyncIterator, Sequence

from anyio import CapacityLimiter
from fastapi import Depends, Request
from fastapi.routing import APIRoute, iter_route_contexts
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Receive, Scope, Send

from garita.core.error_handlers import create_error_response
from garita.core.errors import UnavailableError

MAX_RUNNING_COUNT = 4
# About half a second of work. A waiting request occupies one of the phone's few connections.
MAX_WAITING_COUNT = 100


class ServerBusyError(UnavailableError):
    """The request has not run, so the app sends it again whatever its method."""

    code = "server_busy"


async def acquire_slot(request: Request) -> AsyncIterator[None]:
    limiter: CapacityLimiter = request.app.state.deferrable_limiter
    async with limiter:
        yield


Deferrable = Depends(acquire_slot, scope="function")
"""For a route that every app calls at launch. Its path must have no parameter."""


class LoadSheddingMiddleware:
    """Refuses a Deferrable request while the queue is full, without the cost of routing it."""

    def __init__(self, app: ASGIApp, limiter: CapacityLimiter, routes: Sequence[BaseRoute]) -> None:
        self._app = app
        self._limiter = limiter
        self._operations = {
            (method, route.path)
            for route in iter_route_contexts(routes)
            if isinstance(route.original_route, APIRoute) and Deferrable in route.dependencies
            for method in route.methods or ()
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_deferrable = (scope.get("method"), scope.get("path")) in self._operations
        if is_deferrable and self._limiter.statistics().tasks_waiting >= MAX_WAITING_COUNT:
            error = ServerBusyError(f"{MAX_WAITING_COUNT} deferrable requests are already waiting")
            await create_error_response(Request(scope), error)(scope, receive, send)
        else:
            await self._app(scope, receive, send)
