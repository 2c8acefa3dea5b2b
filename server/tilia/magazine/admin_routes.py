from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.magazine import service
from tilia.magazine.models import MagazineIssue
from tilia.magazine.schemas import AdminMagazineIssueRead, MagazineIssueUpdate, MagazineIssueWrite
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/magazine", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_magazine_issues(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
) -> Page[AdminMagazineIssueRead]:
    magazine_issues, next_cursor = await service.list_all_issues(session, page, query)
    return Page[AdminMagazineIssueRead].from_rows(magazine_issues, next_cursor)


@router.post("", status_code=201)
async def create_magazine_issue(
    values: MagazineIssueWrite, session: DatabaseSession
) -> AdminMagazineIssueRead:
    return AdminMagazineIssueRead.model_validate(
        await service.create_magazine_issue(session, values)
    )


@router.get("/{id}")
async def get_admin_magazine_issue(id: UUID, session: DatabaseSession) -> AdminMagazineIssueRead:
    return AdminMagazineIssueRead.model_validate(await get_entity(session, MagazineIssue, id))


@router.put("/{id}")
async def update_magazine_issue(
    id: UUID, values: MagazineIssueUpdate, session: DatabaseSession
) -> AdminMagazineIssueRead:
    magazine_issue = await get_entity(session, MagazineIssue, id)
    check_version(magazine_issue, values.version)
    await service.update_magazine_issue(session, magazine_issue, values)
    return AdminMagazineIssueRead.model_validate(magazine_issue)


@router.delete("/{id}", status_code=204)
async def delete_magazine_issue(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, MagazineIssue, id))
