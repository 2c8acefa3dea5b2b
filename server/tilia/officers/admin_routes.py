from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.officers import admin_service, service
from tilia.officers.admin_schemas import AdminOfficerAreaRead, OfficerAreaUpdate
from tilia.officers.models import OfficerArea
from tilia.officers.schemas import OfficerAreaWrite
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/officers", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_officer_areas(
    session: DatabaseSession, page: RequestedPage, query: ShortText | None = None
) -> Page[AdminOfficerAreaRead]:
    areas, next_cursor = await admin_service.list_officer_areas(session, page, query)
    return Page[AdminOfficerAreaRead].from_rows(areas, next_cursor)


@router.post("", status_code=201)
async def create_officer_area(
    values: OfficerAreaWrite, session: DatabaseSession
) -> AdminOfficerAreaRead:
    return AdminOfficerAreaRead.model_validate(await service.create_officer_area(session, values))


@router.get("/{id}")
async def get_admin_officer_area(id: UUID, session: DatabaseSession) -> AdminOfficerAreaRead:
    return AdminOfficerAreaRead.model_validate(await get_entity(session, OfficerArea, id))


@router.put("/{id}")
async def update_officer_area(
    id: UUID, values: OfficerAreaUpdate, session: DatabaseSession
) -> AdminOfficerAreaRead:
    area = await get_entity(session, OfficerArea, id)
    check_version(area, values.version)
    await service.update_officer_area(session, area, values)
    return AdminOfficerAreaRead.model_validate(area)


@router.delete("/{id}", status_code=204)
async def delete_officer_area(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, OfficerArea, id))
