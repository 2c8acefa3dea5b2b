from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.entities import add_entity
from tilia.officers.models import OfficerArea
from tilia.officers.schemas import OfficerAreaWrite
from tilia.streets.service import find_street_by_name, resolve_street_names


async def list_officer_areas(
    session: AsyncSession, street_name: str | None = None
) -> Sequence[OfficerArea]:
    statement = select(OfficerArea).order_by(OfficerArea.name, OfficerArea.id)
    if street_name:
        street = await find_street_by_name(session, street_name)
        if street is None:
            return []
        statement = statement.where(OfficerArea.streets.any(id=street.id))
    return (await session.scalars(statement)).all()


async def assign_values(session: AsyncSession, area: OfficerArea, values: OfficerAreaWrite) -> None:
    area.streets = await resolve_street_names(session, values.streets, field="streets")
    area.name = values.name or None
    area.officer_role = values.officer_role
    area.phone = values.phone
    area.hours = values.hours


async def create_officer_area(session: AsyncSession, values: OfficerAreaWrite) -> OfficerArea:
    area = OfficerArea()
    await assign_values(session, area, values)
    return await add_entity(session, area)


async def update_officer_area(
    session: AsyncSession, area: OfficerArea, values: OfficerAreaWrite
) -> OfficerArea:
    await assign_values(session, area, values)
    # A change of `streets` alone updates no column, and so would not increment `version`.
    area.updated_at = get_current_time()
    await session.flush()
    return area
