from fastapi import APIRouter

from tilia.audit import service
from tilia.audit.models import AuditAction
from tilia.audit.schemas import AuditEntryRead
from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.staff.dependencies import REQUIRE_ADMINISTRATOR

router = APIRouter(prefix="/audit", dependencies=[REQUIRE_ADMINISTRATOR])


@router.get("")
async def list_audit_entries(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    action: AuditAction | None = None,
) -> Page[AuditEntryRead]:
    entries, next_cursor = await service.list_audit_entries(session, page, query, action)
    return Page[AuditEntryRead].from_rows(entries, next_cursor)
