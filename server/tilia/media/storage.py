"""Files in MEDIA_DIRECTORY. Rows refer to one by its media path, `/media/<directory>/<name>`."""

import os
import secrets
from functools import partial
from pathlib import Path

from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import call_after_commit, call_after_rollback
from tilia.core.settings import get_settings

MEDIA_PREFIX = "/media/"


def generate_media_path(directory: str, extension: str) -> str:
    """Return a new path with 128 random bits: knowing it is the permission to read the file."""
    return f"{MEDIA_PREFIX}{directory}/{secrets.token_hex(16)}.{extension}"


def resolve_media_path(media_path: str) -> Path:
    return get_settings().media_directory / media_path.removeprefix(MEDIA_PREFIX)


def write_file(file_path: Path, content: bytes) -> None:
    file_path.parent.mkdir(parents=True, exist_ok=True)
    with file_path.open("wb") as file:
        file.write(content)
        file.flush()
        # The file must be durable before the row that names it is committed.
        os.fsync(file.fileno())


async def store_file(session: AsyncSession, media_path: str, content: bytes) -> None:
    """Write `content` now, and remove it if the transaction rolls back."""
    file_path = resolve_media_path(media_path)
    call_after_rollback(session, partial(file_path.unlink, missing_ok=True))
    await to_thread.run_sync(write_file, file_path, content)


def delete_file(session: AsyncSession, media_path: str) -> None:
    """Remove the file once the transaction has committed."""
    call_after_commit(session, partial(resolve_media_path(media_path).unlink, missing_ok=True))
