from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.weather import service
from tilia.weather.schemas import WeatherWrite


async def replace_weather(session: AsyncSession, values: CommandValues) -> None:
    await service.replace_weather(session, WeatherWrite.model_validate(values))
