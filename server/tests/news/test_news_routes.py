from datetime import UTC, datetime, timedelta

from tests.support import get_item_values, get_problem

NOON = datetime(2026, 5, 11, 12, tzinfo=UTC)


async def test_list_news_is_empty_on_a_new_database(client):
    response = await client.get("/api/v1/news")

    assert response.json() == {"items": [], "nextCursor": None}


async def test_list_news_returns_newest_first(client, create_news_item):
    await create_news_item(title="Older", published_at=NOON)
    await create_news_item(title="Newer", published_at=NOON + timedelta(days=1))

    response = await client.get("/api/v1/news")

    assert get_item_values(response, "title") == ["Newer", "Older"]


async def test_list_news_pages_items_with_equal_times_without_gaps(client, create_news_item):
    expected_ids = [str((await create_news_item(published_at=NOON)).id) for _ in range(3)]

    first_page = await client.get("/api/v1/news", params={"limit": 2})
    cursor = first_page.json()["nextCursor"]
    last_page = await client.get("/api/v1/news", params={"limit": 2, "cursor": cursor})

    listed_ids = get_item_values(first_page, "id") + get_item_values(last_page, "id")
    assert sorted(listed_ids) == sorted(expected_ids)
    assert last_page.json()["nextCursor"] is None


async def test_list_news_filters_by_source(client, create_news_item):
    await create_news_item(title="Council", source="district")
    await create_news_item(title="Library", source="organisation")

    response = await client.get("/api/v1/news", params={"source": "organisation"})

    assert get_item_values(response, "title") == ["Library"]


async def test_list_news_search_ignores_case_and_diacritics(client, create_news_item):
    await create_news_item(title="Úřední hodiny")
    await create_news_item(title="Svoz odpadu")

    response = await client.get("/api/v1/news", params={"query": "UREDNI"})

    assert get_item_values(response, "title") == ["Úřední hodiny"]


async def test_list_news_hides_scheduled_item(client, create_news_item):
    await create_news_item(published_at=datetime.now(UTC) + timedelta(hours=1))

    response = await client.get("/api/v1/news")

    assert response.json()["items"] == []


async def test_get_news_item_returns_404_for_draft(client, create_news_item):
    draft = await create_news_item(is_draft=True)

    response = await client.get(f"/api/v1/news/{draft.id}")

    assert get_problem(response) == (404, "not_found")


async def test_news_body_is_sanitized(client, create_news_item):
    news_item = await create_news_item(body='<p onclick="run()">Text<script>run()</script></p>')

    response = await client.get(f"/api/v1/news/{news_item.id}")

    assert response.json()["body"] == "<p>Text</p>"
