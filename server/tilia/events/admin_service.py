from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.publishing import PublishingStatus, build_publishing_filter
from tilia.core.search import build_word_filter
from tilia.events import service
from tilia.events.admin_schemas import EventCreate, EventPeriod
from tilia.events.models import Event


async def list_events(
    session: AsyncSession,
    page: PageRequest,
    period: EventPeriod,
    query: str | None,
    status: PublishingStatus | None,
) -> tuple[Sequence[Event], str | None]:
    """Return the events of `period`, the nearest to today first."""
    is_past = period is EventPeriod.PAST
    has_ended = Event.ends_at < get_current_time()
    statement = select(Event).where(
        has_ended if is_past else ~has_ended,
        build_publishing_filter(Event, status),
        build_word_filter(query, Event.search_text),
    )
    sort_columns = [Event.starts_at, Event.id]
    return await fetch_page(session, statement, page, sort_columns, descending=is_past)


async def create_occurrences(session: AsyncSession, values: EventCreate) -> list[Event]:
    if values.repeat_until:
        return await service.create_weekly_events(session, values, values.repeat_until)
    return [await service.create_event(session, values)]
