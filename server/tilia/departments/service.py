from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity, get_entity, update_entity
from tilia.core.models import CZECH_COLLATION
from tilia.core.search import build_search_filter
from tilia.departments.errors import DepartmentInUseError, UnknownDepartmentError
from tilia.departments.models import Department
from tilia.departments.schemas import DepartmentWrite
from tilia.departments.usage import count_blocking_references


async def list_departments(session: AsyncSession, query: str | None = None) -> Sequence[Department]:
    statement = select(Department).where(
        build_search_filter(query, Department.name, Department.agenda)
    )
    return (
        await session.scalars(statement.order_by(Department.name.collate(CZECH_COLLATION)))
    ).all()


async def get_department(session: AsyncSession, department_id: UUID) -> Department:
    return await get_entity(session, Department, department_id)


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


async def delete_department(session: AsyncSession, department_id: UUID) -> None:
    # The row lock makes concurrent writers of new references finish first.
    await session.get(Department, department_id, with_for_update=True)
    department = await get_department(session, department_id)
    if row_counts := await count_blocking_references(session, department_id):
        raise DepartmentInUseError(row_counts)
    await session.delete(department)
