from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import add_entity, get_entity, update_entity
from tilia.imports.errors import DuplicateFeedError
from tilia.imports.feeds.schemas import FeedWrite
from tilia.imports.models import Feed, FeedStatus


async def list_feeds(session: AsyncSession) -> Sequence[Feed]:
    return (await session.scalars(select(Feed).order_by(Feed.created_at))).all()


async def list_failing_feeds(session: AsyncSession) -> Sequence[Feed]:
    """Return the enabled feeds whose last poll failed."""
    return [
        feed for feed in await list_feeds(session) if feed.is_enabled and feed.status.last_error
    ]


async def lock_feed(session: AsyncSession, feed_id: UUID) -> Feed:
    """Return the feed once no poll or edit is writing it."""
    await acquire_transaction_lock(session, f"feed:{feed_id}")
    return await get_entity(session, Feed, feed_id)


async def check_unique_feed(session: AsyncSession, values: FeedWrite, feed: Feed | None) -> None:
    await acquire_transaction_lock(session, "feed_addresses")
    statement = select(Feed).where(Feed.kind == values.kind, Feed.url == values.url)
    if await session.scalar(statement) not in {None, feed}:
        raise DuplicateFeedError(f"a {values.kind} feed with this url already exists")


async def create_feed(session: AsyncSession, values: FeedWrite) -> Feed:
    await check_unique_feed(session, values, None)
    status = FeedStatus(next_poll_at=get_current_time())
    return await add_entity(session, Feed(**values.model_dump(), status=status))


def request_poll(feed: Feed) -> None:
    """Make the worker read the whole feed at its next run."""
    feed.status.next_poll_at = get_current_time()
    feed.status.etag = feed.status.last_modified = None


async def update_feed(session: AsyncSession, feed: Feed, values: FeedWrite) -> Feed:
    await check_unique_feed(session, values, feed)
    if (feed.kind, feed.url, feed.is_enabled) != (values.kind, values.url, values.is_enabled):
        # The next poll is a first run: it must not announce a backlog.
        feed.status.last_success_at = feed.status.last_error = feed.status.summary = None
        request_poll(feed)
    return await update_entity(session, feed, values)


async def delete_feed(session: AsyncSession, feed: Feed) -> None:
    """The feed's records stay, and another source can take them over."""
    await session.delete(feed)
    await session.flush()
