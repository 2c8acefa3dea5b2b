import asyncio
import json
import socket
import sys
from pathlib import Path
from uuid import uuid4

import httpx2
import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

import tilia
from tests.support import get_item_values, wait_until
from tilia.notifications.signals import SignalBroadcaster

TIMEOUT_SECONDS = 20


class FakeSocket:
    """The ASGI side of a WebSocket. `handle_signal` runs for each signal that is sent to it."""

    def __init__(self, handle_signal):
        self.handle_signal = handle_signal
        self.is_accepted = False
        self.events = asyncio.Queue()
        self.events.put_nowait({"type": "websocket.connect"})

    async def send(self, message):
        if message["type"] == "websocket.accept":
            self.is_accepted = True
        else:
            await self.handle_signal(message)


async def block_forever(_message):
    await asyncio.Event().wait()


async def raise_disconnect(_message):
    raise ConnectionResetError


@pytest.fixture(scope="module")
async def second_api_address(running_app):
    """Start another API process on the test database."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        port = listening_socket.getsockname()[1]
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "tilia", "serve", "--port", str(port)),
        cwd=Path(tilia.__file__).parents[1],
    )

    async def is_ready():
        try:
            async with httpx2.AsyncClient() as probe:
                return (await probe.get(f"http://127.0.0.1:{port}/health/ready")).is_success
        except httpx2.ConnectError:
            return False

    try:
        await wait_until(is_ready, timeout_seconds=60)
        yield f"127.0.0.1:{port}"
    finally:
        process.terminate()
        await process.wait()


async def test_device_receives_item_published_through_other_process(
    second_api_address, create_staff_client
):
    editor = await create_staff_client("editor")
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        connect(f"ws://{second_api_address}/api/v1/notifications/socket") as websocket,
        httpx2.AsyncClient(
            base_url=f"http://{second_api_address}", headers={"X-Install-Id": str(uuid4())}
        ) as device,
    ):
        cursor = (await device.get("/api/v1/notifications")).json()["nextCursor"]

        await editor.post("/api/v1/admin/news", json={"title": "Budget", "notifyResidents": True})
        signal = json.loads(await websocket.recv())
        response = await device.get("/api/v1/notifications", params={"cursor": cursor})

    assert list(signal) == ["maxDelayMs"]
    assert get_item_values(response, "title") == ["Budget"]


async def test_socket_closes_when_client_sends_message(second_api_address):
    async with connect(f"ws://{second_api_address}/api/v1/notifications/socket") as websocket:
        await websocket.send("unexpected")

        with pytest.raises(ConnectionClosed):
            await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS)


@pytest.mark.parametrize("handle_signal", [block_forever, raise_disconnect])
async def test_faulty_client_does_not_stop_signals_to_others(anyio_backend, handle_signal):
    broadcaster = SignalBroadcaster()
    signals = asyncio.Queue()
    sockets = [FakeSocket(handle_signal), FakeSocket(signals.put)]
    received_types = []
    async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
        for fake_socket in sockets:
            task_group.create_task(
                broadcaster.serve_socket(fake_socket.events.get, fake_socket.send)
            )
        await wait_until(lambda: all(fake_socket.is_accepted for fake_socket in sockets))

        for _ in range(3):
            broadcaster.request_broadcast()
            received_types.append((await signals.get())["type"])
        for fake_socket in sockets:
            fake_socket.events.put_nowait({"type": "websocket.disconnect"})

    assert received_types == ["websocket.send"] * 3


async def test_socket_beyond_limit_is_refused(anyio_backend, monkeypatch):
    monkeypatch.setattr("tilia.notifications.signals.MAX_SOCKET_COUNT", 0)
    messages = asyncio.Queue()
    fake_socket = FakeSocket(messages.put)

    await SignalBroadcaster().serve_socket(fake_socket.events.get, fake_socket.send)

    assert messages.get_nowait() == {"type": "websocket.close"}
