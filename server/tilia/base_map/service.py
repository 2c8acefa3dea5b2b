from sqlalchemy.ext.asyncio import AsyncSession

from tilia.base_map.schemas import BaseMapRead
from tilia.district.service import get_district
from tilia.streets.schemas import StreetRead
from tilia.streets.service import list_streets


async def get_base_map(session: AsyncSession) -> BaseMapRead:
    district = await get_district(session)
    streets = [] if district.tile_url else await list_streets(session)
    return BaseMapRead(
        lat=district.lat,
        lng=district.lng,
        tile_url=district.tile_url,
        tile_attribution=district.tile_attribution,
        streets=[StreetRead.model_validate(street) for street in streets],
    )
