import asyncio
from datetime import UTC, datetime

import pytest
import time_machine

from tests.support import get_time_from_now, shift_clock
from tilia.core.database import open_transaction
from tilia.core.jobs import run_job
from tilia.notifications.announcements import announce_scheduled_items, extract_plain_text
from tilia.notifications.jobs import JOBS


@pytest.fixture
async def fetch_messages(client, subscribe_device):
    return await subscribe_device(client)


async def update_row(row, **values):
    async with open_transaction() as session:
        stored_row = await session.get(type(row), row.id)
        for name, value in values.items():
            setattr(stored_row, name, value)


async def run_jobs():
    for job in JOBS:
        await run_job(job)


@pytest.mark.parametrize(
    ("kind", "expected_topic", "expected_path_prefix"),
    [
        ("news", "news", "news"),
        ("event", "events", "events"),
        ("notice", "notices", "notices"),
        ("alert", "emergencies", "alerts"),
    ],
)
async def test_published_item_notifies_its_topic(
    fetch_messages,
    create_news_item,
    create_event,
    create_notice,
    create_alert,
    kind,
    expected_topic,
    expected_path_prefix,
):
    factories = {
        "news": create_news_item,
        "event": create_event,
        "notice": create_notice,
        "alert": create_alert,
    }

    item = await factories[kind](notify_residents=True)

    [message] = await fetch_messages()
    assert (message["topic"], message["path"], message["title"]) == (
        expected_topic,
        f"{expected_path_prefix}/{item.id}",
        item.title,
    )


async def test_item_published_twice_while_two_workers_run_notifies_once(
    fetch_messages, create_news_item
):
    item = await create_news_item(is_draft=True, notify_residents=True)

    async def publish_twice():
        for is_draft in (False, True, False):
            await update_row(item, is_draft=is_draft)

    await asyncio.gather(publish_twice(), announce_scheduled_items(), announce_scheduled_items())
    await run_jobs()

    assert len(await fetch_messages()) == 1


async def test_draft_notifies_nobody_when_jobs_run(list_logged_notifications, create_news_item):
    await create_news_item(is_draft=True, notify_residents=True)

    await run_jobs()

    assert await list_logged_notifications() == []


async def test_item_without_notify_residents_notifies_nobody(fetch_messages, create_news_item):
    await create_news_item(notify_residents=False)

    await run_jobs()

    assert await fetch_messages() == []


async def test_scheduled_item_does_not_notify_early(fetch_messages, create_news_item):
    await create_news_item(published_at=get_time_from_now(hours=1), notify_residents=True)

    await run_jobs()

    assert await fetch_messages() == []


async def test_scheduled_item_notifies_once_when_it_appears(fetch_messages, create_news_item):
    await create_news_item(published_at=get_time_from_now(hours=1), notify_residents=True)

    with shift_clock(hours=2):
        await asyncio.gather(announce_scheduled_items(), announce_scheduled_items())
        await run_jobs()

    assert len(await fetch_messages()) == 1


async def test_edit_does_not_notify_again(fetch_messages, create_news_item):
    item = await create_news_item(notify_residents=True)
    await fetch_messages()

    await update_row(item, title="Corrected title")

    assert await fetch_messages() == []


async def test_device_that_was_away_gets_corrected_title(fetch_messages, create_news_item):
    item = await create_news_item(notify_residents=True)

    await update_row(item, title="Corrected title")

    assert [message["title"] for message in await fetch_messages()] == ["Corrected title"]


async def test_unpublished_item_is_not_delivered(fetch_messages, create_news_item):
    item = await create_news_item(notify_residents=True)

    await update_row(item, is_draft=True)

    assert await fetch_messages() == []


async def test_deleted_alert_is_not_delivered(fetch_messages, create_alert, create_staff_client):
    editor = await create_staff_client("editor")
    alert = await create_alert()

    await editor.delete(f"/api/v1/admin/alerts/{alert.id}")

    assert await fetch_messages() == []


async def test_alert_that_ended_early_is_not_delivered(fetch_messages, create_alert):
    alert = await create_alert(published_at=get_time_from_now(hours=-2))

    await update_row(alert, valid_to=get_time_from_now(hours=-1))

    assert await fetch_messages() == []


async def test_device_away_for_an_hour_gets_each_message_once(fetch_messages, create_news_item):
    expected_titles = ["First", "Second", "Third"]
    for title in expected_titles:
        await create_news_item(title=title, notify_residents=True)

    with shift_clock(hours=1):
        messages = await fetch_messages() + await fetch_messages()

    assert [message["title"] for message in messages] == expected_titles


def test_extract_plain_text_separates_blocks_and_decodes_entities():
    html = "<h2>Fees</h2><p>Dogs &amp; cats: <b>fr</b>ee<br>1 &lt; 2</p>"

    assert extract_plain_text(html) == "Fees Dogs & cats: free 1 < 2"


async def test_notice_notifies_on_its_posting_day(fetch_messages, create_notice):
    await create_notice(
        posted_at=get_time_from_now(hours=72).date(), remove_at=None, notify_residents=True
    )
    early_messages = await fetch_messages()

    with shift_clock(hours=96):
        await run_jobs()

    assert (len(early_messages), len(await fetch_messages())) == (0, 1)


async def test_notice_notification_expires_at_the_end_of_the_district_day(
    fetch_messages, create_notice
):
    with time_machine.travel(datetime(2027, 6, 14, tzinfo=UTC)):
        await create_notice(remove_at="2027-06-15", notify_residents=True)

        [message] = await fetch_messages()

    assert message["expiresAt"] == "2027-06-15T21:59:59Z"
