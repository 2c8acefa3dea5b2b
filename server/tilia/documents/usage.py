"""What uses a document decides whether it is public and whether it is kept."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.errors import NotFoundError
from tilia.documents.models import Document
from tilia.magazine.models import MagazineIssue
from tilia.media.storage import delete_file
from tilia.notices.models import Notice, NoticeAttachment

UNUSED_DOCUMENT_AGE = timedelta(days=1)


def build_public_filter() -> ColumnElement[bool]:
    return or_(
        exists().where(
            NoticeAttachment.document_id == Document.id,
            NoticeAttachment.notice_id == Notice.id,
            Notice.build_published_filter(),
        ),
        exists().where(
            MagazineIssue.document_id == Document.id, MagazineIssue.build_published_filter()
        ),
    )


async def get_public_document(session: AsyncSession, file_path: str) -> Document:
    statement = select(Document).where(Document.file_path == file_path, build_public_filter())
    document = await session.scalar(statement)
    if document is None:
        raise NotFoundError("no public document has this path")
    return document


async def get_public_page_texts(session: AsyncSession, document_id: UUID) -> list[str]:
    statement = select(Document.page_texts).where(Document.id == document_id, build_public_filter())
    page_texts = await session.scalar(statement)
    if page_texts is None:
        raise NotFoundError(f"Document {document_id} is not public")
    return page_texts


async def delete_unused_documents() -> None:
    """Delete documents that nothing uses, except new uploads whose form may still be open."""
    statement = delete(Document).where(
        Document.created_at <= get_current_time() - UNUSED_DOCUMENT_AGE,
        ~exists().where(NoticeAttachment.document_id == Document.id),
        ~exists().where(MagazineIssue.document_id == Document.id),
    )
    async with open_transaction() as session:
        for file_path in await session.scalars(statement.returning(Document.file_path)):
            delete_file(session, file_path)
