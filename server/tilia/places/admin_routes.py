from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.places import service
from tilia.places.models import Place, PlaceType
from tilia.places.schemas import AdminPlaceRead, PlacePin, PlaceUpdate, PlaceWrite
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/places", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_places(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    type: PlaceType | None = None,
    expired: bool = False,
) -> Page[AdminPlaceRead]:
    places, next_cursor = await service.list_place_page(
        session, page, type, query, is_expired=expired
    )
    return Page[AdminPlaceRead].from_rows(places, next_cursor)


@router.get("/pins")
async def list_place_pins(
    session: DatabaseSession, query: ShortText | None = None, type: PlaceType | None = None
) -> Page[PlacePin]:
    pins = await service.list_place_values(session, PlacePin.model_fields, type, query)
    return Page[PlacePin].from_rows(pins)


@router.post("", status_code=201)
async def create_place(values: PlaceWrite, session: DatabaseSession) -> AdminPlaceRead:
    return AdminPlaceRead.model_validate(await service.create_place(session, values))


@router.get("/{id}")
async def get_admin_place(id: UUID, session: DatabaseSession) -> AdminPlaceRead:
    return AdminPlaceRead.model_validate(await get_entity(session, Place, id))


@router.put("/{id}")
async def update_place(id: UUID, values: PlaceUpdate, session: DatabaseSession) -> AdminPlaceRead:
    place = await get_entity(session, Place, id)
    check_version(place, values.version)
    return AdminPlaceRead.model_validate(await service.update_place(session, place, values))


@router.delete("/{id}", status_code=204)
async def delete_place(id: UUID, session: DatabaseSession) -> None:
    await service.delete_place(session, await get_entity(session, Place, id))
