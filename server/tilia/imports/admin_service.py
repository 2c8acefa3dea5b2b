"""The wizard's uploads, remembered mappings and history."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import islice
from uuid import UUID, uuid4

from anyio import to_thread
from pydantic.alias_generators import to_camel
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.errors import NotFoundError
from tilia.core.language import Language
from tilia.core.pagination import PageRequest, fetch_page
from tilia.imports import service
from tilia.imports.errors import OutdatedPreviewError, shorten_text
from tilia.imports.kinds.base import AnyImportKind
from tilia.imports.kinds.registry import KINDS_BY_NAME
from tilia.imports.mapping import find_column, suggest_columns
from tilia.imports.models import ImportRun, ImportUpload, KindName
from tilia.imports.planning import ImportPlan
from tilia.imports.preview import build_preview, hash_plan
from tilia.imports.readers.table import Table
from tilia.imports.schemas import (
    ImportColumnRead,
    ImportConfirmation,
    ImportFieldRead,
    ImportOptions,
    ImportPreview,
    ImportUploadRead,
)

UPLOAD_LIFETIME = timedelta(days=1)
SAMPLE_ROW_COUNT = 200
SAMPLE_COUNT = 3


def describe_column(table: Table, column: str) -> ImportColumnRead:
    cells = (row.cells.get(column) for row in table.rows[:SAMPLE_ROW_COUNT])
    samples = islice(dict.fromkeys(filter(None, cells)), SAMPLE_COUNT)
    return ImportColumnRead(name=column, samples=list(map(shorten_text, samples)))


def describe_fields(kind: AnyImportKind, language: Language) -> list[ImportFieldRead]:
    return [
        ImportFieldRead(
            name=to_camel(field.name),
            label=field.label.render_text(language),
            is_required=field in kind.required_fields,
            choices=list(kind.choices_by_field.get(field.name, [])),
        )
        for field in kind.fields
    ]


async def find_remembered_run(
    session: AsyncSession, kind: AnyImportKind, table: Table, file_name: str
) -> ImportRun | None:
    """Return the latest import of a file with these columns, preferring one of the same name."""
    return await session.scalar(
        select(ImportRun)
        .where(ImportRun.kind == kind.name, ImportRun.columns_hash == service.hash_columns(table))
        .order_by(ImportRun.file_name != file_name, ImportRun.created_at.desc())
        .limit(1)
    )


def suggest_options(
    kind: AnyImportKind, table: Table, file_name: str, remembered_run: ImportRun | None
) -> ImportOptions:
    """Return options that name a column, or none, for every field."""
    options = ImportOptions(source=file_name)
    if remembered_run:
        remembered_options = ImportOptions.model_validate(remembered_run.options)
        options.constants = remembered_options.constants
        options.mapping = {
            field: column and find_column(table.columns, column)
            for field, column in remembered_options.mapping.items()
        }
        # Another file of the same layout is probably another data set.
        if remembered_run.file_name == file_name:
            options.source = remembered_options.source
            options.filters = {
                find_column(table.columns, column): value
                for column, value in remembered_options.filters.items()
            }
    free_columns = [column for column in table.columns if column not in options.mapping.values()]
    suggestions = suggest_columns(kind.fields, free_columns)
    for field in kind.fields:
        candidates = suggestions.get(field.name, [])
        options.mapping.setdefault(
            to_camel(field.name), candidates[0] if len(candidates) == 1 else ""
        )
    return options


async def create_upload(
    session: AsyncSession, kind_name: KindName, file_name: str, content: bytes, language: Language
) -> ImportUploadRead:
    kind = KINDS_BY_NAME[kind_name]
    table = await service.read_file(kind, content, ImportOptions(source=file_name))
    upload = ImportUpload(
        id=uuid4(),
        created_at=get_current_time(),
        kind=kind_name,
        file_name=file_name,
        content=content,
    )
    session.add(upload)
    remembered_run = await find_remembered_run(session, kind, table, file_name)
    known_sources = await session.scalars(
        select(ImportRun.source).where(ImportRun.kind == kind_name).distinct().order_by("source")
    )
    return ImportUploadRead(
        id=upload.id,
        kind=kind_name,
        file_name=file_name,
        row_count=len(table.rows),
        has_geometry=any(row.geometry for row in table.rows),
        columns=[describe_column(table, column) for column in table.columns],
        fields=describe_fields(kind, language),
        options=suggest_options(kind, table, file_name, remembered_run),
        is_mapping_remembered=remembered_run is not None,
        known_sources=list(known_sources),
    )


async def get_upload(session: AsyncSession, upload_id: UUID) -> ImportUpload:
    # The lock makes a repeated confirmation wait, and then find the upload gone.
    upload = await session.get(ImportUpload, upload_id, with_for_update=True)
    if upload is None:
        raise NotFoundError(f"ImportUpload {upload_id} does not exist")
    return upload


async def plan_upload(
    session: AsyncSession, upload: ImportUpload, options: ImportOptions, language: Language
) -> ImportPlan:
    kind = KINDS_BY_NAME[upload.kind]
    table = await service.read_file(kind, upload.content, options)
    return await service.plan_import(session, kind, table, options, language)


async def preview_upload(
    session: AsyncSession, upload_id: UUID, options: ImportOptions, language: Language
) -> ImportPreview:
    plan = await plan_upload(session, await get_upload(session, upload_id), options, language)
    return await to_thread.run_sync(build_preview, plan)


async def confirm_upload(
    session: AsyncSession,
    upload_id: UUID,
    confirmation: ImportConfirmation,
    staff_name: str,
    language: Language,
) -> ImportRun:
    upload = await get_upload(session, upload_id)
    plan = await plan_upload(session, upload, confirmation.options, language)
    if await to_thread.run_sync(hash_plan, plan) != confirmation.preview_hash:
        raise OutdatedPreviewError("previewHash does not match the current plan")
    await session.delete(upload)
    return await service.complete_import(session, plan, upload.file_name, staff_name)


async def list_runs(
    session: AsyncSession, page: PageRequest
) -> tuple[Sequence[ImportRun], str | None]:
    return await fetch_page(session, select(ImportRun), page, [ImportRun.created_at, ImportRun.id])


async def delete_expired_uploads() -> None:
    async with open_transaction() as session:
        oldest_time = get_current_time() - UPLOAD_LIFETIME
        await session.execute(delete(ImportUpload).where(ImportUpload.created_at < oldest_time))
