from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.streets import service
from tilia.streets.schemas import StreetRead

router = APIRouter(route_class=CachedRoute)


@router.get("/streets")
async def list_streets(session: DatabaseSession) -> Page[StreetRead]:
    return Page[StreetRead].from_rows(await service.list_streets(session))
