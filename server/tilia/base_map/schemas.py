from tilia.core.schemas import ApiModel
from tilia.streets.schemas import StreetRead


class BaseMapRead(ApiModel):
    """What the back office draws under its pins: the tiles, or else the streets."""

    lat: float | None
    lng: float | None
    tile_url: str | None
    tile_attribution: str | None
    streets: list[StreetRead]
