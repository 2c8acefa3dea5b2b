from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import MediaReference, PublishableEntity
from tilia.core.search import declare_search_index, declare_search_text


class NewsSource(StrEnum):
    DISTRICT = "district"
    ORGANISATION = "organisation"
    OTHER = "other"


class NewsItem(PublishableEntity):
    __tablename__ = "news_items"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "source", "published_at", "id"),
        declare_search_index(),
    )

    title: Mapped[str]
    body: Mapped[str]
    source: Mapped[NewsSource]
    source_url: Mapped[str | None]
    image_url: Mapped[str | None] = mapped_column(MediaReference)
    image_description: Mapped[str | None]
    search_text: Mapped[str] = declare_search_text("title")
