from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.cleaning import service
from tilia.cleaning.models import CleaningSlot
from tilia.cleaning.schemas import CleaningSlotRead, CleaningSlotWrite
from tilia.core.entities import get_entity


async def create_cleaning_slot(session: AsyncSession, values: CommandValues) -> CleaningSlotRead:
    slot = await service.create_cleaning_slot(session, CleaningSlotWrite.model_validate(values))
    return CleaningSlotRead.model_validate(slot)


async def update_cleaning_slot(session: AsyncSession, values: CommandValues) -> None:
    slot = await get_entity(session, CleaningSlot, UUID(values["id"]))
    await service.update_cleaning_slot(session, slot, CleaningSlotWrite.model_validate(values))


async def delete_cleaning_slot(session: AsyncSession, values: CommandValues) -> None:
    slot = await get_entity(session, CleaningSlot, UUID(values["id"]))
    await service.delete_cleaning_slot(session, slot)
