from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import CZECH_COLLATION, ContentEntity, MediaReference
from tilia.core.search import declare_search_index, declare_search_text


class PlaceType(StrEnum):
    SPORT = "sport"
    PLAYGROUND = "playground"
    BARRIER_FREE = "barrier_free"
    WASTE_YARD = "waste_yard"
    COLLECTION_POINT = "collection_point"
    LARGE_CONTAINER = "large_container"
    INTERESTING = "interesting"


class WasteType(StrEnum):
    PLASTIC = "plastic"
    PAPER = "paper"
    ELECTRO = "electro"
    GLASS_CLEAR = "glass_clear"
    GLASS_COLOURED = "glass_coloured"


class Place(ContentEntity):
    __tablename__ = "places"
    __table_args__ = (
        Index(None, "name", "id"),
        Index(None, "type", "valid_to"),
        declare_search_index(),
    )

    type: Mapped[PlaceType]
    name: Mapped[str] = mapped_column(Text(collation=CZECH_COLLATION))
    address: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # True when the position was derived from a street name.
    is_approximate: Mapped[bool]
    hours: Mapped[str | None]
    # Values of `WasteType`.
    waste_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    waste_description: Mapped[str | None]
    access_notes: Mapped[str | None]
    description: Mapped[str | None]
    photo_url: Mapped[str | None] = mapped_column(MediaReference)
    photo_description: Mapped[str | None]
    valid_from: Mapped[datetime | None]
    valid_to: Mapped[datetime | None]
    search_text: Mapped[str] = declare_search_text("name", "address")
    # Set on the public copy of an approved shared place.
    shared_place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("shared_places.id", ondelete="CASCADE"), unique=True
    )
