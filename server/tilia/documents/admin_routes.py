from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from tilia.core.database import DatabaseSession
from tilia.core.entities import get_entity
from tilia.documents import service
from tilia.documents.models import Document
from tilia.documents.pdf import process_pdf
from tilia.documents.responses import PDF_MEDIA_TYPE, build_file_response
from tilia.documents.schemas import DocumentRead
from tilia.staff.dependencies import REQUIRE_EDITOR

PDF_REQUEST_BODY = {
    "required": True,
    "content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(prefix="/documents", dependencies=[REQUIRE_EDITOR])


# The body is not a parameter: FastAPI would read all 100 MB of it before checking the session.
@router.post("", status_code=201, openapi_extra={"requestBody": PDF_REQUEST_BODY})
async def upload_document(request: Request, session: DatabaseSession) -> DocumentRead:
    pdf = await process_pdf(await request.body())
    return DocumentRead.model_validate(await service.store_document(session, pdf))


@router.get("/{id}")
async def get_admin_document(id: UUID, session: DatabaseSession) -> DocumentRead:
    return DocumentRead.model_validate(await get_entity(session, Document, id))


@router.get("/{id}/file", response_class=FileResponse)
async def get_admin_document_file(id: UUID, session: DatabaseSession) -> FileResponse:
    """Serves a document that is not public too."""
    return build_file_response(await get_entity(session, Document, id))
