"""Decides which column, or fixed value, fills each field."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import TypeVar

from pydantic.alias_generators import to_camel

from tilia.core.language import LocalizedText
from tilia.core.search import normalize_search_text
from tilia.imports.errors import CellError, UnusableFileError, shorten_text
from tilia.imports.fields import ImportField, normalize_header
from tilia.imports.readers.table import HeaderScorer, Row, clean_cell

ValueT = TypeVar("ValueT")

MAX_LISTED_NAME_COUNT = 40

UNKNOWN_FIELD = LocalizedText(
    en="This import has no field “{field}”. Its fields are: {fields}.",
    cs="Tento import nemá pole „{field}“. Jeho pole jsou: {fields}.",
)
UNKNOWN_COLUMN = LocalizedText(
    en="The file has no column “{column}”. Its columns are: {columns}.",
    cs="Soubor nemá sloupec „{column}“. Jeho sloupce jsou: {columns}.",
)
AMBIGUOUS_COLUMNS = LocalizedText(
    en="The columns {columns} all fit the field “{field}”. Choose one.",
    cs="K poli „{field}“ se hodí sloupce {columns}. Vyberte jeden.",
)
MISSING_VALUE = LocalizedText(en="This value is missing.", cs="Tato hodnota chybí.")


def join_names(names: Sequence[str]) -> str:
    return ", ".join(map(shorten_text, names[:MAX_LISTED_NAME_COUNT]))


@dataclass(frozen=True)
class FieldMapping:
    columns_by_field: dict[str, str]
    constants_by_field: dict[str, str]

    def has_field(self, field: str) -> bool:
        return field in self.columns_by_field or field in self.constants_by_field


@dataclass(frozen=True, slots=True)
class MappedRow:
    """A row whose cells are read by field name."""

    row: Row
    mapping: FieldMapping

    def get_text(self, field: str) -> str | None:
        if column := self.mapping.columns_by_field.get(field):
            return self.row.cells.get(column)
        return self.mapping.constants_by_field.get(field)

    def parse_optional(self, field: str, parse: Callable[[str], ValueT]) -> ValueT | None:
        text = self.get_text(field)
        try:
            return parse(text) if text else None
        except CellError as error:
            error.field = field
            raise

    def parse_required(self, field: str, parse: Callable[[str], ValueT]) -> ValueT:
        value = self.parse_optional(field, parse)
        if value is None:
            raise CellError(MISSING_VALUE, field)
        return value

    def require_text(self, field: str) -> str:
        return self.parse_required(field, str)

    def parse_mapped(
        self, *fields: str, parse: Callable[[str], object] = str, empty_value: object = None
    ) -> dict[str, object]:
        """Return those of `fields` that the file has. An update leaves the others untouched."""
        return {
            field: self.parse_optional(field, parse) if self.get_text(field) else empty_value
            for field in fields
            if self.mapping.has_field(field)
        }


def create_header_scorer(
    fields: Iterable[ImportField], named_columns: Iterable[str]
) -> HeaderScorer:
    known_headers = {header for field in fields for header in field.headers}
    known_headers.update(filter(None, map(normalize_header, named_columns)))
    return lambda cells: len(known_headers.intersection(map(normalize_header, cells)))


def find_column(columns: Sequence[str], name: str) -> str:
    if name in columns:
        return name
    matches = [column for column in columns if normalize_header(column) == normalize_header(name)]
    if len(matches) != 1:
        raise UnusableFileError(UNKNOWN_COLUMN, column=name, columns=join_names(columns))
    return matches[0]


def suggest_columns(fields: Iterable[ImportField], columns: Iterable[str]) -> dict[str, list[str]]:
    """Return each field's best columns: one, or several that fit equally."""
    columns_by_header = defaultdict(list)
    for column in columns:
        columns_by_header[normalize_header(column)].append(column)
    suggestions = {}
    for field in fields:
        if header := next(filter(columns_by_header.__contains__, field.headers), None):
            suggestions[field.name] = columns_by_header.pop(header)
    return suggestions


def find_field_name(fields: Sequence[ImportField], api_name: str) -> str:
    names_by_api_name = {to_camel(field.name): field.name for field in fields}
    if api_name not in names_by_api_name:
        known_names = join_names(list(names_by_api_name))
        raise UnusableFileError(UNKNOWN_FIELD, field=api_name, fields=known_names)
    return names_by_api_name[api_name]


def build_mapping(
    fields: Sequence[ImportField],
    columns: Sequence[str],
    chosen_columns: Mapping[str, str],
    constants: Mapping[str, str],
) -> FieldMapping:
    """Complete the user's choices, keyed by API name, from the alias table.

    An empty column name leaves its field unmapped.
    """
    constants_by_field = {
        find_field_name(fields, name): clean_cell(value) for name, value in constants.items()
    }
    chosen_by_field = {
        find_field_name(fields, name): column and find_column(columns, column)
        for name, column in chosen_columns.items()
    }
    suggestions = suggest_columns(
        [field for field in fields if field.name not in chosen_by_field | constants_by_field],
        [column for column in columns if column not in chosen_by_field.values()],
    )
    for field_name, candidates in suggestions.items():
        if len(candidates) > 1:
            raise UnusableFileError(
                AMBIGUOUS_COLUMNS, field=to_camel(field_name), columns=join_names(candidates)
            )
        chosen_by_field[field_name] = candidates[0]
    columns_by_field = {
        field_name: column
        for field_name, column in chosen_by_field.items()
        if column and field_name not in constants_by_field
    }
    return FieldMapping(columns_by_field, constants_by_field)


def filter_rows(rows: list[Row], columns: Sequence[str], filters: Mapping[str, str]) -> list[Row]:
    """Keep the rows that have every filter's value, ignoring case and diacritics."""
    for name, value in filters.items():
        column = find_column(columns, name)
        expected_text = normalize_search_text(value)
        rows = [
            row for row in rows if normalize_search_text(row.cells.get(column, "")) == expected_text
        ]
    return rows
