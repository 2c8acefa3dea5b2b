from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator

from tilia.core.errors import FieldError
from tilia.core.language import LocalizedText
from tilia.core.schemas import (
    ApiModel,
    Day,
    PublishableRead,
    PublishableWrite,
    ShortText,
    Text,
    Title,
    VersionedWrite,
    WebUrl,
)
from tilia.documents.schemas import DocumentRead
from tilia.media.schemas import MediaUrl


class NoticeAttachmentWrite(ApiModel):
    name: Title
    document_id: UUID | None = None
    source_url: WebUrl | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.document_id and not self.source_url:
            raise FieldError(
                "documentId or sourceUrl is required",
                LocalizedText(
                    en="Upload a PDF or enter a link.", cs="Nahrajte PDF nebo zadejte odkaz."
                ),
            )
        return self


class NoticeWrite(PublishableWrite):
    # Official titles can list every plot of land concerned.
    title: Annotated[Text, Field(min_length=1, max_length=1000)]
    reference_number: ShortText | None = None
    department_id: UUID | None = None
    posted_at: Day
    remove_at: Day | None = None
    source_url: WebUrl | None = None
    attachments: list[NoticeAttachmentWrite] = Field(default=[], max_length=50)

    @field_validator("remove_at")
    @classmethod
    def check_date_order(cls, remove_at: date | None, info: ValidationInfo) -> date | None:
        posted_at = info.data.get("posted_at")
        if remove_at and posted_at and remove_at < posted_at:
            raise FieldError(
                f"remove_at {remove_at} is before posted_at {posted_at}",
                LocalizedText(
                    en="The removal date cannot be before the posting date.",
                    cs="Datum sejmutí nemůže být před datem vyvěšení.",
                ),
            )
        return remove_at


class NoticeUpdate(NoticeWrite, VersionedWrite):
    pass


class NoticeAttachmentRead(ApiModel):
    """Without a `document`, `url` is a file on another server, in any format."""

    name: str
    url: MediaUrl
    source_url: str | None
    document_id: UUID | None
    document: DocumentRead | None


class NoticeRead(ApiModel):
    id: UUID
    title: str
    reference_number: str | None
    department_id: UUID | None
    posted_at: date
    remove_at: date | None
    source_url: str | None
    pdf_url: MediaUrl | None
    attachments: list[NoticeAttachmentRead]


class AdminNoticeRead(NoticeRead, PublishableRead):
    pass
