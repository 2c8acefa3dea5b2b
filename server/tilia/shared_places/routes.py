from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from tilia.core.database import DatabaseSession
from tilia.core.install_id import IdempotencyKey, InstallHash
from tilia.core.pagination import Page
from tilia.media.images import process_image
from tilia.shared_places import service
from tilia.shared_places.schemas import SharedPlaceForm, SharedPlaceRead

router = APIRouter()


@router.post("/shared-places", status_code=201)
async def create_shared_place(
    form: Annotated[SharedPlaceForm, Form(media_type="multipart/form-data")],
    install_hash: InstallHash,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> SharedPlaceRead:
    photo = await process_image(await form.photo.read()) if form.photo else None
    shared_place = await service.create_shared_place(
        session, form, photo, install_hash, idempotency_key
    )
    return SharedPlaceRead.model_validate(shared_place)


@router.get("/shared-places")
async def list_own_shared_places(
    install_hash: InstallHash, session: DatabaseSession
) -> Page[SharedPlaceRead]:
    shared_places = await service.list_own_shared_places(session, install_hash)
    return Page[SharedPlaceRead].from_rows(shared_places)


@router.delete("/shared-places/{shared_place_id}", status_code=204)
async def delete_own_shared_place(
    shared_place_id: UUID, install_hash: InstallHash, session: DatabaseSession
) -> None:
    shared_place = await service.get_own_shared_place(session, shared_place_id, install_hash)
    await service.delete_shared_place(session, shared_place)
