from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.cleaning.admin_schemas import CleaningPeriod
from tilia.cleaning.models import CleaningSlot
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter, build_word_filter, split_search_words
from tilia.district.service import get_current_date
from tilia.streets.models import Street


def build_street_or_section_filter(word: str) -> ColumnElement[bool]:
    street_ids = select(Street.id).where(build_word_filter(word, Street.search_text))
    has_section = CleaningSlot.street_section.is_not(None)
    is_in_section = has_section & build_search_filter(word, CleaningSlot.street_section)
    return CleaningSlot.street_id.in_(street_ids) | is_in_section


async def list_cleaning_slots(
    session: AsyncSession, page: PageRequest, query: str | None, period: CleaningPeriod
) -> tuple[Sequence[CleaningSlot], str | None]:
    """Return the slots of `period`, those nearest to today first."""
    today = await get_current_date(session)
    is_past = period is CleaningPeriod.PAST
    statement = select(CleaningSlot).where(
        CleaningSlot.date < today if is_past else CleaningSlot.date >= today,
        *map(build_street_or_section_filter, split_search_words(query)),
    )
    sort_columns = (CleaningSlot.date, CleaningSlot.id)
    return await fetch_page(session, statement, page, sort_columns, descending=is_past)
