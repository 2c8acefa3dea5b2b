"""Carries out a plan through the features' own services, in the caller's transaction."""

from collections.abc import Iterator, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.bulk import build_row_source
from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText
from tilia.imports.errors import RejectedRowsError, UnusableFileError
from tilia.imports.matching import Origin
from tilia.imports.models import RecordOrigin
from tilia.imports.planning import Change, ImportPlan
from tilia.imports.records import ProgressReporter, Record
from tilia.imports.schemas import Action

ItemT = TypeVar("ItemT")

BATCH_SIZE = 1000
# No entity has this version, so a record with it counts as edited by staff.
NEVER_IMPORTED_VERSION = 0

RECORD_IN_USE = LocalizedText(
    en="“{title}” cannot be removed, so nothing was imported. {cause}",
    cs="„{title}“ nelze odstranit, proto se nic neimportovalo. {cause}",
)


def split_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE))


class PlanWriter:
    def __init__(self, session: AsyncSession, plan: ImportPlan, *, notify_residents: bool) -> None:
        self.session = session
        self.plan = plan
        self.kind = plan.kind
        self.new_record_values = {"notify_residents": True} if notify_residents else {}
        self.origin_filters = (
            RecordOrigin.kind == plan.kind.name,
            RecordOrigin.source == plan.options.source,
        )

    def build_origin(self, record: Record, entity_id: UUID, version: int) -> Origin:
        source = self.plan.options.source
        return Origin(entity_id, source, record.source_key, record.natural_key, version)

    async def save_origins(self, origins: Sequence[Origin]) -> None:
        if not origins:
            return
        rows = [{"kind": self.kind.name, **origin._asdict()} for origin in origins]
        source = build_row_source(RecordOrigin, rows)
        statement = insert(RecordOrigin).from_select(source.c.keys(), select(source))
        changing_columns = ("source_key", "natural_key", "imported_version")
        await self.session.execute(
            statement.on_conflict_do_update(
                index_elements=["kind", "source", "entity_id"],
                set_={name: statement.excluded[name] for name in changing_columns},
            )
        )

    async def delete_origins(self, changes: Sequence[Change]) -> None:
        if entity_ids := [change.stored.id for change in changes if change.stored]:
            await self.session.execute(
                delete(RecordOrigin).where(
                    *self.origin_filters, RecordOrigin.entity_id.in_(entity_ids)
                )
            )

    async def create_records(self, changes: Sequence[Change]) -> None:
        records = [change.record for change in changes if change.record]
        values_list = [
            self.kind.schema.model_validate(record.values | self.new_record_values)
            for record in records
        ]
        entities = await self.kind.create_entities(self.session, values_list)
        # A record that staff deleted returns under a new ID.
        await self.delete_origins(changes)
        await self.save_origins(
            [
                self.build_origin(record, entity.id, entity.version)
                for record, entity in zip(records, entities, strict=True)
            ]
        )

    async def update_records(self, changes: Sequence[Change]) -> None:
        updates = [
            (change.stored.entity, self.kind.schema.model_validate(change.values))
            for change in changes
            if change.stored
        ]
        entities = await self.kind.update_entities(self.session, updates)
        await self.save_origins(
            [
                self.build_origin(change.record, entity.id, entity.version)
                for change, entity in zip(changes, entities, strict=True)
                if change.record
            ]
        )

    async def link_records(self, changes: Sequence[Change]) -> None:
        """Record that this source holds these records, without claiming a staff edit."""
        origins = []
        for change in changes:
            if change.record and (stored := change.stored):
                versions = [origin.imported_version for origin in stored.origins]
                version = max(versions, default=NEVER_IMPORTED_VERSION)
                origin = self.build_origin(change.record, stored.id, version)
                if origin != stored.own_origin:
                    origins.append(origin)
        await self.save_origins(origins)

    async def remove_records(self, changes: Sequence[Change]) -> None:
        stored_records = [change.stored for change in changes if change.stored]
        unedited_records = [stored for stored in stored_records if not stored.is_edited]
        for change, stored in zip(changes, stored_records, strict=True):
            try:
                await self.kind.remove_entity(self.session, stored.entity)
            except ProblemError as error:
                raise UnusableFileError(
                    RECORD_IN_USE,
                    title=change.values[self.kind.title_field],
                    cause=error.render_message(self.plan.context.language),
                ) from error
        await self.session.flush()
        if not self.kind.is_removal_reversible:
            await self.delete_origins(changes)
            return
        # Hiding increments the version, which must not look like a staff edit.
        await self.save_origins(
            [
                stored.own_origin._replace(imported_version=stored.entity.version)
                for stored in unedited_records
                if stored.own_origin and stored.entity
            ]
        )


async def write_plan(
    session: AsyncSession,
    plan: ImportPlan,
    report_progress: ProgressReporter,
    *,
    notify_residents: bool = False,
) -> None:
    if plan.is_blocked:
        raise RejectedRowsError(f"{len(plan.rejected_rows)} rows were rejected")
    writer = PlanWriter(session, plan, notify_residents=notify_residents)
    steps = {
        Action.REMOVED: writer.remove_records,
        Action.RELEASED: writer.delete_origins,
        Action.UPDATED: writer.update_records,
        Action.CREATED: writer.create_records,
        Action.UNCHANGED: writer.link_records,
        Action.KEPT: writer.link_records,
    }
    total_count = sum(change.action in steps for change in plan.changes)
    written_count = 0
    # The audit log gets the import's own row, not one entry for each record.
    session.info["skip_audit"] = True
    for action, write_batch in steps.items():
        for batch in split_batches(plan.list_changes(action)):
            await write_batch(batch)
            written_count += len(batch)
            report_progress("Writing", written_count, total_count)
    await plan.kind.write_table_properties(session, plan.table, plan.context)
    await session.flush()
    del session.info["skip_audit"]
