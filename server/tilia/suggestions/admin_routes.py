from uuid import UUID

from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.staff.dependencies import REQUIRE_CLERK
from tilia.suggestions import service
from tilia.suggestions.models import Suggestion, SuggestionStatus
from tilia.suggestions.schemas import AdminSuggestionRead, SuggestionStatusWrite

router = APIRouter(prefix="/suggestions", dependencies=[REQUIRE_CLERK])


@router.get("")
async def list_admin_suggestions(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    status: SuggestionStatus | None = None,
) -> Page[AdminSuggestionRead]:
    suggestions, next_cursor = await service.list_suggestions(session, page, query, status)
    return Page[AdminSuggestionRead].from_rows(suggestions, next_cursor)


@router.get("/new-count")
async def count_new_suggestions(session: DatabaseSession) -> int:
    return await service.count_new_suggestions(session)


@router.put("/{id}/status")
async def update_suggestion_status(
    id: UUID, values: SuggestionStatusWrite, session: DatabaseSession
) -> AdminSuggestionRead:
    suggestion = await get_entity(session, Suggestion, id)
    await service.set_suggestion_status(session, suggestion, values.status)
    return AdminSuggestionRead.model_validate(suggestion)


@router.delete("/{id}", status_code=204)
async def delete_suggestion(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, Suggestion, id))
