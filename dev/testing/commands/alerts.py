from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.alerts import service
from tilia.alerts.models import EmergencyAlert
from tilia.alerts.schemas import AlertRead, AlertWrite


async def create_alert(session: AsyncSession, values: CommandValues) -> AlertRead:
    alert = await service.create_alert(session, AlertWrite.model_validate(values))
    return AlertRead.model_validate(alert)


async def delete_alert(session: AsyncSession, values: CommandValues) -> None:
    await session.delete(await session.get_one(EmergencyAlert, values["id"]))
