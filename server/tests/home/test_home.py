from datetime import UTC, datetime, timedelta

from sqlalchemy import text

from tilia.core.database import open_transaction


async def test_home_has_empty_sections_on_a_new_database(client):
    home = (await client.get("/api/v1/home")).json()

    assert (home["news"], home["events"], home["alerts"]) == ([], [], [])


async def test_home_has_the_five_newest_news_items(client, create_news_item):
    for number in range(6):
        await create_news_item(title=f"Item {number}")

    home = (await client.get("/api/v1/home")).json()

    assert [item["title"] for item in home["news"]] == [f"Item {n}" for n in (5, 4, 3, 2, 1)]


async def test_home_has_the_next_three_events(client, create_event):
    for day_count in (4, 3, 2, 1):
        starts_at = datetime.now(UTC) + timedelta(days=day_count)
        await create_event(title=f"Day {day_count}", starts_at=starts_at)

    home = (await client.get("/api/v1/home")).json()

    assert [event["title"] for event in home["events"]] == ["Day 1", "Day 2", "Day 3"]


async def test_failed_section_leaves_the_others(client, create_news_item, create_event):
    await create_news_item()
    await create_event()
    async with open_transaction() as session:
        await session.execute(text("UPDATE news_items SET source = 'unreadable'"))

    home = (await client.get("/api/v1/home")).json()

    assert (home["news"], len(home["events"])) == (None, 1)
