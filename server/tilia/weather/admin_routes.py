from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.staff.dependencies import REQUIRE_EDITOR
from tilia.weather import admin_service
from tilia.weather.admin_schemas import AdminWeatherRead, WeatherUpdate

router = APIRouter(prefix="/weather", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def get_admin_weather(session: DatabaseSession) -> AdminWeatherRead:
    return await admin_service.get_forecast(session)


@router.put("")
async def update_weather(values: WeatherUpdate, session: DatabaseSession) -> AdminWeatherRead:
    await admin_service.update_forecast(session, values)
    return await admin_service.get_forecast(session)
