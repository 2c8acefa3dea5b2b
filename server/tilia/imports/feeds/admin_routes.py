from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page
from tilia.imports.feeds import service
from tilia.imports.feeds.schemas import FeedRead, FeedUpdate, FeedWrite
from tilia.imports.models import Feed
from tilia.staff.dependencies import REQUIRE_ADMINISTRATOR

router = APIRouter(prefix="/feeds", dependencies=[REQUIRE_ADMINISTRATOR])


@router.get("")
async def list_feeds(session: DatabaseSession) -> Page[FeedRead]:
    return Page[FeedRead].from_rows(await service.list_feeds(session))


@router.post("", status_code=201)
async def create_feed(values: FeedWrite, session: DatabaseSession) -> FeedRead:
    return FeedRead.model_validate(await service.create_feed(session, values))


@router.get("/{id}")
async def get_feed(id: UUID, session: DatabaseSession) -> FeedRead:
    return FeedRead.model_validate(await get_entity(session, Feed, id))


@router.put("/{id}")
async def update_feed(id: UUID, values: FeedUpdate, session: DatabaseSession) -> FeedRead:
    feed = await service.lock_feed(session, id)
    check_version(feed, values.version)
    return FeedRead.model_validate(await service.update_feed(session, feed, values))


@router.post("/{id}/poll", status_code=202)
async def request_feed_poll(id: UUID, session: DatabaseSession) -> FeedRead:
    feed = await service.lock_feed(session, id)
    service.request_poll(feed)
    return FeedRead.model_validate(feed)


@router.delete("/{id}", status_code=204)
async def delete_feed(id: UUID, session: DatabaseSession) -> None:
    await service.delete_feed(session, await service.lock_feed(session, id))
