"""Decides what an import does to each record, without writing anything."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import ValidationError

from tilia.core.language import LocalizedText
from tilia.core.validation import describe_validation_issue
from tilia.imports.errors import CellError
from tilia.imports.kinds.base import AnyImportKind, ImportContext, Values
from tilia.imports.matching import Matcher, StoredRecord
from tilia.imports.readers.table import Table
from tilia.imports.records import Record, RecordSet
from tilia.imports.schemas import Action, ImportOptions, ImportSummary, RejectedRow

REUSED_KEY = LocalizedText(
    en="This ID belongs to a different record, “{title}”. Import without the ID column, "
    "or under another source name.",
    cs="Tento identifikátor patří jinému záznamu, „{title}“. Importujte bez sloupce "
    "s identifikátorem, nebo pod jiným názvem zdroje.",
)
CONFLICT_WITH_STORED_VALUE = LocalizedText(
    en="The row does not fit the stored record: {cause}",
    cs="Řádek neodpovídá uloženému záznamu: {cause}",
)
PARTIAL_EXPORT = LocalizedText(
    en="The map server returned only a part of its records (exceededTransferLimit). "
    "Nothing is removed on the basis of this file.",
    cs="Mapový server vrátil jen část záznamů (exceededTransferLimit). "
    "Podle tohoto souboru se nic neodstraní.",
)
REMOVAL_POSTPONED = LocalizedText(
    en="Nothing is removed while rejected rows could be the missing records.",
    cs="Dokud mohou být chybějící záznamy mezi odmítnutými řádky, nic se neodstraní.",
)


@dataclass(slots=True)
class Change:
    action: Action
    # None for a stored record that the file no longer has.
    record: Record | None
    stored: StoredRecord | None
    # The record as the import leaves it, or as the file has it where it is kept.
    values: Values
    changed_fields: Sequence[str] = ()


# asyncio formats the result of its main task on exit, which for a large plan takes seconds.
@dataclass(frozen=True, repr=False)
class ImportPlan:
    kind: AnyImportKind
    options: ImportOptions
    table: Table
    context: ImportContext
    changes: list[Change]
    rejected_rows: list[RejectedRow]
    warnings: list[str]

    @property
    def is_blocked(self) -> bool:
        return bool(self.rejected_rows) and not self.options.skip_invalid

    def list_changes(self, action: Action) -> list[Change]:
        return [change for change in self.changes if change.action is action]

    def build_summary(self, max_rejected_row_count: int | None = None) -> ImportSummary:
        counts = Counter(change.action for change in self.changes)
        return ImportSummary(
            created_count=counts[Action.CREATED],
            updated_count=counts[Action.UPDATED],
            unchanged_count=counts[Action.UNCHANGED],
            kept_count=counts[Action.KEPT],
            missing_count=counts[Action.MISSING] + counts[Action.RELEASED],
            removed_count=counts[Action.REMOVED],
            rejected_count=len(self.rejected_rows),
            rejected_rows=self.rejected_rows[:max_rejected_row_count],
            warnings=self.warnings,
        )


def check_update(record_set: RecordSet, record: Record, stored_values: Values) -> None:
    kind = record_set.kind
    compared_fields = [name for name in kind.identity_fields if name in record.values]
    is_other_record = bool(compared_fields) and all(
        record.values[name] != stored_values[name] for name in compared_fields
    )
    if record.source_key and is_other_record:
        raise CellError(REUSED_KEY, "key", title=stored_values[kind.title_field])
    try:
        kind.schema.model_validate(stored_values | record.values)
    except ValidationError as error:
        cause = describe_validation_issue(error.errors()[0], record_set.context.language)
        raise CellError(CONFLICT_WITH_STORED_VALUE, cause=cause) from error


def plan_record(
    record_set: RecordSet, record: Record, stored: StoredRecord | None, options: ImportOptions
) -> Change:
    if stored is None:
        return Change(Action.CREATED, record, None, record.values)
    is_protected = stored.is_edited and not options.overwrite_edited
    if stored.entity is None:
        action = Action.KEPT if is_protected else Action.CREATED
        return Change(action, record, stored, record.values)
    stored_values = record_set.kind.read_values(stored.entity)
    changed_fields = [name for name, value in record.values.items() if value != stored_values[name]]
    if not changed_fields:
        return Change(Action.UNCHANGED, record, stored, record.values)
    if is_protected:
        return Change(Action.KEPT, record, stored, record.values, changed_fields)
    is_paired_by_content = any(item.natural_key == record.natural_key for item in stored.origins)
    if not is_paired_by_content:
        check_update(record_set, record, stored_values)
    return Change(Action.UPDATED, record, stored, stored_values | record.values, changed_fields)


def list_rejected_keys(record_set: RecordSet, table: Table) -> set[str | None]:
    """Return the source keys of the rejected rows, with None for a row that has no key."""
    key_column = record_set.mapping.columns_by_field.get("key", "")
    row_numbers = {row.row_number for row in record_set.rejected_rows}
    return {row.cells.get(key_column) for row in table.rows if row.number in row_numbers}


def plan_missing_records(
    record_set: RecordSet, table: Table, unpaired: Sequence[StoredRecord], options: ImportOptions
) -> list[Change]:
    kind = record_set.kind
    rejected_keys = list_rejected_keys(record_set, table)
    changes = []
    is_removal_postponed = False
    for stored in unpaired:
        if not stored.own_origin or not stored.entity or kind.is_removed(stored.entity):
            continue
        source_key = stored.own_origin.source_key
        may_be_rejected = bool(rejected_keys) and (
            source_key is None or None in rejected_keys or source_key in rejected_keys
        )
        may_remove = not stored.is_edited or options.overwrite_edited or kind.is_removal_reversible
        is_removal_postponed |= options.remove_missing and may_be_rejected
        if options.remove_missing and stored.other_origins and not may_be_rejected:
            action = Action.RELEASED
        elif options.remove_missing and may_remove and not may_be_rejected:
            action = Action.REMOVED
        else:
            action = Action.MISSING
        changes.append(Change(action, None, stored, kind.read_values(stored.entity)))
    if is_removal_postponed:
        record_set.warnings.append(REMOVAL_POSTPONED.render_text(record_set.context.language))
    return changes


def build_plan(
    record_set: RecordSet,
    table: Table,
    stored_records: Sequence[StoredRecord],
    options: ImportOptions,
) -> ImportPlan:
    matcher = Matcher(record_set.kind, record_set.records, stored_records)
    stored_by_row_number = matcher.pair_records()
    changes = []
    for record in record_set.records:
        try:
            stored = stored_by_row_number.get(record.row_number)
            changes.append(plan_record(record_set, record, stored, options))
        except CellError as error:
            record_set.reject_cell(record.row_number, error)
    unpaired = [stored for stored in stored_records if stored.id not in matcher.paired_ids]
    if table.is_partial:
        record_set.warnings.append(PARTIAL_EXPORT.render_text(record_set.context.language))
    else:
        changes += plan_missing_records(record_set, table, unpaired, options)
    rejected_rows = sorted(record_set.rejected_rows, key=lambda row: row.row_number)
    return ImportPlan(
        record_set.kind,
        options,
        table,
        record_set.context,
        changes,
        rejected_rows,
        record_set.warnings,
    )
