"""What the pipeline needs to know about one kind of record."""

from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.bulk import RowVersion
from tilia.core.language import Language
from tilia.core.models import VersionedEntity
from tilia.imports.fields import ImportField
from tilia.imports.mapping import FieldMapping, MappedRow
from tilia.imports.models import KindName
from tilia.imports.readers.table import HeaderScorer, Table
from tilia.imports.readers.tabular import read_tabular_file
from tilia.imports.street_index import StreetIndex

EntityT = TypeVar("EntityT", bound=VersionedEntity)
WriteT = TypeVar("WriteT", bound=BaseModel)

# Fields of a kind's write schema, by their Python names.
Values = dict[str, Any]
KeyParts = tuple[object, ...]


@dataclass(frozen=True)
class ImportContext:
    language: Language
    time_zone: ZoneInfo
    streets: StreetIndex
    department_ids_by_name: Mapping[str, UUID]
    crs: str | None


class ImportKind(ABC, Generic[EntityT, WriteT]):
    name: ClassVar[KindName]
    model: type[EntityT]
    schema: type[WriteT]
    fields: ClassVar[Sequence[ImportField]]
    required_fields: ClassVar[Sequence[ImportField]]
    # The schema field that names a record in the preview.
    title_field: ClassVar[str] = "name"
    # The further schema fields that the preview shows.
    detail_fields: ClassVar[Sequence[str]] = ()
    # When all of these differ, a source's key has been reused for another record.
    identity_fields: ClassVar[Sequence[str]] = ()
    # The template's columns with an example each. A kind without any is not a table.
    template_row: ClassVar[Mapping[ImportField, str]] = {}
    # The values that the wizard offers for a field that is the same in all rows.
    choices_by_field: ClassVar[Mapping[str, Sequence[str]]] = {}
    # A removal that only hides the record loses no edit, so it needs no consent to overwrite.
    is_removal_reversible: ClassVar[bool] = False

    def read_table(self, content: bytes, score_header: HeaderScorer) -> Table:
        return read_tabular_file(content, score_header)

    def check_table(self, table: Table, mapping: FieldMapping, context: ImportContext) -> None:
        """Raise `UnusableFileError` for a fault of the whole file."""
        return

    @abstractmethod
    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        """Return the values that `row` provides, or raise `CellError`."""

    @abstractmethod
    def build_natural_key(self, values: Values) -> KeyParts:
        """Return what makes two records the same one when the source has no key."""

    def build_fallback_key(self, values: Values) -> KeyParts | None:
        """Return a looser key that survives a correction. It counts only where it is unique."""
        return None

    def merge_values(self, values: Values, other_values: Values) -> bool:
        """Add a row with the same natural key to `values`, if it is a part of that record."""
        return False

    def select_entities(self) -> Select[EntityT]:
        return select(self.model)

    def read_values(self, entity: EntityT) -> Values:
        return {name: getattr(entity, name) for name in self.schema.model_fields}

    def is_removed(self, entity: EntityT) -> bool:
        return False

    @abstractmethod
    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[WriteT]
    ) -> Sequence[EntityT | RowVersion]: ...

    @abstractmethod
    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[EntityT, WriteT]]
    ) -> Sequence[EntityT | RowVersion]: ...

    async def remove_entity(self, session: AsyncSession, entity: EntityT) -> None:
        await session.delete(entity)

    async def write_table_properties(
        self, session: AsyncSession, table: Table, context: ImportContext
    ) -> None:
        """Store what the file holds besides its records."""
        return


AnyImportKind = ImportKind[Any, Any]


def differs_only_in(values: Values, other_values: Values, *fields: str) -> bool:
    return all(values[name] == other_values.get(name) for name in values if name not in fields)
