from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.district import DEMO_INSTALL_ID
from dev.testing.commands import CommandValues
from tilia.core.install_id import hash_install_id
from tilia.shared_places import moderation, service
from tilia.shared_places.models import SharedPlace
from tilia.shared_places.schemas import SharedPlaceWrite


async def create_shared_place(session: AsyncSession, values: CommandValues) -> None:
    """Submit a place from the preview's device."""
    place_values = SharedPlaceWrite.model_validate({"description": "Worth a visit.", **values})
    await service.create_shared_place(session, place_values, None, hash_install_id(DEMO_INSTALL_ID))


async def moderate_shared_place(session: AsyncSession, values: CommandValues) -> None:
    """Reject the place `values["name"]` if `values` has a `reason`, and approve it otherwise."""
    statement = select(SharedPlace.id).where(SharedPlace.name == values["name"])
    shared_place_id = (await session.scalars(statement)).one()
    if reason := values.get("reason"):
        await moderation.reject_shared_place(session, shared_place_id, reason)
    else:
        await moderation.approve_shared_place(session, shared_place_id)
