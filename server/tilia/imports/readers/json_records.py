"""JSON records, GeoJSON and Esri JSON."""

from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, datetime
from typing import Any

from pydantic_core import from_json

from tilia.core.language import LocalizedText
from tilia.imports.errors import UnusableFileError
from tilia.imports.readers.table import (
    HeaderScorer,
    Row,
    Table,
    check_column_count,
    check_row_count,
    choose_table_name,
    clean_cell,
)

JsonObject = dict[str, Any]

# ArcGIS sets these, in Esri JSON and in GeoJSON, on one page of a longer result.
PARTIAL_EXPORT_FLAGS = ("exceededTransferLimit", "properties.exceededTransferLimit")

MALFORMED_JSON = LocalizedText(
    en="The file is not valid JSON; it may be incomplete ({cause}).",
    cs="Soubor není platný JSON, možná je neúplný ({cause}).",
)
NOT_A_RECORD = LocalizedText(
    en="Item {number} of the list is not a record with named values.",
    cs="Položka seznamu č. {number} není záznam s pojmenovanými hodnotami.",
)


def parse_json(text: str) -> object:
    try:
        return from_json(text)
    except ValueError as error:
        raise UnusableFileError(MALFORMED_JSON, cause=error) from error


def flatten_object(value: JsonObject, prefix: str = "") -> Iterator[tuple[str, str]]:
    """Yield `("image.url", text)` pairs. A list of plain values becomes comma-separated text."""
    for name, item in value.items():
        column = prefix + clean_cell(name)
        if isinstance(item, dict):
            yield from flatten_object(item, f"{column}.")
        elif isinstance(item, list):
            parts = [str(part) for part in item if isinstance(part, str | int | float)]
            yield column, clean_cell(", ".join(parts))
        elif isinstance(item, float):
            yield column, str(item).removesuffix(".0")
        else:
            yield column, "" if item is None else clean_cell(str(item))


def find_record_lists(value: object, path: str = "") -> Iterator[tuple[str, list[Any]]]:
    if isinstance(value, list) and value and isinstance(value[0], dict):
        yield path, value
    elif isinstance(value, dict) and value.get("type") == "Feature":
        yield path, [value]
    elif isinstance(value, dict):
        for name, item in value.items():
            yield from find_record_lists(item, f"{path}/{name}")


def convert_geometry(geometry: object) -> JsonObject | None:
    """Return an Esri geometry as GeoJSON, and any other as it is."""
    match geometry:
        case {"x": x, "y": y}:
            return None if x is None else {"type": "Point", "coordinates": [x, y]}
        case {"points": points}:
            return {"type": "MultiPoint", "coordinates": points}
        case {"paths": paths}:
            return {"type": "MultiLineString", "coordinates": paths}
        case {"rings": rings}:
            return {"type": "Polygon", "coordinates": rings}
        case dict():
            return geometry
    return None


def get_attributes(record: JsonObject) -> JsonObject:
    match record:
        case {"type": "Feature"}:
            properties = record.get("properties")
            feature_id = {"id": record["id"]} if "id" in record else {}
            return feature_id | (properties if isinstance(properties, dict) else {})
        case {"attributes": dict() as attributes}:
            return attributes
    is_spatial = isinstance(record.get("geometry"), dict)
    return {name: item for name, item in record.items() if not (is_spatial and name == "geometry")}


def get_declared_crs(document: JsonObject) -> str | None:
    match document:
        case {"crs": {"properties": {"name": str() as name}}}:
            return clean_cell(name)
        case {"spatialReference": {"latestWkid": int() as code} | {"wkid": int() as code}}:
            # Esri's own codes have six digits.
            return f"{'EPSG' if code < 100_000 else 'ESRI'}:{code}"
    return None


def convert_esri_dates(document: JsonObject, rows: list[Row]) -> None:
    """Rewrite the milliseconds in Esri date fields as ISO 8601."""
    fields = document.get("fields")
    for field in fields if isinstance(fields, list) else []:
        match field:
            case {"type": "esriFieldTypeDate", "name": str() as column}:
                for row in rows:
                    # A value that stays unconverted is reported if its column is imported.
                    with suppress(KeyError, ValueError, OverflowError, OSError):
                        instant = datetime.fromtimestamp(int(row.cells[column]) / 1000, UTC)
                        row.cells[column] = instant.isoformat()


def choose_records(document: object, score_header: HeaderScorer) -> list[Any]:
    match document:
        case {"features": list() as features}:
            return features
    lists_by_path = dict(find_record_lists(document))
    scores_by_path = {
        path: score_header(get_attributes(records[0])) for path, records in lists_by_path.items()
    }
    return lists_by_path[choose_table_name(scores_by_path)]


def check_records(records: list[Any]) -> list[JsonObject]:
    check_row_count(len(records))
    for number, record in enumerate(records, 1):
        if not isinstance(record, dict):
            raise UnusableFileError(NOT_A_RECORD, number=number)
    return records


def read_json_records(text: str, score_header: HeaderScorer) -> Table:
    document = parse_json(text)
    columns: dict[str, str] = {}
    rows = []
    for number, record in enumerate(check_records(choose_records(document, score_header)), 1):
        cells = dict(flatten_object(get_attributes(record)))
        columns |= cells
        check_column_count(len(columns))
        filled_cells = {column: cell for column, cell in cells.items() if cell}
        rows.append(Row(number, filled_cells, convert_geometry(record.get("geometry"))))
    if not isinstance(document, dict):
        return Table(list(columns), rows)
    convert_esri_dates(document, rows)
    properties = dict(flatten_object(document))
    is_partial = any(properties.get(name) == "True" for name in PARTIAL_EXPORT_FLAGS)
    return Table(list(columns), rows, get_declared_crs(document), properties, is_partial)
