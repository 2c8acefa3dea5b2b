from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.response_cache import CachedRoute
from tilia.weather import service
from tilia.weather.schemas import WeatherRead

router = APIRouter(route_class=CachedRoute)


@router.get("/weather")
async def get_weather(session: DatabaseSession) -> WeatherRead:
    return await service.get_weather(session)
