from uuid import UUID

from fastapi import APIRouter

from tilia.cleaning import admin_service, service
from tilia.cleaning.admin_schemas import AdminCleaningSlotRead, CleaningPeriod, CleaningSlotUpdate
from tilia.cleaning.models import CleaningSlot
from tilia.cleaning.schemas import CleaningSlotWrite
from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/cleaning", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_cleaning_slots(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    period: CleaningPeriod = CleaningPeriod.UPCOMING,
) -> Page[AdminCleaningSlotRead]:
    slots, next_cursor = await admin_service.list_cleaning_slots(session, page, query, period)
    return Page[AdminCleaningSlotRead].from_rows(slots, next_cursor)


@router.post("", status_code=201)
async def create_cleaning_slot(
    values: CleaningSlotWrite, session: DatabaseSession
) -> AdminCleaningSlotRead:
    return AdminCleaningSlotRead.model_validate(await service.create_cleaning_slot(session, values))


@router.get("/{id}")
async def get_admin_cleaning_slot(id: UUID, session: DatabaseSession) -> AdminCleaningSlotRead:
    return AdminCleaningSlotRead.model_validate(await get_entity(session, CleaningSlot, id))


@router.put("/{id}")
async def update_cleaning_slot(
    id: UUID, values: CleaningSlotUpdate, session: DatabaseSession
) -> AdminCleaningSlotRead:
    slot = await get_entity(session, CleaningSlot, id)
    check_version(slot, values.version)
    await service.update_cleaning_slot(session, slot, values)
    return AdminCleaningSlotRead.model_validate(slot)


@router.delete("/{id}", status_code=204)
async def delete_cleaning_slot(id: UUID, session: DatabaseSession) -> None:
    await service.delete_cleaning_slot(session, await get_entity(session, CleaningSlot, id))
