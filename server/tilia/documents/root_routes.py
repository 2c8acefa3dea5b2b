from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from tilia.core.database import DatabaseSession
from tilia.documents.responses import build_file_response
from tilia.documents.usage import get_public_document
from tilia.media.storage import MEDIA_PREFIX

router = APIRouter()


@router.get(MEDIA_PREFIX + "documents/{file_name}")
async def get_document_file(
    file_name: Annotated[str, Path(pattern=r"^[0-9a-f]{32}\.pdf$")], session: DatabaseSession
) -> FileResponse:
    document = await get_public_document(session, f"{MEDIA_PREFIX}documents/{file_name}")
    return build_file_response(document)
