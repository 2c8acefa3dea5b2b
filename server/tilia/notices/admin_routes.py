from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.publishing import PublishingStatus
from tilia.core.schemas import ShortText
from tilia.notices import service
from tilia.notices.models import Notice
from tilia.notices.schemas import AdminNoticeRead, NoticeUpdate, NoticeWrite
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/notices", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_notices(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    status: PublishingStatus | None = None,
) -> Page[AdminNoticeRead]:
    notices, next_cursor = await service.list_all_notices(session, page, query, status)
    return Page[AdminNoticeRead].from_rows(notices, next_cursor)


@router.post("", status_code=201)
async def create_notice(values: NoticeWrite, session: DatabaseSession) -> AdminNoticeRead:
    return AdminNoticeRead.model_validate(await service.create_notice(session, values))


@router.get("/{id}")
async def get_admin_notice(id: UUID, session: DatabaseSession) -> AdminNoticeRead:
    return AdminNoticeRead.model_validate(await get_entity(session, Notice, id))


@router.put("/{id}")
async def update_notice(
    id: UUID, values: NoticeUpdate, session: DatabaseSession
) -> AdminNoticeRead:
    notice = await get_entity(session, Notice, id)
    check_version(notice, values.version)
    await service.update_notice(session, notice, values)
    return AdminNoticeRead.model_validate(notice)


@router.delete("/{id}", status_code=204)
async def delete_notice(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, Notice, id))
