from sqlalchemy.orm import Mapped

from tilia.core.language import Language
from tilia.core.models import ContentEntity


class District(ContentEntity):
    """The single row of settings that an administrator edits."""

    __tablename__ = "district"

    name: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    time_zone: Mapped[str]
    holiday_country: Mapped[str]
    office_email: Mapped[str | None]
    office_language: Mapped[Language]
    tile_url: Mapped[str | None]
    tile_attribution: Mapped[str | None]
