from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.notices import service
from tilia.notices.schemas import NoticeRead

router = APIRouter(route_class=CachedRoute)


@router.get("/notices")
async def list_notices(session: DatabaseSession) -> Page[NoticeRead]:
    return Page[NoticeRead].from_rows(await service.list_visible_notices(session))


@router.get("/notices/{notice_id}")
async def get_notice(notice_id: UUID, session: DatabaseSession) -> NoticeRead:
    return NoticeRead.model_validate(await service.get_visible_notice(session, notice_id))
