from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import add_entity, update_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter
from tilia.documents.models import Document
from tilia.documents.pdf import render_cover
from tilia.documents.service import get_referenced_document
from tilia.magazine.errors import DuplicateIssueError
from tilia.magazine.models import MagazineIssue
from tilia.magazine.schemas import MagazineIssueWrite
from tilia.media.images import process_image, store_image
from tilia.media.storage import resolve_media_path


async def list_published_issues(session: AsyncSession) -> Sequence[MagazineIssue]:
    statement = (
        select(MagazineIssue)
        .where(MagazineIssue.build_published_filter())
        .order_by(MagazineIssue.year.desc(), MagazineIssue.number.desc())
    )
    return (await session.scalars(statement)).all()


async def list_all_issues(
    session: AsyncSession, page: PageRequest, query: str | None
) -> tuple[Sequence[MagazineIssue], str | None]:
    issue_label = func.concat(MagazineIssue.number, "/", MagazineIssue.year)
    statement = select(MagazineIssue).where(
        build_search_filter(query, issue_label, MagazineIssue.title)
    )
    return await fetch_page(session, statement, page, [MagazineIssue.year, MagazineIssue.number])


async def check_number_is_free(
    session: AsyncSession, values: MagazineIssueWrite, own_id: UUID | None = None
) -> None:
    await acquire_transaction_lock(session, "magazine_numbers")
    existing_id = await session.scalar(
        select(MagazineIssue.id).filter_by(year=values.year, number=values.number)
    )
    if existing_id not in {None, own_id}:
        raise DuplicateIssueError(
            f"year {values.year} already has number {values.number}",
            year=values.year,
            number=values.number,
        )


async def store_cover(session: AsyncSession, document: Document) -> str:
    cover_content = await render_cover(resolve_media_path(document.file_path))
    return await store_image(session, await process_image(cover_content))


async def create_magazine_issue(session: AsyncSession, values: MagazineIssueWrite) -> MagazineIssue:
    await check_number_is_free(session, values)
    document = await get_referenced_document(session, values.document_id)
    cover_url = await store_cover(session, document)
    issue = MagazineIssue(**values.model_dump(), document=document, cover_url=cover_url)
    return await add_entity(session, issue)


async def update_magazine_issue(
    session: AsyncSession, issue: MagazineIssue, values: MagazineIssueWrite
) -> MagazineIssue:
    await check_number_is_free(session, values, issue.id)
    if values.document_id != issue.document_id:
        issue.document = await get_referenced_document(session, values.document_id)
        issue.cover_url = await store_cover(session, issue.document)
    return await update_entity(session, issue, values)
