"""JSON logs without personal data: no addresses, headers, URLs or exception messages."""

import time
import traceback

import structlog
from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict

from tilia.core.errors import InternalServerError
from tilia.core.metrics import REQUEST_DURATION
from tilia.core.problems import build_problem_response

logger = structlog.get_logger()


def describe_exception(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info=error` with its type and stack. Its message can quote users' input."""
    error = event.pop("exc_info", None)
    if isinstance(error, BaseException):
        event["error_type"] = type(error).__name__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            describe_exception,
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=structlog.WriteLoggerFactory(),
    )


class RequestLogMiddleware:
    """Times every request, logs writes and failures, and turns a crash into a problem document."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = time.perf_counter()
        status = 0

        async def send_message(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        except Exception as error:
            logger.error("request_crashed", exc_info=error)
            if not status:
                problem = InternalServerError(f"unhandled {type(error).__name__}")
                await build_problem_response(Request(scope), problem)(scope, receive, send_message)
        route_name = getattr(scope.get("route"), "name", "unmatched")
        duration_seconds = time.perf_counter() - started_at
        REQUEST_DURATION.labels(route_name, status).observe(duration_seconds)
        if scope["method"] != "GET" or status >= 400:
            logger.info(
                "request_finished",
                method=scope["method"],
                route=route_name,
                status=status,
                duration_ms=round(duration_seconds * 1000),
            )
