"""The worker's polling of feeds. No transaction is open while a download runs."""

from contextlib import suppress
from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.errors import InternalServerError, NotFoundError, ProblemError
from tilia.core.language import LocalizedText
from tilia.district.service import get_district
from tilia.imports import service
from tilia.imports.errors import UnusableFileError
from tilia.imports.feeds.fetching import Download, FetchLimits, fetch_url
from tilia.imports.feeds.service import lock_feed
from tilia.imports.kinds.registry import KINDS_BY_NAME
from tilia.imports.models import Feed, FeedStatus, KindName
from tilia.imports.readers.table import MAX_FILE_MEGABYTES
from tilia.imports.schemas import ImportOptions
from tilia.imports.writing import write_plan

POLL_INTERVAL = timedelta(minutes=10)
FEED_LIMITS = FetchLimits(max_megabytes=MAX_FILE_MEGABYTES, timeout_seconds=30)
# An RSS feed holds only its latest items, where these kinds' feeds hold everything current.
COMPLETE_KINDS = {KindName.NOTICES, KindName.WEATHER}
ANNOUNCED_KINDS = {KindName.NEWS, KindName.NOTICES}

ALL_ROWS_REJECTED = LocalizedText(
    en="Every item has a problem. The first, in “{column}”: {message}",
    cs="Všechny položky obsahují chybu. První v údaji „{column}“: {message}",
)

logger = structlog.get_logger()


def build_conditional_headers(status: FeedStatus) -> dict[str, str]:
    headers = {"If-None-Match": status.etag, "If-Modified-Since": status.last_modified}
    return {name: value for name, value in headers.items() if value}


async def import_content(session: AsyncSession, feed: Feed, content: bytes) -> None:
    kind = KINDS_BY_NAME[feed.kind]
    options = ImportOptions(
        source=feed.source, skip_invalid=True, remove_missing=feed.kind in COMPLETE_KINDS
    )
    table = await service.read_table(kind, content, options)
    language = (await get_district(session)).office_language
    plan = await service.plan_import(session, kind, table, options, language)
    if table.rows and len(plan.rejected_rows) == len(table.rows):
        first_row = plan.rejected_rows[0]
        raise UnusableFileError(
            ALL_ROWS_REJECTED, column=first_row.column, message=first_row.message
        )
    is_first_run = feed.status.last_success_at is None
    notify_residents = feed.kind in ANNOUNCED_KINDS and not is_first_run
    await write_plan(session, plan, service.ignore_progress, notify_residents=notify_residents)
    summary = plan.build_summary(service.MAX_STORED_REJECTED_ROW_COUNT)
    feed.status.summary = summary.model_dump(mode="json")


def finish_poll(status: FeedStatus, error_message: str | None) -> None:
    status.last_polled_at = get_current_time()
    status.next_poll_at = status.last_polled_at + POLL_INTERVAL
    status.last_error = error_message


async def record_download(polled_feed: Feed, download: Download) -> None:
    async with open_transaction() as session:
        feed = await lock_feed(session, polled_feed.id)
        if feed.version != polled_feed.version:
            return
        if download.content is not None:
            await import_content(session, feed, download.content)
            feed.status.etag = download.etag
            feed.status.last_modified = download.last_modified
        finish_poll(feed.status, None)
        feed.status.last_success_at = feed.status.last_polled_at


async def record_failure(polled_feed: Feed, error: ProblemError) -> None:
    async with open_transaction() as session:
        feed = await lock_feed(session, polled_feed.id)
        if feed.version == polled_feed.version:
            language = (await get_district(session)).office_language
            finish_poll(feed.status, error.render_message(language))


async def poll_feed(feed: Feed) -> None:
    try:
        download = await fetch_url(feed.url, FEED_LIMITS, build_conditional_headers(feed.status))
        await record_download(feed, download)
    except ProblemError as error:
        await record_failure(feed, error)
    except Exception as error:
        # One feed's fault must show on Today, and must not stop the other feeds.
        logger.error("feed_poll_failed", feed_id=str(feed.id), exc_info=error)
        await record_failure(feed, InternalServerError(type(error).__name__))


async def poll_due_feeds() -> None:
    statement = (
        select(Feed)
        .join(Feed.status)
        .where(Feed.is_enabled, FeedStatus.next_poll_at <= get_current_time())
    )
    async with open_transaction() as session:
        feeds = (await session.scalars(statement)).all()
    for feed in feeds:
        # An administrator can delete a feed during its download.
        with suppress(NotFoundError):
            await poll_feed(feed)
