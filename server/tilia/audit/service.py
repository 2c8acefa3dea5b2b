from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from tilia.audit.models import AuditAction, AuditEntry
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter
from tilia.staff.models import StaffMember


async def list_audit_entries(
    session: AsyncSession, page: PageRequest, query: str | None, action: AuditAction | None
) -> tuple[Sequence[AuditEntry], str | None]:
    statement = (
        select(AuditEntry)
        .join(AuditEntry.staff_member)
        .options(contains_eager(AuditEntry.staff_member))
        .where(build_search_filter(query, AuditEntry.label, StaffMember.name))
    )
    if action:
        statement = statement.where(AuditEntry.action == action)
    return await fetch_page(session, statement, page, [AuditEntry.created_at, AuditEntry.id])
