from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import delete_all_data
from dev.demo.seed import seed_demo_district
from dev.testing.commands import CommandValues
from tilia.district import service
from tilia.district.schemas import DistrictWrite


async def reset_database(_session: AsyncSession, _values: CommandValues) -> None:
    await delete_all_data()


async def seed_demo(_session: AsyncSession, _values: CommandValues) -> None:
    await seed_demo_district()


async def update_district(session: AsyncSession, values: CommandValues) -> None:
    await service.update_district(session, DistrictWrite.model_validate(values))
