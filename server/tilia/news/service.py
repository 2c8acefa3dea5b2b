from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity, get_entity, update_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_word_filter
from tilia.news.models import NewsItem, NewsSource
from tilia.news.schemas import NewsItemWrite


async def list_published_news(
    session: AsyncSession,
    page: PageRequest,
    source: NewsSource | None = None,
    query: str | None = None,
) -> tuple[Sequence[NewsItem], str | None]:
    statement = select(NewsItem).where(
        NewsItem.build_published_filter(), build_word_filter(query, NewsItem.search_text)
    )
    if source:
        statement = statement.where(NewsItem.source == source)
    return await fetch_page(session, statement, page, [NewsItem.published_at, NewsItem.id])


async def get_published_news_item(session: AsyncSession, news_id: UUID) -> NewsItem:
    return await get_entity(session, NewsItem, news_id, NewsItem.build_published_filter())


async def create_news_item(session: AsyncSession, values: NewsItemWrite) -> NewsItem:
    return await add_entity(session, NewsItem(**values.model_dump()))


async def update_news_item(
    session: AsyncSession, news_item: NewsItem, values: NewsItemWrite
) -> NewsItem:
    return await update_entity(session, news_item, values)
