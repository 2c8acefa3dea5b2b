import unicodedata
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from tilia.core.schemas import ApiModel, Latitude, Longitude, Title

MAX_POSITION_COUNT = 20_000
# Six decimal places are about 0.1 m.
COORDINATE_PRECISION = 6


def clean_street_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFC", name).split())


def round_position(position: tuple[float, float]) -> tuple[float, float]:
    lng, lat = position
    return round(lng, COORDINATE_PRECISION), round(lat, COORDINATE_PRECISION)


StreetName = Annotated[Title, AfterValidator(clean_street_name)]
# For responses: a related `Street` row, served as its name.
StreetNameRead = Annotated[str, BeforeValidator(lambda street: getattr(street, "name", street))]
Position = Annotated[tuple[Longitude, Latitude], AfterValidator(round_position)]
Line = Annotated[list[Position], Field(min_length=2, max_length=MAX_POSITION_COUNT)]


class StreetLines(ApiModel):
    """A GeoJSON geometry: positions are `[lng, lat]`."""

    type: Literal["MultiLineString"]
    coordinates: Annotated[list[Line], Field(min_length=1, max_length=MAX_POSITION_COUNT)]


class StreetPoints(ApiModel):
    """The street's address points as a GeoJSON geometry: positions are `[lng, lat]`."""

    type: Literal["MultiPoint"]
    coordinates: Annotated[list[Position], Field(min_length=1, max_length=MAX_POSITION_COUNT)]


StreetGeometry = Annotated[StreetLines | StreetPoints, Field(discriminator="type")]


class StreetWrite(ApiModel):
    name: StreetName
    geometry: StreetGeometry | None = None


class StreetRead(ApiModel):
    id: UUID
    name: str
    geometry: StreetGeometry | None
