"""The WebSocket is mounted here because the dependencies of `routes` need an HTTP request."""

from fastapi import APIRouter, WebSocket

from tilia.notifications.signals import signal_broadcaster

router = APIRouter()


@router.websocket("/api/v1/notifications/socket")
async def stream_notification_signals(websocket: WebSocket) -> None:
    await signal_broadcaster.serve_socket(websocket)
