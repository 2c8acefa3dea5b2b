from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter
from tilia.officers.models import OfficerArea
from tilia.streets.models import Street


async def list_officer_areas(
    session: AsyncSession, page: PageRequest, query: str | None
) -> tuple[Sequence[OfficerArea], str | None]:
    statement = select(OfficerArea).where(
        build_search_filter(query, OfficerArea.name, OfficerArea.officer_role, OfficerArea.phone)
        | OfficerArea.streets.any(build_search_filter(query, Street.name))
    )
    sort_columns = (OfficerArea.created_at, OfficerArea.id)
    return await fetch_page(session, statement, page, sort_columns, descending=False)
