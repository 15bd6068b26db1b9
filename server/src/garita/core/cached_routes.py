"""Answers the routes marked with cache_response from the response cache, before routing."""

import hashlib
import re
from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from fastapi.routing import iter_route_contexts
from starlette.datastructures import Headers, MutableHeaders
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from garita.core.response_cache import RenderedResponse, ResponseCache, Topics

EndpointT = TypeVar("EndpointT", bound=Callable[..., Any])

TOPICS_BY_ENDPOINT: dict[Callable[..., Any], Topics] = {}
VARY_HEADER = (b"vary", b"Authorization")


def cache_response(*topics: str) -> Callable[[EndpointT], EndpointT]:
    """Cache a GET route by its URL until one of topics is invalidated, for a minute at most.

    The cached copy is rendered without request headers, so it cannot depend on the caller. One
    with `Vary: Authorization` is for guests only: a request with a token runs the route instead.
    """

    def register_endpoint(endpoint: EndpointT) -> EndpointT:
        TOPICS_BY_ENDPOINT[endpoint] = topics
        return endpoint

    return register_endpoint


class CachedRoutesMiddleware:
    def __init__(self, app: ASGIApp, cache: ResponseCache, routes: Sequence[BaseRoute]) -> None:
        self._app = app
        self._cache = cache
        self._cached_paths: list[tuple[re.Pattern[str], Topics]] = [
            (route.path_regex, TOPICS_BY_ENDPOINT[route.endpoint])
            for route in iter_route_contexts(routes)
            if route.endpoint in TOPICS_BY_ENDPOINT
        ]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        topics = self._find_topics(scope)
        if topics is None:
            await self._app(scope, receive, send)
            return
        key = f"{scope['path']!r}{scope['query_string']!r}"
        response = await self._cache.get_or_render(key, topics, lambda: self._render(scope))
        if VARY_HEADER in response.headers and "authorization" in Headers(scope=scope):
            await self._app(scope, receive, send)
            return
        if response.status_code == 200 and _has_matching_etag(scope, response.etag):
            response = RenderedResponse(304, [(b"etag", response.etag)], b"", response.etag)
        await send(
            {
                "type": "http.response.start",
                "status": response.status_code,
                "headers": response.headers.copy(),
            }
        )
        await send({"type": "http.response.body", "body": response.body})

    def _find_topics(self, scope: Scope) -> Topics | None:
        if scope["type"] == "http" and scope["method"] == "GET":
            for path_pattern, topics in self._cached_paths:
                if path_pattern.match(scope["path"]):
                    return topics
        return None

    async def _render(self, scope: Scope) -> RenderedResponse:
        messages: list[Message] = []

        async def receive_empty_body() -> Message:
            return {"type": "http.request"}

        async def collect_message(message: Message) -> None:
            messages.append(message)

        await self._app({**scope, "headers": []}, receive_empty_body, collect_message)
        start_message, *body_messages = messages
        body = b"".join(message["body"] for message in body_messages)
        etag = f'"{hashlib.blake2b(body, digest_size=12).hexdigest()}"'.encode()
        headers = MutableHeaders(raw=[*start_message["headers"], (b"etag", etag)])
        headers.setdefault("cache-control", "no-cache")
        return RenderedResponse(start_message["status"], headers.raw, body, etag)


def _has_matching_etag(scope: Scope, etag: bytes) -> bool:
    return any(name == b"if-none-match" and etag in value for name, value in scope["headers"])
