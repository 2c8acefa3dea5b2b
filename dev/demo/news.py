from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.artwork import store_artwork
from dev.demo.content import load_items
from tilia.core.clock import get_current_time
from tilia.news.schemas import NewsItemWrite
from tilia.news.service import create_news_item


async def seed_news(session: AsyncSession) -> None:
    for index, item in enumerate(load_items("news")):
        age = timedelta(hours=2 + index * 20 + index**2)
        image_url = await store_artwork(session, item["theme"], index) if "theme" in item else None
        values = {**item, "image_url": image_url, "published_at": get_current_time() - age}
        await create_news_item(session, NewsItemWrite.model_validate(values))
