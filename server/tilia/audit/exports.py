"""Audit entries for downloads of residents' data, which change no row."""

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.audit.listeners import insert_entries
from tilia.audit.models import AuditAction


async def record_export(session: AsyncSession, table_name: str) -> None:
    """Record the export without its filter, which can be a resident's contact."""
    entry = {"action": AuditAction.EXPORTED, "table_name": table_name, "changed_fields": []}
    await session.run_sync(insert_entries, [entry])
