from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.situations import service
from tilia.situations.schemas import LifeSituationRead, LifeSituationWrite


async def create_situation(session: AsyncSession, values: CommandValues) -> LifeSituationRead:
    situation = await service.create_situation(session, LifeSituationWrite.model_validate(values))
    return LifeSituationRead.model_validate(situation)
