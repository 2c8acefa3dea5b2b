from datetime import datetime
from uuid import UUID

from pydantic import Field

from tilia.core.clock import get_current_time
from tilia.core.schemas import (
    MAX_YEAR,
    MIN_YEAR,
    ApiModel,
    Instant,
    ShortText,
    VersionedRead,
    VersionedWrite,
)
from tilia.documents.schemas import DocumentRead
from tilia.media.schemas import MediaUrl, ThumbnailUrl


class MagazineIssueWrite(ApiModel):
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)
    number: int = Field(ge=1, le=99)
    title: ShortText | None = None
    document_id: UUID
    is_draft: bool = False
    published_at: Instant = Field(default_factory=get_current_time)


class MagazineIssueUpdate(MagazineIssueWrite, VersionedWrite):
    pass


class MagazineIssueRead(ApiModel):
    id: UUID
    year: int
    number: int
    title: str | None
    cover_url: MediaUrl
    thumbnail_url: ThumbnailUrl = Field(validation_alias="cover_url")
    pdf_url: MediaUrl
    document: DocumentRead


class AdminMagazineIssueRead(MagazineIssueRead, VersionedRead):
    document_id: UUID
    is_draft: bool
    published_at: datetime
