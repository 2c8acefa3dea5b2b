from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.news import service
from tilia.news.schemas import NewsItemRead, NewsItemWrite


async def create_news_item(session: AsyncSession, values: CommandValues) -> NewsItemRead:
    news_item = await service.create_news_item(session, NewsItemWrite.model_validate(values))
    return NewsItemRead.model_validate(news_item)
