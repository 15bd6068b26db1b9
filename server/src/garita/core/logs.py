"""Structured logs: one JSON object a line, on standard error."""

import logging
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import Processor


def configure_logging(renderer: Processor | None = None, level: int = logging.INFO) -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer or structlog.processors.JSONRenderer(),
            foreign_pre_chain=shared_processors,
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    # httpx logs each URL, and a push or purchase URL holds a token.
    for logger_name in ("httpx", "apscheduler"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Logs a request's route template, never its query, headers or path values."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._logger = structlog.get_logger()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        has_response_started = False

        async def send_and_log(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                self._log_request(scope, message["status"], start_time)
            await send(message)

        try:
            await self._app(scope, receive, send_and_log)
        except Exception:
            # Starlette sends this response from outside every middleware.
            if not has_response_started:
                self._log_request(scope, 500, start_time)
            raise

    def _log_request(self, scope: Scope, status: int, start_time: float) -> None:
        self._logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
