from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version
from tilia.core.pagination import Page
from tilia.core.schemas import ShortText
from tilia.departments import service
from tilia.departments.schemas import AdminDepartmentRead, DepartmentUpdate, DepartmentWrite
from tilia.staff.dependencies import REQUIRE_EDITOR, REQUIRE_STAFF

router = APIRouter(prefix="/departments")


@router.get("", dependencies=[REQUIRE_STAFF])
async def list_admin_departments(
    session: DatabaseSession, query: ShortText | None = None
) -> Page[AdminDepartmentRead]:
    return Page[AdminDepartmentRead].from_rows(await service.list_departments(session, query))


@router.post("", status_code=201, dependencies=[REQUIRE_EDITOR])
async def create_department(
    values: DepartmentWrite, session: DatabaseSession
) -> AdminDepartmentRead:
    return AdminDepartmentRead.model_validate(await service.create_department(session, values))


@router.get("/{id}", dependencies=[REQUIRE_EDITOR])
async def get_admin_department(id: UUID, session: DatabaseSession) -> AdminDepartmentRead:
    return AdminDepartmentRead.model_validate(await service.get_department(session, id))


@router.put("/{id}", dependencies=[REQUIRE_EDITOR])
async def update_department(
    id: UUID, values: DepartmentUpdate, session: DatabaseSession
) -> AdminDepartmentRead:
    department = await service.get_department(session, id)
    check_version(department, values.version)
    await service.update_department(session, department, values)
    return AdminDepartmentRead.model_validate(department)


@router.delete("/{id}", status_code=204, dependencies=[REQUIRE_EDITOR])
async def delete_department(id: UUID, session: DatabaseSession) -> None:
    await service.delete_department(session, id)
