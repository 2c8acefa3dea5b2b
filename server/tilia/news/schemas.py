from datetime import datetime
from uuid import UUID

from pydantic import Field

from tilia.core.schemas import ApiModel, Html, PublishableWrite, ShortText, Title, WebUrl
from tilia.media.schemas import ImageReference, MediaUrl, ThumbnailUrl
from tilia.news.models import NewsSource


class NewsItemWrite(PublishableWrite):
    title: Title
    body: Html = ""
    source: NewsSource = NewsSource.DISTRICT
    source_url: WebUrl | None = None
    image_url: ImageReference | None = None
    image_description: ShortText | None = None


class NewsItemSummary(ApiModel):
    id: UUID
    title: str
    source: NewsSource
    published_at: datetime
    thumbnail_url: ThumbnailUrl | None = Field(validation_alias="image_url")


class NewsItemRead(NewsItemSummary):
    body: str
    source_url: str | None
    image_url: MediaUrl | None
    image_description: str | None
