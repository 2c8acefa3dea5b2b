import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import ContentEntity


class WeatherSymbol(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    SHOWERS = "showers"
    RAIN = "rain"
    THUNDERSTORM = "thunderstorm"
    SLEET = "sleet"
    SNOW = "snow"


class WeatherNow(ContentEntity):
    """The single row of current conditions."""

    __tablename__ = "weather_now"

    temp: Mapped[float]
    symbol: Mapped[WeatherSymbol]
    # The source's time, served as `updatedAt`: polling a frozen feed must not make it look fresh.
    observed_at: Mapped[datetime.datetime]


class WeatherDay(ContentEntity):
    __tablename__ = "weather_days"

    date: Mapped[datetime.date] = mapped_column(unique=True)
    temp_min: Mapped[float]
    temp_max: Mapped[float]
    symbol: Mapped[WeatherSymbol]
    precip_mm: Mapped[float]
