from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.places import service
from tilia.places.schemas import PlaceRead, PlaceWrite


async def create_place(session: AsyncSession, values: CommandValues) -> PlaceRead:
    place = await service.create_place(session, PlaceWrite.model_validate(values))
    return PlaceRead.model_validate(place)


async def create_places(session: AsyncSession, values: CommandValues) -> None:
    await service.create_places(session, map(PlaceWrite.model_validate, values["places"]))
