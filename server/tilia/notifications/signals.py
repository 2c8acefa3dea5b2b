"""Tells connected devices that the notification log has grown. A signal carries no content."""

import asyncio
import json
from contextlib import suppress

from starlette.types import ASGIApp, Receive, Scope, Send

from tilia.core.listener import database_listener
from tilia.notifications.log import NOTIFICATION_CHANNEL

SOCKET_PATH = "/api/v1/notifications/socket"
# Devices fetch after a random delay of up to this much per open socket: 200 requests a second.
FETCH_INTERVAL_MS = 5
# Bounds a process's memory. A refused device retries with backoff, and still fetches on launch.
MAX_SOCKET_COUNT = 20_000


class SignalBroadcaster:
    def __init__(self) -> None:
        self._send_functions: set[Send] = set()
        self._is_pending = False
        self._broadcast_task: asyncio.Task[None] | None = None

    async def serve_socket(self, receive: Receive, send: Send) -> None:
        await receive()  # websocket.connect
        if len(self._send_functions) >= MAX_SOCKET_COUNT:
            await send({"type": "websocket.close"})
            return
        await send({"type": "websocket.accept"})
        self._send_functions.add(send)
        try:
            # Clients send nothing: the next event, a message or a disconnect, ends the socket.
            await receive()
        finally:
            self._send_functions.discard(send)

    def request_broadcast(self) -> None:
        """Signal every socket soon. Requests made in the meantime share that broadcast."""
        self._is_pending = True
        if self._broadcast_task is None or self._broadcast_task.done():
            self._broadcast_task = asyncio.create_task(self._broadcast_signals())

    async def _broadcast_signals(self) -> None:
        while self._is_pending:
            self._is_pending = False
            text = json.dumps({"maxDelayMs": len(self._send_functions) * FETCH_INTERVAL_MS})
            for send in list(self._send_functions):
                # A send only waits when unread signals fill the client's buffer, so that client is
                # skipped. The ASGI server raises OSError or RuntimeError for a closing socket.
                with suppress(TimeoutError, OSError, RuntimeError):
                    async with asyncio.timeout(0):
                        await send({"type": "websocket.send", "text": text})


signal_broadcaster = SignalBroadcaster()
database_listener.subscribe_channel(NOTIFICATION_CHANNEL, signal_broadcaster.request_broadcast)


class SignalSocketMiddleware:
    """Serves the socket ahead of the router, whose call stack would cost each one 12 kB more."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket" and scope["path"] == SOCKET_PATH:
            await signal_broadcaster.serve_socket(receive, send)
        else:
            await self.app(scope, receive, send)
