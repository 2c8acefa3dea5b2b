from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.core.schemas import ShortText
from tilia.officers import service
from tilia.officers.schemas import OfficerAreaRead

router = APIRouter(route_class=CachedRoute)


@router.get("/officers")
async def list_officer_areas(
    session: DatabaseSession, street: ShortText | None = None
) -> Page[OfficerAreaRead]:
    return Page[OfficerAreaRead].from_rows(await service.list_officer_areas(session, street))
