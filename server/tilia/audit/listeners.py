"""Writes an audit entry, in the same transaction, for each row that a staff member changes."""

from typing import Any
from uuid import UUID

from sqlalchemy import Result, event, insert, inspect
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import ORMExecuteState, Session

from tilia.audit.models import AuditAction, AuditEntry
from tilia.core.models import DeviceEntity, Entity, VersionedEntity

# Staff edit versioned rows and handle devices' rows. Other tables hold side effects, these aside.
IMPORT_RUN_TABLE = "import_runs"
BOOKKEEPING_FIELDS = {"version", "updated_at", "search_text"}
STAFF_LABEL_FIELDS = ("title", "name", "officer_role", "date", "file_name")
# A resident's row is named only by the reference that the server gave it.
RESIDENT_LABEL_FIELDS = ("number", "code")


def set_audit_author(session: AsyncSession, staff_id: UUID) -> None:
    session.info["staff_id"] = staff_id


def is_audited(session: Session, model: type[Any]) -> bool:
    if getattr(model, "__tablename__", None) == IMPORT_RUN_TABLE:
        return True
    # An import sets `skip_audit`: its one run stands for up to 200,000 rows.
    return issubclass(model, VersionedEntity | DeviceEntity) and not session.info.get("skip_audit")


def get_row_label(row: Entity) -> str | None:
    loaded_values = inspect(row).dict
    is_resident_text = isinstance(row, DeviceEntity) or loaded_values.get("shared_place_id")
    for field in RESIDENT_LABEL_FIELDS if is_resident_text else STAFF_LABEL_FIELDS:
        if loaded_values.get(field):
            return str(loaded_values[field])
    return None


def list_changed_fields(row: Entity) -> list[str]:
    return sorted(
        attribute.key
        for attribute in inspect(row).attrs
        if attribute.key not in BOOKKEEPING_FIELDS and attribute.history.has_changes()
    )


def describe_row_change(row: Entity, action: AuditAction) -> dict[str, Any]:
    return {
        "action": action,
        "table_name": row.__tablename__,
        "row_id": row.id,
        "label": get_row_label(row),
        "changed_fields": list_changed_fields(row) if action is AuditAction.UPDATED else [],
    }


def insert_entries(session: Session, entries: list[dict[str, Any]]) -> None:
    statement = insert(AuditEntry).values(staff_id=session.info["staff_id"])
    session.connection().execute(statement, entries)


@event.listens_for(Session, "after_flush")
def record_flushed_rows(session: Session, _flush_context: object) -> None:
    if "staff_id" not in session.info:
        return
    rows_by_action = {
        AuditAction.CREATED: list(session.new),
        AuditAction.UPDATED: [row for row in session.dirty if session.is_modified(row)],
        AuditAction.DELETED: list(session.deleted),
    }
    entries = [
        describe_row_change(row, action)
        for action, rows in rows_by_action.items()
        for row in rows
        if is_audited(session, type(row))
    ]
    if entries:
        insert_entries(session, entries)


def get_statement_action(state: ORMExecuteState) -> AuditAction | None:
    if state.is_insert:
        return AuditAction.CREATED
    if state.is_update:
        return AuditAction.UPDATED
    return AuditAction.DELETED if state.is_delete else None


@event.listens_for(Session, "do_orm_execute")
def record_bulk_statement(state: ORMExecuteState) -> Result[Any] | None:
    if "staff_id" not in state.session.info or state.bind_mapper is None:
        return None
    model, action = state.bind_mapper.class_, get_statement_action(state)
    if action is None or not is_audited(state.session, model):
        return None
    result = state.invoke_statement()
    # A result with RETURNING has no `rowcount`.
    if getattr(result, "rowcount", None) != 0:
        entry = {"action": action, "table_name": model.__tablename__, "changed_fields": []}
        insert_entries(state.session, [entry])
    return result
