from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.situations import service
from tilia.situations.schemas import LifeSituationRead

router = APIRouter(route_class=CachedRoute)


@router.get("/situations")
async def list_situations(session: DatabaseSession) -> Page[LifeSituationRead]:
    return Page[LifeSituationRead].from_rows(await service.list_published_situations(session))
