from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from tilia.audit.models import AuditAction, AuditEntry
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter, build_word_filter, split_search_words
from tilia.staff.models import StaffMember


async def build_label_or_author_filter(session: AsyncSession, word: str) -> ColumnElement[bool]:
    # A query of its own: PostgreSQL can use no index for an OR across a join.
    author_ids = await session.scalars(
        select(StaffMember.id).where(build_search_filter(word, StaffMember.name))
    )
    has_author = AuditEntry.staff_id.in_(author_ids.all())
    return build_word_filter(word, AuditEntry.search_text) | has_author


async def list_audit_entries(
    session: AsyncSession, page: PageRequest, query: str | None, action: AuditAction | None
) -> tuple[Sequence[AuditEntry], str | None]:
    words = split_search_words(query)
    statement = (
        select(AuditEntry)
        .join(AuditEntry.staff_member)
        .options(contains_eager(AuditEntry.staff_member))
        .where(*[await build_label_or_author_filter(session, word) for word in words])
    )
    if action:
        statement = statement.where(AuditEntry.action == action)
    return await fetch_page(session, statement, page, [AuditEntry.created_at, AuditEntry.id])
