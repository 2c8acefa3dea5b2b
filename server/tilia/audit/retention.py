from datetime import timedelta

from sqlalchemy import delete

from tilia.audit.models import AuditEntry
from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.settings import get_settings


async def delete_expired_entries() -> None:
    cutoff = get_current_time() - timedelta(days=get_settings().audit_retention_days)
    async with open_transaction() as session:
        await session.execute(delete(AuditEntry).where(AuditEntry.created_at < cutoff))
