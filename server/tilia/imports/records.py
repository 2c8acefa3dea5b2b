"""Turns rows into validated records, each with the keys that identify it."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from hashlib import sha256

from pydantic import ValidationError
from pydantic.alias_generators import to_camel, to_snake

from tilia.core.language import LocalizedText
from tilia.core.validation import describe_validation_issue
from tilia.imports.errors import CellError
from tilia.imports.fields import DATE_FIELDS
from tilia.imports.kinds.base import AnyImportKind, ImportContext, KeyParts, Values
from tilia.imports.mapping import FieldMapping, MappedRow
from tilia.imports.readers.table import Row, clean_cell
from tilia.imports.schemas import RejectedRow
from tilia.imports.values.date_order import resolve_date_order

PROGRESS_INTERVAL_ROW_COUNT = 1000

SURPLUS_CELL = LocalizedText(
    en="The row has more cells than the header (“{value}”). "
    "Put quotation marks around a value that contains the separator.",
    cs="Řádek má více buněk než záhlaví („{value}“). Hodnotu s oddělovačem dejte do uvozovek.",
)
CONFLICTING_ROWS = LocalizedText(
    en="Row {row_number} describes the same record with other values. Keep one of them, "
    "or add a column with an ID.",
    cs="Řádek {row_number} popisuje stejný záznam s jinými hodnotami. Ponechte jeden z nich, "
    "nebo přidejte sloupec s identifikátorem.",
)
REPEATED_KEYS = LocalizedText(
    en="The column “{column}” repeats in {count} different records, "
    "so those are recognised by their content.",
    cs="Sloupec „{column}“ se opakuje u různých záznamů ({count}), "
    "proto se rozlišují podle obsahu.",
)

# Receives a stage's name, its finished count and its total.
ProgressReporter = Callable[[str, int, int], None]


@dataclass(slots=True)
class Record:
    row_number: int
    source_key: str | None
    natural_key: str
    values: Values


def hash_key(parts: KeyParts) -> str:
    """Ignore case, spacing and the UTC offset of an instant."""
    texts = [str(part.timestamp() if isinstance(part, datetime) else part) for part in parts]
    text = "\0".join(" ".join(text.casefold().split()) for text in texts)
    return sha256(text.encode()).hexdigest()[:32]


@dataclass
class RecordSet:
    kind: AnyImportKind
    mapping: FieldMapping
    context: ImportContext
    records: list[Record] = field(default_factory=list)
    rejected_rows: list[RejectedRow] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)

    def reject_row(self, row_number: int, field_name: str | None, message: str) -> None:
        column = field_name and self.mapping.columns_by_field.get(field_name, to_camel(field_name))
        self.rejected_rows.append(
            RejectedRow(row_number=row_number, column=column, message=message)
        )

    def reject_cell(self, row_number: int, error: CellError) -> None:
        self.reject_row(row_number, error.field, error.render_message(self.context.language))

    def add_rows(self, rows: list[Row], report_progress: ProgressReporter) -> None:
        columns_by_field = self.mapping.columns_by_field
        date_fields = [item for item in DATE_FIELDS if item.name in columns_by_field]
        resolve_date_order(rows, [columns_by_field[item.name] for item in date_fields])
        records_by_natural_key: dict[str, list[Record]] = defaultdict(list)
        keyed_records: dict[tuple[str, str | None], Record] = {}
        for row_count, row in enumerate(rows, 1):
            try:
                record = self._convert_row(row)
                same_records = records_by_natural_key[record.natural_key]
                same_key_record = keyed_records.get((record.natural_key, record.source_key))
                if not (same_records and self._merge_record(record, same_records, same_key_record)):
                    same_records.append(record)
                    keyed_records[record.natural_key, record.source_key] = record
            except CellError as error:
                self.reject_cell(row.number, error)
            if row_count % PROGRESS_INTERVAL_ROW_COUNT == 0 or row_count == len(rows):
                report_progress("Checking", row_count, len(rows))
        self._validate_records(keyed_records.values())
        self._discard_repeated_keys()

    def _convert_row(self, row: Row) -> Record:
        if row.surplus_cell:
            raise CellError(SURPLUS_CELL, value=clean_cell(row.surplus_cell))
        mapped_row = MappedRow(row, self.mapping)
        values = self.kind.convert_row(mapped_row, self.context)
        source_key = mapped_row.get_text("key")
        return Record(row.number, source_key, hash_key(self.kind.build_natural_key(values)), values)

    def _merge_record(
        self, record: Record, same_records: list[Record], same_key_record: Record | None
    ) -> bool:
        """Return whether an earlier record absorbs `record`. Only a key keeps the two apart."""
        earlier_record = same_key_record or same_records[0]
        if self.kind.merge_values(earlier_record.values, record.values):
            if earlier_record.source_key != record.source_key:
                earlier_record.source_key = None
            return True
        if record.source_key and not same_key_record:
            return False
        if earlier_record.values != record.values:
            raise CellError(CONFLICTING_ROWS, row_number=earlier_record.row_number)
        return True

    def _validate_records(self, records: Iterable[Record]) -> None:
        for record in records:
            try:
                validated_values = self.kind.schema.model_validate(record.values)
            except ValidationError as error:
                issue = error.errors()[0]
                field_name = to_snake(str(issue["loc"][0])) if issue["loc"] else None
                message = describe_validation_issue(issue, self.context.language)
                self.reject_row(record.row_number, field_name, message)
            else:
                record.values = validated_values.model_dump(exclude_unset=True)
                self.records.append(record)

    def _discard_repeated_keys(self) -> None:
        key_counts = Counter(record.source_key for record in self.records)
        repeating_records = [
            record
            for record in self.records
            if record.source_key and key_counts[record.source_key] > 1
        ]
        for record in repeating_records:
            record.source_key = None
        if repeating_records:
            column = self.mapping.columns_by_field.get("key", "key")
            self.warnings.append(
                REPEATED_KEYS.render_text(
                    self.context.language, column=column, count=len(repeating_records)
                )
            )
