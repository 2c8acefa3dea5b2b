from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity, get_entity
from tilia.core.install_id import find_repeated_request
from tilia.core.rate_limit import RateLimit, consume_rate_limit
from tilia.media.images import ProcessedImage, delete_image, store_image
from tilia.places.service import delete_public_copy
from tilia.shared_places.errors import SharedPlaceLimitError
from tilia.shared_places.models import SharedPlace
from tilia.shared_places.schemas import SharedPlaceWrite

DEVICE_LIMIT = RateLimit("shared_places", 10, timedelta(days=1), SharedPlaceLimitError)


async def create_shared_place(
    session: AsyncSession,
    values: SharedPlaceWrite,
    photo: ProcessedImage | None,
    install_hash: str,
    idempotency_key: str | None = None,
) -> SharedPlace:
    if existing := await find_repeated_request(session, SharedPlace, install_hash, idempotency_key):
        return existing
    await consume_rate_limit(session, DEVICE_LIMIT, install_hash)
    shared_place = SharedPlace(
        **values.model_dump(include=set(SharedPlaceWrite.model_fields)),
        photo_url=await store_image(session, photo) if photo else None,
        install_hash=install_hash,
        idempotency_key=idempotency_key,
    )
    return await add_entity(session, shared_place)


async def list_own_shared_places(session: AsyncSession, install_hash: str) -> Sequence[SharedPlace]:
    statement = (
        select(SharedPlace)
        .where(SharedPlace.install_hash == install_hash)
        .order_by(SharedPlace.created_at.desc())
    )
    return (await session.scalars(statement)).all()


async def get_own_shared_place(
    session: AsyncSession, shared_place_id: UUID, install_hash: str
) -> SharedPlace:
    return await get_entity(
        session, SharedPlace, shared_place_id, SharedPlace.install_hash == install_hash
    )


async def delete_shared_place(session: AsyncSession, shared_place: SharedPlace) -> None:
    """Delete the submission, its photo and its public copy."""
    # Moderation locks the submission before its public copy; the reverse order would deadlock.
    await session.execute(
        select(SharedPlace.id).where(SharedPlace.id == shared_place.id).with_for_update()
    )
    # The foreign key cascades too, but only an ORM statement clears the response cache.
    await delete_public_copy(session, shared_place.id)
    if shared_place.photo_url:
        delete_image(session, shared_place.photo_url)
    await session.delete(shared_place)
    await session.flush()
