"""The pipeline: read, map, validate, plan and write."""

from collections.abc import Sequence

from anyio import to_thread
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import add_entity
from tilia.core.language import Language, LocalizedText
from tilia.core.search import normalize_search_text
from tilia.departments.service import list_departments
from tilia.district.service import get_time_zone
from tilia.imports.errors import UnusableFileError
from tilia.imports.kinds.base import AnyImportKind, ImportContext
from tilia.imports.mapping import (
    FieldMapping,
    build_mapping,
    create_header_scorer,
    filter_rows,
    join_names,
)
from tilia.imports.matching import Origin, StoredRecord, collect_stored_records
from tilia.imports.models import ImportRun, RecordOrigin
from tilia.imports.planning import ImportPlan, build_plan
from tilia.imports.readers.table import EMPTY_FILE, Table, check_file_size
from tilia.imports.records import ProgressReporter, RecordSet, hash_key
from tilia.imports.schemas import ImportOptions
from tilia.imports.street_index import StreetIndex
from tilia.imports.writing import BATCH_SIZE, write_plan
from tilia.streets.service import list_streets

MAX_STORED_REJECTED_ROW_COUNT = 200

UNMAPPED_FIELD = LocalizedText(
    en="No column holds “{field}”. Map one to it, or set a value for all rows. "
    "The columns are: {columns}.",
    cs="Žádný sloupec neobsahuje pole „{field}“. Přiřaďte mu sloupec, nebo zadejte hodnotu pro "
    "všechny řádky. Sloupce jsou: {columns}.",
)
NO_MATCHING_ROWS = LocalizedText(
    en="No row passes the filter.", cs="Filtru neodpovídá žádný řádek."
)


def ignore_progress(_stage: str, _finished_count: int, _total_count: int) -> None:
    return


async def read_table(kind: AnyImportKind, content: bytes, options: ImportOptions) -> Table:
    check_file_size(len(content))
    if not content.strip():
        raise UnusableFileError(EMPTY_FILE)
    score_header = create_header_scorer(kind.fields, [*options.mapping.values(), *options.filters])
    return await to_thread.run_sync(kind.read_table, content, score_header)


async def read_file(kind: AnyImportKind, content: bytes, options: ImportOptions) -> Table:
    """Like `read_table`, but a file without records is a mistake, where a feed can be empty."""
    table = await read_table(kind, content, options)
    if not table.rows:
        raise UnusableFileError(EMPTY_FILE)
    return table


def map_columns(kind: AnyImportKind, table: Table, options: ImportOptions) -> FieldMapping:
    mapping = build_mapping(kind.fields, table.columns, options.mapping, options.constants)
    for field in kind.required_fields:
        if not mapping.has_field(field.name):
            raise UnusableFileError(
                UNMAPPED_FIELD, field=to_camel(field.name), columns=join_names(table.columns)
            )
    return mapping


async def load_context(session: AsyncSession, table: Table, language: Language) -> ImportContext:
    departments = await list_departments(session)
    return ImportContext(
        language=language,
        time_zone=await get_time_zone(session),
        streets=StreetIndex(await list_streets(session)),
        department_ids_by_name={normalize_search_text(item.name): item.id for item in departments},
        crs=table.crs,
    )


async def load_stored_records(
    session: AsyncSession, kind: AnyImportKind, source: str
) -> Sequence[StoredRecord]:
    # Loading in batches frees the raw rows as it goes, and lets other requests run in between.
    statement = kind.select_entities().order_by(kind.model.id)
    result = await session.stream_scalars(statement.execution_options(yield_per=BATCH_SIZE))
    entities = [entity async for batch in result.partitions() for entity in batch]
    origin_columns = [getattr(RecordOrigin, name) for name in Origin._fields]
    origin_rows = await session.execute(
        select(*origin_columns).where(RecordOrigin.kind == kind.name)
    )
    return collect_stored_records(entities, map(Origin._make, origin_rows), source)


async def plan_import(
    session: AsyncSession,
    kind: AnyImportKind,
    table: Table,
    options: ImportOptions,
    language: Language,
    report_progress: ProgressReporter = ignore_progress,
) -> ImportPlan:
    """Other imports of this kind wait until the transaction ends, so the plan stays valid."""
    mapping = map_columns(kind, table, options)
    rows = await to_thread.run_sync(filter_rows, table.rows, table.columns, options.filters)
    if table.rows and not rows:
        raise UnusableFileError(NO_MATCHING_ROWS)
    await acquire_transaction_lock(session, f"import:{kind.name}")
    context = await load_context(session, table, language)
    kind.check_table(table, mapping, context)
    record_set = RecordSet(kind, mapping, context)
    await to_thread.run_sync(record_set.add_rows, rows, report_progress)
    stored_records = await load_stored_records(session, kind, options.source)
    return await to_thread.run_sync(build_plan, record_set, table, stored_records, options)


def hash_columns(table: Table) -> str:
    return hash_key(tuple(sorted(table.columns)))


async def complete_import(
    session: AsyncSession,
    plan: ImportPlan,
    file_name: str,
    staff_name: str | None = None,
    report_progress: ProgressReporter = ignore_progress,
) -> ImportRun:
    """Write the plan and add it to the history."""
    await write_plan(session, plan, report_progress)
    run = ImportRun(
        kind=plan.kind.name,
        file_name=file_name,
        source=plan.options.source,
        staff_name=staff_name,
        columns_hash=hash_columns(plan.table),
        options=plan.options.model_dump(mode="json"),
        summary=plan.build_summary(MAX_STORED_REJECTED_ROW_COUNT).model_dump(mode="json"),
    )
    return await add_entity(session, run)
