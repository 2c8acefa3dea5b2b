from fastapi import APIRouter, UploadFile

from tilia.core.database import DatabaseSession
from tilia.core.schemas import ApiModel
from tilia.media.images import process_image, store_image
from tilia.media.schemas import MediaUrl
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(dependencies=[REQUIRE_EDITOR])


class UploadedImage(ApiModel):
    url: MediaUrl


@router.post("/images", status_code=201)
async def upload_image(file: UploadFile, session: DatabaseSession) -> UploadedImage:
    image = await process_image(await file.read())
    return UploadedImage(url=await store_image(session, image))
