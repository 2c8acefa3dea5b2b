"""Refuses an upload without a session before its body is read."""

from collections.abc import Collection

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from tilia.core.problems import UNAVAILABLE_ERROR_TYPES, handle_exception
from tilia.staff.dependencies import get_session_owner
from tilia.staff.errors import SessionRequiredError


class UploadGuardMiddleware:
    """FastAPI spools a multipart body, of up to 100 MB, to disk before it runs a route's guard."""

    def __init__(self, app: ASGIApp, paths: Collection[str]) -> None:
        self.app = app
        self.paths = paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["path"] in self.paths:
            request = Request(scope)
            try:
                await get_session_owner(request)
            except (SessionRequiredError, *UNAVAILABLE_ERROR_TYPES) as error:
                response = await handle_exception(request, error)
                await response(scope, receive, send)
                return
        await self.app(scope, receive, send)
