from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.shared_places import moderation
from tilia.shared_places.models import SharedPlace


async def moderate_shared_place(session: AsyncSession, values: CommandValues) -> None:
    """Reject the place `values["name"]` if `values` has a `reason`, and approve it otherwise."""
    statement = select(SharedPlace.id).where(SharedPlace.name == values["name"])
    shared_place_id = (await session.scalars(statement)).one()
    if reason := values.get("reason"):
        await moderation.reject_shared_place(session, shared_place_id, reason)
    else:
        await moderation.approve_shared_place(session, shared_place_id)
