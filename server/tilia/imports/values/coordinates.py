"""Positions in WGS 84, S-JTSK, or the coordinate system that a file declares."""

import re
from collections.abc import Mapping
from functools import lru_cache
from typing import Any, NamedTuple

import shapely
from pyproj import Transformer
from pyproj.exceptions import ProjError
from shapely.errors import ShapelyError
from shapely.geometry import shape

from tilia.core.language import LocalizedText
from tilia.imports.errors import CellError, UnusableFileError, shorten_text
from tilia.imports.values.numbers import parse_number

SJTSK_CRS = "EPSG:5514"
# WGS 84 and the variants of S-JTSK, which are recognised by their values.
RECOGNISED_CRS = re.compile(r"\D(4326|84|5514|5513|2065|102065|102066|102067)$")
CRS_CODE = re.compile(r"(EPSG|ESRI)\b.*?(\d+)$", re.IGNORECASE)
# The absolute values of S-JTSK in metres. The ranges do not overlap, so the order is free.
SJTSK_WESTINGS = range(150_000, 920_000)
SJTSK_SOUTHINGS = range(920_000, 1_350_000)
# Seven decimals are about one centimetre.
DECIMAL_COUNT = 7

ANGLE = re.compile(
    r"""([NSEW])? ?([\d.,]+) ?°? ?(?:([\d.,]+) ?['′’] ?)?(?:([\d.,]+) ?(?:"|″|”|''))? ?([NSEW])?"""
)
PAIR_SEPARATORS = (r";", r",\s+", r",", r"(?<=[NS])\s+", r"\s+")
MAX_COORDINATE_LENGTH = 40

NOT_A_POSITION = LocalizedText(
    en="“{value}” is not a position in WGS 84 or S-JTSK.",
    cs="„{value}“ není poloha v systému WGS 84 ani S-JTSK.",
)
SWAPPED_POSITION = LocalizedText(
    en="Latitude {lat} and longitude {lng} seem to be swapped. Swap the two columns.",
    cs="Šířka {lat} a délka {lng} jsou zřejmě prohozené. Prohoďte oba sloupce.",
)
INVALID_GEOMETRY = LocalizedText(en="The geometry is not valid.", cs="Geometrie není platná.")
UNKNOWN_CRS = LocalizedText(
    en="The coordinate system “{crs}” is not known. Export the file in WGS 84 or S-JTSK.",
    cs="Souřadnicový systém „{crs}“ není známý. Exportujte soubor ve WGS 84 nebo S-JTSK.",
)


class Position(NamedTuple):
    lat: float
    lng: float


@lru_cache(maxsize=16)
def get_transformer(crs: str) -> Transformer:
    # Only an authority code reaches PROJ, whose other notations can name files.
    try:
        if match := CRS_CODE.search(crs[:100]):
            return Transformer.from_crs(f"{match[1]}:{match[2]}", "EPSG:4326", always_xy=True)
    except ProjError as error:
        raise UnusableFileError(UNKNOWN_CRS, crs=shorten_text(crs)) from error
    raise UnusableFileError(UNKNOWN_CRS, crs=shorten_text(crs))


def is_in_central_europe(lat: float, lng: float) -> bool:
    return 47 <= lat <= 52 and 11 <= lng <= 23


def convert_position(x: float, y: float, crs: str | None = None) -> Position:
    """Convert `x` (longitude) and `y` (latitude), or an S-JTSK pair in any order and sign."""
    lng, lat = x, y
    westing, southing = sorted((abs(x), abs(y)))
    if crs and not RECOGNISED_CRS.search(crs):
        lng, lat = get_transformer(crs).transform(x, y)
    elif (
        SJTSK_WESTINGS.start <= westing < SJTSK_WESTINGS.stop
        and SJTSK_SOUTHINGS.start <= southing < SJTSK_SOUTHINGS.stop
    ):
        lng, lat = get_transformer(SJTSK_CRS).transform(-westing, -southing)
    # Exports write zero for an unknown position.
    if not (abs(lat) <= 90 and abs(lng) <= 180) or lat == lng == 0:
        raise CellError(NOT_A_POSITION, value=f"{y}, {x}")
    if is_in_central_europe(lng, lat):
        raise CellError(SWAPPED_POSITION, lat=lat, lng=lng)
    return Position(round(lat, DECIMAL_COUNT), round(lng, DECIMAL_COUNT))


def parse_coordinate(text: str) -> float:
    """Read a number, `50.0961N` or `50°5'46.1"N`."""
    match = len(text) <= MAX_COORDINATE_LENGTH and ANGLE.fullmatch(text.upper())
    if not match:
        return parse_number(text)
    degrees, minutes, seconds = (parse_number(part) if part else 0 for part in match.group(2, 3, 4))
    sign = -1 if (match[1] or match[5]) in {"S", "W"} else 1
    return sign * (degrees + minutes / 60 + seconds / 3600)


def parse_position(text: str) -> Position:
    """Read a latitude and a longitude from one cell."""
    for separator in PAIR_SEPARATORS:
        if len(parts := re.split(separator, text)) == 2:
            lat, lng = (parse_coordinate(part.strip()) for part in parts)
            return convert_position(lng, lat)
    raise CellError(NOT_A_POSITION, value=text)


def parse_geometry(source: Mapping[str, Any] | str, crs: str | None = None) -> shapely.Geometry:
    """Return a GeoJSON geometry or WKT text in WGS 84."""
    try:
        geometry = shapely.from_wkt(source) if isinstance(source, str) else shape(source)
    except (ShapelyError, ArithmeticError, AttributeError, LookupError, TypeError, ValueError):
        raise CellError(INVALID_GEOMETRY) from None
    coordinates = shapely.get_coordinates(geometry).tolist()
    if not coordinates:
        raise CellError(INVALID_GEOMETRY)
    positions = [convert_position(x, y, crs) for x, y in coordinates]
    return shapely.set_coordinates(geometry, [(lng, lat) for lat, lng in positions])


def get_representative_position(geometry: shapely.Geometry) -> Position:
    point = geometry if geometry.geom_type == "Point" else geometry.representative_point()
    return Position(round(point.y, DECIMAL_COUNT), round(point.x, DECIMAL_COUNT))
