import pytest

from tests.support import get_item_values


@pytest.mark.parametrize(
    ("title", "query"),
    [("Partnerská Łódź", "łodz"), ("Вітаємо у Празі", "ВІТАЄМО"), ("Skolni\u0301 rok", "ŠKOLNÍ")],
)
async def test_database_normalizes_text_like_the_query(client, create_news_item, title, query):
    await create_news_item(title=title)

    response = await client.get("/api/v1/news", params={"query": query})

    assert len(get_item_values(response, "title")) == 1
