import re

from fastapi import APIRouter
from fastapi.responses import FileResponse

from tilia.core.errors import NotFoundError
from tilia.media.storage import MEDIA_PREFIX, resolve_media_path

IMAGE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}(\.thumbnail)?\.jpg")

router = APIRouter()


@router.get(MEDIA_PREFIX + "images/{file_name}")
def get_image(file_name: str) -> FileResponse:
    file_path = resolve_media_path(f"{MEDIA_PREFIX}images/{file_name}")
    if not IMAGE_NAME_PATTERN.fullmatch(file_name) or not file_path.is_file():
        raise NotFoundError("image does not exist")
    # "private": a shared cache must not keep a resident's photo after its deletion.
    return FileResponse(file_path, headers={"Cache-Control": "private, max-age=2592000, immutable"})
