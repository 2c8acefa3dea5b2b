from tilia.core.schemas import VersionedWrite
from tilia.weather.schemas import WeatherRead, WeatherWrite


class WeatherUpdate(WeatherWrite, VersionedWrite):
    pass


class AdminWeatherRead(WeatherRead):
    """The forecast spans several rows, so `version` is a checksum of its content."""

    version: int
    is_stale: bool
