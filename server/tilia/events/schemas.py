from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tilia.core.errors import FieldError
from tilia.core.language import LocalizedText
from tilia.core.schemas import (
    ApiModel,
    Html,
    Instant,
    Latitude,
    Longitude,
    PublishableWrite,
    ShortText,
    Title,
)
from tilia.events.models import EventCategory
from tilia.media.schemas import ImageReference, MediaUrl, ThumbnailUrl


class EventWrite(PublishableWrite):
    """With `is_all_day`, only the district dates of `starts_at` and `ends_at` count."""

    title: Title
    category: EventCategory
    starts_at: Instant
    ends_at: Instant
    is_all_day: bool = False
    is_cancelled: bool = False
    venue_name: ShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = Field(default=None, validate_default=True)
    description: Html = ""
    image_url: ImageReference | None = None
    image_description: ShortText | None = None

    @field_validator("ends_at")
    @classmethod
    def check_time_order(cls, ends_at: datetime, info: ValidationInfo) -> datetime:
        if ends_at < info.data.get("starts_at", ends_at):
            raise FieldError(
                "ends_at must not be before starts_at",
                LocalizedText(
                    en="The end must not be before the start.",
                    cs="Konec nesmí být dříve než začátek.",
                ),
            )
        return ends_at

    @field_validator("lng")
    @classmethod
    def check_complete_position(cls, lng: float | None, info: ValidationInfo) -> float | None:
        if "lat" in info.data and (info.data["lat"] is None) != (lng is None):
            raise FieldError(
                "lat and lng must both be set or both be null",
                LocalizedText(
                    en="Enter both coordinates, or neither.",
                    cs="Zadejte obě souřadnice, nebo žádnou.",
                ),
            )
        return lng


class EventRead(ApiModel):
    """An all-day event runs from 00:00:00 of its first district day to 23:59:59 of its last."""

    id: UUID
    title: str
    category: EventCategory
    starts_at: datetime
    ends_at: datetime
    is_all_day: bool
    is_cancelled: bool
    venue_name: str | None
    lat: float | None
    lng: float | None
    description: str
    image_url: MediaUrl | None
    thumbnail_url: ThumbnailUrl | None = Field(validation_alias="image_url")
    image_description: str | None
