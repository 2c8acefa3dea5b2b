"""Tells connected devices that the notification log has grown. A signal carries no content."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect

from tilia.core.listener import database_listener
from tilia.notifications.log import NOTIFICATION_CHANNEL

# Devices fetch after a random delay of up to this much per open socket: 200 requests a second.
FETCH_INTERVAL_MS = 5


class SignalBroadcaster:
    """Each socket has its own flag and sender task, so a client that never reads blocks only
    itself, and the signals that it misses collapse into one."""

    def __init__(self) -> None:
        self._pending_flags: set[asyncio.Event] = set()

    def broadcast_signal(self) -> None:
        for is_pending in self._pending_flags:
            is_pending.set()

    async def serve_socket(self, websocket: WebSocket) -> None:
        is_pending = asyncio.Event()
        # Added before the handshake ends, so a client that fetches on open misses nothing.
        self._pending_flags.add(is_pending)
        try:
            await websocket.accept()
            sender_task = asyncio.create_task(self._send_signals(websocket, is_pending))
            try:
                # Clients send nothing: the first event, a message or a disconnect, ends the socket.
                await websocket.receive()
            finally:
                sender_task.cancel()
        finally:
            self._pending_flags.discard(is_pending)

    async def _send_signals(self, websocket: WebSocket, is_pending: asyncio.Event) -> None:
        with suppress(WebSocketDisconnect):
            while True:
                await is_pending.wait()
                is_pending.clear()
                max_delay_ms = len(self._pending_flags) * FETCH_INTERVAL_MS
                await websocket.send_json({"maxDelayMs": max_delay_ms})


signal_broadcaster = SignalBroadcaster()
database_listener.subscribe_channel(NOTIFICATION_CHANNEL, signal_broadcaster.broadcast_signal)
