from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.staff.dependencies import REQUIRE_STAFF
from tilia.today import service
from tilia.today.schemas import TodayRead

router = APIRouter(dependencies=[REQUIRE_STAFF])


@router.get("/today")
async def get_today(session: DatabaseSession) -> TodayRead:
    return await service.build_today(session)
