from fastapi import APIRouter

from tilia.base_map import service
from tilia.base_map.schemas import BaseMapRead
from tilia.core.database import DatabaseSession
from tilia.staff.dependencies import REQUIRE_STAFF

router = APIRouter(dependencies=[REQUIRE_STAFF])


@router.get("/base-map")
async def get_base_map(session: DatabaseSession) -> BaseMapRead:
    return await service.get_base_map(session)
