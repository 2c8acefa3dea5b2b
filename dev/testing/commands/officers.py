from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.officers import service
from tilia.officers.schemas import OfficerAreaRead, OfficerAreaWrite


async def create_officer_area(session: AsyncSession, values: CommandValues) -> OfficerAreaRead:
    area = await service.create_officer_area(session, OfficerAreaWrite.model_validate(values))
    return OfficerAreaRead.model_validate(area)
