from collections.abc import Mapping, Sequence
from typing import ClassVar

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.bulk import RowVersion
from tilia.core.language import LocalizedText
from tilia.imports import fields
from tilia.imports.errors import CellError, UnusableFileError
from tilia.imports.fields import ImportField
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values, differs_only_in
from tilia.imports.mapping import FieldMapping, MappedRow
from tilia.imports.models import KindName
from tilia.imports.readers.links import repair_url
from tilia.imports.readers.table import Table
from tilia.imports.values.choices import PLACE_TYPES, parse_waste_list, split_list
from tilia.imports.values.locations import read_position
from tilia.imports.values.periods import read_period
from tilia.places import bulk_service
from tilia.places.models import Place, PlaceType
from tilia.places.schemas import PlaceWrite

NO_POSITIONS = LocalizedText(
    en="No column holds the position. Choose the columns for “lat” and “lng”.",
    cs="Žádný sloupec neobsahuje polohu. Vyberte sloupce se zeměpisnou šířkou a délkou.",
)
MISSING_POSITION = LocalizedText(en="The position is missing.", cs="Chybí poloha.")
MISSING_END = LocalizedText(
    en="The row has a start time but no end.", cs="Řádek má čas začátku, ale nemá konec."
)


def join_distinct_items(*texts: str | None) -> str | None:
    items = [item for text in texts if text for item in split_list(text)]
    return ", ".join(dict.fromkeys(items)) or None


def read_waste(row: MappedRow) -> Values:
    """Waste that is no sorted-waste type, such as "bio", goes to the description."""
    values = row.parse_mapped("waste_description")
    if row.mapping.has_field("waste_types"):
        waste_types, other_items = parse_waste_list(row.get_text("waste_types") or "")
        description = join_distinct_items(row.get_text("waste_description"), *other_items)
        values |= {"waste_types": list(waste_types), "waste_description": description}
    return values


class PlaceTableKind(ImportKind[Place, PlaceWrite]):
    model = Place
    schema = PlaceWrite

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[PlaceWrite]
    ) -> Sequence[RowVersion]:
        return await bulk_service.insert_places(session, values_list)

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[Place, PlaceWrite]]
    ) -> Sequence[RowVersion]:
        return await bulk_service.update_places(session, updates)


class PlacesKind(PlaceTableKind):
    name = KindName.PLACES
    required_fields = (fields.NAME, fields.PLACE_TYPE)
    detail_fields = ("address", "hours", "waste_types", "waste_description")
    identity_fields = ("name", "lat", "lng")
    choices_by_field: ClassVar[Mapping[str, Sequence[str]]] = {"type": PLACE_TYPES.names}
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.KEY: "A-12",
        fields.NAME: "Lipová 14",
        fields.PLACE_TYPE: "collection_point",
        fields.ADDRESS: "Lipová 14",
        fields.LAT: "50.0875",
        fields.LNG: "14.4213",
        fields.HOURS: "6:00–22:00",
        fields.WASTE_TYPES: "plastic, paper",
        fields.ACCESS_NOTES: "",
        fields.DESCRIPTION: "",
    }
    fields = (
        *(fields.NAME, fields.PLACE_TYPE, fields.ADDRESS, *fields.POSITION_FIELDS, fields.HOURS),
        *(fields.WASTE_TYPES, fields.WASTE_DESCRIPTION, fields.ACCESS_NOTES, fields.DESCRIPTION),
        *(fields.PHOTO_URL, fields.KEY),
    )

    def check_table(self, table: Table, mapping: FieldMapping, context: ImportContext) -> None:
        has_columns = mapping.has_field("position") or mapping.has_field("lat")
        if not has_columns and not any(row.geometry for row in table.rows):
            raise UnusableFileError(NO_POSITIONS)

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        name = row.require_text("name")
        if not (position := read_position(row, context.crs)):
            raise CellError(MISSING_POSITION, "lat")
        return {
            "type": row.parse_required("type", PLACE_TYPES.parse_choice),
            "name": name,
            **position._asdict(),
            **row.parse_mapped("address", "hours", "access_notes", "description"),
            **row.parse_mapped("photo_url", parse=repair_url),
            **read_waste(row),
        }

    def build_natural_key(self, values: Values) -> KeyParts:
        # Five decimals are about one metre.
        return values["type"], values["name"], round(values["lat"], 5), round(values["lng"], 5)

    def build_fallback_key(self, values: Values) -> KeyParts:
        # Two decimals are about one kilometre.
        vicinity = values.get("address") or (round(values["lat"], 2), round(values["lng"], 2))
        return values["type"], values["name"], vicinity

    def merge_values(self, values: Values, other_values: Values) -> bool:
        """Merge the bins of one station."""
        if "waste_types" not in values:
            return False
        if not differs_only_in(values, other_values, "waste_types", "waste_description"):
            return False
        values["waste_types"] = list({*values["waste_types"], *other_values["waste_types"]})
        values["waste_description"] = join_distinct_items(
            values["waste_description"], other_values["waste_description"]
        )
        return True

    def select_entities(self) -> Select[Place]:
        return select(Place).where(
            Place.type != PlaceType.LARGE_CONTAINER, Place.shared_place_id.is_(None)
        )


class ContainersKind(PlaceTableKind):
    name = KindName.CONTAINERS
    required_fields = (fields.CONTAINER_LOCATION, fields.VALID_FROM)
    detail_fields = ("valid_from", "valid_to", "waste_description")
    identity_fields = ("name", "valid_from")
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.CONTAINER_LOCATION: "Lipová x Školní",
        fields.VALID_FROM: "2027-04-12",
        fields.FROM_TIME: "14:00",
        fields.VALID_TO: "2027-04-12",
        fields.TO_TIME: "18:00",
        fields.WASTE_DESCRIPTION: "",
        fields.LAT: "",
        fields.LNG: "",
    }
    fields = (
        *(fields.CONTAINER_LOCATION, fields.VALID_FROM, fields.FROM_TIME, fields.TO_TIME),
        *(fields.VALID_TO, fields.WASTE_DESCRIPTION, fields.ADDRESS, *fields.POSITION_FIELDS),
        *(fields.DESCRIPTION, fields.KEY),
    )

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        period = read_period(row, "valid_from", "valid_to", context.time_zone)
        if period.start.time_of_day and not period.has_end:
            raise CellError(MISSING_END, "to_time")
        exact_position = read_position(row, context.crs)
        position = exact_position or row.parse_required(
            "address" if row.get_text("address") else "name", context.streets.locate_description
        )
        return {
            "type": PlaceType.LARGE_CONTAINER,
            "name": row.require_text("name"),
            **position._asdict(),
            "is_approximate": exact_position is None,
            "valid_from": period.get_start_instant(),
            "valid_to": period.get_end_instant(),
            **row.parse_mapped("address", "waste_description", "description"),
        }

    def build_natural_key(self, values: Values) -> KeyParts:
        return values["name"], values["valid_from"], values.get("waste_description")

    def build_fallback_key(self, values: Values) -> KeyParts:
        return values["name"], values["valid_from"].date()

    def select_entities(self) -> Select[Place]:
        return select(Place).where(Place.type == PlaceType.LARGE_CONTAINER)
