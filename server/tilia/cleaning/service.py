from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.cleaning.announcements import SlotSnapshot, announce_change
from tilia.cleaning.models import CleaningSlot
from tilia.cleaning.schemas import CleaningSlotWrite
from tilia.core.entities import add_entity
from tilia.district.service import get_current_date
from tilia.streets.service import find_street_by_name, resolve_street_names


async def list_upcoming_cleaning_slots(
    session: AsyncSession, street_name: str | None = None
) -> Sequence[CleaningSlot]:
    """Return the slots from today on, of all streets or of `street_name`."""
    statement = (
        select(CleaningSlot)
        .where(CleaningSlot.date >= await get_current_date(session))
        .order_by(CleaningSlot.date, CleaningSlot.from_time.nulls_first(), CleaningSlot.id)
    )
    if street_name:
        street = await find_street_by_name(session, street_name)
        if street is None:
            return []
        statement = statement.where(CleaningSlot.street_id == street.id)
    return (await session.scalars(statement)).all()


async def assign_values(
    session: AsyncSession, slot: CleaningSlot, values: CleaningSlotWrite
) -> None:
    [slot.street] = await resolve_street_names(session, [values.street], field="street")
    slot.street_section = values.street_section or None
    slot.date = values.date
    slot.from_time = values.from_time
    slot.to_time = values.to_time


async def create_cleaning_slot(session: AsyncSession, values: CleaningSlotWrite) -> CleaningSlot:
    slot = CleaningSlot()
    await assign_values(session, slot, values)
    await add_entity(session, slot)
    await announce_change(session, None, SlotSnapshot.from_slot(slot))
    return slot


async def update_cleaning_slot(
    session: AsyncSession, slot: CleaningSlot, values: CleaningSlotWrite
) -> CleaningSlot:
    previous = SlotSnapshot.from_slot(slot)
    await assign_values(session, slot, values)
    await session.flush()
    await announce_change(session, previous, SlotSnapshot.from_slot(slot))
    return slot


async def delete_cleaning_slot(session: AsyncSession, slot: CleaningSlot) -> None:
    await session.delete(slot)
    await session.flush()
    await announce_change(session, SlotSnapshot.from_slot(slot), None)
