from collections.abc import Sequence

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.cleaning.models import CleaningSlot
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_word_filter
from tilia.district.service import get_current_date
from tilia.officers.models import OfficerArea
from tilia.streets.errors import StreetInUseError
from tilia.streets.models import Street


async def list_streets(
    session: AsyncSession, page: PageRequest, query: str | None
) -> tuple[Sequence[Street], str | None]:
    statement = select(Street).where(build_word_filter(query, Street.search_text))
    return await fetch_page(session, statement, page, [Street.name], descending=False)


async def list_street_names(session: AsyncSession) -> Sequence[str]:
    return (await session.scalars(select(Street.name).order_by(Street.name))).all()


async def delete_street(session: AsyncSession, street: Street) -> None:
    """Delete `street` with its past cleaning slots, unless something current refers to it."""
    # The row lock makes concurrent writers of new references finish first.
    await session.execute(select(Street.id).where(Street.id == street.id).with_for_update())
    today = await get_current_date(session)
    slot_count = await session.scalar(
        select(func.count()).where(CleaningSlot.street_id == street.id, CleaningSlot.date >= today)
    )
    area_count = await session.scalar(
        select(func.count(OfficerArea.id)).where(OfficerArea.streets.any(id=street.id))
    )
    if slot_count or area_count:
        raise StreetInUseError(
            f"street has {slot_count} upcoming cleaning slots and {area_count} officer areas",
            name=street.name,
            slot_count=slot_count,
            area_count=area_count,
        )
    await session.execute(delete(CleaningSlot).where(CleaningSlot.street_id == street.id))
    await session.delete(street)
    await session.flush()
