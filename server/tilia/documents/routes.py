from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.response_cache import CachedRoute
from tilia.documents.schemas import DocumentText
from tilia.documents.usage import get_public_page_texts

router = APIRouter(route_class=CachedRoute)


@router.get("/documents/{document_id}/text")
async def get_document_text(document_id: UUID, session: DatabaseSession) -> DocumentText:
    return DocumentText(page_texts=await get_public_page_texts(session, document_id))
