from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.places import bulk_service, service
from tilia.places.schemas import PlaceRead, PlaceWrite


async def create_place(session: AsyncSession, values: CommandValues) -> PlaceRead:
    place = await service.create_place(session, PlaceWrite.model_validate(values))
    return PlaceRead.model_validate(place)


async def create_places(session: AsyncSession, values: CommandValues) -> None:
    places = [PlaceWrite.model_validate(place) for place in values["places"]]
    await bulk_service.insert_places(session, places)
