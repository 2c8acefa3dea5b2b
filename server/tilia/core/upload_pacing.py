"""Keeps simultaneous uploads from delaying other requests."""

from asyncio import sleep
from collections.abc import Collection
from time import monotonic

from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BYTES_PER_SECOND = 50_000_000


class UploadPacingMiddleware:
    """Hands the chunks of all uploads on one at a time, at MAX_BYTES_PER_SECOND in total.

    Bodies are parsed on the event loop. Unpaced, every other request would wait at each of its
    `await`s for one chunk of every upload.
    """

    def __init__(self, app: ASGIApp, paths: Collection[str]) -> None:
        self.app = app
        self.paths = paths
        self._next_chunk_time = 0.0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def receive_paced() -> Message:
            message = await receive()
            await sleep(self._reserve_delay(len(message.get("body", b""))))
            return message

        is_upload = scope["type"] == "http" and scope["path"] in self.paths
        await self.app(scope, receive_paced if is_upload else receive, send)

    def _reserve_delay(self, byte_count: int) -> float:
        """Queue a chunk of `byte_count` bytes, and return the seconds until its turn."""
        now = monotonic()
        chunk_time = max(now, self._next_chunk_time)
        self._next_chunk_time = chunk_time + byte_count / MAX_BYTES_PER_SECOND
        return chunk_time - now
