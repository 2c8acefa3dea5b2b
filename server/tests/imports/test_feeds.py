import json
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from dev.testing.pdfs import build_pdf
from tests.imports.support import (
    build_board,
    build_board_notice,
    build_rss,
    build_rss_item,
    list_rows,
)
from tests.support import call_service, get_item_values, get_problem
from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.district.schemas import DistrictWrite
from tilia.district.service import update_district
from tilia.imports.feeds import service
from tilia.imports.feeds.attachments import fetch_due_attachments
from tilia.imports.feeds.polling import poll_due_feeds
from tilia.imports.feeds.schemas import FeedWrite
from tilia.imports.models import FeedStatus
from tilia.notices.models import NoticeAttachment

FEEDS_PATH = "/api/v1/admin/feeds"
DETOUR = build_rss_item("Detour")
MARKET = build_rss_item("Market", "Fri, 04 Sep 2026 06:00:00 GMT")
AUCTION = build_board_notice("Auction")
BUDGET = build_board_notice("Budget")


@pytest.fixture
async def poll_feed(database, feed_server):
    """Return a function that serves a response, runs the worker's job and returns the status."""
    await call_service(update_district, DistrictWrite(office_language="en"))

    async def serve_and_poll(kind, content="", **response):
        url = feed_server.serve_content("/feed", content, **response)
        async with open_transaction() as session:
            if not await service.list_feeds(session):
                await service.create_feed(session, FeedWrite(kind=kind, url=url))
            await session.execute(update(FeedStatus).values(next_poll_at=get_current_time()))
        await poll_due_feeds()
        [feed] = await call_service(service.list_feeds)
        return feed.status

    return serve_and_poll


async def list_titles(client, path):
    return sorted(get_item_values(await client.get(f"/api/v1/{path}"), "title"))


async def test_only_items_after_the_first_run_notify(poll_feed, list_logged_notifications):
    await poll_feed("news", build_rss(DETOUR))

    await poll_feed("news", build_rss(MARKET, DETOUR))

    assert [item.title_en for item in await list_logged_notifications()] == ["Market"]


async def test_a_failed_poll_is_not_the_first_run(poll_feed, list_logged_notifications):
    await poll_feed("news", status=500)

    await poll_feed("news", build_rss(DETOUR))

    assert await list_logged_notifications() == []


async def test_news_that_left_the_feed_stays(client, poll_feed):
    await poll_feed("news", build_rss(DETOUR))

    await poll_feed("news", build_rss(MARKET))

    assert await list_titles(client, "news") == ["Detour", "Market"]


async def test_a_poll_is_conditional(poll_feed, feed_server):
    modified_at = "Thu, 03 Sep 2026 06:15:33 GMT"
    await poll_feed(
        "news", build_rss(DETOUR), headers={"ETag": '"1"', "Last-Modified": modified_at}
    )

    status = await poll_feed("news", status=304)

    headers = feed_server.requests[-1].headers
    assert (headers["If-None-Match"], headers["If-Modified-Since"]) == ('"1"', modified_at)
    assert status.last_error is None


async def test_a_feed_is_not_polled_before_its_time(poll_feed, feed_server):
    await poll_feed("news", build_rss(DETOUR))

    await poll_due_feeds()

    assert len(feed_server.requests) == 1


async def test_a_feed_skips_invalid_items_and_lists_them(client, poll_feed):
    status = await poll_feed("news", build_rss(DETOUR, build_rss_item("Market", "soon")))

    assert await list_titles(client, "news") == ["Detour"]
    assert [(row["row_number"], row["column"]) for row in status.summary["rejected_rows"]] == [
        (2, "pubDate")
    ]


@pytest.mark.parametrize(
    "response",
    [
        {"status": 500},
        {"content": ""},
        {"content": "<html>Maintenance</html>"},
        {"content": build_board(AUCTION)[:-5]},
        {"content": build_board({"iri": "urn:1"})},
    ],
)
async def test_a_failing_feed_keeps_its_data_and_is_listed(client, poll_feed, response):
    await poll_feed("notices", build_board(AUCTION))

    await poll_feed("notices", **response)

    assert await list_titles(client, "notices") == ["Auction"]
    assert len(await call_service(service.list_failing_feeds)) == 1


async def test_a_recovered_feed_is_no_longer_listed_as_failing(poll_feed):
    await poll_feed("news", status=500)

    await poll_feed("news", build_rss(DETOUR))

    assert await call_service(service.list_failing_feeds) == []


@pytest.mark.parametrize(("notices", "expected_titles"), [([BUDGET], ["Budget"]), ([], [])])
async def test_a_notice_that_left_the_board_is_hidden(client, poll_feed, notices, expected_titles):
    await poll_feed("notices", build_board(AUCTION, BUDGET))

    await poll_feed("notices", build_board(*notices))

    assert await list_titles(client, "notices") == expected_titles


async def test_a_notice_that_returns_to_the_board_is_shown_again(client, poll_feed):
    await poll_feed("notices", build_board(AUCTION))
    await poll_feed("notices", build_board())

    await poll_feed("notices", build_board(AUCTION))

    assert await list_titles(client, "notices") == ["Auction"]


async def test_a_forecast_feed_is_served_with_its_own_update_time(client, poll_feed):
    now = {"temp": -1.5, "symbol": "snow", "updatedAt": "2026-01-05T06:00:00Z"}
    day = {"date": "2099-01-05", "tempMin": -4, "tempMax": 1, "symbol": "sleet", "precipMm": 2.5}

    await poll_feed("weather", json.dumps({"now": now, "days": [day]}))

    weather = (await client.get("/api/v1/weather")).json()
    assert (weather["now"], weather["days"]) == (now, [day])


@pytest.fixture
def fetch_attachment(import_file, feed_server):
    async def import_and_fetch(content="", **response):
        document = {"url": feed_server.serve_content("/file.ashx", content, **response)}
        await import_file(
            "notices", build_board(build_board_notice("Auction", dokument=[document]))
        )
        await fetch_due_attachments()
        [attachment] = await list_rows(NoticeAttachment)
        return attachment

    return import_and_fetch


async def test_a_linked_pdf_is_stored_with_its_text(fetch_attachment):
    attachment = await fetch_attachment(build_pdf(["Auction order"]))

    assert (attachment.document.has_text, attachment.next_fetch_at) == (True, None)


async def test_a_repeated_import_does_not_fetch_an_attachment_again(fetch_attachment, feed_server):
    await fetch_attachment(build_pdf(["Auction order"]))

    await fetch_attachment(build_pdf(["Auction order"]))

    assert len(feed_server.requests) == 1


async def test_a_linked_file_of_another_type_stays_a_link(fetch_attachment):
    attachment = await fetch_attachment("plain text")

    assert (attachment.document, attachment.next_fetch_at) == (None, None)


async def test_an_unavailable_attachment_is_retried_later(fetch_attachment):
    attachment = await fetch_attachment(status=503)

    assert attachment.next_fetch_at > datetime.now(UTC)


async def test_an_attachment_is_not_fetched_through_a_private_redirect(
    fetch_attachment, feed_server
):
    target_url = feed_server.serve_content("/internal").replace("127.0.0.1", "localhost")

    await fetch_attachment(status=302, headers={"Location": target_url})

    assert [request.path for request in feed_server.requests] == ["/file.ashx"]


async def test_create_feed_refuses_a_duplicate(create_staff_client, feed_server):
    administrator = await create_staff_client("administrator")
    values = {"kind": "news", "url": feed_server.serve_content("/feed")}
    await administrator.post(FEEDS_PATH, json=values)

    response = await administrator.post(FEEDS_PATH, json=values)

    assert get_problem(response) == (409, "duplicate_feed")


async def test_a_new_address_starts_with_a_first_run(
    create_staff_client, poll_feed, feed_server, list_logged_notifications
):
    administrator = await create_staff_client("administrator")
    status = await poll_feed("news", build_rss(DETOUR))
    url = feed_server.serve_content("/new", build_rss(MARKET))

    await administrator.put(
        f"{FEEDS_PATH}/{status.feed_id}", json={"kind": "news", "url": url, "version": 1}
    )
    await poll_due_feeds()

    assert await list_titles(administrator, "news") == ["Detour", "Market"]
    assert await list_logged_notifications() == []


async def test_a_paused_feed_is_not_polled(database, feed_server):
    url = feed_server.serve_content("/feed")
    await call_service(service.create_feed, FeedWrite(kind="news", url=url, is_enabled=False))

    await poll_due_feeds()

    assert feed_server.requests == []


async def test_deleting_a_feed_keeps_its_records(create_staff_client, poll_feed):
    administrator = await create_staff_client("administrator")
    status = await poll_feed("news", build_rss(DETOUR))

    response = await administrator.delete(f"{FEEDS_PATH}/{status.feed_id}")

    assert (response.status_code, await list_titles(administrator, "news")) == (204, ["Detour"])
