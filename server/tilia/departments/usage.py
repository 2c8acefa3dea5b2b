"""Finds what refers to a department from table metadata, since those features import this one."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.models import Base
from tilia.departments.models import Department


async def count_blocking_references(session: AsyncSession, department_id: UUID) -> dict[str, int]:
    """Return row counts by table name, for the foreign keys that have no ON DELETE action."""
    columns = [
        foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Department.__table__ and foreign_key.ondelete is None
    ]
    row_counts = {}
    for column in columns:
        if row_count := await session.scalar(select(func.count()).where(column == department_id)):
            row_counts[column.table.name] = row_count
    return row_counts
