"""Removes stored files that no row refers to."""

from datetime import timedelta
from pathlib import Path

from anyio import to_thread
from sqlalchemy import Column, Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.models import Base, MediaReference, PublicContent
from tilia.core.settings import get_settings
from tilia.media.storage import MEDIA_PREFIX

# An upload is unreferenced until its form is saved.
MIN_FILE_AGE = timedelta(days=1)
MEDIA_DIRECTORIES = ("images", "documents")
# Captures the file's token: its name up to the first dot, which a thumbnail shares with its image.
TOKEN_PATTERN = MEDIA_PREFIX + "[a-z]+/([0-9a-f]{32})"


def list_referring_columns() -> list[Column[str]]:
    """Return `MediaReference` columns, and the text of public content, which can be HTML."""
    content_tables = {
        mapper.local_table
        for mapper in Base.registry.mappers
        if issubclass(mapper.class_, PublicContent)
    }
    return [
        column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, MediaReference)
        or (isinstance(column.type, Text) and table in content_tables)
    ]


async def list_referenced_tokens(session: AsyncSession) -> set[str]:
    tokens: set[str] = set()
    for column in list_referring_columns():
        matches = await session.scalars(select(func.regexp_matches(column, TOKEN_PATTERN, "g")))
        tokens.update(token for [token] in matches)
    return tokens


def list_old_files() -> list[Path]:
    max_modified_at = (get_current_time() - MIN_FILE_AGE).timestamp()
    return [
        file_path
        for directory in MEDIA_DIRECTORIES
        for file_path in (get_settings().media_directory / directory).glob("*.*")
        if file_path.stat().st_mtime <= max_modified_at
    ]


def delete_files_except(referenced_tokens: set[str]) -> None:
    for file_path in list_old_files():
        if file_path.name.partition(".")[0] not in referenced_tokens:
            file_path.unlink(missing_ok=True)


async def delete_unreferenced_files() -> None:
    async with open_transaction() as session:
        referenced_tokens = await list_referenced_tokens(session)
    # Old files beside a database without any reference mean a restore that is half done.
    if referenced_tokens:
        await to_thread.run_sync(delete_files_except, referenced_tokens)
