from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.core.pagination import PageRequest
from tilia.suggestions import service
from tilia.suggestions.schemas import SuggestionRead


async def list_suggestions(session: AsyncSession, _values: CommandValues) -> list[SuggestionRead]:
    suggestions, _ = await service.list_suggestions(session, PageRequest(), None, None)
    return [SuggestionRead.model_validate(suggestion) for suggestion in suggestions]
