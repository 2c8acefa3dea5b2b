"""The office's decisions. Either decision can replace the other; repeating one notifies nobody."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.errors import NotFoundError
from tilia.core.language import LocalizedText
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_word_filter
from tilia.media.images import rename_image
from tilia.notifications.service import notify_devices
from tilia.places.models import PlaceType
from tilia.places.schemas import PlaceWrite
from tilia.places.service import create_place, delete_public_copy
from tilia.shared_places.models import SharedPlace, SharedPlaceStatus

NOTIFICATION_TITLES = {
    SharedPlaceStatus.APPROVED: LocalizedText(
        en="Your place is on the map", cs="Vaše místo je na mapě"
    ),
    SharedPlaceStatus.REJECTED: LocalizedText(
        en="Your place was not approved", cs="Vaše místo nebylo schváleno"
    ),
}


async def list_shared_places(
    session: AsyncSession, page: PageRequest, status: SharedPlaceStatus, query: str | None
) -> tuple[Sequence[SharedPlace], str | None]:
    """Return pending places oldest first, and decided ones newest first."""
    statement = select(SharedPlace).where(
        SharedPlace.status == status,
        build_word_filter(query, SharedPlace.search_text),
    )
    return await fetch_page(
        session,
        statement,
        page,
        [SharedPlace.created_at, SharedPlace.id],
        descending=status is not SharedPlaceStatus.PENDING,
    )


async def count_pending_shared_places(session: AsyncSession) -> int:
    statement = select(func.count()).where(SharedPlace.status == SharedPlaceStatus.PENDING)
    return (await session.scalars(statement)).one()


async def lock_shared_place(session: AsyncSession, shared_place_id: UUID) -> SharedPlace:
    """Serialize concurrent decisions, and the author's deletion, on the row."""
    shared_place = await session.get(SharedPlace, shared_place_id, with_for_update=True)
    if shared_place is None:
        raise NotFoundError(f"SharedPlace {shared_place_id} does not exist")
    return shared_place


async def change_status(
    session: AsyncSession, shared_place: SharedPlace, status: SharedPlaceStatus
) -> None:
    shared_place.status = status
    await session.flush()
    await notify_devices(
        session,
        [shared_place.install_hash],
        path="my-places",
        title=NOTIFICATION_TITLES[status],
        body=shared_place.name,
    )


async def approve_shared_place(session: AsyncSession, shared_place_id: UUID) -> SharedPlace:
    shared_place = await lock_shared_place(session, shared_place_id)
    if shared_place.status is SharedPlaceStatus.APPROVED:
        return shared_place
    public_values = PlaceWrite(
        type=PlaceType.INTERESTING,
        name=shared_place.name,
        description=shared_place.description,
        photo_url=shared_place.photo_url,
        address=shared_place.address,
        lat=shared_place.lat,
        lng=shared_place.lng,
        is_approximate=shared_place.is_approximate,
    )
    await create_place(session, public_values, shared_place_id=shared_place.id)
    shared_place.rejection_reason = None
    await change_status(session, shared_place, SharedPlaceStatus.APPROVED)
    return shared_place


async def reject_shared_place(
    session: AsyncSession, shared_place_id: UUID, reason: str
) -> SharedPlace:
    shared_place = await lock_shared_place(session, shared_place_id)
    await delete_public_copy(session, shared_place.id)
    if shared_place.status is SharedPlaceStatus.APPROVED and shared_place.photo_url:
        # Its URL has been public; from now on only the author and staff may know it.
        shared_place.photo_url = await rename_image(session, shared_place.photo_url)
    shared_place.rejection_reason = reason
    if shared_place.status is not SharedPlaceStatus.REJECTED:
        await change_status(session, shared_place, SharedPlaceStatus.REJECTED)
    return shared_place
