from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import MediaReference, PublishableEntity


class NewsSource(StrEnum):
    DISTRICT = "district"
    ORGANISATION = "organisation"
    OTHER = "other"


class NewsItem(PublishableEntity):
    __tablename__ = "news_items"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "source", "published_at", "id"),
    )

    title: Mapped[str]
    body: Mapped[str]
    source: Mapped[NewsSource]
    source_url: Mapped[str | None]
    image_url: Mapped[str | None] = mapped_column(MediaReference)
    image_description: Mapped[str | None]
