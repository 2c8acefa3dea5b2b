from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.publishing import PublishingStatus
from tilia.core.schemas import ShortText
from tilia.events import admin_service, service
from tilia.events.admin_schemas import AdminEventRead, EventCreate, EventPeriod, EventUpdate
from tilia.events.models import Event
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/events", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_events(
    session: DatabaseSession,
    page: RequestedPage,
    period: EventPeriod = EventPeriod.UPCOMING,
    query: ShortText | None = None,
    status: PublishingStatus | None = None,
) -> Page[AdminEventRead]:
    events, next_cursor = await admin_service.list_events(session, page, period, query, status)
    return Page[AdminEventRead].from_rows(events, next_cursor)


@router.post("", status_code=201)
async def create_event(values: EventCreate, session: DatabaseSession) -> AdminEventRead:
    """Return the first occurrence."""
    events = await admin_service.create_occurrences(session, values)
    return AdminEventRead.model_validate(events[0])


@router.get("/{id}")
async def get_admin_event(id: UUID, session: DatabaseSession) -> AdminEventRead:
    return AdminEventRead.model_validate(await get_entity(session, Event, id))


@router.put("/{id}")
async def update_event(id: UUID, values: EventUpdate, session: DatabaseSession) -> AdminEventRead:
    event = await get_entity(session, Event, id)
    check_version(event, values.version)
    return AdminEventRead.model_validate(await service.update_event(session, event, values))


@router.delete("/{id}", status_code=204)
async def delete_event(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, Event, id))
