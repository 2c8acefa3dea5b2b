"""An invented forecast that follows the season. Each date always gets the same values."""

import math
from datetime import date, timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.district.service import get_time_zone
from tilia.weather.models import WeatherSymbol
from tilia.weather.schemas import WeatherDayWrite, WeatherNowWrite, WeatherWrite
from tilia.weather.service import replace_weather

DAY_COUNT = 4
WARMEST_DAY_OF_YEAR = 200
WARMEST_HOUR = 15
DRY_SYMBOLS = (WeatherSymbol.CLEAR, WeatherSymbol.PARTLY_CLOUDY, WeatherSymbol.CLOUDY)


def generate_day(day: date) -> WeatherDayWrite:
    random = Random(day.toordinal())
    season = math.cos(2 * math.pi * (day.timetuple().tm_yday - WARMEST_DAY_OF_YEAR) / 365)
    temp_max = round(14 + 11 * season + random.uniform(-3, 3))
    is_wet = random.random() < 0.3
    wet_symbols = (
        (WeatherSymbol.SNOW,) if temp_max < 3 else (WeatherSymbol.SHOWERS, WeatherSymbol.RAIN)
    )
    return WeatherDayWrite(
        date=day,
        temp_min=temp_max - random.randint(5, 10),
        temp_max=temp_max,
        symbol=random.choice(wet_symbols if is_wet else DRY_SYMBOLS),
        precip_mm=round(random.uniform(0.5, 9), 1) if is_wet else 0,
    )


async def seed_weather(session: AsyncSession) -> None:
    now = get_current_time().astimezone(await get_time_zone(session))
    days = [generate_day(now.date() + timedelta(days=offset)) for offset in range(DAY_COUNT)]
    today = days[0]
    warmth = (1 + math.cos(2 * math.pi * (now.hour - WARMEST_HOUR) / 24)) / 2
    temp = round(today.temp_min + warmth * (today.temp_max - today.temp_min))
    conditions = WeatherNowWrite(temp=temp, symbol=today.symbol)
    await replace_weather(session, WeatherWrite(now=conditions, days=days))
