import asyncio
from datetime import UTC, datetime, timedelta

import psycopg
import pytest
import time_machine
from sqlalchemy import delete, event

from tests.support import get_item_values, wait_until
from tilia.core.database import get_engine, open_transaction
from tilia.core.listener import database_listener
from tilia.core.response_cache import CacheEntry, ResponseCache
from tilia.core.settings import get_settings
from tilia.news.models import NewsItem

NOON = datetime(2027, 5, 11, 12, tzinfo=UTC)
ENTRY = CacheEntry(b"{}", b"", "etag", None)


@pytest.fixture
def clock():
    """A stopped clock, so that no entry expires in the middle of a test."""
    with time_machine.travel(NOON, tick=False) as traveller:
        yield traveller


@pytest.fixture
async def news_queries(database):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        if "FROM news_items" in statement:
            statements.append(statement)

    event.listen(get_engine().sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(get_engine().sync_engine, "before_cursor_execute", record_statement)


def execute_in_other_connection(statement):
    with psycopg.connect(get_settings().database_url) as connection:
        connection.execute(statement)


async def list_titles(client):
    return get_item_values(await client.get("/api/v1/news"), "title")


async def test_simultaneous_misses_run_one_query(client, clock, news_queries):
    await asyncio.gather(*(client.get("/api/v1/news") for _ in range(200)))

    assert len(news_queries) == 1


async def test_matching_etag_returns_304(client):
    etag = (await client.get("/api/v1/news")).headers["ETag"]

    response = await client.get("/api/v1/news", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_client_without_gzip_gets_plain_json(client):
    response = await client.get("/api/v1/news", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers


async def test_content_write_clears_the_cache(client, clock, create_news_item):
    await list_titles(client)

    await create_news_item(title="Fresh")

    assert await list_titles(client) == ["Fresh"]


async def test_bulk_statement_clears_the_cache(client, clock, create_news_item):
    await create_news_item()
    await list_titles(client)

    async with open_transaction() as session:
        await session.execute(delete(NewsItem))

    assert await list_titles(client) == []


async def test_notification_from_another_process_clears_the_cache(client, clock, create_news_item):
    await create_news_item()
    await list_titles(client)

    execute_in_other_connection("DELETE FROM news_items; NOTIFY content_changed")

    async def is_list_empty():
        return await list_titles(client) == []

    await wait_until(is_list_empty)
    assert await list_titles(client) == []


async def test_scheduled_item_appears_in_the_next_minute(client, clock, create_news_item):
    await create_news_item(title="Scheduled", published_at=NOON + timedelta(minutes=1))
    await list_titles(client)

    clock.shift(timedelta(minutes=1))

    assert await list_titles(client) == ["Scheduled"]


async def test_cache_is_bypassed_without_the_listener(client, clock, create_news_item, monkeypatch):
    await create_news_item()
    await list_titles(client)
    monkeypatch.setattr(database_listener, "is_connected", False)

    execute_in_other_connection("DELETE FROM news_items")

    assert await list_titles(client) == []


async def test_entry_loaded_across_a_write_is_not_stored(running_app, clock):
    cache = ResponseCache()
    fresh_entry = CacheEntry(b"[]", b"", "fresh", None)

    async def load_during_write():
        cache.clear_entries()
        return ENTRY

    async def load_fresh_entry():
        return fresh_entry

    await cache.get_entry("key", load_during_write)

    assert await cache.get_entry("key", load_fresh_entry) == fresh_entry
