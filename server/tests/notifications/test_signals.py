import asyncio
import json

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed
from websockets.frames import Frame, Opcode

from tests.processes import run_api
from tests.support import get_item_values, wait_until
from tilia.notifications.signals import SOCKET_PATH, SignalBroadcaster

TIMEOUT_SECONDS = 20
# Well above what the kernel buffers on both ends of a connection.
MAX_PING_MEGABYTES = 48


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
async def second_api(running_app):
    """A client of another API process on the test database."""
    async with run_api() as (_process, client):
        yield client


def connect_socket(api):
    return connect(f"ws://127.0.0.1:{api.base_url.port}{SOCKET_PATH}", close_timeout=0)


async def publish_news(editor):
    await editor.post("/api/v1/admin/news", json={"title": "Budget", "notifyResidents": True})


async def test_device_receives_item_published_through_other_process(second_api, editor):
    async with asyncio.timeout(TIMEOUT_SECONDS), connect_socket(second_api) as websocket:
        cursor = (await second_api.get("/api/v1/notifications")).json()["nextCursor"]

        await publish_news(editor)
        signal = json.loads(await websocket.recv())
        response = await second_api.get("/api/v1/notifications", params={"cursor": cursor})

    assert list(signal) == ["maxDelayMs"]
    assert get_item_values(response, "title") == ["Budget"]


async def test_socket_closes_when_client_sends_message(second_api):
    async with connect_socket(second_api) as websocket:
        await websocket.send("unexpected")

        with pytest.raises(ConnectionClosed):
            await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS)


async def test_client_that_never_reads_does_not_stop_signals_to_others(second_api, editor):
    signals = []
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        connect_socket(second_api) as stalled_websocket,
        connect_socket(second_api) as websocket,
    ):
        stalled_websocket.transport.pause_reading()

        for _ in range(3):
            await publish_news(editor)
            signals.append(await websocket.recv())

    assert len(signals) == 3


async def test_client_that_never_reads_is_disconnected_when_its_buffer_is_full(second_api):
    # The server answers each ping with a pong of the same size, which fills the buffers quickly.
    ping_frames = Frame(Opcode.PING, b"x" * 125).serialize(mask=True) * 8000

    async def send_pings(websocket):
        for _ in range(MAX_PING_MEGABYTES):
            websocket.transport.write(ping_frames)
            await websocket.drain()
            if websocket.transport.is_closing():
                raise ConnectionResetError

    async with connect_socket(second_api) as websocket:
        websocket.transport.pause_reading()

        with pytest.raises(ConnectionError):
            await send_pings(websocket)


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
