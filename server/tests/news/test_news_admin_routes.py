import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support import get_item_values, get_problem

NEWS_PATH = "/api/v1/admin/news"


async def test_created_item_is_public(editor, client):
    await editor.post(NEWS_PATH, json={"title": "The library reopens"})

    response = await client.get("/api/v1/news")

    assert get_item_values(response, "title") == ["The library reopens"]


@pytest.mark.parametrize("status", ["draft", "scheduled", "published"])
async def test_list_filters_by_publishing_status(editor, create_news_item, status):
    await create_news_item(title="draft", is_draft=True)
    await create_news_item(title="scheduled", published_at=datetime.now(UTC) + timedelta(days=1))
    await create_news_item(title="published")

    response = await editor.get(NEWS_PATH, params={"status": status})

    assert get_item_values(response, "title") == [status]


async def test_list_search_ignores_diacritics(editor, create_news_item):
    await create_news_item(title="Bělohorská is closed")
    await create_news_item(title="The library reopens")

    response = await editor.get(NEWS_PATH, params={"query": "belohorska"})

    assert get_item_values(response, "title") == ["Bělohorská is closed"]


async def test_update_from_an_old_version_returns_409(editor, create_news_item):
    path = f"{NEWS_PATH}/{(await create_news_item()).id}"
    await editor.put(path, json={"title": "First", "version": 1})

    response = await editor.put(path, json={"title": "Second", "version": 1})

    assert get_problem(response) == (409, "edit_conflict")
    assert (await editor.get(path)).json()["title"] == "First"


async def test_only_one_of_concurrent_updates_succeeds(editor, create_news_item):
    path = f"{NEWS_PATH}/{(await create_news_item()).id}"

    responses = await asyncio.gather(
        *(editor.put(path, json={"title": title, "version": 1}) for title in "ABC")
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_deleted_item_leaves_the_public_list(editor, client, create_news_item):
    news_item = await create_news_item()

    await editor.delete(f"{NEWS_PATH}/{news_item.id}")

    assert get_item_values(await client.get("/api/v1/news"), "id") == []
