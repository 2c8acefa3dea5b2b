from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.response_cache import CachedRoute
from tilia.district import service
from tilia.district.schemas import DistrictRead

router = APIRouter(route_class=CachedRoute)


@router.get("/district")
async def get_district(session: DatabaseSession) -> DistrictRead:
    return DistrictRead.model_validate(await service.get_district(session))
