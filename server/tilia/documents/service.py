from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity
from tilia.documents.errors import UnknownDocumentError
from tilia.documents.models import Document
from tilia.documents.pdf import ProcessedPdf
from tilia.media.storage import generate_media_path, store_file


async def store_document(session: AsyncSession, pdf: ProcessedPdf) -> Document:
    file_path = generate_media_path("documents", "pdf")
    await store_file(session, file_path, pdf.content)
    document = Document(
        file_path=file_path,
        byte_count=len(pdf.content),
        page_count=len(pdf.page_texts),
        has_text=any(pdf.page_texts),
        page_texts=pdf.page_texts,
    )
    return await add_entity(session, document)


async def get_referenced_document(session: AsyncSession, document_id: UUID) -> Document:
    """Return the document that a form names. Clean-up removes an unsaved upload after a day."""
    # FOR KEY SHARE: a concurrent clean-up must not invalidate the caller's foreign key.
    document = await session.get(
        Document, document_id, with_for_update={"read": True, "key_share": True}
    )
    if document is None:
        raise UnknownDocumentError(f"documentId {document_id} does not exist")
    return document
