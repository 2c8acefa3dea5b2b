from uuid import UUID

from pydantic import Field

from tilia.core.schemas import ApiModel
from tilia.media.schemas import MediaUrl


class DocumentRead(ApiModel):
    id: UUID
    url: MediaUrl = Field(validation_alias="file_path")
    byte_count: int
    page_count: int
    has_text: bool


class DocumentText(ApiModel):
    page_texts: list[str]
