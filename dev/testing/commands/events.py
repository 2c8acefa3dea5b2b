from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.events import service
from tilia.events.schemas import EventRead, EventWrite


async def create_event(session: AsyncSession, values: CommandValues) -> EventRead:
    event = await service.create_event(session, EventWrite.model_validate(values))
    return EventRead.model_validate(event)
