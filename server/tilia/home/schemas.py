from datetime import datetime
from uuid import UUID

from pydantic import Field

from tilia.alerts.schemas import AlertRead
from tilia.core.schemas import ApiModel
from tilia.district.schemas import DistrictRead
from tilia.events.models import EventCategory
from tilia.media.schemas import ThumbnailUrl
from tilia.news.schemas import NewsItemSummary
from tilia.weather.schemas import WeatherRead


class EventSummary(ApiModel):
    id: UUID
    title: str
    category: EventCategory
    starts_at: datetime
    ends_at: datetime
    is_all_day: bool
    venue_name: str | None
    thumbnail_url: ThumbnailUrl | None = Field(validation_alias="image_url")


class HomeRead(ApiModel):
    """A section is null when it could not be loaded."""

    district: DistrictRead
    weather: WeatherRead | None
    news: list[NewsItemSummary] | None
    events: list[EventSummary] | None
    alerts: list[AlertRead] | None
