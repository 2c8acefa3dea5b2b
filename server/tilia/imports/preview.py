"""A plan as the wizard shows it."""

from collections.abc import Iterable
from datetime import datetime, time
from itertools import islice

import shapely
from shapely.geometry import shape

from tilia.imports.errors import shorten_text
from tilia.imports.planning import Change, ImportPlan
from tilia.imports.records import hash_key
from tilia.imports.schemas import Action, ImportPreview, PreviewPin, PreviewRow
from tilia.imports.values.coordinates import Position, get_representative_position

MAX_SAMPLE_ROW_COUNT = 200
# What an import removes or leaves out matters more than what it adds.
MAX_ATTENTION_ROW_COUNT = 5000
SAMPLED_ACTIONS = {Action.CREATED, Action.UNCHANGED}
MAX_PIN_COUNT = 1000
MAX_QUOTED_CELL_COUNT = 8


def format_value(value: object, plan: ImportPlan) -> str:
    """Return dates and times in ISO 8601, on the district's clock."""
    match value:
        case datetime():
            return value.astimezone(plan.context.time_zone).isoformat(timespec="minutes")
        case time():
            return f"{value:%H:%M}"
        case list():
            return shorten_text(", ".join(map(str, value)))
        case float():
            return f"{value:g}"
    return "" if value is None else shorten_text(str(value))


def build_change_row(change: Change, plan: ImportPlan) -> PreviewRow:
    labels = {field.name: field.label for field in plan.kind.fields}
    details = [format_value(change.values.get(name), plan) for name in plan.kind.detail_fields]
    return PreviewRow(
        action=change.action,
        row_number=change.record.row_number if change.record else None,
        title=format_value(change.values[plan.kind.title_field], plan),
        details=details,
        changed_fields=[
            labels[name].render_text(plan.context.language)
            for name in change.changed_fields
            if name in labels
        ],
    )


def list_rejected_rows(plan: ImportPlan) -> Iterable[PreviewRow]:
    cells_by_row_number = {row.number: row.cells for row in plan.table.rows}
    for row in plan.rejected_rows[:MAX_ATTENTION_ROW_COUNT]:
        cells = islice(cells_by_row_number[row.row_number].values(), MAX_QUOTED_CELL_COUNT)
        yield PreviewRow(
            action=Action.REJECTED,
            row_number=row.row_number,
            title=shorten_text(" · ".join(cells)),
            details=[],
            changed_fields=[],
            column=row.column,
            message=row.message,
        )


def get_position(change: Change) -> Position | None:
    if geometry := change.values.get("geometry"):
        return get_representative_position(shapely.make_valid(shape(geometry)))
    if change.values.get("lat") is None:
        return None
    return Position(change.values["lat"], change.values["lng"])


def list_pins(changes: Iterable[Change], plan: ImportPlan) -> Iterable[PreviewPin]:
    for change in changes:
        if position := get_position(change):
            yield PreviewPin(
                action=change.action,
                title=format_value(change.values[plan.kind.title_field], plan),
                lat=position.lat,
                lng=position.lng,
                is_approximate=change.values.get("is_approximate", False),
            )


def hash_plan(plan: ImportPlan) -> str:
    """Changes when the import would touch other records, or other versions of them."""
    return hash_key(
        tuple(
            (change.action, entity and (entity.id, entity.version))
            for change in plan.changes
            for entity in [change.stored and change.stored.entity]
        )
    )


def build_preview(plan: ImportPlan) -> ImportPreview:
    rows = list(list_rejected_rows(plan))
    ordered_changes = []
    for action in Action:
        changes = plan.list_changes(action)
        ordered_changes += changes
        row_count = MAX_SAMPLE_ROW_COUNT if action in SAMPLED_ACTIONS else MAX_ATTENTION_ROW_COUNT
        rows += [build_change_row(change, plan) for change in changes[:row_count]]
    labels = {field.name: field.label for field in plan.kind.fields}
    return ImportPreview(
        summary=plan.build_summary(max_rejected_row_count=0),
        detail_labels=[
            labels[name].render_text(plan.context.language) for name in plan.kind.detail_fields
        ],
        rows=rows,
        pins=list(islice(list_pins(ordered_changes, plan), MAX_PIN_COUNT)),
        preview_hash=hash_plan(plan),
    )
