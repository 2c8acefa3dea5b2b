from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.response_cache import CachedRoute
from tilia.home import service
from tilia.home.schemas import HomeRead

router = APIRouter(route_class=CachedRoute)


@router.get("/home")
async def get_home(session: DatabaseSession) -> HomeRead:
    return await service.get_home(session)
