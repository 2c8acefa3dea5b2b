"""Real `tilia` processes on the test database."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import uuid4

import httpx2

from tests.support import wait_until

SERVER_DIRECTORY = Path(__file__).parents[1]


@asynccontextmanager
async def run_tilia(*arguments, **environment):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "tilia", *arguments),
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@asynccontextmanager
async def run_api(**environment):
    """Yield the process and a client of it, once it is ready."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        port = listening_socket.getsockname()[1]
    client = httpx2.AsyncClient(
        base_url=f"http://127.0.0.1:{port}",
        headers={"X-Install-Id": str(uuid4())},
        limits=httpx2.Limits(max_keepalive_connections=0),
        timeout=60,
    )

    async def is_ready():
        with suppress(httpx2.ConnectError):
            return (await client.get("/health/ready")).is_success

    async with run_tilia("serve", "--port", str(port), **environment) as process, client:
        await wait_until(is_ready, timeout_seconds=90)
        yield process, client
