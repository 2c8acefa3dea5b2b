from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.staff import service
from tilia.staff.models import StaffSession
from tilia.staff.schemas import StaffMemberRead, StaffMemberWrite


async def create_staff_member(session: AsyncSession, values: CommandValues) -> StaffMemberRead:
    staff_member = await service.create_staff_member(
        session, StaffMemberWrite.model_validate(values), values.get("password")
    )
    return StaffMemberRead.model_validate(staff_member)


async def end_staff_sessions(session: AsyncSession, _values: CommandValues) -> None:
    await session.execute(delete(StaffSession))
