from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import update_entity
from tilia.district.models import District
from tilia.district.schemas import DistrictWrite

DISTRICT_ID = UUID(int=1)


async def get_district(session: AsyncSession) -> District:
    """Return the stored settings, or unsaved defaults with version 0."""
    district = await session.get(District, DISTRICT_ID)
    return district or District(
        id=DISTRICT_ID, version=0, updated_at=get_current_time(), **DistrictWrite().model_dump()
    )


async def lock_district(session: AsyncSession) -> District:
    """An advisory lock: before the first save there is no row to lock, nor a version to check."""
    await acquire_transaction_lock(session, "district")
    return await get_district(session)


async def update_district(session: AsyncSession, values: DistrictWrite) -> District:
    district = await get_district(session)
    session.add(district)
    return await update_entity(session, district, values)


async def get_time_zone(session: AsyncSession) -> ZoneInfo:
    return ZoneInfo((await get_district(session)).time_zone)


async def get_current_date(session: AsyncSession) -> date:
    """Return today's date in the district."""
    return get_current_time().astimezone(await get_time_zone(session)).date()
