from shapely.geometry import shape
from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from tilia.core.models import CZECH_COLLATION, ContentEntity
from tilia.core.search import declare_search_index, declare_search_text
from tilia.streets.geometry import GeoJson
from tilia.streets.names import normalize_street_name


class Street(ContentEntity):
    __tablename__ = "streets"
    __table_args__ = (
        Index(None, "min_lat", "max_lat", "min_lng", "max_lng"),
        declare_search_index(),
    )

    name: Mapped[str] = mapped_column(Text(collation=CZECH_COLLATION), unique=True)
    # Not unique: two streets can differ only in diacritics.
    normalized_name: Mapped[str] = mapped_column(index=True)
    geometry: Mapped[GeoJson | None] = mapped_column(JSONB(none_as_null=True))
    # The bounding box of `geometry`, which narrows the nearest-street query.
    min_lng: Mapped[float | None]
    min_lat: Mapped[float | None]
    max_lng: Mapped[float | None]
    max_lat: Mapped[float | None]
    search_text: Mapped[str] = declare_search_text("name")

    @validates("name")
    def update_normalized_name(self, _key: str, name: str) -> str:
        self.normalized_name = normalize_street_name(name)
        return name

    @validates("geometry")
    def update_bounding_box(self, _key: str, geometry: GeoJson | None) -> GeoJson | None:
        bounds = shape(geometry).bounds if geometry else (None, None, None, None)
        self.min_lng, self.min_lat, self.max_lng, self.max_lat = bounds
        return geometry
