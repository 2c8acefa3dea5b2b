from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from tilia.audit.models import AuditAction
from tilia.core.schemas import ApiModel


class AuditEntryRead(ApiModel):
    id: UUID
    created_at: datetime
    staff_name: str = Field(validation_alias=AliasPath("staff_member", "name"))
    action: AuditAction
    table_name: str
    row_id: UUID | None
    label: str | None
    changed_fields: list[str]
