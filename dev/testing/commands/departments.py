from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.departments import service
from tilia.departments.schemas import DepartmentRead, DepartmentWrite


async def create_department(session: AsyncSession, values: CommandValues) -> DepartmentRead:
    department = await service.create_department(session, DepartmentWrite.model_validate(values))
    return DepartmentRead.model_validate(department)
