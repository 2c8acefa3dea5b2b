from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.shared_places import moderation
from tilia.shared_places.models import SharedPlace, SharedPlaceStatus
from tilia.shared_places.schemas import SharedPlaceRead, SharedPlaceRejection
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/shared-places", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_shared_places(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    status: SharedPlaceStatus = SharedPlaceStatus.PENDING,
) -> Page[SharedPlaceRead]:
    shared_places, next_cursor = await moderation.list_shared_places(session, page, status, query)
    return Page[SharedPlaceRead].from_rows(shared_places, next_cursor)


@router.get("/pending-count")
async def count_pending_shared_places(session: DatabaseSession) -> int:
    return await moderation.count_pending_shared_places(session)


@router.get("/{id}")
async def get_admin_shared_place(id: UUID, session: DatabaseSession) -> SharedPlaceRead:
    return SharedPlaceRead.model_validate(await get_entity(session, SharedPlace, id))


@router.post("/{id}/approval")
async def approve_shared_place(id: UUID, session: DatabaseSession) -> SharedPlaceRead:
    return SharedPlaceRead.model_validate(await moderation.approve_shared_place(session, id))


@router.post("/{id}/rejection")
async def reject_shared_place(
    id: UUID, values: SharedPlaceRejection, session: DatabaseSession
) -> SharedPlaceRead:
    shared_place = await moderation.reject_shared_place(session, id, values.reason)
    return SharedPlaceRead.model_validate(shared_place)
