from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page, RequestedPage
from tilia.core.response_cache import CachedRoute
from tilia.core.schemas import ShortText
from tilia.news import service
from tilia.news.models import NewsSource
from tilia.news.schemas import NewsItemRead

router = APIRouter(route_class=CachedRoute)


@router.get("/news")
async def list_news(
    session: DatabaseSession,
    page: RequestedPage,
    source: NewsSource | None = None,
    query: ShortText | None = None,
) -> Page[NewsItemRead]:
    news_items, next_cursor = await service.list_published_news(session, page, source, query)
    return Page[NewsItemRead].from_rows(news_items, next_cursor)


@router.get("/news/{news_id}")
async def get_news_item(news_id: UUID, session: DatabaseSession) -> NewsItemRead:
    return NewsItemRead.model_validate(await service.get_published_news_item(session, news_id))
