"""A row's location, from its geometry or its coordinate columns."""

import re

import shapely

from tilia.imports.errors import CellError
from tilia.imports.mapping import MappedRow
from tilia.imports.values.coordinates import (
    Position,
    convert_position,
    get_representative_position,
    parse_coordinate,
    parse_geometry,
    parse_position,
)

WKT_START = re.compile(r"(MULTI)?(POINT|LINESTRING|POLYGON)", re.IGNORECASE)


def parse_location(text: str) -> shapely.Geometry | Position:
    return parse_geometry(text) if WKT_START.match(text) else parse_position(text)


def read_location(row: MappedRow, crs: str | None) -> shapely.Geometry | Position | None:
    if row.row.geometry is not None:
        return parse_geometry(row.row.geometry, crs)
    if not (row.get_text("lat") or row.get_text("lng")):
        return row.parse_optional("position", parse_location)
    lat = row.parse_required("lat", parse_coordinate)
    lng = row.parse_required("lng", parse_coordinate)
    try:
        return convert_position(lng, lat)
    except CellError as error:
        error.field = "lat"
        raise


def read_position(row: MappedRow, crs: str | None) -> Position | None:
    location = read_location(row, crs)
    if location is None or isinstance(location, Position):
        return location
    return get_representative_position(location)
