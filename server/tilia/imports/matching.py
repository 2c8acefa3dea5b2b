"""Pairs a file's records with those that are already stored."""

from collections import Counter, defaultdict, deque
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from tilia.core.models import VersionedEntity
from tilia.imports.kinds.base import AnyImportKind, Values
from tilia.imports.records import Record, hash_key


class Origin(NamedTuple):
    """A row of `record_origins`."""

    entity_id: UUID
    source: str
    source_key: str | None
    natural_key: str
    imported_version: int


@dataclass(slots=True)
class StoredRecord:
    id: UUID
    # None when staff deleted the record.
    entity: VersionedEntity | None
    own_origin: Origin | None = None
    other_origins: list[Origin] = field(default_factory=list)

    @property
    def origins(self) -> list[Origin]:
        return [self.own_origin, *self.other_origins] if self.own_origin else self.other_origins

    @property
    def is_edited(self) -> bool:
        """Whether staff created, changed or deleted the record since an import last wrote it."""
        imported_versions = {origin.imported_version for origin in self.origins}
        return self.entity is None or self.entity.version not in imported_versions


def collect_stored_records(
    entities: Iterable[VersionedEntity], origins: Iterable[Origin], source: str
) -> list[StoredRecord]:
    records_by_id = {entity.id: StoredRecord(entity.id, entity) for entity in entities}
    for origin in origins:
        record = records_by_id.setdefault(origin.entity_id, StoredRecord(origin.entity_id, None))
        if origin.source == source:
            record.own_origin = origin
        else:
            record.other_origins.append(origin)
    # Where keys tie, a record that exists is paired before a deleted one.
    return [record for record in records_by_id.values() if record.entity or record.own_origin]


def join_keys(item: Record | Origin) -> str:
    return f"{item.source_key}:{item.natural_key}"


class Matcher:
    """Pairs in passes, from the most reliable key to the least. Each side is paired once."""

    def __init__(
        self, kind: AnyImportKind, records: Sequence[Record], stored_records: Sequence[StoredRecord]
    ) -> None:
        self.kind = kind
        self.records = records
        self.stored_records = stored_records
        self.stored_by_row_number: dict[int, StoredRecord] = {}
        self.paired_ids: set[UUID] = set()

    def pair_records(self) -> dict[int, StoredRecord]:
        """Return the stored record of each row number that has one."""
        # Content counts before the source's key, so that renumbering a file shifts no record.
        self._pair_by_key(
            join_keys,
            lambda stored: join_keys(stored.own_origin) if stored.own_origin else None,
        )
        self._pair_by_key(lambda record: record.natural_key, self._get_current_natural_key)
        self._pair_by_key(
            lambda record: record.natural_key,
            lambda stored: stored.origins[0].natural_key if stored.origins else None,
        )
        self._pair_by_key(
            lambda record: record.source_key,
            lambda stored: stored.own_origin and stored.own_origin.source_key,
        )
        self._pair_by_fallback_key()
        return self.stored_by_row_number

    def _list_unpaired_records(self) -> list[Record]:
        return [item for item in self.records if item.row_number not in self.stored_by_row_number]

    def _pair_by_key(
        self,
        get_record_key: Callable[[Record], str | None],
        get_stored_key: Callable[[StoredRecord], str | None],
    ) -> None:
        if not (records := self._list_unpaired_records()):
            return
        candidates_by_key: dict[str | None, deque[StoredRecord]] = defaultdict(deque)
        for stored in self.stored_records:
            if stored.id not in self.paired_ids and (key := get_stored_key(stored)):
                candidates_by_key[key].append(stored)
        for record in records if candidates_by_key else []:
            if candidates := candidates_by_key.get(get_record_key(record)):
                stored = candidates.popleft()
                self.stored_by_row_number[record.row_number] = stored
                self.paired_ids.add(stored.id)

    def _get_current_natural_key(self, stored: StoredRecord) -> str | None:
        if stored.entity is None:
            return None
        return hash_key(self.kind.build_natural_key(self.kind.read_values(stored.entity)))

    def _hash_fallback_key(self, values: Values) -> str | None:
        parts = self.kind.build_fallback_key(values)
        return hash_key(parts) if parts else None

    def _pair_by_fallback_key(self) -> None:
        """Pair corrected records of this source that have no key, where only one can be meant."""
        record_keys = {
            record.row_number: self._hash_fallback_key(record.values)
            for record in self._list_unpaired_records()
            if not record.source_key
        }
        stored_keys = {
            stored.id: self._hash_fallback_key(self.kind.read_values(stored.entity))
            for stored in self.stored_records
            if stored.own_origin and stored.entity and stored.id not in self.paired_ids
        }
        record_counts, stored_counts = Counter(record_keys.values()), Counter(stored_keys.values())
        unique_keys = {
            key for key, count in record_counts.items() if count == stored_counts[key] == 1
        }
        self._pair_by_key(
            lambda record: record_keys.get(record.row_number),
            lambda stored: key if (key := stored_keys.get(stored.id)) in unique_keys else None,
        )
