import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support import call_service, get_problem, wait_until
from tilia.core.database import open_transaction
from tilia.core.install_id import hash_install_id
from tilia.core.language import LocalizedText
from tilia.notifications.feed import PAGE_SIZE
from tilia.notifications.models import Topic
from tilia.notifications.service import notify_devices, notify_topic

FEED_URL = "/api/v1/notifications"
MESSAGE = {"path": "inbox", "title": "Title", "body": "Body"}


async def send_message(topic=Topic.NEWS, **values):
    await call_service(notify_topic, topic, **{**MESSAGE, **values})


def get_titles(messages):
    return [message["title"] for message in messages]


async def has_blocked_lock_request():
    async with open_transaction() as session:
        return await session.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity"
                " WHERE datname = current_database() AND wait_event = 'advisory'"
            )
        )


async def test_new_install_gets_no_backlog(client, subscribe_device):
    await send_message(title="Before the install")
    fetch_messages = await subscribe_device(client)

    await send_message(title="After the install")

    assert get_titles(await fetch_messages()) == ["After the install"]


async def test_feed_omits_topic_that_is_off(client, subscribe_device):
    fetch_messages = await subscribe_device(client, topics=["news"])

    await send_message(Topic.EVENTS, title="Concert")
    await send_message(Topic.NEWS, title="Budget")

    assert get_titles(await fetch_messages()) == ["Budget"]


@pytest.mark.parametrize(
    ("topic", "saved_street", "streets", "expected_count"),
    [
        (Topic.CLEANING, "Lipová", ["Lipová"], 1),
        (Topic.CLEANING, "BELOHORSKA", ["Bělohorská"], 1),
        (Topic.CLEANING, "Školní", ["Lipová"], 0),
        (Topic.CLEANING, None, ["Lipová"], 0),
        (Topic.EMERGENCIES, "Lipová", ["Školní", "Lipová"], 1),
        (Topic.EMERGENCIES, "Školní", ["Lipová"], 0),
        (Topic.EMERGENCIES, "Školní", [], 1),
        (Topic.EMERGENCIES, None, ["Lipová"], 1),
        (Topic.EMERGENCIES, "Former name", ["Lipová"], 1),
    ],
)
async def test_feed_filters_by_saved_street(
    client, create_street, subscribe_device, topic, saved_street, streets, expected_count
):
    for name in ("Lipová", "Školní", "Bělohorská"):
        await create_street(name=name)
    fetch_messages = await subscribe_device(client, topics=[topic], street=saved_street)

    await send_message(topic, streets=streets)

    assert len(await fetch_messages()) == expected_count


async def test_personal_message_reaches_only_its_device(create_client, subscribe_device):
    recipient = create_client()
    fetch_own_messages = await subscribe_device(recipient, topics=[])
    fetch_other_messages = await subscribe_device(create_client())
    install_hash = hash_install_id(UUID(recipient.headers["X-Install-Id"]))

    await call_service(notify_devices, [install_hash, install_hash, None], **MESSAGE)

    assert (len(await fetch_own_messages()), len(await fetch_other_messages())) == (1, 0)


async def test_feed_uses_language_of_request(client, subscribe_device):
    client.headers["Accept-Language"] = "cs"
    fetch_messages = await subscribe_device(client)

    await send_message(title=LocalizedText(en="Cleaning {0}", cs="Čištění {0}"))

    assert get_titles(await fetch_messages()) == ["Čištění {0}"]


async def test_feed_omits_expired_message(client, subscribe_device):
    fetch_messages = await subscribe_device(client)

    await send_message(expires_at=datetime.now(UTC) - timedelta(minutes=1))

    assert await fetch_messages() == []


async def test_catch_up_returns_each_message_once_across_pages(client, subscribe_device):
    fetch_messages = await subscribe_device(client)
    expected_titles = [str(index) for index in range(PAGE_SIZE + 5)]
    async with open_transaction() as session:
        for title in expected_titles:
            await notify_topic(session, Topic.NEWS, **{**MESSAGE, "title": title})

    pages = [await fetch_messages() for _ in range(3)]

    assert [title for page in pages for title in get_titles(page)] == expected_titles


async def test_catch_up_includes_row_that_commits_late(client, subscribe_device):
    fetch_messages = await subscribe_device(client)

    async with open_transaction() as slow_session:
        await notify_topic(slow_session, Topic.NEWS, **{**MESSAGE, "title": "Slow"})
        fast_task = asyncio.create_task(send_message(title="Fast"))
        await wait_until(has_blocked_lock_request)
        early_messages = await fetch_messages()
    await fast_task

    assert get_titles(early_messages + await fetch_messages()) == ["Slow", "Fast"]


async def test_rolled_back_message_is_not_delivered(client, subscribe_device):
    fetch_messages = await subscribe_device(client)

    async with open_transaction() as session:
        await notify_topic(session, Topic.NEWS, **MESSAGE)
        await session.rollback()

    assert await fetch_messages() == []


async def test_cursor_beyond_log_resets(client):
    reset_feed = (await client.get(FEED_URL, params={"cursor": "9" * 18})).json()
    await send_message(title="After the restore")

    response = await client.get(FEED_URL, params={"cursor": reset_feed["nextCursor"]})

    assert get_titles(response.json()["items"]) == ["After the restore"]


async def test_feed_returns_latest_subscription(client, subscribe_device):
    await subscribe_device(client, topics=["news"], street="Lipová")
    await subscribe_device(client, topics=["events"])

    response = await client.get(FEED_URL)

    assert response.json()["subscription"] == {"topics": ["events"], "street": None}


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 19, "1\n", "\x00", ""])
async def test_invalid_cursor_returns_422(client, cursor):
    response = await client.get(FEED_URL, params={"cursor": cursor})

    assert get_problem(response) == (422, "invalid_request")


async def test_feed_requires_install_id(client):
    del client.headers["X-Install-Id"]

    response = await client.get(FEED_URL)

    assert get_problem(response) == (401, "install_id_missing")
