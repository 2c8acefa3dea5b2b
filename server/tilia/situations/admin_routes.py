from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.situations import service
from tilia.situations.models import LifeSituation
from tilia.situations.schemas import AdminLifeSituationRead, LifeSituationUpdate, LifeSituationWrite
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/situations", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_situations(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
) -> Page[AdminLifeSituationRead]:
    situations, next_cursor = await service.list_all_situations(session, page, query)
    return Page[AdminLifeSituationRead].from_rows(situations, next_cursor)


@router.post("", status_code=201)
async def create_situation(
    values: LifeSituationWrite, session: DatabaseSession
) -> AdminLifeSituationRead:
    return AdminLifeSituationRead.model_validate(await service.create_situation(session, values))


@router.get("/categories")
async def list_situation_categories(session: DatabaseSession) -> Page[str]:
    return Page[str].from_rows(await service.list_categories(session))


@router.get("/{id}")
async def get_admin_situation(id: UUID, session: DatabaseSession) -> AdminLifeSituationRead:
    return AdminLifeSituationRead.model_validate(await get_entity(session, LifeSituation, id))


@router.put("/{id}")
async def update_situation(
    id: UUID, values: LifeSituationUpdate, session: DatabaseSession
) -> AdminLifeSituationRead:
    situation = await get_entity(session, LifeSituation, id)
    check_version(situation, values.version)
    await service.update_situation(session, situation, values)
    return AdminLifeSituationRead.model_validate(situation)


@router.delete("/{id}", status_code=204)
async def delete_situation(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, LifeSituation, id))
