from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import MediaReference, PublishableEntity
from tilia.core.search import declare_search_index, declare_search_text


class EventCategory(StrEnum):
    CULTURE = "culture"
    SPORT = "sport"
    SOCIAL = "social"


class Event(PublishableEntity):
    """An all-day event runs from 00:00:00 of its first district day to 23:59:59 of its last."""

    __tablename__ = "events"
    __table_args__ = (
        # With `ends_at`, a page of upcoming events skips the ended ones within the index.
        Index(None, "starts_at", "id", "ends_at"),
        Index(None, "ends_at"),
        CheckConstraint("starts_at <= ends_at", name="time_order"),
        declare_search_index(),
    )

    title: Mapped[str]
    category: Mapped[EventCategory]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    is_all_day: Mapped[bool]
    is_cancelled: Mapped[bool]
    venue_name: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    description: Mapped[str]
    image_url: Mapped[str | None] = mapped_column(MediaReference)
    image_description: Mapped[str | None]
    search_text: Mapped[str] = declare_search_text("title", "venue_name")
