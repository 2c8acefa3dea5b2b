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


class FakeWebSocket:
    """With `is_reading=False`, a send never returns, as when the client's TCP window is full."""

    def __init__(self, is_reading):
        self.is_reading = is_reading
        self.send_count = 0
        self.is_accepted = False
        self.disconnect_event = asyncio.Event()

    async def accept(self):
        self.is_accepted = True

    async def receive(self):
        await self.disconnect_event.wait()

    async def send_json(self, _data):
        self.send_count += 1
        if not self.is_reading:
            await asyncio.Event().wait()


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


async def test_client_that_never_reads_does_not_block_others(anyio_backend):
    broadcaster = SignalBroadcaster()
    blocked_socket, reading_socket = FakeWebSocket(is_reading=False), FakeWebSocket(is_reading=True)
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(broadcaster.serve_socket(blocked_socket))
        task_group.create_task(broadcaster.serve_socket(reading_socket))
        await wait_until(lambda: reading_socket.is_accepted)

        for signal_count in (1, 2, 3):
            broadcaster.broadcast_signal()
            await wait_until(lambda count=signal_count: reading_socket.send_count == count)
        blocked_socket.disconnect_event.set()
        reading_socket.disconnect_event.set()

    assert (blocked_socket.send_count, reading_socket.send_count) == (1, 3)
