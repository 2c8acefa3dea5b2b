from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.staff.dependencies import REQUIRE_EDITOR
from tilia.streets import admin_service, service
from tilia.streets.admin_schemas import AdminStreetRead, StreetUpdate
from tilia.streets.models import Street
from tilia.streets.schemas import StreetWrite

router = APIRouter(prefix="/streets", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_streets(
    session: DatabaseSession, page: RequestedPage, query: ShortText | None = None
) -> Page[AdminStreetRead]:
    streets, next_cursor = await admin_service.list_streets(session, page, query)
    return Page[AdminStreetRead].from_rows(streets, next_cursor)


@router.get("/names")
async def list_street_names(session: DatabaseSession) -> Page[str]:
    return Page[str].from_rows(await admin_service.list_street_names(session))


@router.post("", status_code=201)
async def create_street(values: StreetWrite, session: DatabaseSession) -> AdminStreetRead:
    return AdminStreetRead.model_validate(await service.create_street(session, values))


@router.get("/{id}")
async def get_admin_street(id: UUID, session: DatabaseSession) -> AdminStreetRead:
    return AdminStreetRead.model_validate(await get_entity(session, Street, id))


@router.put("/{id}")
async def update_street(
    id: UUID, values: StreetUpdate, session: DatabaseSession
) -> AdminStreetRead:
    street = await get_entity(session, Street, id)
    check_version(street, values.version)
    await service.update_street(session, street, values)
    return AdminStreetRead.model_validate(street)


@router.delete("/{id}", status_code=204)
async def delete_street(id: UUID, session: DatabaseSession) -> None:
    await admin_service.delete_street(session, await get_entity(session, Street, id))
