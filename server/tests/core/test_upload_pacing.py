import asyncio

import pytest

from tilia.core import upload_pacing
from tilia.core.upload_pacing import MAX_BYTES_PER_SECOND, UploadPacingMiddleware

CHUNK = bytes(MAX_BYTES_PER_SECOND // 100)


@pytest.fixture
def delays(monkeypatch):
    """The requested sleeps, on a stopped clock."""
    requested_delays = []

    async def record_delay(seconds):
        requested_delays.append(seconds)

    monkeypatch.setattr(upload_pacing, "monotonic", lambda: 1.0)
    monkeypatch.setattr(upload_pacing, "sleep", record_delay)
    return requested_delays


async def send_simultaneous_chunks(path, request_count):
    async def read_chunk(_scope, receive, _send):
        assert (await receive())["body"] == CHUNK

    async def receive_chunk():
        return {"type": "http.request", "body": CHUNK}

    middleware = UploadPacingMiddleware(read_chunk, paths={"/upload"})
    scope = {"type": "http", "path": path}
    await asyncio.gather(*(middleware(scope, receive_chunk, None) for _ in range(request_count)))


async def test_chunks_of_simultaneous_uploads_are_spaced_by_their_size(delays):
    await send_simultaneous_chunks("/upload", request_count=3)

    assert delays == pytest.approx([0, 0.01, 0.02])


async def test_other_requests_are_not_delayed(delays):
    await send_simultaneous_chunks("/news", request_count=3)

    assert delays == []
