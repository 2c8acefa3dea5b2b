"""Request body limits."""

from collections.abc import Mapping

from fastapi import Request
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from tilia.core.problems import build_problem_response, create_body_too_large_error

MEGABYTE = 2**20
DEFAULT_BODY_LIMIT = MEGABYTE


class BodyLimitMiddleware:
    """Applies Starlette's limit by path, and refuses with a problem document, not plain text."""

    def __init__(self, app: ASGIApp, limits_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return
        request = Request(scope)
        limit = self.limits_by_path.get(scope["path"], DEFAULT_BODY_LIMIT)
        if int(request.headers.get("content-length", 0)) > limit:
            response = build_problem_response(request, create_body_too_large_error(limit))
            await response(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, limit)(scope, receive, send)
