from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from tilia.core.schemas import ApiModel, Latitude, Longitude, ShortText, Text
from tilia.media.schemas import MediaUrl, ThumbnailUrl
from tilia.shared_places.models import SharedPlaceStatus


class SharedPlaceWrite(ApiModel):
    name: Annotated[Text, Field(min_length=1, max_length=100)]
    description: Annotated[Text, Field(min_length=1, max_length=1000)]
    address: ShortText | None = None
    lat: Latitude
    lng: Longitude
    is_approximate: bool = False


class SharedPlaceForm(SharedPlaceWrite):
    photo: UploadFile | None = None


class SharedPlaceRejection(ApiModel):
    reason: Annotated[Text, Field(min_length=1, max_length=1000)]


class SharedPlaceRead(ApiModel):
    id: UUID
    name: str
    description: str
    photo_url: MediaUrl | None
    thumbnail_url: ThumbnailUrl | None = Field(validation_alias="photo_url")
    address: str | None
    lat: float
    lng: float
    is_approximate: bool
    status: SharedPlaceStatus
    rejection_reason: str | None
    created_at: datetime
