import datetime
from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator

from tilia.core.clock import get_current_time
from tilia.core.errors import FieldError
from tilia.core.language import LocalizedText
from tilia.core.schemas import ApiModel, Day, Instant
from tilia.weather.models import WeatherSymbol

Celsius = Annotated[float, Field(ge=-90, le=60)]


class WeatherNowWrite(ApiModel):
    temp: Celsius
    symbol: WeatherSymbol
    updated_at: Instant = Field(default_factory=get_current_time)


class WeatherDayWrite(ApiModel):
    date: Day
    temp_min: Celsius
    temp_max: Celsius
    symbol: WeatherSymbol
    precip_mm: Annotated[float, Field(ge=0, le=2000)] = 0

    @field_validator("temp_max")
    @classmethod
    def check_temperature_order(cls, temp_max: float, info: ValidationInfo) -> float:
        if temp_max < info.data.get("temp_min", temp_max):
            raise FieldError(
                "temp_max must not be below temp_min",
                LocalizedText(
                    en="The high must not be below the low.",
                    cs="Nejvyšší teplota nesmí být nižší než nejnižší.",
                ),
            )
        return temp_max


class WeatherWrite(ApiModel):
    now: WeatherNowWrite | None = None
    days: Annotated[list[WeatherDayWrite], Field(max_length=31)]

    @field_validator("days")
    @classmethod
    def check_distinct_dates(cls, days: list[WeatherDayWrite]) -> list[WeatherDayWrite]:
        if len({day.date for day in days}) < len(days):
            raise FieldError(
                "days must have distinct dates",
                LocalizedText(en="Enter each day only once.", cs="Každý den zadejte jen jednou."),
            )
        return days


class WeatherNowRead(ApiModel):
    temp: float
    symbol: WeatherSymbol
    updated_at: datetime.datetime


class WeatherDayRead(ApiModel):
    date: datetime.date
    temp_min: float
    temp_max: float
    symbol: WeatherSymbol
    precip_mm: float


class WeatherRead(ApiModel):
    """`updated_at` is that of `now`, else of the latest edited day, and null without either."""

    now: WeatherNowRead | None
    days: list[WeatherDayRead]
    updated_at: datetime.datetime | None
