from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tilia.core.errors import FieldError
from tilia.core.schemas import (
    ApiModel,
    Instant,
    Latitude,
    Longitude,
    LongText,
    ShortText,
    Title,
    VersionedRead,
    VersionedWrite,
)
from tilia.core.validation import END_BEFORE_START, REQUIRED
from tilia.media.schemas import ImageReference, MediaUrl
from tilia.places.models import PlaceType, WasteType


class PlaceWrite(ApiModel):
    type: PlaceType
    name: Title
    address: ShortText | None = None
    lat: Latitude
    lng: Longitude
    is_approximate: bool = False
    hours: LongText | None = None
    waste_types: list[WasteType] = Field(default=[], max_length=100)
    waste_description: ShortText | None = None
    access_notes: LongText | None = None
    description: LongText | None = None
    photo_url: ImageReference | None = None
    photo_description: ShortText | None = None
    valid_from: Instant | None = Field(default=None, validate_default=True)
    valid_to: Instant | None = Field(default=None, validate_default=True)

    @field_validator("waste_types")
    @classmethod
    def normalize_waste_types(cls, waste_types: list[WasteType]) -> list[WasteType]:
        """Return each type once, in the order of the enum."""
        return [waste_type for waste_type in WasteType if waste_type in waste_types]

    @field_validator("valid_from", "valid_to")
    @classmethod
    def require_container_window(
        cls, value: datetime | None, info: ValidationInfo
    ) -> datetime | None:
        if value is None and info.data.get("type") is PlaceType.LARGE_CONTAINER:
            raise FieldError(f"{info.field_name} is required for a large container", REQUIRED)
        return value

    @field_validator("valid_to")
    @classmethod
    def check_window_order(cls, valid_to: datetime | None, info: ValidationInfo) -> datetime | None:
        valid_from = info.data.get("valid_from")
        if valid_from and valid_to and valid_to <= valid_from:
            raise FieldError(
                "valid_to must be later than valid_from",
                END_BEFORE_START,
            )
        return valid_to


class PlaceUpdate(PlaceWrite, VersionedWrite):
    pass


class PlaceRead(ApiModel):
    id: UUID
    type: PlaceType
    name: str
    address: str | None
    lat: float
    lng: float
    is_approximate: bool
    hours: str | None
    waste_types: list[WasteType]
    waste_description: str | None
    access_notes: str | None
    description: str | None
    photo_url: MediaUrl | None
    photo_description: str | None
    valid_from: datetime | None
    valid_to: datetime | None


class AdminPlaceRead(PlaceRead, VersionedRead):
    shared_place_id: UUID | None


class PlacePin(ApiModel):
    id: UUID
    type: PlaceType
    name: str
    lat: float
    lng: float
