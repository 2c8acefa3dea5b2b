"""What a resident's device sends and receives."""

from datetime import datetime
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, model_validator

from tilia.core.contact import Contact
from tilia.core.schemas import ApiModel, Latitude, Longitude, ShortText, Text
from tilia.media.schemas import MediaUrl, ThumbnailUrl
from tilia.reports.models import ReportCategory, ReportStatus

ReportNumber = Annotated[Text, Field(max_length=40)]


class ReportWrite(ApiModel):
    category: ReportCategory
    description: Annotated[Text, Field(min_length=10, max_length=1000)]
    lat: Latitude | None = None
    lng: Longitude | None = None
    address: ShortText | None = None
    contact: Contact | None = None


class ReportUpload(ReportWrite):
    photos: list[UploadFile] = Field(default_factory=list)

    @model_validator(mode="before")
    @classmethod
    def drop_empty_fields(cls, fields: object) -> object:
        """A form has no null, so an empty string stands for an absent value."""
        if not isinstance(fields, dict):
            return fields
        return {name: value for name, value in fields.items() if value != ""}


class PublicStatusChange(ApiModel):
    status: ReportStatus
    changed_at: datetime


class StatusChangeRead(PublicStatusChange):
    note: str | None


class PublicReport(ApiModel):
    """All that other residents may see of a report."""

    id: str
    category: ReportCategory
    lat: float | None
    lng: float | None
    street: str | None
    status: ReportStatus
    follower_count: int
    history: list[PublicStatusChange]


class NearbyReport(PublicReport):
    distance_meters: int
    is_own: bool
    is_followed: bool


class ReportRead(ApiModel):
    """A report as its reporter sees it."""

    id: str
    category: ReportCategory
    description: str
    lat: float | None
    lng: float | None
    address: str | None
    street: str | None
    contact: str | None
    photo_urls: list[MediaUrl]
    thumbnail_urls: list[ThumbnailUrl]
    status: ReportStatus
    status_note: str | None
    department_name: str | None
    merged_into_id: str | None
    follower_count: int
    history: list[StatusChangeRead]
    created_at: datetime
