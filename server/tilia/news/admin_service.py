from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.publishing import PublishingStatus, build_publishing_filter
from tilia.core.search import build_word_filter
from tilia.news.models import NewsItem


async def list_news(
    session: AsyncSession, page: PageRequest, query: str | None, status: PublishingStatus | None
) -> tuple[Sequence[NewsItem], str | None]:
    statement = select(NewsItem).where(
        build_publishing_filter(NewsItem, status), build_word_filter(query, NewsItem.search_text)
    )
    return await fetch_page(session, statement, page, [NewsItem.published_at, NewsItem.id])
