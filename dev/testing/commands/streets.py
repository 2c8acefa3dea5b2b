from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.streets import service
from tilia.streets.schemas import StreetRead, StreetWrite


async def create_street(session: AsyncSession, values: CommandValues) -> StreetRead:
    street = await service.create_street(session, StreetWrite.model_validate(values))
    return StreetRead.model_validate(street)
