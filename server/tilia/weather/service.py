from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import add_entity, update_entity
from tilia.district.service import get_current_date
from tilia.weather.models import WeatherDay, WeatherNow
from tilia.weather.schemas import (
    WeatherDayRead,
    WeatherDayWrite,
    WeatherNowRead,
    WeatherNowWrite,
    WeatherRead,
    WeatherWrite,
)

WEATHER_NOW_ID = UUID(int=1)
WEATHER_LOCK_NAME = "weather"


async def get_weather(session: AsyncSession) -> WeatherRead:
    """Return the current conditions and the days from today on."""
    today = await get_current_date(session)
    statement = select(WeatherDay).where(WeatherDay.date >= today).order_by(WeatherDay.date)
    days = (await session.scalars(statement)).all()
    weather = WeatherRead(
        now=None,
        days=[WeatherDayRead.model_validate(day) for day in days],
        updated_at=max((day.updated_at for day in days), default=None),
    )
    if now := await session.get(WeatherNow, WEATHER_NOW_ID):
        weather.now = WeatherNowRead(temp=now.temp, symbol=now.symbol, updated_at=now.observed_at)
        weather.updated_at = now.observed_at
    return weather


async def save_weather_now(session: AsyncSession, values: WeatherNowWrite) -> WeatherNow:
    await acquire_transaction_lock(session, WEATHER_LOCK_NAME)
    now = await session.get(WeatherNow, WEATHER_NOW_ID) or WeatherNow(id=WEATHER_NOW_ID)
    now.temp = values.temp
    now.symbol = values.symbol
    # A time in the future would keep the conditions from ever becoming stale.
    now.observed_at = min(values.updated_at, get_current_time())
    return await add_entity(session, now)


async def save_weather_day(session: AsyncSession, values: WeatherDayWrite) -> WeatherDay:
    """Create or update the forecast for `values.date`."""
    await acquire_transaction_lock(session, WEATHER_LOCK_NAME)
    if day := await session.scalar(select(WeatherDay).where(WeatherDay.date == values.date)):
        return await update_entity(session, day, values)
    return await add_entity(session, WeatherDay(**values.model_dump()))


async def replace_weather(session: AsyncSession, values: WeatherWrite) -> None:
    """Make `values` the whole stored forecast."""
    await acquire_transaction_lock(session, WEATHER_LOCK_NAME)
    dates = [day.date for day in values.days]
    await session.execute(delete(WeatherDay).where(WeatherDay.date.not_in(dates)))
    for day in values.days:
        await save_weather_day(session, day)
    if values.now:
        await save_weather_now(session, values.now)
    else:
        await session.execute(delete(WeatherNow))
