from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.staff import service, tokens
from tilia.staff.models import PasswordToken, StaffSession
from tilia.staff.schemas import StaffMemberRead, StaffMemberWrite


async def create_staff_member(session: AsyncSession, values: CommandValues) -> StaffMemberRead:
    staff_member = await service.create_staff_member(
        session, StaffMemberWrite.model_validate(values), values.get("password")
    )
    return StaffMemberRead.model_validate(staff_member)


async def end_staff_sessions(session: AsyncSession, _values: CommandValues) -> None:
    await session.execute(delete(StaffSession))


async def issue_password_token(session: AsyncSession, values: CommandValues) -> str:
    staff_id = UUID(values["staffId"])
    return await tokens.issue_token(session, PasswordToken, staff_id, timedelta(hours=1))
