from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page, RequestedPage
from tilia.core.response_cache import CachedRoute
from tilia.core.schemas import Day, ShortText
from tilia.events import service
from tilia.events.models import EventCategory
from tilia.events.schemas import EventRead

router = APIRouter(route_class=CachedRoute)


@router.get("/events")
async def list_events(session: DatabaseSession) -> Page[EventRead]:
    return Page[EventRead].from_rows(await service.list_current_events(session))


@router.get("/events/past")
async def list_past_events(
    session: DatabaseSession,
    page: RequestedPage,
    category: EventCategory | None = None,
    from_date: Annotated[Day | None, Query(alias="fromDate")] = None,
    to_date: Annotated[Day | None, Query(alias="toDate")] = None,
    query: ShortText | None = None,
) -> Page[EventRead]:
    events, next_cursor = await service.list_past_events(
        session, page, category=category, from_date=from_date, to_date=to_date, query=query
    )
    return Page[EventRead].from_rows(events, next_cursor)


@router.get("/events/{event_id}")
async def get_event(event_id: UUID, session: DatabaseSession) -> EventRead:
    return EventRead.model_validate(await service.get_published_event(session, event_id))
