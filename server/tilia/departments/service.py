from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity, get_entity, update_entity
from tilia.core.models import CZECH_COLLATION
from tilia.departments.errors import UnknownDepartmentError
from tilia.departments.models import Department
from tilia.departments.schemas import DepartmentWrite


async def list_departments(session: AsyncSession) -> Sequence[Department]:
    statement = select(Department).order_by(Department.name.collate(CZECH_COLLATION))
    return (await session.scalars(statement)).all()


async def get_department(session: AsyncSession, department_id: UUID) -> Department:
    return await get_entity(session, Department, department_id)


async def find_department_by_name(session: AsyncSession, name: str) -> Department | None:
    return await session.scalar(select(Department).where(Department.name == name).limit(1))


async def check_department_exists(session: AsyncSession, department_id: UUID | None) -> None:
    """Validate a `departmentId` field, and block the department's deletion until commit."""
    if department_id is None:
        return
    statement = select(Department.id).where(Department.id == department_id)
    if not await session.scalar(statement.with_for_update(read=True, key_share=True)):
        raise UnknownDepartmentError(f"department {department_id} does not exist")


async def create_department(session: AsyncSession, values: DepartmentWrite) -> Department:
    return await add_entity(session, Department(**values.model_dump()))


async def update_department(
    session: AsyncSession, department: Department, values: DepartmentWrite
) -> Department:
    return await update_entity(session, department, values)
