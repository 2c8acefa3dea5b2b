from collections.abc import Awaitable, Callable
from typing import TypeVar

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.alerts.schemas import AlertRead
from tilia.alerts.service import list_active_alerts
from tilia.core.pagination import PageRequest
from tilia.core.problems import UNAVAILABLE_ERROR_TYPES
from tilia.district.schemas import DistrictRead
from tilia.district.service import get_district
from tilia.events.service import list_next_events
from tilia.home.schemas import EventSummary, HomeRead
from tilia.news.schemas import NewsItemSummary
from tilia.news.service import list_published_news
from tilia.weather.service import get_weather

SectionT = TypeVar("SectionT")

NEWS_COUNT = 5
EVENT_COUNT = 3

logger = structlog.get_logger()


async def load_news(session: AsyncSession) -> list[NewsItemSummary]:
    news_items, _ = await list_published_news(session, PageRequest(limit=NEWS_COUNT))
    return [NewsItemSummary.model_validate(news_item) for news_item in news_items]


async def load_events(session: AsyncSession) -> list[EventSummary]:
    events = await list_next_events(session, EVENT_COUNT)
    return [EventSummary.model_validate(event) for event in events]


async def load_alerts(session: AsyncSession) -> list[AlertRead]:
    return [AlertRead.model_validate(alert) for alert in await list_active_alerts(session)]


async def load_section(
    session: AsyncSession, load_content: Callable[[AsyncSession], Awaitable[SectionT]]
) -> SectionT | None:
    """Return None when one section fails. A database outage fails the whole request instead."""
    try:
        async with session.begin_nested():
            return await load_content(session)
    except UNAVAILABLE_ERROR_TYPES:
        raise
    except Exception as error:
        logger.error("home_section_failed", section=load_content.__name__, exc_info=error)
        return None


async def get_home(session: AsyncSession) -> HomeRead:
    return HomeRead(
        district=DistrictRead.model_validate(await get_district(session)),
        weather=await load_section(session, get_weather),
        news=await load_section(session, load_news),
        events=await load_section(session, load_events),
        alerts=await load_section(session, load_alerts),
    )
