from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from tilia.core.schemas import ApiModel, LongText, ShortText, Title
from tilia.imports.models import KindName

TextsByName = Annotated[
    dict[ShortText, LongText],
    Field(max_length=100),
    # The client generator does not support the `patternProperties` that Pydantic would emit.
    WithJsonSchema({"type": "object", "additionalProperties": {"type": "string"}}),
]


class ImportOptions(ApiModel):
    # Records are updated by key, and removed, only within one source.
    source: Title
    # Field to column. An empty column leaves the field out; absent fields are mapped by alias.
    mapping: TextsByName = Field(default={})
    # Field to the value that every row gets.
    constants: TextsByName = Field(default={})
    # Column to the value that a row must have.
    filters: TextsByName = Field(default={})
    skip_invalid: bool = False
    remove_missing: bool = False
    overwrite_edited: bool = False


class ImportConfirmation(ApiModel):
    options: ImportOptions
    preview_hash: ShortText


class RejectedRow(ApiModel):
    row_number: int
    column: str | None
    message: str


class ImportSummary(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    # The API lists only the first rows, so it also gives their count.
    rejected_rows: list[RejectedRow]
    rejected_count: int = 0
    # Records that differ from the file but stay as staff left them.
    kept_count: int = 0
    # Records of this source that the file no longer has, and that stay.
    missing_count: int = 0
    removed_count: int = 0
    warnings: list[str] = Field(default=[])


class Action(StrEnum):
    REJECTED = "rejected"
    KEPT = "kept"
    REMOVED = "removed"
    MISSING = "missing"
    # This source no longer has the record, but another one does.
    RELEASED = "released"
    UPDATED = "updated"
    CREATED = "created"
    UNCHANGED = "unchanged"


class PreviewRow(ApiModel):
    action: Action
    row_number: int | None
    title: str
    details: list[str]
    # For an update or a kept record: the labels of the fields that differ.
    changed_fields: list[str]
    # For a rejected row.
    column: str | None = None
    message: str | None = None


class PreviewPin(ApiModel):
    action: Action
    title: str
    lat: float
    lng: float
    is_approximate: bool


class ImportPreview(ApiModel):
    summary: ImportSummary
    # The names of the values in each row's `details`.
    detail_labels: list[str]
    # The first rows of each action, those that need attention first.
    rows: list[PreviewRow]
    pins: list[PreviewPin]
    preview_hash: str


class ImportFieldRead(ApiModel):
    name: str
    label: str
    is_required: bool
    # The values that a constant can have, for a field with few.
    choices: list[str]


class ImportColumnRead(ApiModel):
    name: str
    samples: list[str]


class ImportUploadRead(ApiModel):
    id: UUID
    kind: KindName
    file_name: str
    row_count: int
    has_geometry: bool
    columns: list[ImportColumnRead]
    fields: list[ImportFieldRead]
    options: ImportOptions
    is_mapping_remembered: bool
    known_sources: list[str]


class ImportRunRead(ApiModel):
    id: UUID
    created_at: datetime
    kind: KindName
    file_name: str
    source: str
    staff_name: str | None
    summary: ImportSummary
