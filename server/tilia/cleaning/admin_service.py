from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.cleaning.admin_schemas import CleaningPeriod
from tilia.cleaning.models import CleaningSlot
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter
from tilia.district.service import get_current_date
from tilia.streets.models import Street


async def list_cleaning_slots(
    session: AsyncSession, page: PageRequest, query: str | None, period: CleaningPeriod
) -> tuple[Sequence[CleaningSlot], str | None]:
    """Return the slots of `period`, those nearest to today first."""
    today = await get_current_date(session)
    is_past = period is CleaningPeriod.PAST
    statement = (
        select(CleaningSlot)
        .join(CleaningSlot.street)
        .where(
            CleaningSlot.date < today if is_past else CleaningSlot.date >= today,
            build_search_filter(query, Street.name, CleaningSlot.street_section),
        )
    )
    sort_columns = (CleaningSlot.date, CleaningSlot.id)
    return await fetch_page(session, statement, page, sort_columns, descending=is_past)
