import asyncio
from contextlib import suppress

import pytest
from sqlalchemy import make_url

from tests.processes import run_api
from tests.support import get_item_values, get_problem, wait_until
from tilia.core.settings import get_settings


class TcpProxy:
    """Forwards to PostgreSQL while `is_available`."""

    def __init__(self, database_url):
        self.database_url = database_url
        self.is_available = True
        self.writers = set()

    async def forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                writer.write(data)
        writer.close()

    async def handle_connection(self, reader, writer):
        upstream_reader, upstream_writer = await asyncio.open_connection(
            self.database_url.host, self.database_url.port or 5432
        )
        self.writers |= {writer, upstream_writer}
        if not self.is_available:
            self.drop_connections()
        await asyncio.gather(
            self.forward_bytes(reader, upstream_writer), self.forward_bytes(upstream_reader, writer)
        )

    def drop_connections(self):
        self.is_available = False
        while self.writers:
            self.writers.pop().transport.abort()


@pytest.fixture(scope="module")
async def proxied_api(running_app):
    database_url = make_url(get_settings().database_url)
    proxy = TcpProxy(database_url)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        proxy_url = database_url.set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
        async with run_api(DATABASE_URL=proxy_url.render_as_string(False)) as (_, client):
            yield proxy, client


@pytest.fixture
def proxy(proxied_api, database):
    proxied_api[0].is_available = True
    return proxied_api[0]


@pytest.fixture
def api(proxied_api):
    return proxied_api[1]


async def wait_for_news_status(api, expected_status):
    async def has_expected_status():
        return (await api.get("/api/v1/news")).status_code == expected_status

    await wait_until(has_expected_status)


async def test_outage_under_load_gives_503_and_no_other_error(api, proxy):
    statuses = []

    async def read_until_outage():
        status = 200
        while status == 200:
            status = (await api.get("/api/v1/reports")).status_code
            statuses.append(status)

    readers = asyncio.gather(*(read_until_outage() for _ in range(20)))
    await wait_until(lambda: len(statuses) >= 40)
    proxy.drop_connections()
    await asyncio.wait_for(readers, 60)

    assert set(statuses) == {200, 503}


async def test_readiness_fails_during_an_outage(api, proxy):
    proxy.drop_connections()

    assert get_problem(await api.get("/health/ready")) == (503, "service_unavailable")


async def test_recovery_serves_what_was_written_during_the_outage(api, proxy, create_news_item):
    await wait_for_news_status(api, 200)
    proxy.drop_connections()
    await wait_for_news_status(api, 503)
    await create_news_item(title="Written meanwhile")

    proxy.is_available = True

    assert get_item_values(await api.get("/api/v1/news"), "title") == ["Written meanwhile"]


async def test_500_simultaneous_connections_are_all_served(api, proxy):
    async def read_status_line():
        reader, writer = await asyncio.open_connection(api.base_url.host, api.base_url.port)
        headers = f"Host: localhost\r\nX-Install-Id: {api.headers['X-Install-Id']}\r\n"
        writer.write(f"GET /api/v1/reports HTTP/1.1\r\n{headers}\r\n".encode())
        status_line = await reader.readline()
        writer.close()
        return status_line

    status_lines = await asyncio.gather(*(read_status_line() for _ in range(500)))

    assert set(status_lines) == {b"HTTP/1.1 200 OK\r\n"}
