from fastapi.responses import FileResponse

from tilia.documents.models import Document
from tilia.media.storage import resolve_media_path

PDF_MEDIA_TYPE = "application/pdf"


def build_file_response(document: Document) -> FileResponse:
    # "no-cache": access ends when the notice expires, so no cache may answer on its own.
    headers = {"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"}
    return FileResponse(
        resolve_media_path(document.file_path), media_type=PDF_MEDIA_TYPE, headers=headers
    )
