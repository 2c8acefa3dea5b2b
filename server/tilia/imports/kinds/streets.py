import re
from collections.abc import Mapping, Sequence
from typing import ClassVar

import shapely
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.language import LocalizedText
from tilia.imports import fields
from tilia.imports.errors import CellError
from tilia.imports.fields import ImportField
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values
from tilia.imports.mapping import MappedRow
from tilia.imports.models import KindName
from tilia.imports.values.coordinates import Position
from tilia.imports.values.locations import read_location
from tilia.streets import admin_service, service
from tilia.streets.geometry import GeoJson
from tilia.streets.models import Street
from tilia.streets.names import WORDS_BY_ABBREVIATION, normalize_street_name
from tilia.streets.schemas import StreetWrite

MIXED_GEOMETRY = LocalizedText(
    en="The geometry is a collection. Export the street as lines or points.",
    cs="Geometrie je kolekce. Exportujte ulici jako linie nebo body.",
)


def convert_location(location: shapely.Geometry | Position) -> GeoJson:
    if isinstance(location, Position):
        return {"type": "MultiPoint", "coordinates": [[location.lng, location.lat]]}
    if location.geom_type == "GeometryCollection":
        raise CellError(MIXED_GEOMETRY)
    if location.geom_type.endswith("Point"):
        return {"type": "MultiPoint", "coordinates": shapely.get_coordinates(location).tolist()}
    lines = location.boundary if location.geom_type.endswith("Polygon") else location
    coordinates = [shapely.get_coordinates(line).tolist() for line in shapely.get_parts(lines)]
    return {"type": "MultiLineString", "coordinates": coordinates}


def expand_street_type(word: str) -> str:
    normalized_word = normalize_street_name(word)
    return normalized_word if normalized_word in WORDS_BY_ABBREVIATION.values() else word


class StreetsKind(ImportKind[Street, StreetWrite]):
    """Rows with one name, such as a street's address points or segments, form one street."""

    name = KindName.STREETS
    model = Street
    schema = StreetWrite
    required_fields = (fields.STREET_NAME,)
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.STREET_NAME: "Lipová",
        fields.LAT: "50.0875",
        fields.LNG: "14.4213",
    }
    fields = (fields.STREET_NAME, *fields.POSITION_FIELDS)

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        values: Values = {"name": row.require_text("name")}
        location = read_location(row, context.crs)
        if location is not None:
            values["geometry"] = convert_location(location)
        return values

    def build_natural_key(self, values: Values) -> KeyParts:
        # Diacritics count: two streets can differ only in them.
        return tuple(map(expand_street_type, re.findall(r"\w+", values["name"].casefold())))

    def merge_values(self, values: Values, other_values: Values) -> bool:
        geometry, other_geometry = values.get("geometry"), other_values.get("geometry")
        if geometry and other_geometry and geometry["type"] == other_geometry["type"]:
            geometry["coordinates"] += other_geometry["coordinates"]
        elif other_geometry and (not geometry or geometry["type"] == "MultiPoint"):
            # Lines describe a street better than points do.
            values["geometry"] = other_geometry
        return True

    def read_values(self, entity: Street) -> Values:
        return StreetWrite.model_validate(entity).model_dump()

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[StreetWrite]
    ) -> Sequence[Street]:
        return [await service.create_street(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[Street, StreetWrite]]
    ) -> Sequence[Street]:
        return [await service.update_street(session, street, values) for street, values in updates]

    async def remove_entity(self, session: AsyncSession, entity: Street) -> None:
        await admin_service.delete_street(session, entity)
