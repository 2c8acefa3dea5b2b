from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.publishing import PublishingStatus
from tilia.core.schemas import ShortText
from tilia.news import admin_service, service
from tilia.news.admin_schemas import AdminNewsItemRead, NewsItemUpdate
from tilia.news.models import NewsItem
from tilia.news.schemas import NewsItemWrite
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/news", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_news(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    status: PublishingStatus | None = None,
) -> Page[AdminNewsItemRead]:
    news_items, next_cursor = await admin_service.list_news(session, page, query, status)
    return Page[AdminNewsItemRead].from_rows(news_items, next_cursor)


@router.post("", status_code=201)
async def create_news_item(values: NewsItemWrite, session: DatabaseSession) -> AdminNewsItemRead:
    return AdminNewsItemRead.model_validate(await service.create_news_item(session, values))


@router.get("/{id}")
async def get_admin_news_item(id: UUID, session: DatabaseSession) -> AdminNewsItemRead:
    return AdminNewsItemRead.model_validate(await get_entity(session, NewsItem, id))


@router.put("/{id}")
async def update_news_item(
    id: UUID, values: NewsItemUpdate, session: DatabaseSession
) -> AdminNewsItemRead:
    news_item = await get_entity(session, NewsItem, id)
    check_version(news_item, values.version)
    await service.update_news_item(session, news_item, values)
    return AdminNewsItemRead.model_validate(news_item)


@router.delete("/{id}", status_code=204)
async def delete_news_item(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, NewsItem, id))
