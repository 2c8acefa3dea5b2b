from datetime import UTC, datetime, timedelta

from tests.support import call_service
from tilia.weather import service
from tilia.weather.schemas import WeatherWrite


async def replace_weather(dates, now=None):
    days = [{"date": day, "temp_min": 8, "temp_max": 17, "symbol": "rain"} for day in dates]
    await call_service(service.replace_weather, WeatherWrite(now=now, days=days))


async def get_weather(client):
    return (await client.get("/api/v1/weather")).json()


async def test_weather_is_empty_on_a_new_database(client):
    assert await get_weather(client) == {"now": None, "days": [], "updatedAt": None}


async def test_weather_lists_days_from_today_on(client, district_date):
    yesterday, tomorrow = district_date - timedelta(days=1), district_date + timedelta(days=1)
    await replace_weather([tomorrow, yesterday, district_date])

    weather = await get_weather(client)

    assert [day["date"] for day in weather["days"]] == [str(district_date), str(tomorrow)]


async def test_replace_weather_removes_what_the_new_forecast_lacks(client, district_date):
    await replace_weather([district_date], now={"temp": 12, "symbol": "fog"})

    await replace_weather([])

    assert await get_weather(client) == {"now": None, "days": [], "updatedAt": None}


async def test_weather_keeps_the_time_of_its_source(client):
    await replace_weather([], now={"temp": 12, "symbol": "fog", "updated_at": "2025-05-11T06:00Z"})

    weather = await get_weather(client)

    assert weather["now"]["updatedAt"] == "2025-05-11T06:00:00Z"


async def test_weather_time_is_never_in_the_future(client):
    await replace_weather([], now={"temp": 12, "symbol": "fog", "updated_at": "2099-01-01T00:00Z"})

    weather = await get_weather(client)

    assert datetime.fromisoformat(weather["updatedAt"]) <= datetime.now(UTC)
