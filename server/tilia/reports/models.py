from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.models import Base, DeviceEntity, Entity, MediaReference, VersionedEntity
from tilia.core.search import declare_search_index, declare_search_text
from tilia.departments.models import Department


class ReportCategory(StrEnum):
    BENCH = "bench"
    LIGHTING = "lighting"
    WASTE = "waste"
    ROAD = "road"
    GREENERY = "greenery"
    OTHER = "other"


class ReportStatus(StrEnum):
    """The server's statuses. `draft` and `queued` exist only on the device."""

    SENT = "sent"
    ACCEPTED = "accepted"
    IN_PROGRESS = "in_progress"
    RESOLVED = "resolved"
    REJECTED = "rejected"


OPEN_STATUSES = (ReportStatus.SENT, ReportStatus.ACCEPTED, ReportStatus.IN_PROGRESS)
CLOSED_STATUSES = (ReportStatus.RESOLVED, ReportStatus.REJECTED)


class ReportPhoto(Base):
    __tablename__ = "report_photos"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    path: Mapped[str] = mapped_column(MediaReference)


class ReportStatusChange(Base):
    __tablename__ = "report_status_changes"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    status: Mapped[ReportStatus]
    note: Mapped[str | None]
    changed_at: Mapped[datetime]


class ReportFollower(Entity):
    __tablename__ = "report_followers"
    __table_args__ = (UniqueConstraint("report_id", "install_hash"),)

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    install_hash: Mapped[str] = mapped_column(index=True)


class Report(DeviceEntity):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("install_hash", "idempotency_key"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_position"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "category", "status", "lat"),
        declare_search_index(),
    )

    # The readable ID, such as 2027-0412. The API exposes it as `id`.
    number: Mapped[str] = mapped_column(unique=True)
    category: Mapped[ReportCategory]
    description: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    address: Mapped[str | None]
    # The street nearest to the position. Unlike `address`, it is not the reporter's own text.
    street: Mapped[str | None]
    contact: Mapped[str | None] = mapped_column(index=True)
    search_text: Mapped[str] = declare_search_text("number", "description", "address", "street")
    status: Mapped[ReportStatus]
    closed_at: Mapped[datetime | None] = mapped_column(index=True)
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="SET NULL"), index=True
    )
    # Set on a merged duplicate. An original is never itself a duplicate.
    original_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"), index=True)

    department: Mapped[Department | None] = relationship(lazy="raise")
    original: Mapped["Report | None"] = relationship(remote_side="Report.id", lazy="raise")
    photos: Mapped[list[ReportPhoto]] = relationship(
        order_by=ReportPhoto.index, cascade="all, delete-orphan", lazy="raise", passive_deletes=True
    )
    status_changes: Mapped[list[ReportStatusChange]] = relationship(
        order_by=ReportStatusChange.index,
        cascade="all, delete-orphan",
        lazy="raise",
        passive_deletes=True,
    )


class ReportCounter(Base):
    """The last report number of each year."""

    __tablename__ = "report_counters"

    year: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    report_count: Mapped[int]


class ReplyTemplate(VersionedEntity):
    __tablename__ = "reply_templates"

    title: Mapped[str]
    text: Mapped[str]
