from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.days import get_day_end, get_day_start
from tilia.core.entities import add_entity, get_entity, update_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_word_filter
from tilia.district.service import get_time_zone
from tilia.events.models import Event, EventCategory
from tilia.events.schedule import align_all_day_times, expand_weekly_repeats
from tilia.events.schemas import EventWrite


def select_current_events() -> Select[Event]:
    return select(Event).where(Event.build_published_filter(), Event.ends_at >= get_current_time())


async def list_current_events(session: AsyncSession) -> Sequence[Event]:
    """Return the published events that have not ended, by start."""
    statement = select_current_events().order_by(Event.starts_at, Event.id)
    return (await session.scalars(statement)).all()


async def list_next_events(session: AsyncSession, limit: int) -> Sequence[Event]:
    """Return the next events that are not cancelled.

    Those that began before today come last, so that long exhibitions do not fill the list.
    """
    time_zone = await get_time_zone(session)
    today_start = get_day_start(get_current_time().astimezone(time_zone).date(), time_zone)
    statement = (
        select_current_events()
        .where(~Event.is_cancelled)
        .order_by(Event.starts_at < today_start, Event.starts_at, Event.id)
        .limit(limit)
    )
    return (await session.scalars(statement)).all()


async def list_past_events(
    session: AsyncSession,
    page: PageRequest,
    *,
    category: EventCategory | None = None,
    from_date: date | None = None,
    to_date: date | None = None,
    query: str | None = None,
) -> tuple[Sequence[Event], str | None]:
    """Return ended events, newest first. The date range is inclusive and matches any overlap."""
    time_zone = await get_time_zone(session)
    statement = select(Event).where(
        Event.build_published_filter(),
        Event.ends_at < get_current_time(),
        build_word_filter(query, Event.search_text),
    )
    if category:
        statement = statement.where(Event.category == category)
    if from_date:
        range_start = get_day_start(from_date, time_zone)
        # An event that ends at midnight does not overlap the day that begins then.
        statement = statement.where(
            (Event.ends_at > range_start) | (Event.starts_at >= range_start)
        )
    if to_date:
        statement = statement.where(Event.starts_at <= get_day_end(to_date, time_zone))
    return await fetch_page(session, statement, page, [Event.starts_at, Event.id])


async def get_published_event(session: AsyncSession, event_id: UUID) -> Event:
    return await get_entity(session, Event, event_id, Event.build_published_filter())


def build_event(values: EventWrite) -> Event:
    """Ignore the fields that a subclass of `EventWrite` adds."""
    return Event(**values.model_dump(include=set(EventWrite.model_fields)))


async def create_event(session: AsyncSession, values: EventWrite) -> Event:
    aligned_values = align_all_day_times(values, await get_time_zone(session))
    return await add_entity(session, build_event(aligned_values))


async def create_weekly_events(
    session: AsyncSession, values: EventWrite, repeat_until: date
) -> list[Event]:
    """Create one independent event a week, at the same district time, through `repeat_until`."""
    time_zone = await get_time_zone(session)
    events = [
        build_event(align_all_day_times(occurrence, time_zone))
        for occurrence in expand_weekly_repeats(values, repeat_until, time_zone)
    ]
    session.add_all(events)
    await session.flush()
    return events


async def update_event(session: AsyncSession, event: Event, values: EventWrite) -> Event:
    aligned_values = align_all_day_times(values, await get_time_zone(session))
    return await update_entity(session, event, aligned_values)
