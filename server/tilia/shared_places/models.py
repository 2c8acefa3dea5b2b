from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import DeviceEntity, MediaReference
from tilia.core.search import declare_search_index, declare_search_text


class SharedPlaceStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class SharedPlace(DeviceEntity):
    """A resident's submission. It is never public: approval copies it to a `Place`."""

    __tablename__ = "shared_places"
    __table_args__ = (
        UniqueConstraint("install_hash", "idempotency_key"),
        Index(None, "status", "created_at", "id"),
        declare_search_index(),
    )

    name: Mapped[str]
    description: Mapped[str]
    photo_url: Mapped[str | None] = mapped_column(MediaReference)
    address: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    is_approximate: Mapped[bool]
    status: Mapped[SharedPlaceStatus] = mapped_column(default=SharedPlaceStatus.PENDING)
    rejection_reason: Mapped[str | None]
    search_text: Mapped[str] = declare_search_text("name", "description")
