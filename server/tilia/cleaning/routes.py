from fastapi import APIRouter

from tilia.cleaning import service
from tilia.cleaning.schemas import CleaningSlotRead
from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.core.schemas import ShortText

router = APIRouter(route_class=CachedRoute)


@router.get("/cleaning")
async def list_cleaning_slots(
    session: DatabaseSession, street: ShortText | None = None
) -> Page[CleaningSlotRead]:
    slots = await service.list_upcoming_cleaning_slots(session, street)
    return Page[CleaningSlotRead].from_rows(slots)
