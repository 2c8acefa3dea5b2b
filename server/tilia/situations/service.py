from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.entities import add_entity, update_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter
from tilia.departments.service import check_department_exists
from tilia.situations.models import LifeSituation
from tilia.situations.schemas import LifeSituationWrite

SORT_COLUMNS = (LifeSituation.category, LifeSituation.title, LifeSituation.id)


async def list_published_situations(session: AsyncSession) -> Sequence[LifeSituation]:
    statement = select(LifeSituation).where(
        ~LifeSituation.is_draft, LifeSituation.published_at <= get_current_time()
    )
    return (await session.scalars(statement.order_by(*SORT_COLUMNS))).all()


async def list_all_situations(
    session: AsyncSession, page: PageRequest, query: str | None
) -> tuple[Sequence[LifeSituation], str | None]:
    statement = select(LifeSituation).where(
        build_search_filter(query, LifeSituation.category, LifeSituation.title)
    )
    return await fetch_page(session, statement, page, SORT_COLUMNS, descending=False)


async def list_categories(session: AsyncSession) -> Sequence[str]:
    statement = select(LifeSituation.category).distinct().order_by(LifeSituation.category)
    return (await session.scalars(statement)).all()


async def create_situation(session: AsyncSession, values: LifeSituationWrite) -> LifeSituation:
    await check_department_exists(session, values.department_id)
    return await add_entity(session, LifeSituation(**values.model_dump()))


async def update_situation(
    session: AsyncSession, situation: LifeSituation, values: LifeSituationWrite
) -> LifeSituation:
    await check_department_exists(session, values.department_id)
    return await update_entity(session, situation, values)
