from datetime import timedelta
from zlib import crc32

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import acquire_transaction_lock
from tilia.core.errors import EditConflictError
from tilia.weather import service
from tilia.weather.admin_schemas import AdminWeatherRead, WeatherUpdate

STALE_AGE = timedelta(hours=3)


async def get_forecast(session: AsyncSession) -> AdminWeatherRead:
    weather = await service.get_weather(session)
    content = weather.model_dump_json(exclude={"updated_at": True, "now": {"updated_at"}})
    is_stale = not weather.updated_at or get_current_time() - weather.updated_at > STALE_AGE
    return AdminWeatherRead(**dict(weather), version=crc32(content.encode()), is_stale=is_stale)


async def update_forecast(session: AsyncSession, values: WeatherUpdate) -> None:
    await acquire_transaction_lock(session, service.WEATHER_LOCK_NAME)
    version = (await get_forecast(session)).version
    if version != values.version:
        raise EditConflictError(f"version is {version}, expected {values.version}")
    await service.replace_weather(session, values)
