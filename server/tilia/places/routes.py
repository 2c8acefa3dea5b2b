from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.places import service
from tilia.places.models import PlaceType
from tilia.places.schemas import PlaceRead

router = APIRouter(route_class=CachedRoute)


@router.get("/places")
async def list_places(session: DatabaseSession, type: PlaceType | None = None) -> Page[PlaceRead]:
    places = await service.list_place_values(session, PlaceRead.model_fields, type)
    return Page[PlaceRead].from_rows(places)
