from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.models import Entity
from tilia.core.search import declare_search_index, declare_search_text
from tilia.staff.models import StaffMember


class AuditAction(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"
    EXPORTED = "exported"


class AuditEntry(Entity):
    """Names the changed columns but never their values, which can be residents' data."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        declare_search_index(),
    )

    staff_id: Mapped[UUID] = mapped_column(ForeignKey(StaffMember.id), index=True)
    action: Mapped[AuditAction]
    table_name: Mapped[str]
    # NULL for an export, and for a statement that changed rows by a filter.
    row_id: Mapped[UUID | None]
    label: Mapped[str | None]
    changed_fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_text: Mapped[str] = declare_search_text("label")

    staff_member: Mapped[StaffMember] = relationship(lazy="raise")
